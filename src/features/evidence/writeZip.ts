import {buf as updateCrc32} from 'crc-32';
import {Zip, type ZipInputFile} from 'fflate';

import type {FileSystem} from '../../platform/fileSystem';

/** Small enough that computing its checksum does not freeze the screen. */
const CHUNK_BYTES = 256 * 1024;

export interface ZipEntry {
  name: string;
  /** A `FileSystem` path. */
  path: string;
}

/** Streams files into a ZIP without compression, which gains nothing on video. */
export async function writeZip(
  fileSystem: Pick<FileSystem, 'openReader' | 'openWriter'>,
  outputPath: string,
  entries: readonly ZipEntry[],
  {modifiedAt, onProgress}: {modifiedAt: number; onProgress: (readBytes: number) => void},
): Promise<void> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });
  const writer = await fileSystem.openWriter(outputPath);
  const flushOutput = async (): Promise<void> => {
    for (const chunk of outputChunks.splice(0)) {
      await writer.append(chunk);
    }
  };

  try {
    let readBytes = 0;
    for (const {name, path} of entries) {
      // Without a JIT, the checksum of fflate's `ZipPassThrough` takes much longer than `crc-32`.
      const zipFile: ZipInputFile = {
        filename: name,
        mtime: modifiedAt,
        compression: 0,
        size: 0,
        crc: 0,
      };
      zip.add(zipFile);
      await readChunks(fileSystem, path, async chunk => {
        zipFile.crc = updateCrc32(chunk, zipFile.crc);
        zipFile.size += chunk.length;
        zipFile.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
        await flushOutput();
        onProgress((readBytes += chunk.length));
      });
      zipFile.ondata?.(null, new Uint8Array(0), true);
    }
    zip.end();
    await flushOutput();
  } finally {
    await writer.close();
  }
}

async function readChunks(
  fileSystem: Pick<FileSystem, 'openReader'>,
  path: string,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const reader = await fileSystem.openReader(path);
  try {
    for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
      await onChunk(await reader.read(offset, CHUNK_BYTES));
    }
  } finally {
    await reader.close();
  }
}
