import type {EcuResponse, FakeProtocol} from './FakeVehicle';

const FIRST_FRAME_BYTES = 6;
const FRAME_BYTES = 7;

/** Returns the lines that an ELM327 prints for one message, with spaces. */
export function formatEcuResponse(
  {ecuIndex, bytes}: EcuResponse,
  protocol: FakeProtocol,
  hasHeaders: boolean,
): string[] {
  if (!hasHeaders) {
    return bytes.length <= FRAME_BYTES
      ? [formatBytes(bytes)]
      : [
          formatHex(bytes.length, 3),
          ...splitMessage(bytes).map(
            (part, index) => `${formatHex(index % 16, 1)}: ${formatBytes(part)}`,
          ),
        ];
  }
  const address = 0x10 + ecuIndex * 8;
  switch (protocol) {
    case 'can11':
      return formatCanFrames(formatHex(0x7e8 + ecuIndex, 3), bytes);
    case 'can29':
      return formatCanFrames(formatBytes([0x18, 0xda, 0xf1, address]), bytes);
    case 'iso9141':
      return [formatWithChecksum([0x48, 0x6b, address, ...bytes])];
    case 'kwp':
      return [formatWithChecksum([0x80 | bytes.length, 0xf1, address, ...bytes])];
  }
}

function formatCanFrames(header: string, bytes: number[]): string[] {
  const frames =
    bytes.length <= FRAME_BYTES
      ? [[bytes.length, ...bytes]]
      : splitMessage(bytes).map((part, index) =>
          index === 0
            ? [0x10 | (bytes.length >> 8), bytes.length & 0xff, ...part]
            : [0x20 | (index % 16), ...part],
        );
  return frames.map(frame => `${header} ${formatBytes(frame)}`);
}

/** The last part is padded to a whole frame. */
function splitMessage(bytes: number[]): number[][] {
  const parts = [bytes.slice(0, FIRST_FRAME_BYTES)];
  for (let offset = FIRST_FRAME_BYTES; offset < bytes.length; offset += FRAME_BYTES) {
    parts.push(Array.from({length: FRAME_BYTES}, (_, index) => bytes[offset + index] ?? 0x55));
  }
  return parts;
}

function formatWithChecksum(bytes: number[]): string {
  return formatBytes([...bytes, bytes.reduce((sum, byte) => sum + byte) & 0xff]);
}

function formatBytes(bytes: number[]): string {
  return bytes.map(byte => formatHex(byte, 2)).join(' ');
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}
