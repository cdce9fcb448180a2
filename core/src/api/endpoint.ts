import type {z} from 'zod';

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

/** One route of the API. The server registers it from this, and the app's client is typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` is a key of `params`. */
  path: string;
  summary: string;
  /** `session` requires `Authorization: Bearer <token>`. */
  access: 'public' | 'session';
  /** The request uploads recordings or a position, which needs the consent to cloud backup. */
  requiresConsent?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent for status 204. */
  response?: z.ZodType;
  /** Which of the two schemas is a codec over bytes. The other one describes JSON. */
  binary?: 'body' | 'response';
}

/** The `params`, `query` and `body` that `E` declares. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & ('params' | 'query' | 'body')]: z.output<E[Part]>;
};

export type EndpointOutput<E extends Endpoint> = E extends {response: z.ZodType}
  ? z.output<E['response']>
  : undefined;

interface EncodedRequest {
  method: Endpoint['method'];
  /** With the query string, and without the server's origin. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

interface UntypedInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** Builds everything of a request except the origin and the `Authorization` header. */
export function encodeRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): EncodedRequest {
  const {params = {}, query = {}, body} = input as UntypedInput;
  const pathname = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  const request = {
    method: endpoint.method,
    path: queryString === '' ? pathname : `${pathname}?${queryString}`,
  };

  if (endpoint.body === undefined) {
    return {...request, headers: {}};
  }
  if (endpoint.binary === 'body') {
    const bytes = endpoint.body.encode(body) as Uint8Array;
    return {...request, headers: {'content-type': BINARY_CONTENT_TYPE}, body: bytes};
  }
  return {...request, headers: {'content-type': 'application/json'}, body: JSON.stringify(body)};
}

/** Decodes and validates the body of a successful response. */
export function decodeResponse<E extends Endpoint>(
  endpoint: E,
  body: Uint8Array,
  decodeText: (bytes: Uint8Array) => string,
): EndpointOutput<E> {
  const output = endpoint.response?.parse(
    endpoint.binary === 'response' ? body : JSON.parse(decodeText(body)),
  );
  return output as EndpointOutput<E>;
}
