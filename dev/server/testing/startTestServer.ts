import {readdir} from 'node:fs/promises';
import path from 'node:path';

import type {Schema} from '../../../server/src/database/schema';
import type {Environment} from '../../../server/src/parseEnvironment';
import {extractSignInCode} from '../FakeMailer';
import {type DevServer, startDevServer} from '../startDevServer';
import {createTestStorage} from './createTestStorage';
import {TEST_TIMESTAMP} from './testRecords';

type AccountTableName = Exclude<
  keyof Schema,
  'users' | 'signInCodes' | 'routeChunks' | 'fileDeletions'
>;

export interface TestServer extends DevServer {
  getSignInCode(email: string): Promise<string>;
  /** The storage keys of an account's files on the media volume, sorted. */
  listFiles(userId: string): Promise<string[]>;
  /** An account's rows in a table that has a `userId` column. */
  listRows(tableName: AccountTableName, userId: string): Promise<object[]>;
}

async function listFiles(mediaDirectory: string, userId: string): Promise<string[]> {
  const entries = await readdir(mediaDirectory, {recursive: true, withFileTypes: true});
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)))
    .filter(key => key.includes(userId))
    .sort();
}

/** The server in this process, on its own database, with its clock stopped at `TEST_TIMESTAMP`. */
export async function startTestServer(environment: Environment = {}): Promise<TestServer> {
  const {remove, ...storage} = await createTestStorage();
  const server = await startDevServer({
    ...storage,
    port: 0,
    fixedTimestamp: TEST_TIMESTAMP,
    environment: {LOG_LEVEL: 'silent', ...environment},
  });
  return {
    ...server,
    getSignInCode: async email => extractSignInCode(server.mailer.getMessages(email)),
    listFiles: userId => listFiles(storage.mediaDirectory, userId),
    listRows: (tableName, userId) =>
      server.context.database
        .selectFrom(tableName)
        .selectAll()
        .where('userId', '=', userId)
        .execute(),
    async close() {
      await server.close();
      await remove();
    },
  };
}
