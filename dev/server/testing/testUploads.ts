import {type ClientRequest, request} from 'node:http';

import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import type {EventRecord} from '@dashcam/core/events/eventRecord';

import type {TestClient} from './TestClient';
import {createEventRecord, createTestFile, type TestFile} from './testRecords';
import {uploadEvent} from './testRequests';

/** More than the sockets of a loopback connection hold, so an unread download stays running. */
export const UNBUFFERED_SIZE_BYTES = 30_000_000;

const TUS_HEADERS = {'tus-resumable': '1.0.0'};

export function createPatchHeaders(offsetBytes: number): Record<string, string> {
  return {
    ...TUS_HEADERS,
    'content-type': 'application/offset+octet-stream',
    'upload-offset': String(offsetBytes),
  };
}

/** Uploads the event `record`, which a clip needs, and returns a clip of it to upload. */
export async function prepareClip(
  client: TestClient,
  record: EventRecord = createEventRecord(),
): Promise<TestFile> {
  await uploadEvent(client, record);
  return createTestFile('event_clip', {mediaId: record.id, tripId: record.tripId});
}

/** Declares `file`, which must not be stored yet. */
export async function startUpload(
  client: TestClient,
  file: Omit<TestFile, 'bytes'>,
): Promise<{uploadUrl: string; offsetBytes: number; expiresAt: number}> {
  const upload = await client.callEndpoint(mediaEndpoints.createMediaUpload, file);
  if (upload.state !== 'pending') {
    throw new Error(`state (${upload.state}) must be pending`);
  }
  return upload;
}

export function sendHead(uploadUrl: string): Promise<Response> {
  return fetch(uploadUrl, {method: 'HEAD', headers: TUS_HEADERS});
}

export function sendPatch(
  uploadUrl: string,
  offsetBytes: number,
  body: Uint8Array<ArrayBuffer>,
): Promise<Response> {
  return fetch(uploadUrl, {method: 'PATCH', headers: createPatchHeaders(offsetBytes), body});
}

/** Sends the first `sentBytes` of `file` and leaves the request open, like a lost network. */
export function openStalledPatch(
  uploadUrl: string,
  file: TestFile,
  sentBytes: number,
): ClientRequest {
  const headers = {...createPatchHeaders(0), 'content-length': file.bytes.length};
  const patch = request(uploadUrl, {method: 'PATCH', headers, agent: false});
  patch.on('error', () => patch.destroy());
  patch.write(file.bytes.subarray(0, sentBytes));
  return patch;
}

/** Uploads what the server lacks of `file`. */
export async function uploadFile(client: TestClient, file: TestFile): Promise<void> {
  const {uploadUrl, offsetBytes} = await startUpload(client, file);
  const response = await sendPatch(uploadUrl, offsetBytes, file.bytes.subarray(offsetBytes));
  if (!response.ok) {
    throw new Error(`PATCH failed with status ${response.status}: ${await response.text()}`);
  }
}

export async function fetchDownloadUrl(client: TestClient, {params}: TestFile): Promise<string> {
  return (await client.callEndpoint(mediaEndpoints.getMedia, {params})).url;
}

export async function downloadFile(client: TestClient, file: TestFile): Promise<Buffer> {
  const response = await fetch(await fetchDownloadUrl(client, file));
  return Buffer.from(await response.arrayBuffer());
}
