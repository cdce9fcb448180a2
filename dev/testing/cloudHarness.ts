import {type CloudEvent, eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {mediaEndpoints, type MediaKind} from '@dashcam/core/api/mediaEndpoints';

import type {ServerProcess} from '../server/testing/startServerProcess';
import {signInPhone} from './connectedPhone';
import {RecordingHarness} from './RecordingHarness';

/** Long enough for a short trip's uploads. */
export const UPLOAD_DURATION_MS = 30_000;

export function launchGuestPhone(server: ServerProcess): Promise<RecordingHarness> {
  return RecordingHarness.create({serverUrl: server.url});
}

/** The default `email` creates a new account, in its Pro trial. */
export async function launchSignedInPhone(
  server: ServerProcess,
  email?: string,
): Promise<RecordingHarness> {
  const phone = await launchGuestPhone(server);
  await signInPhone(server, phone, email);
  return phone;
}

export async function recordAndUploadTrip(phone: RecordingHarness, durationS = 10): Promise<void> {
  await phone.startTrip();
  await phone.drive(durationS);
  await phone.services.recorder.stopTrip();
  await phone.platform.clock.advance(UPLOAD_DURATION_MS);
}

export async function listCloudEvents({services}: RecordingHarness): Promise<CloudEvent[]> {
  return (await services.api.callEndpoint(eventEndpoints.listEvents, {query: {}})).items;
}

export async function listCloudIds(
  {services}: RecordingHarness,
  kind: MediaKind,
): Promise<string[]> {
  const page = await services.api.callEndpoint(mediaEndpoints.listMedia, {
    params: {kind},
    query: {},
  });
  return page.items.map(media => media.id);
}

export async function fetchCloudClip(
  {services}: RecordingHarness,
  eventId: string,
): Promise<Uint8Array> {
  const response = await fetch(await services.api.fetchMediaUrl('event_clip', eventId));
  return new Uint8Array(await response.arrayBuffer());
}
