import {API_LIMITS} from '@dashcam/core/api/limits';

import {SerialQueue} from '../../src/concurrency/SerialQueue';
import type {FakeHttpClient, RequestFault} from '../fakes/FakeHttpClient';
import type {ServerProcess} from '../server/testing/startServerProcess';
import type {NetworkFault} from './shiftPlan';

const UPLOAD_FAULTS: readonly (NetworkFault | null)[] = ['cut_upload', 'expired_url'];

/** The path between one phone and the real server. */
export class FaultyNetwork {
  /** Applied to consecutive requests, cyclically. Empty for a sound network. */
  faults: readonly (NetworkFault | null)[] = [];
  private requestCount = 0;
  private serverClockOffsetMs = 0;
  /** Responses arrive in the order of their requests, so that a seed repeats. */
  private readonly exchanges = new SerialQueue();

  constructor(
    private readonly server: ServerProcess,
    private readonly onFault: (fault: NetworkFault) => void,
  ) {}

  connect(httpClient: FakeHttpClient): void {
    let uploadFault: NetworkFault | null = null;
    httpClient.selectFault = ({method}) => {
      const fault = this.faults[this.requestCount++ % this.faults.length] ?? null;
      const isUploadFault = UPLOAD_FAULTS.includes(fault);
      uploadFault = isUploadFault && method === 'PATCH' ? fault : null;
      if (fault && (uploadFault || !isUploadFault)) {
        this.onFault(fault);
      }
      return isUploadFault ? null : (fault as RequestFault | null);
    };
    // `FakeHttpClient` calls this right after `selectFault`, for the same request.
    httpClient.fetchResponse = (url, options) => {
      const fault = uploadFault;
      return this.exchanges.enqueueOperation(() =>
        this.exchangeMessages(url, {...options, signal: null}, fault),
      );
    };
  }

  private async exchangeMessages(
    url: string,
    options: RequestInit,
    fault: NetworkFault | null,
  ): Promise<Response> {
    if (fault === 'expired_url') {
      this.serverClockOffsetMs += API_LIMITS.signedUrlLifetimeMs + 1;
      await this.server.setClockOffset(this.serverClockOffsetMs);
    }
    if (fault === 'cut_upload') {
      const body = options.body as Uint8Array<ArrayBuffer>;
      await (await fetch(url, {...options, body: body.slice(0, body.length / 2)})).arrayBuffer();
      throw new TypeError('Network request failed');
    }
    const response = await fetch(url, options);
    const body = await response.arrayBuffer();
    return new Response(body.byteLength > 0 ? body : null, response);
  }
}
