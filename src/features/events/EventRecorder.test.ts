import {createBumpPhase, createCollisionPhase} from '../../../dev/testing/createTestSamples';
import {driveThrough, EVENT_CLOSE_S, readLatestEvent} from '../../../dev/testing/eventHarness';
import {RecordingHarness} from '../../../dev/testing/RecordingHarness';

let phone;

beforeEach(async () => {
  phone = await RecordingHarness.create();
  await phone.startTrip();
  await phone.drive(20);
});

afterEach(() => jest.restoreAllMocks());

async function listKinds() {
  return (await phone.services.events.listEvents()).map(event => event.kind);
}

it('stores the event before its post-roll is over', async () => {
  const shockTimestamp = await driveThrough(phone);

  const {event} = await readLatestEvent(phone);
  expect(event).toMatchObject({kind: 'impact', peakG: expect.closeTo(6), isClipPending: true});
  expect(event.timestamp - shockTimestamp).toBe(30);
});

it('stores the position and the speed before the shock', async () => {
  await driveThrough(phone);

  expect((await readLatestEvent(phone)).record).toMatchObject({
    latitude: expect.closeTo(phone.position.latitude, 3),
    longitude: expect.closeTo(phone.position.longitude, 3),
    speedMps: 10,
  });
});

it('stores the route from a minute before to the end of the post-roll', async () => {
  await phone.drive(60);
  await driveThrough(phone);
  await phone.drive(EVENT_CLOSE_S);

  expect((await readLatestEvent(phone)).record.route).toHaveLength(70);
});

it('stores a trace whose peak lies at the shock', async () => {
  const shockTimestamp = await driveThrough(phone);

  const {startTimestamp, intervalMs, magnitudesG} = (await readLatestEvent(phone)).record
    .accelerationTrace;
  const peakTimestamp = startTimestamp + magnitudesG.indexOf(6) * intervalMs;
  expect(peakTimestamp - shockTimestamp).toBe(50);
});

it('merges a trigger that comes during the post-roll', async () => {
  await driveThrough(phone, createBumpPhase(5));
  await phone.drive(3);
  await driveThrough(phone);

  expect(await listKinds()).toEqual(['impact']);
});

it('merges a trigger that comes after the post-roll and within 15 s', async () => {
  await driveThrough(phone, createBumpPhase(5));
  await phone.drive(10);
  await driveThrough(phone);

  expect(await listKinds()).toEqual(['impact']);
});

it('starts another event after 15 s', async () => {
  await driveThrough(phone, createBumpPhase(5));
  await phone.drive(13);
  await driveThrough(phone);

  expect(await listKinds()).toEqual(['impact', 'minor_shock']);
});

it('stores a sudden stop from the fixes alone', async () => {
  await phone.drive(5, {speedMps: 0});

  expect((await readLatestEvent(phone)).record).toMatchObject({
    kind: 'sudden_stop',
    speedMps: 10,
    peakG: null,
  });
});

it('stores a manual event', async () => {
  phone.services.eventRecorder.saveMoment();
  await phone.drive(1);

  expect(await listKinds()).toEqual(['manual']);
});

it('applies a change of sensitivity during the trip', async () => {
  await phone.services.settings.updateSettings({eventSensitivity: 'high'});
  await driveThrough(phone, createCollisionPhase(3));

  expect(await listKinds()).toEqual(['impact']);
});

it('plays one haptic for an event with two triggers', async () => {
  await driveThrough(phone);
  await driveThrough(phone);

  expect(phone.platform.device.playedHaptics).toEqual(['start', 'warning']);
});

it('removes the notice after the post-roll', async () => {
  await driveThrough(phone);
  expect(phone.services.eventRecorder.notice).toMatchObject({kind: 'impact', isSaved: true});

  await phone.drive(EVENT_CLOSE_S);

  expect(phone.services.eventRecorder.notice).toBeNull();
});

it('stores the event after the post-roll when its first write failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone.platform.sqlite.isDiskFull = true;
  await driveThrough(phone);
  phone.platform.sqlite.isDiskFull = false;

  await phone.drive(EVENT_CLOSE_S);

  expect(await listKinds()).toEqual(['impact']);
});

it('stores the event when the disk stays full past its post-roll', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  phone.platform.sqlite.isDiskFull = true;
  await driveThrough(phone);
  await phone.drive(120);
  phone.platform.sqlite.isDiskFull = false;

  await phone.drive(10);

  const {record} = await readLatestEvent(phone);
  expect(Math.max(...record.accelerationTrace.magnitudesG)).toBeCloseTo(6, 0);
});

it('keeps the video of an event from loop deletion while the event cannot be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {fileSystem, sqlite} = phone.platform;
  await phone.drive(42);
  const [preRollSegment] = await phone.readSegments();
  sqlite.isDiskFull = true;
  fileSystem.setFreeBytes(0);

  await driveThrough(phone);
  await phone.drive(60);

  expect(fileSystem.files.has(preRollSegment.localPath)).toBe(true);
});

it('builds the clip of the first event while later events keep coming', async () => {
  await driveThrough(phone);

  for (let momentCount = 0; momentCount < 10; momentCount++) {
    await phone.drive(8);
    phone.services.eventRecorder.saveMoment();
  }

  const firstEvent = (await phone.services.events.listEvents()).at(-1);
  expect(firstEvent).toMatchObject({kind: 'impact', clipPath: expect.any(String)});
});

it('does not bring back an event that was deleted during its post-roll', async () => {
  await driveThrough(phone);
  await phone.services.events.deleteEvent((await readLatestEvent(phone)).event.id);

  await phone.drive(EVENT_CLOSE_S);

  expect(await listKinds()).toEqual([]);
});

it('releases the accelerometer when the trip ends', async () => {
  await phone.services.recorder.stopTrip();

  expect(phone.platform.accelerometer.isSubscribed).toBe(false);
});
