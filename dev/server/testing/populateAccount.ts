import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {linkEndpoints, type ShareLink} from '@dashcam/core/api/linkEndpoints';
import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {obdEndpoints} from '@dashcam/core/api/obdEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import type {CloudTrip} from '@dashcam/core/api/tripRoute';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';

import {buySubscription} from '../../billing/testing/billingRequests';
import type {TestClient} from './TestClient';
import {createLinkRequest} from './testLinks';
import {
  createCloudTrip,
  createEventRecord,
  createObdSnapshot,
  createRouteChunk,
  createTestFile,
  type TestFile,
} from './testRecords';
import {sendPatch, startUpload, uploadFile} from './testUploads';

export interface AccountRecords {
  trip: CloudTrip;
  event: EventRecord;
  clip: TestFile;
  photo: TestFile;
  snapshot: ObdSnapshot;
  purchaseToken: string;
  /** Signed URLs of the photo and of a light copy that is half uploaded. */
  photoUrl: string;
  uploadUrl: string;
  link: ShareLink;
  /** The signed URL of the link's route. */
  routeUrl: string;
}

/** Gives the account a row in every table. The deletion test fails when one stays empty. */
export async function populateAccount(client: TestClient): Promise<AccountRecords> {
  const trip = createCloudTrip();
  const tripId = trip.id;
  await client.callEndpoint(tripEndpoints.uploadRoute, {
    body: {trip, chunks: [createRouteChunk(trip, 0)]},
  });
  await client.callEndpoint(tripEndpoints.deleteTrip, {params: {tripId: createCloudTrip().id}});

  const event = createEventRecord({tripId});
  await client.callEndpoint(eventEndpoints.uploadEvent, {body: event});
  const clip = createTestFile('event_clip', {mediaId: event.id, tripId});
  await uploadFile(client, clip);

  const photo = createTestFile('photo', {tripId});
  await uploadFile(client, photo);
  const {url: photoUrl} = await client.callEndpoint(mediaEndpoints.getMedia, {
    params: photo.params,
  });

  const lightCopy = createTestFile('light_copy', {tripId});
  const {uploadUrl} = await startUpload(client, lightCopy);
  await sendPatch(uploadUrl, 0, lightCopy.bytes.subarray(0, lightCopy.bytes.length / 2));

  const snapshot = createObdSnapshot();
  await client.callEndpoint(obdEndpoints.uploadSnapshot, {body: snapshot});

  const link = await client.callEndpoint(linkEndpoints.createLink, {body: createLinkRequest()});
  const {routeParts} = await client.callEndpoint(linkEndpoints.getLinkStatus, {
    params: {linkId: link.id},
  });
  const routeUrl = routeParts[0]?.url ?? '';

  const {id: purchaseToken} = await buySubscription(client, {status: 'ended'});

  return {trip, event, clip, photo, snapshot, photoUrl, uploadUrl, link, routeUrl, purchaseToken};
}
