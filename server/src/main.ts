import {createStoreGateways} from './billing/createStoreGateways';
import {parseConfig} from './config';
import {SmtpMailer} from './mail/SmtpMailer';
import {startServer} from './startServer';

try {
  const config = parseConfig(process.env);
  const clock = {getTimestamp: Date.now};
  const server = await startServer({
    config,
    clock,
    mailer: new SmtpMailer(config.smtpUrl, config.mailFrom),
    storeGateways: createStoreGateways(process.env, config.publicUrl, clock),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close());
  }
} catch (error) {
  console.error(`The server cannot start. ${(error as Error).message}`);
  process.exit(1);
}
