import {randomUUID} from 'node:crypto';

import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {DAY_MS} from '@dashcam/core/durations';

import {
  endTrial,
  fetchFollowedPeople,
  grantAccess,
  populateFamily,
  signInWithName,
} from '../../../dev/server/testing/populateFamily';
import {setUpTestServer} from '../../../dev/server/testing/setUpTestServer';
import {signIn} from '../../../dev/server/testing/signIn';
import {
  createCloudTrip,
  createTestFile,
  TEST_TIMESTAMP,
} from '../../../dev/server/testing/testRecords';
import {uploadFile} from '../../../dev/server/testing/testUploads';
import {updateAccount} from '../account/accountQueries';
import {purgeExpiredRecords} from '../retention/purge';

const server = setUpTestServer();
let owner;
let viewer, grantId, liveUpdate, sharedPhoto, sharedPhotoUrl;

beforeEach(async () => {
  owner = await signIn(server);
  ({viewer, grantId, liveUpdate, sharedPhoto, sharedPhotoUrl} = await populateFamily(
    server,
    owner,
  ));
  server.clock.offsetMs = 60_000;
});

/** The latitude equals `offsetS`, which identifies the update. */
function sendPosition(offsetS, tripId = liveUpdate.tripId) {
  const position = {...liveUpdate.position, latitude: offsetS};
  const body = {tripId, timestamp: TEST_TIMESTAMP + offsetS * 1000, position};
  return owner.callEndpoint(familyEndpoints.updateLivePosition, {body});
}

function sendTripEnd(offsetS) {
  const body = {tripId: liveUpdate.tripId, timestamp: TEST_TIMESTAMP + offsetS * 1000};
  return owner.callEndpoint(familyEndpoints.endLiveTrip, {body});
}

async function fetchPerson(client = viewer) {
  return (await fetchFollowedPeople(client))[0];
}

async function fetchTripStatus() {
  return (await fetchPerson()).tripStatus;
}

async function fetchPhotoStatus() {
  const response = await fetch(sharedPhotoUrl);
  await response.arrayBuffer();
  return response.status;
}

describe('live position', () => {
  it('shows the position with its timestamp', async () => {
    const {timestamp, position} = liveUpdate;

    expect(await fetchTripStatus()).toEqual({state: 'active', timestamp, position});
  });

  it('answers an update with the viewers', async () => {
    expect((await sendPosition(15)).viewers).toMatchObject([{grantId, displayName: 'João'}]);
  });

  it('keeps the newer position when an older one arrives late', async () => {
    await sendPosition(30);
    await sendPosition(15);

    expect(await fetchTripStatus()).toMatchObject({position: {latitude: 30}});
  });

  it('is not blocked by a timestamp in the future', async () => {
    await sendPosition(90);
    server.clock.offsetMs = 75_000;
    await sendPosition(75);

    expect(await fetchTripStatus()).toMatchObject({position: {latitude: 75}});
  });

  it('ends the trip even when the end is dated before the last position', async () => {
    await sendPosition(30);
    await sendTripEnd(29);

    expect(await fetchTripStatus()).toEqual({state: 'ended', timestamp: TEST_TIMESTAMP + 30_000});
  });

  it('does not revive an ended trip', async () => {
    await sendTripEnd(20);
    await sendPosition(30);

    expect(await fetchTripStatus()).toEqual({state: 'ended', timestamp: TEST_TIMESTAMP + 20_000});
  });

  it('ignores the late end of an earlier trip', async () => {
    await sendPosition(30, randomUUID());
    await sendTripEnd(20);

    expect(await fetchTripStatus()).toMatchObject({position: {latitude: 30}});
  });

  it('takes the end of the trip from its route backup', async () => {
    const trip = createCloudTrip({id: liveUpdate.tripId, endedAt: TEST_TIMESTAMP + 5000});

    await owner.callEndpoint(tripEndpoints.uploadRoute, {body: {trip, chunks: []}});

    expect(await fetchTripStatus()).toEqual({state: 'ended', timestamp: trip.endedAt});
  });

  it('withholds the position after 15 minutes without an update', async () => {
    server.clock.offsetMs = 15 * 60_000;

    expect(await fetchTripStatus()).toEqual({state: 'timed_out', timestamp: TEST_TIMESTAMP});
  });

  it('stores nothing for an owner without viewers', async () => {
    owner = await signIn(server);

    await sendPosition(15);

    expect(await server.listRows('livePositions', owner.account.id)).toEqual([]);
  });

  it('is erased with the last grant', async () => {
    await owner.callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});

    expect(await server.listRows('livePositions', owner.account.id)).toEqual([]);
  });

  it("is erased with the last viewer's account", async () => {
    await viewer.callEndpoint(accountEndpoints.deleteAccount);

    expect(await server.listRows('livePositions', owner.account.id)).toEqual([]);
  });

  it('is purged after a day', async () => {
    server.clock.offsetMs = DAY_MS;

    await purgeExpiredRecords(server.context);

    expect(await server.listRows('livePositions', owner.account.id)).toEqual([]);
  });
});

describe('photos', () => {
  it('serves a photo through its signed URL', async () => {
    const response = await fetch(sharedPhotoUrl);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(sharedPhoto.bytes);
  });

  it('lists the 4 newest, without their positions', async () => {
    const timestamps = [5, 4, 3, 2, 1].map(offsetS => TEST_TIMESTAMP + offsetS * 1000);
    for (const timestamp of timestamps) {
      await uploadFile(owner, createTestFile('photo', {timestamp}));
    }

    const expected = timestamps
      .slice(0, 4)
      .map(timestamp => ({timestamp, id: expect.any(String), url: expect.any(String)}));
    const response = await viewer.fetchEndpoint(familyEndpoints.listFollowedPeople, {});
    expect((await response.json()).people[0].photos).toEqual(expected);
  });

  it.each([
    ['a cabin photo', 'photo', {camera: 'cabin', timestamp: TEST_TIMESTAMP}],
    ['a photo taken before the grant', 'photo', {timestamp: TEST_TIMESTAMP - 1}],
    ['a video', 'light_copy', {timestamp: TEST_TIMESTAMP}],
  ])('leaves out %s', async (_name, kind, overrides) => {
    await uploadFile(owner, createTestFile(kind, overrides));

    expect((await fetchPerson()).photos).toMatchObject([{id: sharedPhoto.params.mediaId}]);
  });

  it('keeps the URL from one poll to the next', async () => {
    expect((await fetchPerson()).photos[0].url).toBe(sharedPhotoUrl);
  });

  it('stops serving a deleted photo', async () => {
    await owner.callEndpoint(mediaEndpoints.deleteMedia, {params: sharedPhoto.params});

    expect(await fetchPhotoStatus()).toBe(404);
  });

  it("stops serving after the viewer's sign-out", async () => {
    await viewer.callEndpoint(accountEndpoints.signOut);

    expect(await fetchPhotoStatus()).toBe(403);
  });
});

describe('grants', () => {
  it('shows a new viewer nothing from before the grant', async () => {
    const newViewer = await signInWithName(server, 'Ana');

    await grantAccess(owner, newViewer);

    expect(await fetchPerson(newViewer)).toMatchObject({tripStatus: {state: 'idle'}, photos: []});
  });

  it.each(['owner', 'viewer'])('ends access at once when the %s deletes it', async role => {
    await {owner, viewer}[role].callEndpoint(familyEndpoints.deleteGrant, {params: {grantId}});

    expect(await fetchFollowedPeople(viewer)).toEqual([]);
    expect(await fetchPhotoStatus()).toBe(404);
  });

  it.each(['owner', 'viewer'])("is deleted with the %s's account", async role => {
    await {owner, viewer}[role].callEndpoint(accountEndpoints.deleteAccount);

    expect(await server.listRows('familyGrants', owner.account.id)).toEqual([]);
  });

  it("shares nothing once the owner's Pro has lapsed", async () => {
    await endTrial(server, owner);

    const {tripStatus, photos} = await fetchPerson();
    expect({tripStatus, photos}).toEqual({tripStatus: {state: 'paused'}, photos: []});
    expect(await fetchPhotoStatus()).toBe(404);
  });

  it('shares nothing once the owner has withdrawn consent', async () => {
    await owner.callEndpoint(privacyEndpoints.updateConsent, {body: {consentVersion: null}});

    expect(await fetchPerson()).toMatchObject({tripStatus: {state: 'paused'}, photos: []});
    expect(await fetchPhotoStatus()).toBe(404);
  });

  it('shares again when the owner returns to Pro', async () => {
    server.clock.offsetMs = 31 * DAY_MS;
    const planExpiresAt = TEST_TIMESTAMP + 60 * DAY_MS;

    await updateAccount(server.context.database, owner.account.id, {plan: 'pro', planExpiresAt});

    expect(await fetchPerson()).toMatchObject({grantId, tripStatus: {state: 'idle'}});
  });
});
