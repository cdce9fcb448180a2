import {X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

import {createParty, exportPrivateKey, issueCertificate} from './issueCertificate';

const HOST = '127.0.0.1';
const HOST_EXTENSION = {extname: 'subjectAltName', array: [{ip: HOST}]};

const party = createParty('Test SMTP server');

/** Self-signed, in PEM. A client that is to trust the server takes it as its CA. */
export const SMTP_CERTIFICATE = new X509Certificate(
  issueCertificate(party, party, [HOST_EXTENSION]),
).toString();

/** An SMTP server on loopback. It offers STARTTLS, and also accepts credentials and mail in clear. */
export class TestSmtpServer {
  readonly logins: {username?: string; password?: string | null; isEncrypted: boolean}[] = [];
  readonly deliveries: {recipients: string[]; source: string; isEncrypted: boolean}[] = [];

  private readonly server: SMTPServer;

  constructor(options: SMTPServerOptions = {}) {
    this.server = new SMTPServer({
      key: exportPrivateKey(party),
      cert: SMTP_CERTIFICATE,
      authOptional: true,
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({username, password}, {secure}, callback) => {
        this.logins.push({username, password, isEncrypted: secure});
        callback(null, {user: username});
      },
      onData: (stream, {envelope, secure}, callback) => {
        const recipients = envelope.rcptTo.map(({address}) => address);
        text(stream).then(source => {
          this.deliveries.push({recipients, source, isEncrypted: secure});
          callback();
        }, callback);
      },
      ...options,
    });
    // A client that distrusts the certificate aborts the handshake.
    this.server.on('error', () => undefined);
  }

  /** Resolves to `<host>:<port>`. */
  async listen(): Promise<string> {
    const listener = this.server.listen(0, HOST);
    await once(listener, 'listening');
    return `${HOST}:${(listener.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    return new Promise(resolve => this.server.close(resolve));
  }
}
