import {
  decodeResponse,
  encodeRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@dashcam/core/api/endpoint';
import {errorResponseSchema} from '@dashcam/core/api/errors';

/** Calls the API over HTTP. Without `token` it is anonymous. */
export class TestClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
    private readonly extraHeaders: Record<string, string> = {},
  ) {}

  /** Sends any request, valid or not, with this client's headers. */
  fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const authorization = this.token === undefined ? {} : {authorization: `Bearer ${this.token}`};
    const headers = {...authorization, ...this.extraHeaders, ...init.headers} as HeadersInit;
    return fetch(this.serverUrl + path, {...init, headers});
  }

  /** Resolves with the response, whatever its status. */
  fetchEndpoint<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<Response> {
    const {path, ...init} = encodeRequest(endpoint, input);
    return this.fetchPath(path, init as RequestInit);
  }

  /** Resolves with the decoded output, or rejects with an error that has the API's `code`. */
  async callEndpoint<E extends Endpoint>(
    endpoint: E,
    input = {} as EndpointInput<E>,
  ): Promise<EndpointOutput<E>> {
    const response = await this.fetchEndpoint(endpoint, input);
    if (!response.ok) {
      const {code, message} = errorResponseSchema.parse(await response.json());
      throw Object.assign(new Error(`${code}: ${message}`), {code});
    }
    const body = new Uint8Array(await response.arrayBuffer());
    return decodeResponse(endpoint, body, bytes => new TextDecoder().decode(bytes));
  }
}

export async function readErrorCode(response: Response): Promise<string> {
  return errorResponseSchema.parse(await response.json()).code;
}
