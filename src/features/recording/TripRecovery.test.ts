import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {selectSegments} from './segmentQueries';
import {listTrackChunks} from './trackQueries';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
  await harness.startTrip();
  await harness.drive(90);
});

it('ends the trip at its last point, with the totals of its route', async () => {
  const lastTimestamp = harness.platform.clock.getTimestamp();
  const next = await harness.relaunch(platform => platform.clock.jumpWallClock(3_600_000));

  expect(await next.readLastTrip()).toMatchObject({
    state: 'ended',
    endedAt: lastTimestamp,
    distanceM: expect.closeTo(890, -2),
  });
});

it('seals the points of the tail into the last chunk', async () => {
  const next = await harness.relaunch();

  const chunks = await listTrackChunks(next.services.database, (await next.readLastTrip()).id);
  expect(chunks.map(chunk => chunk.pointCount)).toEqual([60, 30]);
});

it('keeps the playable part of the interrupted segment and drops the prepared one', async () => {
  const next = await harness.relaunch();

  expect(await selectSegments(next.services.database, 'ORDER BY started_at')).toMatchObject([
    {state: 'complete'},
    {state: 'complete', durationS: expect.closeTo(30, -1)},
  ]);
});

it('dates a segment whose start was never written from the end of the previous one', async () => {
  const {startedAt: expectedStart} = (await harness.readSegments()).at(-1)!;
  await harness.services.database.executeQuery(
    "UPDATE video_segments SET state = 'prepared', started_at = started_at - 60000 WHERE state = 'writing'",
  );

  const next = await harness.relaunch();

  expect((await next.readSegments()).at(-1)).toMatchObject({startedAt: expectedStart});
});

it('deletes the files that an interrupted trip deletion left', async () => {
  const {platform, services} = harness;
  await services.recorder.stopTrip();
  jest.spyOn(platform.fileSystem, 'deleteFile').mockReturnValue(new Promise(() => undefined));
  void services.history.deleteTrip((await harness.readLastTrip()).id);
  await platform.clock.settle();

  const next = await harness.relaunch();

  expect([...next.platform.fileSystem.files.keys()]).toEqual([]);
});

it('reports what was recovered', async () => {
  const next = await harness.relaunch();

  expect(next.services.tripReports.report).toMatchObject({
    type: 'recovered',
    videoDurationS: expect.closeTo(90, -1),
    damagedSegmentCount: 0,
    wasInBackground: false,
  });
});

it('keeps the report when the process that recovered the trip ends unseen', async () => {
  const backgroundLaunch = await harness.relaunch();
  await backgroundLaunch.platform.clock.advance(0);
  const next = await backgroundLaunch.relaunch();

  expect(next.services.tripReports.report).toMatchObject({type: 'recovered'});
});

it('does not repeat a dismissed report', async () => {
  const first = await harness.relaunch();
  first.services.tripReports.dismissReport();
  await first.platform.clock.advance(0);
  const second = await first.relaunch();

  expect(second.services.tripReports.report).toBeNull();
});

it('reports a kill in the background as such', async () => {
  harness.platform.appLifecycle.setForeground(false);
  await harness.drive(1);
  const next = await harness.relaunch();

  expect(next.services.tripReports.report).toMatchObject({wasInBackground: true});
});

it('marks an unplayable file as damaged and keeps it', async () => {
  const path = harness.platform.camera.recordingPaths[0]!;
  const next = await harness.relaunch(platform =>
    platform.fileSystem.writeFile(path, new Uint8Array(100_000)),
  );

  expect(await next.readSegments()).toMatchObject([
    {state: 'complete'},
    {state: 'damaged', localPath: path},
  ]);
});

it('marks a segment whose file is gone as damaged', async () => {
  const [segment] = await harness.readSegments();
  await harness.platform.fileSystem.deleteFile(segment!.localPath!);
  const next = await harness.relaunch();

  expect((await next.readSegments())[0]).toMatchObject({state: 'damaged', localPath: null});
});

it('deletes a file that has no row', async () => {
  harness.platform.fileSystem.padFile('photos/orphan.jpg', 1000);
  const next = await harness.relaunch();

  expect(await next.platform.fileSystem.getSizeBytes('photos/orphan.jpg')).toBeNull();
});

it('stops the location updates that the killed process left', async () => {
  const next = await harness.relaunch(platform => {
    platform.location.notification = {title: 'Logging', body: ''};
  });

  expect(next.platform.location.isTracking).toBe(false);
});

it('reports nothing after a trip that was stopped', async () => {
  await harness.services.recorder.stopTrip();
  const next = await harness.relaunch();

  expect(next.services.tripReports.report).toBeNull();
});
