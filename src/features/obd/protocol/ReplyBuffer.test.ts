import fc from 'fast-check';

import {parseClearResponse, parseDtcResponse} from './faultCodes';
import {parseMonitorStatusResponse, parseReadingResponse, parseSupportResponse} from './liveData';
import {ReplyBuffer} from './ReplyBuffer';
import {parseTextResponse} from './replyLines';

const encodeText = (text: string) => new TextEncoder().encode(text);

/** Random bytes rarely get past the first check, so half of the inputs are protocol fragments. */
const bytesArbitrary = fc.oneof(
  fc.uint8Array({maxLength: 200, size: 'max'}),
  fc
    .array(
      fc.constantFrom(
        ...'7E8 18DAF110 486B10 10 21 02 41 43 44 0C 00 7F 0: 1: 00A \r >'.split(' '),
      ),
      {maxLength: 40, size: 'max'},
    )
    .map(fragments => encodeText(fragments.join(''))),
);

function parseAllReplies(packets: Uint8Array[]) {
  const buffer = new ReplyBuffer();
  return [...packets, encodeText('>')]
    .flatMap(packet => buffer.appendBytes(packet))
    .map(reply => [
      parseTextResponse('ATZ', reply),
      parseReadingResponse('rpm', reply),
      parseSupportResponse(0, reply),
      parseMonitorStatusResponse(reply),
      parseDtcResponse('stored', reply, null),
      parseClearResponse(reply),
    ]);
}

describe('ReplyBuffer', () => {
  it('holds a reply back until its prompt arrives', () => {
    expect(new ReplyBuffer().appendBytes(encodeText('41 0C 1A F8\r\r'))).toEqual([]);
  });

  it('drops NUL bytes and line noise', () => {
    expect(new ReplyBuffer().appendBytes(encodeText('41\0 0Dþ 00>'))).toEqual(['41 0D 00']);
  });

  it('lets no parser throw on arbitrary bytes', () => {
    fc.assert(
      fc.property(bytesArbitrary, bytes => {
        expect(() => parseAllReplies([bytes])).not.toThrow();
      }),
      {seed: 1, numRuns: 1000},
    );
  });

  it('gives the same results wherever the bytes are split', () => {
    fc.assert(
      fc.property(bytesArbitrary, fc.array(fc.nat(200)), (bytes, splitOffsets) => {
        const offsets = [0, ...splitOffsets.sort((first, second) => first - second)];
        const packets = offsets.map((offset, index) => bytes.slice(offset, offsets[index + 1]));

        expect(parseAllReplies(packets)).toEqual(parseAllReplies([bytes]));
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
