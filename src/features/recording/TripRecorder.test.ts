import {RecordingHarness} from '../../../dev/testing/RecordingHarness';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
});

describe('startTrip', () => {
  it('stores the vehicle, the time zone and its offset', async () => {
    await harness.services.settings.updateSettings({vehicleType: 'boat'});
    await harness.startTrip();

    expect(await harness.readLastTrip()).toMatchObject({
      accountId: null,
      vehicleType: 'boat',
      state: 'recording',
      timeZone: 'America/Sao_Paulo',
      utcOffsetMinutes: -180,
    });
  });

  it('makes one trip of a double tap', async () => {
    await Promise.all([harness.startTrip(), harness.startTrip()]);

    expect(await harness.services.database.executeQuery('SELECT id FROM trips')).toHaveLength(1);
  });

  it('keeps the screen awake', async () => {
    await harness.startTrip();

    expect(harness.platform.device.isKeptAwake).toBe(true);
  });

  it('says in the notification when the background has no accelerometer', async () => {
    harness.platform.device.hasBackgroundAccelerometer = false;
    await harness.startTrip();

    expect(harness.platform.location.notification?.body).toContain('impact detection');
  });

  it('does not wait for loop deletion', async () => {
    jest.spyOn(harness.services.storage, 'reclaimSpace').mockReturnValue(new Promise(() => {}));
    await harness.startTrip();

    expect(harness.activeTrip.video.status).toBe('recording');
  });

  it('rejects and stays idle when the trip cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    harness.platform.sqlite.isDiskFull = true;

    await expect(harness.startTrip()).rejects.toThrow();
    expect(harness.services.recorder.isTripActive).toBe(false);
  });
});

describe('stopTrip', () => {
  beforeEach(async () => {
    await harness.startTrip();
    await harness.drive(31);
    await harness.services.recorder.stopTrip();
  });

  it('stores the end and the totals', async () => {
    const trip = await harness.readLastTrip();

    expect(trip).toMatchObject({
      state: 'ended',
      endedAt: trip.startedAt + 31_000,
      distanceM: expect.closeTo(300, -2),
      maxSpeedMps: 10,
    });
  });

  it('releases the camera, the location updates and the screen', () => {
    const {camera, device, location} = harness.platform;

    expect([camera.configuration, location.isTracking, device.isKeptAwake]).toEqual([
      null,
      false,
      false,
    ]);
  });

  it('confirms that the trip is saved', () => {
    expect(harness.services.notices.currentNotice).toMatchObject({
      title: 'Trip saved',
      message: '0.3 km · 31 s',
    });
  });

  it('adds no distance between two trips', async () => {
    harness.position = {latitude: -23.6, longitude: -46.7};
    await harness.startTrip();
    await harness.drive(3, {speedMps: 0});

    expect(harness.services.recorder.trip?.distanceM).toBe(0);
  });
});

describe('notifications', () => {
  it('sends tripEnded after the last segment, photo and chunk', async () => {
    const names: string[] = [];
    for (const name of [
      'tripStarted',
      'segmentFinished',
      'photoSaved',
      'chunkSealed',
      'tripEnded',
    ] as const) {
      harness.services.recordingNotifier.subscribe(name, () => void names.push(name));
    }
    await harness.startTrip();
    await harness.drive(5);
    await harness.services.recorder.stopTrip();

    expect(names).toEqual([
      'tripStarted',
      'segmentFinished',
      'photoSaved',
      'chunkSealed',
      'tripEnded',
    ]);
  });

  it('keeps logging when a listener throws', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    harness.services.recordingNotifier.subscribe('pointAccepted', () => {
      throw new Error('The listener failed');
    });
    await harness.startTrip();
    await harness.drive(5);

    expect(await harness.readPoints()).toHaveLength(5);
  });
});
