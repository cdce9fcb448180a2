import {type Account, accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {eventEndpoints, type EventReceipt} from '@dashcam/core/api/eventEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import type {CloudTrip} from '@dashcam/core/api/tripRoute';
import type {EventRecord} from '@dashcam/core/events/eventRecord';

import type {TestClient} from './TestClient';
import {createEventRecord, createRouteChunk} from './testRecords';

export async function fetchAccount(client: TestClient): Promise<Account> {
  return (await client.callEndpoint(accountEndpoints.getAccount)).account;
}

/** Uploads the trip with one minute of route for each of `sequenceNumbers`. */
export function uploadChunks(
  client: TestClient,
  trip: CloudTrip,
  sequenceNumbers: number[],
): Promise<void> {
  const chunks = sequenceNumbers.map(sequenceNumber => createRouteChunk(trip, sequenceNumber));
  return client.callEndpoint(tripEndpoints.uploadRoute, {body: {trip, chunks}});
}

export function uploadEvent(
  client: TestClient,
  record: EventRecord = createEventRecord(),
): Promise<EventReceipt> {
  return client.callEndpoint(eventEndpoints.uploadEvent, {body: record});
}
