import type {
  FileDownloadRequest,
  FileUploadRequest,
  HttpClient,
  HttpRequest,
  HttpResponse,
} from '../../src/platform/httpClient';
import type {ConnectionType} from '../../src/platform/network';
import type {FakeClock} from './FakeClock';
import type {FakeFileSystem} from './FakeFileSystem';
import type {FakeNetworkMonitor} from './FakeNetworkMonitor';

/**
 * - `lost_request`: rejects, and the server receives nothing.
 * - `lost_response`: the server handles the request, then the client rejects.
 * - `stalled`: pending until it is aborted or the connection changes.
 */
export type RequestFault = 'lost_request' | 'lost_response' | 'stalled';

export interface LoggedRequest extends Pick<HttpRequest, 'method' | 'url'> {
  bodyBytes: number;
  connectionType: ConnectionType;
}

const PROGRESS_INTERVAL_MS = 250;

/** Of every five requests, one is lost on the way out and one on the way back. */
export function createFlakyFaultSelector(): () => RequestFault | null {
  const faults = [null, 'lost_response', null, null, 'lost_request'] as const;
  let requestCount = 0;
  return () => faults[requestCount++ % faults.length] ?? null;
}

/** Sends real requests through the simulated network. A connection change aborts them. */
export class FakeHttpClient implements HttpClient {
  selectFault: (request: HttpRequest) => RequestFault | null = () => null;
  /** File uploads take simulated time at this rate; `null` makes them instant. */
  uploadBytesPerSecond: number | null = null;
  /** Replace it to answer requests in process. */
  fetchResponse: (url: string, options: RequestInit) => Promise<Response> = (url, options) =>
    fetch(url, options);
  /** Every request that reached the server. */
  readonly requests: LoggedRequest[] = [];

  private connection = new AbortController();

  constructor(
    private readonly clock: FakeClock,
    private readonly network: FakeNetworkMonitor,
    private readonly fileSystem: FakeFileSystem,
  ) {
    network.subscribe(() => {
      this.connection.abort(createNetworkError());
      this.connection = new AbortController();
    });
  }

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const signal = this.createTransferSignal(request.signal);
    const fault = this.selectFault(request);
    if (fault === 'lost_request') {
      throw createNetworkError();
    }
    if (fault === 'stalled') {
      await this.clock.waitForSystem(Infinity, signal);
    }
    const response = await this.clock.trackOperation(this.exchangeMessages(request, signal));
    signal.throwIfAborted();
    if (fault === 'lost_response') {
      throw createNetworkError();
    }
    return response;
  }

  async uploadFile(request: FileUploadRequest): Promise<Omit<HttpResponse, 'body'>> {
    const {path, startByte, endByte, onProgress} = request;
    const signal = this.createTransferSignal(request.signal);
    const reader = await this.fileSystem.openReader(path);
    const body = await reader.read(startByte, endByte - startByte);
    const stepBytes = ((this.uploadBytesPerSecond ?? Infinity) * PROGRESS_INTERVAL_MS) / 1000;
    for (let sentBytes = stepBytes; sentBytes < body.length; sentBytes += stepBytes) {
      await this.clock.waitForSystem(PROGRESS_INTERVAL_MS, signal);
      onProgress(Math.round(sentBytes));
    }
    const {status, headers} = await this.sendRequest({...request, body, signal});
    onProgress(body.length);
    return {status, headers};
  }

  async downloadFile(request: FileDownloadRequest): Promise<Pick<HttpResponse, 'status'>> {
    const {status, body} = await this.sendRequest({...request, method: 'GET'});
    this.fileSystem.writeFile(request.outputPath, body);
    return {status};
  }

  /** Throws when the request cannot start. */
  private createTransferSignal(requestSignal?: AbortSignal): AbortSignal {
    if (this.network.connectionType === 'offline') {
      throw createNetworkError();
    }
    const signals = [this.connection.signal, ...(requestSignal ? [requestSignal] : [])];
    const signal = AbortSignal.any(signals);
    signal.throwIfAborted();
    return signal;
  }

  private async exchangeMessages(
    {method, url, headers, body}: HttpRequest,
    signal: AbortSignal,
  ): Promise<HttpResponse> {
    const {connectionType} = this.network;
    this.requests.push({method, url, bodyBytes: body?.length ?? 0, connectionType});
    const response = await this.fetchResponse(url, {
      method,
      headers,
      body: typeof body === 'object' ? new Uint8Array(body) : body,
      signal,
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: new Uint8Array(await response.arrayBuffer()),
    };
  }
}

function createNetworkError(): Error {
  return new TypeError('Network request failed');
}
