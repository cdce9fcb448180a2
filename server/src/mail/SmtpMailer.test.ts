import {SMTP_CERTIFICATE, TestSmtpServer} from '../../../dev/server/testing/TestSmtpServer';
import {isLocalRelay, SmtpMailer} from './SmtpMailer';

const MESSAGE = {
  to: 'driver@example.com',
  subject: '123456',
  text: 'Your code is 123456',
  html: '<p>123456</p>',
};
const TRUSTING_QUERY = `tls.ca=${encodeURIComponent(SMTP_CERTIFICATE)}`;

let smtpServer;

afterEach(() => smtpServer?.close());

/** Starts a server with `serverOptions`, and returns a mailer for `url` with its `HOST` filled in. */
async function createMailer(url, serverOptions = {}) {
  smtpServer = new TestSmtpServer(serverOptions);
  const smtpUrl = url.replace('HOST', await smtpServer.listen());
  return new SmtpMailer(smtpUrl, 'Dashcam GPS <login@example.com>');
}

async function expectNothingSent(mailer) {
  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({code: 'service_unavailable'});
  expect([...smtpServer.logins, ...smtpServer.deliveries]).toEqual([]);
}

describe.each([
  ['implicit TLS', 'smtps://user:p%40ss@HOST', {secure: true}],
  ['STARTTLS', 'smtp://user:p%40ss@HOST', {}],
])('with %s', (_name, url, serverOptions) => {
  it('encrypts the credentials and the message', async () => {
    const mailer = await createMailer(`${url}?${TRUSTING_QUERY}`, serverOptions);

    await mailer.sendMail(MESSAGE);

    expect(smtpServer.logins).toEqual([{username: 'user', password: 'p@ss', isEncrypted: true}]);
    expect(smtpServer.deliveries).toEqual([
      {recipients: [MESSAGE.to], source: expect.stringContaining(MESSAGE.text), isEncrypted: true},
    ]);
  });

  it('sends nothing to a server whose certificate is not trusted', async () => {
    await expectNothingSent(await createMailer(url, serverOptions));
  });

  it('names an untrusted certificate as the cause', async () => {
    const mailer = await createMailer(url, serverOptions);

    await expect(mailer.verifyConnection()).rejects.toThrow(/self.signed certificate/);
  });
});

it.each(['', 'requireTLS=false', 'ignoreTLS=true'])(
  'sends nothing to a server without STARTTLS when the query is "%s"',
  async query => {
    const serverOptions = {disabledCommands: ['STARTTLS']};

    await expectNothingSent(await createMailer(`smtp://user:pass@HOST?${query}`, serverOptions));
  },
);

it.each([
  ['smtp://127.0.0.1:25', true],
  ['smtp://LOCALHOST', true],
  ['smtp://user:pass@localhost', false],
  ['smtps://localhost', false],
  ['smtp://mail.example.com', false],
  ['smtp://localhost.example.com', false],
])('exempts %s from verified TLS: %s', (smtpUrl, expected) => {
  expect(isLocalRelay(new URL(smtpUrl))).toBe(expected);
});

it.each([
  ['without STARTTLS', {disabledCommands: ['STARTTLS']}],
  ['with a self-signed certificate', {}],
])('delivers to a local relay %s', async (_name, serverOptions) => {
  const mailer = await createMailer('smtp://HOST', serverOptions);

  await mailer.sendMail(MESSAGE);

  expect(smtpServer.deliveries).toHaveLength(1);
});

it.each([
  [550, '5.1.1 User unknown', 'email_rejected'],
  [550, '5.7.1 Relaying denied', 'service_unavailable'],
  [530, 'Authentication required', 'service_unavailable'],
  [450, '4.2.0 Try again later', 'service_unavailable'],
])('reports "%d %s" as %s, without the recipient', async (responseCode, reply, code) => {
  const mailer = await createMailer('smtp://HOST', {
    onRcptTo: ({address}, _session, callback) =>
      callback(Object.assign(new Error(`${reply}: ${address}`), {responseCode})),
  });

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({
    code,
    message: expect.not.stringContaining(MESSAGE.to),
  });
});

it('reports an unreachable server as service_unavailable', async () => {
  const mailer = await createMailer('smtp://HOST');
  await smtpServer.close();

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({code: 'service_unavailable'});
});
