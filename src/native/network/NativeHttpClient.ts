import {fetch} from 'expo/fetch';
import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type {
  FileDownloadRequest,
  FileUploadRequest,
  HttpClient,
  HttpRequest,
  HttpResponse,
} from '../../platform/httpClient';
import {
  createDirectory,
  deleteIfExists,
  getAbsolutePath,
  getStorageFile,
} from '../files/storagePaths';
import {runAbortable} from '../runAbortable';

export class NativeHttpClient implements HttpClient {
  /** blob-util streams only whole files, so each byte range is copied here first. */
  private readonly chunkDirectory = new Directory(Paths.cache, 'upload-chunks');

  constructor() {
    // A killed process leaves its chunks behind.
    deleteIfExists(this.chunkDirectory);
  }

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const controller = new AbortController();
    return runAbortable(request.signal, () => ({
      result: fetchResponse({...request, signal: controller.signal}),
      cancel: () => controller.abort(),
    }));
  }

  async uploadFile(request: FileUploadRequest): Promise<Omit<HttpResponse, 'body'>> {
    const chunk = new File(this.chunkDirectory, randomUUID());
    const chunkPath = getAbsolutePath(chunk);
    const sourcePath = getAbsolutePath(getStorageFile(request.path));
    createDirectory(this.chunkDirectory);
    try {
      await ReactNativeBlobUtil.fs.slice(sourcePath, chunkPath, request.startByte, request.endByte);
      const response = await runAbortable(request.signal, () => {
        const body = ReactNativeBlobUtil.wrap(chunkPath);
        const task = ReactNativeBlobUtil.fetch(request.method, request.url, request.headers, body);
        void task.uploadProgress(sentBytes => request.onProgress(sentBytes));
        return {result: task, cancel: () => void task.cancel()};
      });
      const {status, headers} = response.info() as Omit<HttpResponse, 'body'>;
      return {status, headers: normalizeHeaders(Object.entries(headers))};
    } finally {
      deleteIfExists(chunk);
    }
  }

  async downloadFile(request: FileDownloadRequest): Promise<Pick<HttpResponse, 'status'>> {
    const output = getStorageFile(request.outputPath);
    createDirectory(output.parentDirectory);
    const client = ReactNativeBlobUtil.config({path: getAbsolutePath(output), overwrite: true});
    const response = await runAbortable(request.signal, () => {
      const task = client.fetch('GET', request.url, request.headers);
      return {result: task, cancel: () => void task.cancel()};
    });
    return {status: response.info().status};
  }
}

/** Expo's `fetch` passes bytes directly and needs no timer, so it works in Android's background. */
async function fetchResponse({url, body, ...options}: HttpRequest): Promise<HttpResponse> {
  const response = await fetch(url, {
    ...options,
    body: body as string | Uint8Array<ArrayBuffer> | undefined,
    credentials: 'omit',
  });
  const headerEntries: [string, string][] = [];
  response.headers.forEach((value: string, name: string) => headerEntries.push([name, value]));
  return {
    status: response.status,
    headers: normalizeHeaders(headerEntries),
    body: await response.bytes(),
  };
}

function normalizeHeaders(entries: [string, string][]): Record<string, string> {
  return Object.fromEntries(entries.map(([name, value]) => [name.toLowerCase(), value]));
}
