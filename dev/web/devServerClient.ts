export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Calls the development server's own routes. Every method rejects when it is not running. */
export class DevServerClient {
  constructor(private readonly origin: string) {}

  /** Oldest first. */
  listMail(): Promise<MailMessage[]> {
    return this.sendRequest('GET', '/dev/mail');
  }

  async getTimestamp(): Promise<number> {
    return (await this.sendRequest<{timestamp: number}>('GET', '/dev/clock')).timestamp;
  }

  /** Leaves a clock that is already past `timestamp` as it is. */
  async advanceClockTo(timestamp: number): Promise<void> {
    if (timestamp > (await this.getTimestamp())) {
      await this.sendRequest('PUT', '/dev/clock', {timestamp});
    }
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${this.origin}${path}`, {
      method,
      ...(body && {headers: {'content-type': 'application/json'}, body: JSON.stringify(body)}),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}`);
    }
    return (await response.json()) as Result;
  }
}

export function findSignInCode({text}: MailMessage): string | null {
  return /\b\d{6}\b/.exec(text)?.[0] ?? null;
}
