import {once} from 'node:events';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import {createZipStream} from './createZipStream';

const CHUNK = Buffer.alloc(64 * 1024);
const MODIFIED_AT = new Date(Date.UTC(2027, 0));

/** A ZIP of one endless file, which counts the bytes that are read from it. */
function createEndlessZip() {
  const source = {readBytes: 0};
  const file = new Readable({
    read() {
      source.readBytes += CHUNK.length;
      this.push(CHUNK);
    },
  });
  const zip = createZipStream(Readable.from([{name: 'clip.mp4', file}]), MODIFIED_AT);
  return {source, file, zip};
}

it('reads less than 2 MB ahead of its consumer', async () => {
  const {source, zip} = createEndlessZip();

  let consumedBytes = 0;
  for await (const chunk of zip) {
    consumedBytes += chunk.length;
    await new Promise(setImmediate);
    if (consumedBytes > 10_000_000) {
      break;
    }
  }

  expect(source.readBytes - consumedBytes).toBeLessThan(2_000_000);
});

it('closes the current file when the consumer disconnects', async () => {
  const {file, zip} = createEndlessZip();
  await once(zip, 'readable');

  zip.destroy();

  await expect(once(file, 'close')).rejects.toThrow('aborted');
});

it('fails instead of ending when an entry fails', async () => {
  async function* readText() {
    yield '[';
    throw new Error('Connection terminated');
  }

  const zip = createZipStream(Readable.from([{name: 'trips.json', text: readText()}]), MODIFIED_AT);

  await expect(buffer(zip)).rejects.toThrow('Connection terminated');
});
