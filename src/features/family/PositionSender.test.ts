import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {HOUR_MS} from '@dashcam/core/durations';

import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {TEST_EMAIL} from '../../../dev/testing/StubApi';
import {StubFamilyApi, TEST_VIEWER} from '../../../dev/testing/StubFamilyApi';

let harness: RecordingHarness;
let stubApi: StubFamilyApi;

beforeEach(async () => {
  harness = await RecordingHarness.create();
  harness.platform.permissions.statuses.camera = 'blocked';
  await harness.services.permissions.refreshStatuses();
  stubApi = new StubFamilyApi(harness.platform);
  stubApi.viewers = [TEST_VIEWER];
  await harness.services.accountManager.signIn(TEST_EMAIL, '123456');
});

function getUpdates() {
  return stubApi.getRequestBodies(familyEndpoints.updateLivePosition);
}

async function drive(durationS) {
  await harness.drive(durationS);
  await harness.platform.clock.settle();
}

async function startDriving(durationS) {
  await harness.startTrip();
  await drive(durationS);
}

it('sends a position every 15 s', async () => {
  await startDriving(50);

  const timestamps = getUpdates().map(update => update.timestamp);
  expect(timestamps.map(timestamp => timestamp - timestamps[0])).toEqual([0, 15e3, 30e3, 45e3]);
});

it('sends the newest point of a batch that arrives in the background', async () => {
  await startDriving(5);
  const {appLifecycle, clock, location} = harness.platform;
  appLifecycle.setForeground(false);
  await clock.advance(40_000);
  const timestamp = clock.getTimestamp();

  await location.emitFixes([
    harness.createFix({timestamp: timestamp - 20_000}),
    harness.createFix({timestamp}),
  ]);
  await clock.settle();

  expect(getUpdates().at(-1).timestamp).toBe(timestamp);
});

it("dates a position by the server's clock", async () => {
  stubApi.clockOffsetMs = HOUR_MS;

  await startDriving(16);

  expect(getUpdates().at(-1).timestamp).toBe(harness.platform.clock.getTimestamp() + HOUR_MS);
});

it('sends no backlog after a time offline', async () => {
  await startDriving(5);
  harness.platform.network.setConnectionType('offline');
  await drive(60);
  const earlierCount = getUpdates().length;
  const reconnectedAt = harness.platform.clock.getTimestamp();

  harness.platform.network.setConnectionType('metered');
  await drive(15);

  const updates = getUpdates().slice(earlierCount);
  expect(updates.map(update => update.timestamp > reconnectedAt)).toEqual([true]);
});

it('keeps its interval while requests stall', async () => {
  await startDriving(5);
  const stalledUrls = [];
  harness.platform.httpClient.selectFault = ({url}) => {
    stalledUrls.push(url);
    return 'stalled';
  };

  await drive(45);

  expect(stalledUrls.filter(url => url.endsWith('/position'))).toHaveLength(3);
});

it('makes one request and sends no position without a viewer', async () => {
  stubApi.viewers = [];

  await startDriving(60);

  expect(getUpdates()).toEqual([]);
  expect(stubApi.getRequestBodies(familyEndpoints.listViewers)).toHaveLength(1);
});

it('starts within 15 s when a viewer joins during the trip', async () => {
  Object.assign(stubApi, {viewers: [], hasOpenInvite: true});
  await startDriving(20);

  stubApi.viewers = [TEST_VIEWER];
  await drive(15);

  expect(getUpdates()).toHaveLength(1);
});

it('starts within 15 s when a viewer joined just before the invite was cancelled', async () => {
  Object.assign(stubApi, {viewers: [], hasOpenInvite: true});
  await startDriving(20);

  stubApi.viewers = [TEST_VIEWER];
  await harness.services.family.viewers.cancelInvites();
  await drive(15);

  expect(getUpdates()).toHaveLength(1);
});

it('stops when the last viewer leaves', async () => {
  await startDriving(5);

  stubApi.viewers = [];
  await drive(60);

  expect(getUpdates()).toHaveLength(2);
});

it('sends nothing without Pro', async () => {
  stubApi.account.trialEndsAt = 0;
  await harness.services.account.refreshAccount();

  await startDriving(20);

  expect(getUpdates()).toEqual([]);
});

it('stops when the account can no longer upload', async () => {
  await startDriving(5);
  stubApi.account.consentVersion = null;
  await harness.services.account.refreshAccount();

  await drive(30);

  expect(getUpdates()).toHaveLength(1);
});

describe('after signing in during a guest trip', () => {
  beforeEach(async () => {
    await harness.services.accountManager.signOut();
    await startDriving(5);
    await harness.services.accountManager.signIn(TEST_EMAIL, '123456');
  });

  it('sends no position', async () => {
    await drive(30);

    expect(getUpdates()).toEqual([]);
  });

  it('names no active viewer', async () => {
    const {viewers} = harness.services.family;

    await viewers.refreshViewers();

    expect(viewers.activeViewers).toEqual([]);
  });

  it('starts once the trip is adopted', async () => {
    await harness.services.accountManager.adoptGuestTrips();

    await drive(15);

    expect(getUpdates()).toHaveLength(1);
  });
});

it('sends the end of the trip', async () => {
  await startDriving(5);

  await harness.services.recorder.stopTrip();
  await harness.platform.clock.settle();

  const [{tripId}] = getUpdates();
  expect(stubApi.getRequestBodies(familyEndpoints.endLiveTrip)).toMatchObject([{tripId}]);
});
