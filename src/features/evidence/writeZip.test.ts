import {crc32} from 'node:zlib';

import {unzipSync} from 'fflate';

import {FakeFileSystem} from '../../../dev/fakes/FakeFileSystem';
import {writeZip} from './writeZip';

const LARGE_FILE = Uint8Array.from({length: 1_000_000}, (_, index) => index % 251);

async function zipLargeFile() {
  const fileSystem = new FakeFileSystem();
  fileSystem.writeFile('large', LARGE_FILE);
  const appendFile = jest.spyOn(fileSystem, 'appendFile');
  await writeZip(fileSystem, 'out.zip', [{name: 'large.bin', path: 'large'}], {
    modifiedAt: Date.UTC(2027, 0),
    onProgress: () => undefined,
  });
  return {
    zipBytes: await fileSystem.readFile('out.zip'),
    writeSizes: appendFile.mock.calls.map(([, bytes]) => bytes.length),
  };
}

it('stores a file of several chunks unchanged', async () => {
  const {zipBytes} = await zipLargeFile();

  expect(Buffer.compare(unzipSync(zipBytes)['large.bin'], LARGE_FILE)).toBe(0);
});

it('stores the CRC-32 of the whole file', async () => {
  const archive = Buffer.from((await zipLargeFile()).zipBytes);

  const dataDescriptorOffset = archive.indexOf('PK\x07\x08');
  expect(archive.readUInt32LE(dataDescriptorOffset + 4)).toBe(crc32(LARGE_FILE));
});

it('never holds more than 256 KiB of a file', async () => {
  const {writeSizes} = await zipLargeFile();

  expect(Math.max(...writeSizes)).toBeLessThanOrEqual(256 * 1024);
});
