import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {createTestFile} from '../../../dev/server/testing/testRecords';
import {uploadFile} from '../../../dev/server/testing/testUploads';
import {assertVolumeMounted} from './assertVolumeMounted';
import {ACCOUNTS_DIRECTORY} from './MediaVolume';

const server = setUpTestServer();

beforeEach(async () => {
  await uploadFile(await signIn(server), createTestFile('photo'));
});

it('accepts the volume that holds the stored files', async () => {
  await expect(assertVolumeMounted(server.context)).resolves.toBeUndefined();
});

it('refuses an empty volume when the database lists files', async () => {
  await server.context.mediaVolume.removePath(ACCOUNTS_DIRECTORY);

  await expect(assertVolumeMounted(server.context)).rejects.toThrow('Mount or restore the volume');
});

it('accepts an empty volume when the database lists no file', async () => {
  await server.context.mediaVolume.removePath(ACCOUNTS_DIRECTORY);
  await server.context.database.deleteFrom('media').execute();

  await expect(assertVolumeMounted(server.context)).resolves.toBeUndefined();
});
