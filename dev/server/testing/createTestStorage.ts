import {createHash, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {migrateDatabase} from '../../../server/src/database/migrateDatabase';
import {MIGRATIONS} from '../../../server/src/database/migrations';
import {
  createMissingDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  runOnServer,
} from '../localDatabase';

export interface TestStorage {
  databaseUrl: string;
  mediaDirectory: string;
  remove(): Promise<void>;
}

/** Named after the migrations' content, so checkouts that share a PostgreSQL server don't clash. */
async function prepareTemplate(serverUrl: string): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(MIGRATIONS)).digest('hex');
  const name = `dashcam_template_${hash.slice(0, 12)}`;
  await createMissingDatabase(replaceDatabaseName(serverUrl, name), async client => {
    // Renamed when whole, so an interrupted run leaves no half-migrated template.
    const draftName = `${name}_draft`;
    await client.query(`drop database if exists ${draftName} with (force)`);
    await client.query(`create database ${draftName}`);
    await migrateDatabase(replaceDatabaseName(serverUrl, draftName));
    await client.query(`alter database ${draftName} rename to ${name}`);
  });
  return name;
}

/** An empty, migrated database and an empty media directory. */
export async function createTestStorage(): Promise<TestStorage> {
  const serverUrl = getDatabaseUrl();
  const templateName = await prepareTemplate(serverUrl);
  const name = `dashcam_test_${randomUUID().replaceAll('-', '')}`;
  await runOnServer(serverUrl, client =>
    client.query(`create database ${name} template ${templateName}`),
  );
  const databaseUrl = replaceDatabaseName(serverUrl, name);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'dashcam-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}
