import {createTestTrack} from '../../../../dev/testing/createTestTrack';
import {RecordingHarness} from '../../../../dev/testing/RecordingHarness';
import {saveTestTrip} from '../../../../dev/testing/saveTestTrip';

const TODAY = '2027-01-10';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
});

afterEach(() => jest.restoreAllMocks());

async function refreshAndLoadDay(date = TODAY) {
  await harness.services.history.summarizer.refreshSummaries();
  return harness.services.history.loadDay(date);
}

it('summarizes a trip when it ends', async () => {
  await harness.startTrip();
  await harness.drive(91);

  await harness.services.recorder.stopTrip();
  await harness.platform.clock.settle();

  expect((await harness.services.history.loadDay(TODAY)).distanceM).toBeCloseTo(900, -1);
});

it('summarizes a trip that was recovered after a kill', async () => {
  await harness.startTrip();
  await harness.drive(91);

  harness = await harness.relaunch();
  await harness.platform.clock.settle();

  expect((await harness.services.history.loadDay(TODAY)).distanceM).toBeCloseTo(900, -1);
});

it('summarizes a trip that was restored from the cloud', async () => {
  const {database, syncNotifier, history} = harness.services;
  const trip = await saveTestTrip(database, createTestTrack({pointCount: 61}));

  await syncNotifier.notifyListeners('tripsRestored', {tripIds: [trip.id]});
  await harness.platform.clock.settle();

  expect((await history.loadDay(TODAY)).trips).toHaveLength(1);
});

it('follows a running trip from one refresh to the next', async () => {
  await harness.startTrip();
  await harness.drive(41);
  await refreshAndLoadDay();

  await harness.drive(100);

  expect((await refreshAndLoadDay()).distanceM).toBeCloseTo(1400, -1);
});

it('splits a trip at midnight without losing distance', async () => {
  const startedAt = Date.parse('2027-01-08T23:58:00-03:00');
  await saveTestTrip(harness.services.database, createTestTrack({pointCount: 301, startedAt}));

  const days = [await refreshAndLoadDay('2027-01-08'), await refreshAndLoadDay('2027-01-09')];

  expect(days.map(day => Math.round(day.distanceM / 10) * 10)).toEqual([1190, 1810]);
});

it('lists a trip that has no points', async () => {
  const startedAt = harness.platform.clock.getTimestamp();
  await saveTestTrip(harness.services.database, [], {startedAt, endedAt: startedAt + 60_000});

  expect((await refreshAndLoadDay()).trips).toMatchObject([{route: [], distanceM: 0}]);
});

it('draws a damaged chunk as a gap', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {database} = harness.services;
  await saveTestTrip(database, createTestTrack({pointCount: 180}));
  await database.executeQuery("UPDATE track_chunks SET data = x'01ff' WHERE sequence_number = 1");

  const {trips} = await refreshAndLoadDay();

  expect(trips[0]?.route.filter(vertex => vertex.isAfterGap)).toHaveLength(1);
});

it('does not summarize an unchanged trip again', async () => {
  const {database, history} = harness.services;
  await saveTestTrip(database, createTestTrack({pointCount: 61}));
  await history.summarizer.refreshSummaries();
  const expected = history.revision;

  await history.summarizer.refreshSummaries();

  expect(history.revision).toBe(expected);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await saveTestTrip(harness.services.database, createTestTrack({pointCount: 61}));
    harness.platform.sqlite.isDiskFull = true;
    await harness.services.history.summarizer.refreshSummaries();
  });

  it('reports the failure', () => {
    expect(harness.services.history.summarizer.hasFailed).toBe(true);
  });

  it('catches up once there is room', async () => {
    harness.platform.sqlite.isDiskFull = false;

    expect((await refreshAndLoadDay()).trips).toHaveLength(1);
  });
});
