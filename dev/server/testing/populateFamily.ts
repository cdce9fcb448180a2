import {randomUUID} from 'node:crypto';

import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import type {EndpointInput} from '@dashcam/core/api/endpoint';
import {familyEndpoints, type FollowedPerson} from '@dashcam/core/api/familyEndpoints';

import {type SignedInClient, signIn} from './signIn';
import type {TestServer} from './startTestServer';
import type {TestClient} from './TestClient';
import {createTestFile, type TestFile} from './testRecords';
import {uploadFile} from './testUploads';

type LiveUpdate = EndpointInput<typeof familyEndpoints.updateLivePosition>['body'];

export interface FamilyRecords {
  viewer: SignedInClient;
  grantId: string;
  liveUpdate: LiveUpdate;
  sharedPhoto: TestFile;
  /** The viewer's signed URL of `sharedPhoto`. */
  sharedPhotoUrl: string;
}

function createLiveUpdate(timestamp: number): LiveUpdate {
  return {
    tripId: randomUUID(),
    timestamp,
    position: {latitude: -30.034647, longitude: -51.217658, speedMps: 13, vehicleType: 'car'},
  };
}

export async function signInWithName(
  server: TestServer,
  displayName: string,
): Promise<SignedInClient> {
  const client = await signIn(server);
  await client.callEndpoint(accountEndpoints.updateAccount, {body: {displayName}});
  return client;
}

/** Ends the account's Pro trial without moving the clock, so that none of its records expires. */
export async function endTrial(server: TestServer, {account}: SignedInClient): Promise<void> {
  await server.context.database
    .updateTable('users')
    .set({trialEndsAt: server.clock.getTimestamp()})
    .where('id', '=', account.id)
    .execute();
}

/** Lets `viewer` follow `owner`. Both need a display name. */
export async function grantAccess(owner: TestClient, viewer: TestClient): Promise<void> {
  const {code} = await owner.callEndpoint(familyEndpoints.createInvite);
  await viewer.callEndpoint(familyEndpoints.acceptInvite, {body: {code}});
}

export async function fetchFollowedPeople(viewer: TestClient): Promise<FollowedPerson[]> {
  return (await viewer.callEndpoint(familyEndpoints.listFollowedPeople)).people;
}

/** Gives `owner` a viewer, an open invite, a live position and a photo that the viewer can see. */
export async function populateFamily(
  server: TestServer,
  owner: TestClient,
): Promise<FamilyRecords> {
  await owner.callEndpoint(accountEndpoints.updateAccount, {body: {displayName: 'Marina'}});
  const viewer = await signInWithName(server, 'João');
  await grantAccess(owner, viewer);
  await owner.callEndpoint(familyEndpoints.createInvite);

  const timestamp = server.clock.getTimestamp();
  const liveUpdate = createLiveUpdate(timestamp);
  await owner.callEndpoint(familyEndpoints.updateLivePosition, {body: liveUpdate});
  const sharedPhoto = createTestFile('photo', {timestamp});
  await uploadFile(owner, sharedPhoto);

  const [person] = await fetchFollowedPeople(viewer);
  if (person?.photos[0] === undefined) {
    throw new Error('The viewer must see one person with one photo');
  }
  const {grantId} = person;
  return {viewer, grantId, liveUpdate, sharedPhoto, sharedPhotoUrl: person.photos[0].url};
}
