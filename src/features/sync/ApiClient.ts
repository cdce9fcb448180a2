import {
  decodeResponse,
  encodeRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@dashcam/core/api/endpoint';
import {errorResponseSchema} from '@dashcam/core/api/errors';
import {mediaEndpoints, type MediaKind} from '@dashcam/core/api/mediaEndpoints';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import type {HttpClient, HttpResponse} from '../../platform/httpClient';
import type {SessionStore} from '../account/SessionStore';
import {
  ApiError,
  createTransientError,
  getRetryAfterMs,
  hasErrorCode,
  NetworkError,
} from './requestErrors';
import {runWithTimeout} from './runWithTimeout';

/** Expo installs this global on the phone; React Native's types do not declare it. */
declare const TextDecoder: new () => {decode(bytes: Uint8Array): string};

const DEFAULT_TIMEOUT_MS = 15_000;
/** The timeout grows with the request body, so that it passes on a 2G uplink. */
const MIN_UPLINK_BYTES_PER_MS = 4;

interface ApiClientDependencies {
  serverUrl: string;
  httpClient: HttpClient;
  timers: BackgroundTimers;
  session: Pick<SessionStore, 'token' | 'discardRevokedToken'>;
  /** Runs when the server refuses an upload because another phone has withdrawn the consent. */
  onConsentRequired: () => Promise<unknown>;
}

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Replaces the current session's token. */
  token?: string;
}

export class ApiClient {
  constructor(private readonly dependencies: ApiClientDependencies) {}

  /** Rejects with an `ApiError` when the server refuses, and otherwise with a `NetworkError`. */
  async callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & CallOptions,
  ): Promise<EndpointOutput<E>> {
    const {serverUrl, httpClient, timers, session} = this.dependencies;
    const {path, ...request} = encodeRequest(endpoint, input);
    const token = endpoint.access === 'session' ? (input.token ?? this.requireToken()) : null;
    const headers = {...request.headers, ...(token ? {authorization: `Bearer ${token}`} : {})};
    const timeoutMs =
      (input.timeoutMs ?? DEFAULT_TIMEOUT_MS) +
      (request.body?.length ?? 0) / MIN_UPLINK_BYTES_PER_MS;
    const response = await runWithTimeout({timers, timeoutMs, signal: input.signal}, signal =>
      httpClient.sendRequest({...request, url: serverUrl + path, headers, signal}),
    );
    if (response.status < 400) {
      return readOutput(endpoint, response);
    }
    const error = readError(response);
    if (token && hasErrorCode(error, 'unauthorized')) {
      await session.discardRevokedToken(token);
    }
    if (hasErrorCode(error, 'consent_required')) {
      await this.dependencies.onConsentRequired();
    }
    throw error;
  }

  /** A short-lived signed URL from which a video or image view loads the cloud's file. */
  async fetchMediaUrl(kind: MediaKind, mediaId: string): Promise<string> {
    const media = await this.callEndpoint(mediaEndpoints.getMedia, {params: {kind, mediaId}});
    return media.url;
  }

  private requireToken(): string {
    const {token} = this.dependencies.session;
    if (token === null) {
      throw new ApiError(401, 'unauthorized', 'The endpoint requires a session');
    }
    return token;
  }
}

function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

function readOutput<E extends Endpoint>(endpoint: E, response: HttpResponse): EndpointOutput<E> {
  const message = `Unexpected response with status ${response.status} from ${endpoint.path}`;
  if (!endpoint.response && response.status !== 204) {
    throw new NetworkError(message);
  }
  try {
    return decodeResponse(endpoint, response.body, decodeText);
  } catch (cause) {
    throw new NetworkError(message, {cause});
  }
}

function readError({status, headers, body}: HttpResponse): ApiError | NetworkError {
  try {
    const {code, message} = errorResponseSchema.parse(JSON.parse(decodeText(body)));
    return new ApiError(status, code, message, getRetryAfterMs(headers));
  } catch {
    return createTransientError(status, headers);
  }
}
