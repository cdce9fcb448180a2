import {once} from 'node:events';

import {SMTPServer} from 'smtp-server';

import {SmtpMailer} from './SmtpMailer';

const MESSAGE = {to: 'driver@example.com', subject: '123456', text: 'Your code is 123456'};

let smtpServer;
let mailer;
let deliveries;

beforeEach(async () => {
  deliveries = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, callback) =>
      callback(null, {user: `${username}:${password}`}),
    onRcptTo: ({address}, _session, callback) =>
      callback(address === MESSAGE.to ? null : new Error(`${address} is unknown`)),
    async onData(stream, {user, envelope}, callback) {
      const source = Buffer.concat(await stream.toArray()).toString();
      deliveries.push({
        user,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        source,
      });
      callback();
    },
  });
  const socket = smtpServer.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const smtpUrl = `smtp://user:p%40ss@127.0.0.1:${socket.address().port}`;
  mailer = new SmtpMailer(smtpUrl, 'Dashcam GPS <login@example.com>');
});

function closeSmtpServer() {
  return new Promise(resolve => smtpServer.close(resolve));
}

afterEach(closeSmtpServer);

it('delivers a message with the credentials of the URL', async () => {
  await mailer.sendMail(MESSAGE);

  expect(deliveries).toEqual([
    {
      user: 'user:p@ss',
      from: 'login@example.com',
      to: MESSAGE.to,
      source: expect.stringContaining(MESSAGE.text),
    },
  ]);
});

it('reports a refused recipient without quoting the address', async () => {
  await expect(mailer.sendMail({...MESSAGE, to: 'nobody@example.com'})).rejects.toMatchObject({
    code: 'email_rejected',
    message: expect.not.stringContaining('nobody'),
  });
});

it('reports an unreachable server as service_unavailable', async () => {
  await closeSmtpServer();

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({code: 'service_unavailable'});
});
