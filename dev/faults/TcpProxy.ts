import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';

/** Forwards a loopback port to a database, so that a test can cut its own server off from it. */
export class TcpProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(socket => this.forwardConnection(socket));
  private port = 0;

  constructor(private readonly targetUrl: URL) {}

  /** `targetUrl` with the proxy's address. */
  get url(): string {
    return Object.assign(new URL(this.targetUrl), {host: `127.0.0.1:${this.port}`}).href;
  }

  /** Listens on a free port, and on the same one after `stop`. */
  async start(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  /** Drops every connection and refuses new ones, as a database that has gone down does. */
  async stop(): Promise<void> {
    const closed = new Promise(resolve => this.server.close(resolve));
    this.sockets.forEach(socket => socket.destroy());
    await closed;
  }

  private forwardConnection(client: Socket): void {
    const upstream = connect(Number(this.targetUrl.port || 5432), this.targetUrl.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      this.sockets.add(socket);
      socket.setNoDelay().pipe(peer);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        this.sockets.delete(socket);
        peer.destroy();
      });
    }
  }
}
