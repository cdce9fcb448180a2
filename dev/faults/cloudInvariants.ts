import {createHash} from 'node:crypto';

import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {type EventRecord, eventRecordSchema} from '@dashcam/core/events/eventRecord';

import type {Services} from '../../src/app/createServices';
import {selectEvents} from '../../src/features/events/eventQueries';
import type {Trip} from '../../src/features/recording/entities';
import {listTrackChunks} from '../../src/features/recording/trackQueries';
import {TRIP_COLUMNS} from '../../src/features/recording/tripQueries';
import {fetchAllPages} from '../../src/features/sync/fetchAllPages';
import {compareKeys} from './compareKeys';
import {listEventRecords, type ShiftOutcome} from './phoneInvariants';

type Phone = Pick<ShiftOutcome, 'services' | 'fileSystem'>;

/** Returns one message for each trip, chunk, event or clip in which the cloud and the phone differ. */
export async function findCloudViolations(phone: Phone): Promise<string[]> {
  return [...(await checkRoutes(phone.services)), ...(await checkEvents(phone))];
}

function createContentKey(id: string, content: string | Uint8Array): string {
  return `${id} with SHA-256 ${createHash('sha256').update(content).digest('hex')}`;
}

function createRouteKeys(
  {id, endedAt}: Pick<Trip, 'id' | 'endedAt'>,
  chunks: {sequenceNumber: number; data: Uint8Array}[],
): string[] {
  return [
    `${id} ended at ${endedAt}`,
    ...chunks.map(chunk => createContentKey(`${id} chunk ${chunk.sequenceNumber}`, chunk.data)),
  ];
}

/** Parsing puts the fields in the schema's order. */
function createRecordKey(record: EventRecord): string {
  const json = JSON.stringify(eventRecordSchema.parse(record));
  return createContentKey(`${record.id} revision ${record.revision}`, json);
}

async function checkRoutes({api, database}: Services): Promise<string[]> {
  const expectedKeys: string[] = [];
  for (const trip of await database.executeQuery<Trip>(`SELECT ${TRIP_COLUMNS} FROM trips`)) {
    expectedKeys.push(...createRouteKeys(trip, await listTrackChunks(database, trip.id)));
  }
  const cloudTrips = await fetchAllPages(cursor =>
    api.callEndpoint(tripEndpoints.listTrips, {query: {cursor}}),
  );
  const actualKeys: string[] = [];
  for (const {id: tripId} of cloudTrips) {
    const {trip, chunks} = await api.callEndpoint(tripEndpoints.getTripRoute, {params: {tripId}});
    actualKeys.push(...createRouteKeys(trip, chunks));
  }
  return compareKeys('cloud trip', expectedKeys, actualKeys);
}

async function checkEvents({services, fileSystem}: Phone): Promise<string[]> {
  const {api, database} = services;
  const cloudEvents = await fetchAllPages(cursor =>
    api.callEndpoint(eventEndpoints.listEvents, {query: {cursor}}),
  );
  const expectedClipKeys: string[] = [];
  for (const {id, clipPath} of await selectEvents(database, '')) {
    if (clipPath !== null && fileSystem.files.has(clipPath)) {
      expectedClipKeys.push(createContentKey(id, await fileSystem.readFile(clipPath)));
    }
  }
  const actualClipKeys: string[] = [];
  for (const {record} of cloudEvents.filter(event => event.hasClip)) {
    const response = await fetch(await api.fetchMediaUrl('event_clip', record.id));
    actualClipKeys.push(createContentKey(record.id, new Uint8Array(await response.arrayBuffer())));
  }
  return [
    ...compareKeys(
      'cloud event',
      (await listEventRecords(services)).map(createRecordKey),
      cloudEvents.map(event => createRecordKey(event.record)),
    ),
    ...compareKeys('cloud clip', expectedClipKeys, actualClipKeys),
  ];
}
