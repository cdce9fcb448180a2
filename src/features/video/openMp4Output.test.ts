import {EncodedPacket, EncodedVideoPacketSource} from 'mediabunny';

import {FakeFileSystem} from '../../../dev/fakes/FakeFileSystem';
import {openMp4Output} from './openMp4Output';

const FRAME_BYTES = 400_000;
const FRAME_COUNT = 10;
const decoderConfig = {
  codec: 'avc1.640028',
  codedWidth: 1920,
  codedHeight: 1080,
  description: Uint8Array.of(1, 0x64, 0, 0x28, 0xff, 0xe0, 0),
};

async function addFrames(fileSystem) {
  const {output} = await openMp4Output(fileSystem, 'output');
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  await output.start();
  for (let index = 0; index < FRAME_COUNT; index++) {
    await source.add(new EncodedPacket(new Uint8Array(FRAME_BYTES), 'key', index, 1), {
      decoderConfig,
    });
  }
  return output;
}

it('writes frames to the file before it is finalized', async () => {
  const fileSystem = new FakeFileSystem();

  await addFrames(fileSystem);

  expect(await fileSystem.getSizeBytes('output')).toBeGreaterThan(FRAME_BYTES);
});

it('fills in the size of an mdat box that spans several chunks', async () => {
  const fileSystem = new FakeFileSystem();

  await (await addFrames(fileSystem)).finalize();

  const bytes = Buffer.from(await fileSystem.readFile('output'));
  const mdatOffset = bytes.indexOf('mdat') - 4;
  expect(mdatOffset + bytes.readUInt32BE(mdatOffset)).toBe(bytes.indexOf('moov') - 4);
});
