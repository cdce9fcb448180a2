export interface HttpRequest {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
}

/** A request whose body is streamed from the bytes `[startByte, endByte)` of a `FileSystem` file. */
export interface FileUploadRequest extends Omit<HttpRequest, 'body'> {
  path: string;
  startByte: number;
  endByte: number;
  onProgress: (sentBytes: number) => void;
}

export interface FileDownloadRequest extends Pick<HttpRequest, 'url' | 'headers' | 'signal'> {
  outputPath: string;
}

/** Every method resolves for any HTTP status and rejects on a network failure or an abort. */
export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  uploadFile(request: FileUploadRequest): Promise<Omit<HttpResponse, 'body'>>;
  /** Streams the response body to `outputPath`, whatever the status. */
  downloadFile(request: FileDownloadRequest): Promise<Pick<HttpResponse, 'status'>>;
}
