import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface LoopbackApi {
  url: string;
  close(): void;
}

export interface MockResponse {
  status: number;
  body?: object;
}

/** Serves JSON on a free loopback port. */
export async function startLoopbackApi(
  handleRequest: (request: IncomingMessage) => MockResponse,
): Promise<LoopbackApi> {
  const server = createServer((request, response) => {
    const {status, body = {}} = handleRequest(request);
    response.writeHead(status, {'content-type': 'application/json', connection: 'close'});
    response.end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, close: () => server.close()};
}
