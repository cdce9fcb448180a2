import type {MailMessage} from '../../server/src/mail/mailer';

/** Calls the development server's own routes. Every method rejects when it is not running. */
export class DevServerClient {
  constructor(private readonly origin: string) {}

  /** Newest first: the messages to `email`, or all of them. */
  async listMail(email = ''): Promise<MailMessage[]> {
    const response = await this.sendRequest('GET', `mailbox?${new URLSearchParams({email})}`);
    return (await response.json()) as MailMessage[];
  }

  /** `offsetMs` is the server's time minus its base time. */
  async setClockOffset(offsetMs: number): Promise<void> {
    await this.sendRequest('PUT', 'clock', {offsetMs});
  }

  /** Never moves the clock back. Returns the offset that results. */
  async raiseClockOffset(minOffsetMs: number): Promise<number> {
    const response = await this.sendRequest('GET', 'clock');
    const {offsetMs} = (await response.json()) as {offsetMs: number};
    if (offsetMs < minOffsetMs) {
      await this.setClockOffset(minOffsetMs);
    }
    return Math.max(offsetMs, minOffsetMs);
  }

  async purgeExpiredRecords(): Promise<void> {
    await this.sendRequest('POST', 'purge');
  }

  private async sendRequest(method: string, route: string, body?: object): Promise<Response> {
    const response = await fetch(`${this.origin}/dev-api/${route}`, {
      method,
      ...(body && {headers: {'content-type': 'application/json'}, body: JSON.stringify(body)}),
    });
    if (!response.ok) {
      throw new Error(`${method} /dev-api/${route} returned status ${response.status}`);
    }
    return response;
  }
}

export function findSignInCode({text}: MailMessage): string | null {
  return /\b\d{6}\b/.exec(text)?.[0] ?? null;
}
