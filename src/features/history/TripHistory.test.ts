import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';

import {createTestEventRecord} from '../../../dev/testing/createTestEventRecord';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {createTestSegment, saveTestSegment, saveTestTrip} from '../../../dev/testing/saveTestTrip';
import {StubApi, TEST_EMAIL} from '../../../dev/testing/StubApi';
import type {Services} from '../../app/createServices';
import {listTripEvents, saveEventRecord} from '../events/eventQueries';
import type {Trip} from '../recording/entities';
import {pinSegments} from '../storage/pinQueries';

let harness: RecordingHarness;
let services: Services;

beforeEach(async () => {
  harness = await RecordingHarness.create();
  services = harness.services;
});

/** Three minutes and 1.8 km from `localTime` in São Paulo. */
async function addTrip(localTime: string, overrides: Partial<Trip> = {}) {
  const points = createTestTrack({pointCount: 181, startedAt: Date.parse(`${localTime}-03:00`)});
  const trip = await saveTestTrip(services.database, points, overrides);
  await services.history.summarizer.refreshSummaries();
  return trip;
}

async function signIn() {
  const stubApi = new StubApi(harness.platform);
  stubApi.stubOutput(tripEndpoints.deleteTrip, () => undefined);
  await services.accountManager.signIn(TEST_EMAIL, '123456');
  return stubApi.account.id;
}

describe('loadMonth', () => {
  it('totals the trips of the month alone', async () => {
    await addTrip('2026-12-31T10:00');
    await addTrip('2027-01-01T10:00');
    await addTrip('2027-01-31T22:00');

    expect(await services.history.loadMonth('2027-01')).toMatchObject({
      tripCount: 2,
      distanceM: expect.closeTo(3600, -1),
      firstDate: '2026-12-31',
      lastDate: '2027-01-31',
    });
  });

  it('marks both days of a trip that crosses midnight and counts it once', async () => {
    await addTrip('2027-01-04T23:59');

    expect(await services.history.loadMonth('2027-01')).toMatchObject({
      tripCount: 1,
      days: [{date: '2027-01-05'}, {date: '2027-01-04'}],
    });
  });

  it('counts an event on the day when it happened', async () => {
    const trip = await addTrip('2027-01-04T23:59');
    await saveEventRecord(
      services.database,
      createTestEventRecord({tripId: trip.id, timestamp: trip.startedAt + 90_000}),
    );

    expect((await services.history.loadMonth('2027-01')).days.map(day => day.eventCount)).toEqual([
      1, 0,
    ]);
  });
});

describe('visibility', () => {
  it("hides another account's trips from the month and the day", async () => {
    await addTrip('2027-01-04T10:00', {accountId: 'another-account'});

    expect(await services.history.loadMonth('2027-01')).toMatchObject({days: [], lastDate: null});
    expect((await services.history.loadDay('2027-01-04')).trips).toEqual([]);
  });

  it("shows the account's trips together with guest trips", async () => {
    await addTrip('2027-01-04T10:00', {accountId: await signIn()});
    await addTrip('2027-01-04T12:00');

    expect((await services.history.loadDay('2027-01-04')).trips).toHaveLength(2);
  });
});

it('lists a segment that spans midnight on both days', async () => {
  const trip = await addTrip('2027-01-04T23:58:30');
  for (const index of [0, 1, 2]) {
    await saveTestSegment(services.database, createTestSegment(trip, index));
  }

  const days = [
    await services.history.loadDay('2027-01-04'),
    await services.history.loadDay('2027-01-05'),
  ];

  expect(days.map(day => day.trips[0]?.timeline.length)).toEqual([2, 2]);
});

it('reads the recorded point nearest to a timestamp', async () => {
  const trip = await addTrip('2027-01-04T10:00');

  const point = await services.history.readNearestPoint(trip.id, trip.startedAt + 59_700);

  expect(point?.timestamp).toBe(trip.startedAt + 60_000);
});

it('exports every point of a trip as a GPX file named by its local time', async () => {
  const trip = await addTrip('2027-01-04T22:30');

  await services.history.exportTrip(trip.id, 'Evening');

  const [item] = harness.platform.shareSheet.sharedItems;
  expect(item).toMatchObject({path: 'temporary/gpx/dashcam-2027-01-04-2230.gpx'});
  const text = item?.type === 'file' ? Buffer.from(item.bytes).toString() : '';
  expect(text).toMatch(/^<\?xml.*(<trkpt [^\n]*\n){181}<\/trkseg>\n<\/trk>\n<\/gpx>\n$/s);
});

describe('deleteTrip', () => {
  it('removes the day and the files of the trip', async () => {
    await harness.startTrip();
    await harness.drive(70);
    await services.recorder.stopTrip();

    await services.history.deleteTrip((await harness.readLastTrip()).id);
    await harness.platform.clock.settle();

    expect((await services.history.loadMonth('2027-01')).days).toEqual([]);
    expect([...harness.platform.fileSystem.files.keys()]).toEqual([]);
  });

  it("deletes an account's trip in the cloud", async () => {
    const trip = await addTrip('2027-01-04T10:00', {accountId: await signIn()});

    await services.history.deleteTrip(trip.id);
    await harness.platform.clock.advance(1000);

    expect(harness.platform.httpClient.requests).toContainEqual(
      expect.objectContaining({method: 'DELETE', url: expect.stringContaining(trip.id)}),
    );
  });

  it("keeps the trip's events", async () => {
    const trip = await addTrip('2027-01-04T10:00');
    await saveEventRecord(services.database, createTestEventRecord({tripId: trip.id}));

    await services.history.deleteTrip(trip.id);

    expect(await listTripEvents(services.database, trip.id)).toHaveLength(1);
  });

  it('refuses while the trip is running', async () => {
    await harness.startTrip();

    expect(await services.history.deleteTrip((await harness.readLastTrip()).id)).toBe('in_use');
  });

  it("refuses while an event's clip needs the video", async () => {
    const trip = await addTrip('2027-01-04T10:00');
    await pinSegments(services.database, 'pin', {
      tripId: trip.id,
      fromTimestamp: 0,
      toTimestamp: 1,
    });

    expect(await services.history.deleteTrip(trip.id)).toBe('in_use');
  });
});
