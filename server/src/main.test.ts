import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {createTestStorage} from '../../dev/server/testing/createTestStorage';
import {signIn} from '../../dev/server/testing/signIn';
import {readErrorCode} from '../../dev/server/testing/TestClient';
import {createLink, fetchLinkStatus} from '../../dev/server/testing/testLinks';
import {createEventRecord} from '../../dev/server/testing/testRecords';
import {SMTP_CERTIFICATE, TestSmtpServer} from '../../dev/server/testing/TestSmtpServer';
import {prepareClip, sendHead, startUpload} from '../../dev/server/testing/testUploads';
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

const smtpServer = new TestSmtpServer({secure: true});
let smtpUrl;
let storage;

beforeAll(async () => {
  smtpUrl = `smtps://user:password@${await smtpServer.listen()}`;
  storage = await createTestStorage();
});

afterAll(async () => {
  await smtpServer.close();
  await storage.remove();
});

/** Runs the production entry point. */
function spawnServer(environment = {}) {
  const env = {
    ...ENVIRONMENT,
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    SMTP_URL: smtpUrl,
    ...environment,
  };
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

it('logs at start why it cannot use the mail server', async () => {
  const server = spawnServer();

  await waitUntil(() => server.output.includes('SMTP_URL')).finally(() => server.child.kill());

  await server.exit;
  expect(server.output).toMatch(/self.signed certificate/);
});

describe('with a valid configuration', () => {
  const getSignInCode = async () => /Subject: (\d{6})/.exec(smtpServer.deliveries.at(-1).source)[1];
  let server;
  let url;

  beforeAll(async () => {
    const certificatePath = path.join(storage.mediaDirectory, 'smtp.pem');
    await writeFile(certificatePath, SMTP_CERTIFICATE);
    server = spawnServer({NODE_EXTRA_CA_CERTS: certificatePath});
    await waitUntil(() => server.output.includes('listening at'));
    url = /http:\/\/[\d.:]+/.exec(server.output)[0];
  });

  afterAll(() => {
    server.child.kill('SIGKILL');
  });

  it('reports that it is ready', async () => {
    expect(await (await fetch(`${url}/ready`)).json()).toEqual({status: 'ok'});
  });

  it.each(['/health', '/ready', '/privacy', '/terms', '/delete-account'])(
    'answers HEAD %s, which monitors and link checkers send',
    async route => {
      expect((await fetch(url + route, {method: 'HEAD'})).status).toBe(200);
    },
  );

  it('has no dev routes', async () => {
    expect(await readErrorCode(await fetch(`${url}/dev-api/mailbox`))).toBe('not_found');
  });

  it('logs no email, token, code, signed URL or coordinate', async () => {
    const client = await signIn({url, getSignInCode});
    const clip = await prepareClip(client, createEventRecord({latitude: -23.551234}));
    const {uploadUrl} = await startUpload(client, clip);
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
    const link = await createLink(client);
    await (await fetch(`${url}/s/${link.id}`)).text();
    await fetchLinkStatus(url, link);
    await waitUntil(() => server.output.includes('/v1/links/:linkId/status'));

    expect(server.output).not.toContain(link.id);
  });

  it('exits with code 0 on SIGTERM', async () => {
    server.child.kill('SIGTERM');

    expect(await server.exit).toEqual([0, null]);
  });
});
