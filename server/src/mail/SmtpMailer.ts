import {createTransport, type Transporter} from 'nodemailer';

import {ApiError} from '../http/ApiError';
import type {Mailer, MailMessage} from './mailer';

/** The user waits for the reply, so a slow mail server must fail early. */
const TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  /** TLS is required unless the host of `smtpUrl` is loopback: the messages hold sign-in codes. */
  constructor(
    smtpUrl: string,
    private readonly sender: string,
  ) {
    this.transporter = createTransport({
      url: smtpUrl,
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
  }

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transporter.sendMail({...message, from: this.sender});
    } catch (error) {
      // The SMTP reply can quote the recipient, so only its codes are passed on to the log.
      const {code, command, responseCode = 0} = error as SmtpError;
      if (command === 'RCPT TO' && responseCode >= 500) {
        throw new ApiError('email_rejected', `The mail server refused email (${responseCode})`);
      }
      throw new ApiError('service_unavailable', `Sending mail failed (${code}, ${responseCode})`);
    }
  }
}
