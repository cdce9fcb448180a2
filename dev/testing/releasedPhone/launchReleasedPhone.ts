import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {FakeClock} from '../../fakes/FakeClock';
import {FakeFileSystem} from '../../fakes/FakeFileSystem';
import {FakeSecureStore} from '../../fakes/FakeSecureStore';
import {SqlJsConnection} from '../../fakes/SqlJsConnection';
import {RecordingHarness} from '../RecordingHarness';

/** The contents of `device.json`: what a phone holds besides its database. */
interface StoredDevice {
  timestamp: number;
  fileSizes: Record<string, number>;
  secureItems: Record<string, string>;
}

/**
 * Launches the current app on the data that release `version` stored. That release recorded one
 * offline trip of 150 s with an impact, as a signed-in truck driver, and saved one OBD snapshot.
 */
export async function launchReleasedPhone(
  version: string,
): Promise<{phone: RecordingHarness; storedPaths: string[]}> {
  const directory = path.join(__dirname, version);
  const {timestamp, fileSizes, secureItems} = JSON.parse(
    await readFile(path.join(directory, 'device.json'), 'utf8'),
  ) as StoredDevice;
  const fileSystem = new FakeFileSystem();
  for (const [filePath, sizeBytes] of Object.entries(fileSizes)) {
    fileSystem.padFile(filePath, sizeBytes);
  }
  const phone = await RecordingHarness.create({
    clock: new FakeClock({timestamp}),
    fileSystem,
    secureStore: new FakeSecureStore(new Map(Object.entries(secureItems))),
    sqlite: await SqlJsConnection.open(await readFile(path.join(directory, 'database.sqlite'))),
  });
  return {phone, storedPaths: Object.keys(fileSizes)};
}
