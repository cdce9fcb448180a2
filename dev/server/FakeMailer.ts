import type {Clock} from '../../server/src/context';
import type {Mailer, MailMessage} from '../../server/src/mail/mailer';
import {findSignInCode} from '../web/devServerClient';

interface CapturedMail extends MailMessage {
  timestamp: number;
}

/** Captures messages instead of sending them. */
export class FakeMailer implements Mailer {
  private readonly messages: CapturedMail[] = [];

  constructor(private readonly clock: Clock) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.push({...message, timestamp: this.clock.getTimestamp()});
  }

  /** Newest first: the messages to `email`, or all of them. */
  getMessages(email?: string): CapturedMail[] {
    const recipient = email?.trim().toLowerCase();
    return this.messages.filter(message => !recipient || message.to === recipient).reverse();
  }
}

/** Returns the code in the first of `messages`. */
export function extractSignInCode(messages: MailMessage[]): string {
  const code = messages[0] && findSignInCode(messages[0]);
  if (!code) {
    throw new Error(`No sign-in code in the first of ${messages.length} messages`);
  }
  return code;
}
