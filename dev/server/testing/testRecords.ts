import {createHash, randomBytes, randomUUID} from 'node:crypto';

import type {MediaDeclaration, MediaKind} from '@dashcam/core/api/mediaEndpoints';
import type {CloudTrip, RouteChunk} from '@dashcam/core/api/tripRoute';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';
import {encodeTrackChunk, TRACK_CHUNK_POINT_COUNT} from '@dashcam/core/tracks/trackChunk';

import {createTestTrack} from '../../testing/createTestTrack';

/** The time of a test server whose clock offset is 0. */
export const TEST_TIMESTAMP = Date.UTC(2027, 0, 10, 15);

const ONE_HOUR_EARLIER = TEST_TIMESTAMP - 3_600_000;

export function createCloudTrip(overrides: Partial<CloudTrip> = {}): CloudTrip {
  return {
    id: randomUUID(),
    vehicleType: 'car',
    startedAt: ONE_HOUR_EARLIER,
    endedAt: null,
    timeZone: 'America/Sao_Paulo',
    utcOffsetMinutes: -180,
    ...overrides,
  };
}

/** The route of the trip's minute `sequenceNumber`. */
export function createRouteChunk(trip: CloudTrip, sequenceNumber: number): RouteChunk {
  const startedAt = trip.startedAt + sequenceNumber * 60_000;
  const points = createTestTrack({pointCount: TRACK_CHUNK_POINT_COUNT, startedAt});
  return {sequenceNumber, data: encodeTrackChunk(points)};
}

export function createEventRecord(overrides: Partial<EventRecord> = {}): EventRecord {
  return {
    id: randomUUID(),
    tripId: randomUUID(),
    revision: 1,
    kind: 'minor_shock',
    vehicleType: 'car',
    timestamp: ONE_HOUR_EARLIER,
    lastTriggerTimestamp: ONE_HOUR_EARLIER,
    timeZone: 'America/Sao_Paulo',
    latitude: -23.55,
    longitude: -46.63,
    speedMps: 10,
    peakG: 3.6,
    accelerationTrace: {startTimestamp: ONE_HOUR_EARLIER, intervalMs: 10, magnitudesG: [1, 3.6]},
    route: createTestTrack({pointCount: 3, startedAt: ONE_HOUR_EARLIER}),
    clipSpans: null,
    ...overrides,
  };
}

export function createObdSnapshot(overrides: Partial<ObdSnapshot> = {}): ObdSnapshot {
  return {
    id: randomUUID(),
    timestamp: ONE_HOUR_EARLIER,
    faults: [{code: 'P0301', status: 'stored'}],
    readings: {rpm: 800, speedKmh: 0, coolantCelsius: 90, throttlePercent: 12, fuelPercent: null},
    clearedAt: null,
    ...overrides,
  };
}

/** The input of `createMediaUpload`, with the content that it declares. */
export interface TestFile {
  params: {kind: MediaKind; mediaId: string};
  body: MediaDeclaration;
  bytes: Buffer<ArrayBuffer>;
}

/** A file of random bytes. */
export function createTestFile(
  kind: MediaKind,
  {mediaId = randomUUID(), ...overrides}: Partial<MediaDeclaration> & {mediaId?: string} = {},
): TestFile {
  const bytes = Buffer.from(randomBytes(overrides.sizeBytes ?? 1000));
  return {
    params: {kind, mediaId},
    body: {
      tripId: randomUUID(),
      camera: 'road',
      timestamp: ONE_HOUR_EARLIER,
      durationS: kind === 'photo' ? null : 60,
      position: {latitude: -23.55, longitude: -46.63},
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
      ...overrides,
    },
    bytes,
  };
}
