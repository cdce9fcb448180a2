import type {ShareLink} from '@dashcam/core/api/linkEndpoints';
import {obdEndpoints} from '@dashcam/core/api/obdEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import type {CloudTrip} from '@dashcam/core/api/tripRoute';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';

import {buySubscription} from '../../billing/testing/billingRequests';
import type {TestClient} from './TestClient';
import {createLink, fetchLinkStatus} from './testLinks';
import {
  createCloudTrip,
  createEventRecord,
  createObdSnapshot,
  createTestFile,
  type TestFile,
} from './testRecords';
import {uploadChunks} from './testRequests';
import {fetchDownloadUrl, prepareClip, sendPatch, startUpload, uploadFile} from './testUploads';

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
  await uploadChunks(client, trip, [0]);
  await client.callEndpoint(tripEndpoints.deleteTrip, {params: {tripId: createCloudTrip().id}});

  const event = createEventRecord({tripId});
  const clip = await prepareClip(client, event);
  await uploadFile(client, clip);

  const photo = createTestFile('photo', {tripId});
  await uploadFile(client, photo);
  const photoUrl = await fetchDownloadUrl(client, photo);

  const lightCopy = createTestFile('light_copy', {tripId});
  const {uploadUrl} = await startUpload(client, lightCopy);
  await sendPatch(uploadUrl, 0, lightCopy.bytes.subarray(0, lightCopy.bytes.length / 2));

  const snapshot = createObdSnapshot();
  await client.callEndpoint(obdEndpoints.uploadSnapshot, {body: snapshot});

  const link = await createLink(client);
  const {routeParts} = await fetchLinkStatus(client.serverUrl, link);
  const routeUrl = routeParts[0]?.url ?? '';

  const {id: purchaseToken} = await buySubscription(client, {status: 'ended'});

  return {trip, event, clip, photo, snapshot, photoUrl, uploadUrl, link, routeUrl, purchaseToken};
}
