import {createTransport, type Transporter} from 'nodemailer';

import {ApiError} from '../http/ApiError';
import {isLoopbackUrl} from '../http/isLoopbackUrl';
import type {Mailer, MailMessage} from './mailer';

/** The user waits for the reply, so a slow mail server must fail early. */
const TIMEOUT_MS = 10_000;
/** The mailbox is malformed or unknown, unless the enhanced status is 5.7: a refusal to relay. */
const BAD_MAILBOX_REPLY = /^(501|550|551|553)(?![ -]5\.7\.)/;

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** A relay on this machine that takes no credentials. Such relays often have no valid certificate. */
export function isLocalRelay(url: URL): boolean {
  return url.protocol === 'smtp:' && isLoopbackUrl(url) && url.username === '';
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  /** Only a local relay is reached without verified TLS: the messages hold sign-in codes. */
  constructor(
    smtpUrl: string,
    private readonly sender: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      ...(isLocalRelay(new URL(smtpUrl)) ? {tls: {rejectUnauthorized: false}} : {requireTLS: true}),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
  }

  /** Connects and authenticates, and sends nothing. It rejects with the full cause. */
  async verifyConnection(): Promise<void> {
    await this.transporter.verify();
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transporter.sendMail({...message, from: this.sender});
    } catch (error) {
      // The SMTP reply can quote the recipient, so only its codes are passed on to the log.
      const {code, command, response = '', responseCode = 0} = error as SmtpError;
      if (command === 'RCPT TO' && BAD_MAILBOX_REPLY.test(response)) {
        throw new ApiError('email_rejected', `The mail server refused email (${responseCode})`);
      }
      throw new ApiError(
        'service_unavailable',
        `Sending mail failed at ${command} (${code}, ${responseCode})`,
      );
    }
  }
}
