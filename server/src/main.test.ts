import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {linkEndpoints} from '@dashcam/core/api/linkEndpoints';
import {SMTPServer} from 'smtp-server';

import {createTestStorage} from '../../dev/server/testing/createTestStorage';
import {signIn} from '../../dev/server/testing/signIn';
import {readErrorCode} from '../../dev/server/testing/TestClient';
import {createLinkRequest} from '../../dev/server/testing/testLinks';
import {createEventRecord, createTestFile} from '../../dev/server/testing/testRecords';
import {sendHead, startUpload} from '../../dev/server/testing/testUploads';
import {waitUntil} from '../../dev/server/testing/waitUntil';

const ENVIRONMENT = {
  PATH: process.env.PATH,
  PORT: '0',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'http://127.0.0.1',
  MAIL_FROM: 'login@example.com',
  OPERATOR_NAME: 'Example Operator Ltda.',
  OPERATOR_ADDRESS: 'Rua Exemplo, 100, São Paulo, SP',
  OPERATOR_EMAIL: 'privacy@example.com',
};

/** Runs the production entry point. */
function spawnServer(environment) {
  const env = {...ENVIRONMENT, ...environment};
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {env});
  const server = {child, output: '', exit: once(child, 'close')};
  child.stdout.on('data', data => (server.output += data));
  child.stderr.on('data', data => (server.output += data));
  return server;
}

it('refuses to start without a secret, and names it', async () => {
  const server = spawnServer({SERVER_SECRET: ''});

  expect(await server.exit).toEqual([1, null]);
  expect(server.output).toContain('SERVER_SECRET: must be set');
});

describe('with a valid configuration', () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.unshift(Buffer.concat(await stream.toArray()).toString());
      callback();
    },
  });
  const getSignInCode = async () => /Subject: (\d{6})/.exec(messages[0])[1];
  let storage;
  let server;
  let url;

  beforeAll(async () => {
    storage = await createTestStorage();
    const socket = smtpServer.listen(0, '127.0.0.1');
    await once(socket, 'listening');
    server = spawnServer({
      DATABASE_URL: storage.databaseUrl,
      MEDIA_DIRECTORY: storage.mediaDirectory,
      SMTP_URL: `smtp://127.0.0.1:${socket.address().port}`,
    });
    await waitUntil(() => server.output.includes('listening at'));
    url = /http:\/\/[\d.:]+/.exec(server.output)[0];
  });

  afterAll(async () => {
    server.child.kill('SIGKILL');
    smtpServer.close();
    await storage.remove();
  });

  it('reports that it is ready', async () => {
    expect(await (await fetch(`${url}/ready`)).json()).toEqual({status: 'ok'});
  });

  it('has no dev routes', async () => {
    expect(await readErrorCode(await fetch(`${url}/dev-api/mailbox`))).toBe('not_found');
  });

  it('logs no email, token, code, signed URL or coordinate', async () => {
    const client = await signIn({url, getSignInCode});
    const record = createEventRecord({latitude: -23.551234});
    await client.callEndpoint(eventEndpoints.uploadEvent, {body: record});
    const {uploadUrl} = await startUpload(
      client,
      createTestFile('event_clip', {mediaId: record.id}),
    );
    const {pathname, search, searchParams} = new URL(uploadUrl);
    await sendHead(url + pathname + search);
    await waitUntil(() => server.output.includes('/v1/uploads/:uploadId'));

    const {email, id} = client.account;
    const secrets = [email, id, client.token, searchParams.get('signature'), '23.551234'];
    expect(secrets.filter(secret => server.output.includes(secret))).toEqual([]);
    expect(server.output).not.toMatch(new RegExp(`"[^":,]*${await getSignInCode()}`));
  });

  it('logs no link id', async () => {
    const client = await signIn({url, getSignInCode});
    const {id} = await client.callEndpoint(linkEndpoints.createLink, {body: createLinkRequest()});
    await (await fetch(`${url}/s/${id}`)).text();
    await client.callEndpoint(linkEndpoints.getLinkStatus, {params: {linkId: id}});
    await waitUntil(() => server.output.includes('/v1/links/:linkId/status'));

    expect(server.output).not.toContain(id);
  });

  it('exits with code 0 on SIGTERM', async () => {
    server.child.kill('SIGTERM');

    expect(await server.exit).toEqual([0, null]);
  });
});
