import {createStoreGateways} from './billing/createStoreGateways';
import {parseConfig} from './config';
import {SmtpMailer} from './mail/SmtpMailer';
import {startServer} from './startServer';

try {
  const config = parseConfig(process.env);
  const clock = {getTimestamp: Date.now};
  const mailer = new SmtpMailer(config.smtpUrl, config.mailFrom);
  const server = await startServer({
    config,
    clock,
    mailer,
    storeGateways: createStoreGateways(process.env, config.publicUrl, clock),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close());
  }
  // Not fatal: phones that are signed in must be able to upload during a mail outage.
  await mailer
    .verifyConnection()
    .catch((error: unknown) => server.log.error({err: error}, 'SMTP_URL does not work'));
} catch (error) {
  console.error(`The server cannot start. ${(error as Error).message}`);
  process.exit(1);
}
