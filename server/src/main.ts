import {parseConfig} from './config';
import {SmtpMailer} from './mail/SmtpMailer';
import {startServer} from './startServer';

try {
  const config = parseConfig(process.env);
  const server = await startServer({
    config,
    clock: {getTimestamp: Date.now},
    mailer: new SmtpMailer(config.smtpUrl, config.mailFrom),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close());
  }
} catch (error) {
  console.error(`The server cannot start. ${(error as Error).message}`);
  process.exit(1);
}
