import {CustomSource, Input, MP4, QTFF} from 'mediabunny';

import type {FileSystem} from '../../platform/fileSystem';

/** Opens an MP4 or QuickTime file for the duration of `operation`, reading only what it asks for. */
export async function readVideo<Result>(
  fileSystem: Pick<FileSystem, 'openReader'>,
  path: string,
  operation: (input: Input) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(path);
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => reader.sizeBytes,
      read: (startByte, endByte) => reader.read(startByte, endByte - startByte),
      prefetchProfile: 'fileSystem',
    }),
  });
  try {
    return await operation(input);
  } finally {
    input.dispose();
    await reader.close();
  }
}
