import {addAbortSignal, Readable} from 'node:stream';
import {finished} from 'node:stream/promises';

import {ZipFile} from 'yazl';

import type {ExportEntry} from './exportEntry';

async function addEntries(
  zip: ZipFile,
  entries: AsyncIterable<ExportEntry>,
  {modifiedAt, signal}: {modifiedAt: Date; signal: AbortSignal},
): Promise<void> {
  for await (const entry of entries) {
    const isText = 'text' in entry;
    const content = isText ? Readable.from(entry.text, {objectMode: false}) : entry.file;
    zip.addReadStream(content, entry.name, {mtime: modifiedAt, compress: isText});
    await finished(addAbortSignal(signal, content));
  }
  zip.end();
}

/**
 * Reads one entry at a time, as fast as the returned stream is consumed, and uses ZIP64 past 4 GB.
 * A failed entry destroys the stream, so an incomplete archive never ends like a complete one.
 */
export function createZipStream(entries: AsyncIterable<ExportEntry>, modifiedAt: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const abortController = new AbortController();
  const destroyOutput = (error: Error): void => void output.destroy(error);
  output.once('close', () => abortController.abort());
  zip.on('error', destroyOutput);
  addEntries(zip, entries, {modifiedAt, signal: abortController.signal}).catch(destroyOutput);
  return output;
}
