import {RecordingHarness} from '../../../../dev/testing/RecordingHarness';

let harness: RecordingHarness;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  harness = await RecordingHarness.create();
  await harness.startTrip();
  await harness.drive(10);
});

async function setFault(fault: Parameters<typeof harness.platform.camera.setFault>[0]) {
  harness.platform.camera.setFault(fault);
  await harness.advanceSeconds(0);
}

describe('a failed camera', () => {
  it('replaces REC with a warning', async () => {
    await setFault('failed');

    expect(harness.activeTrip.video.status).toBe('route_only');
    expect(harness.activeTrip.warnings).toEqual(['camera_failed']);
  });

  it('plays a warning haptic', async () => {
    await setFault('failed');

    expect(harness.platform.device.playedHaptics).toEqual(['start', 'warning']);
  });

  it('keeps the interrupted segment', async () => {
    await setFault('failed');

    expect(await harness.readSegments()).toMatchObject([
      {state: 'complete', durationS: expect.closeTo(10, 0)},
    ]);
  });

  it('leaves the route logging', async () => {
    await setFault('failed');
    await harness.drive(20);

    expect(await harness.readPoints()).toHaveLength(30);
  });

  it('is restarted after delays that double up to 30 s', async () => {
    const {camera, clock} = harness.platform;
    const attemptTimesS: number[] = [];
    jest.spyOn(camera, 'openSession').mockImplementation(async () => {
      attemptTimesS.push(clock.getMonotonicMs() / 1000 - 10);
      throw new Error('The camera device could not be opened');
    });
    await setFault('failed');
    await harness.advanceSeconds(100);

    expect(attemptTimesS).toEqual([1, 3, 7, 15, 31, 61, 91]);
  });

  it('records again once it works', async () => {
    await setFault('failed');
    await setFault(null);
    await harness.advanceSeconds(1);

    expect(harness.activeTrip.video.status).toBe('recording');
    expect(harness.activeTrip.warnings).toEqual([]);
  });

  it('lets the trip stop when openSession never settles', async () => {
    jest.spyOn(harness.platform.camera, 'openSession').mockReturnValue(new Promise(() => {}));
    await setFault('failed');
    await harness.advanceSeconds(2);
    await Promise.all([harness.services.recorder.stopTrip(), harness.advanceSeconds(10)]);

    expect((await harness.readLastTrip()).state).toBe('ended');
  });
});

describe('a stalled camera', () => {
  it('loses REC within 25 s', async () => {
    await setFault('stalled');
    await harness.advanceSeconds(25);

    expect(harness.activeTrip.warnings).toEqual(['camera_failed']);
  });

  it('is not suspected during the 10 s between two flushes', async () => {
    await setFault('stalled');
    await harness.advanceSeconds(12);
    await setFault(null);
    await harness.advanceSeconds(30);

    expect(harness.platform.camera.openedConfigurations).toHaveLength(1);
  });

  it('never shows REC while start does not settle', async () => {
    await setFault('stalled');
    await harness.advanceSeconds(25);
    const statuses = new Set<string>();
    for (let elapsedS = 0; elapsedS < 60; elapsedS++) {
      await harness.advanceSeconds(1);
      statuses.add(harness.activeTrip.video.status);
    }

    expect([...statuses]).toEqual(['route_only']);
  });

  it('records again after the start timeout once it works', async () => {
    await setFault('stalled');
    await harness.advanceSeconds(40);
    await setFault(null);
    await harness.advanceSeconds(20);

    expect(harness.activeTrip.video.status).toBe('recording');
  });
});

describe('a phone call', () => {
  it('continues the video at once, without sound', async () => {
    await setFault('audio_in_use');

    expect((await harness.readSegments()).at(-1)).toMatchObject({
      state: 'writing',
      hasAudio: false,
    });
    expect(harness.activeTrip.warnings).toEqual(['audio_interrupted']);
  });

  it('keeps recording through a long call', async () => {
    await setFault('audio_in_use');
    await harness.advanceSeconds(300);
    await harness.services.recorder.stopTrip();

    const segments = await harness.readSegments();
    const recordedS = segments.reduce((totalS, segment) => totalS + segment.durationS, 0);
    expect(recordedS).toBeGreaterThan(305);
  });

  it('gets the sound back after the call', async () => {
    await setFault('audio_in_use');
    await setFault(null);
    await harness.advanceSeconds(30);

    expect(harness.platform.camera.configuration?.hasAudio).toBe(true);
  });
});

describe('heat', () => {
  it('lowers the quality to 720p first', async () => {
    harness.platform.camera.setFault('overheated');
    await setFault(null);

    expect(harness.platform.camera.configuration?.quality).toBe('720p');
    expect(harness.activeTrip.warnings).toEqual(['heat_reduced']);
  });

  it('goes route only when it lasts', async () => {
    await setFault('overheated');
    await harness.advanceSeconds(5);

    expect(harness.activeTrip.warnings).toEqual(['overheated']);
    expect(harness.platform.camera.configuration).toBeNull();
  });

  it('tries 720p again after 10 minutes', async () => {
    await setFault('overheated');
    await harness.advanceSeconds(5);
    await setFault(null);
    await harness.advanceSeconds(600);

    expect(harness.platform.camera.configuration?.quality).toBe('720p');
  });
});

describe('battery', () => {
  it('finalizes the segment and goes route only at 5%, unplugged', async () => {
    harness.platform.battery.setStatus({level: Math.fround(0.05), isPluggedIn: false});
    await harness.advanceSeconds(0);

    expect(await harness.readSegments()).toMatchObject([{state: 'complete'}]);
    expect(harness.activeTrip.warnings).toEqual(['battery_low']);
  });

  it('records at 5% while plugged in', async () => {
    harness.platform.battery.setStatus({level: 0.05, isPluggedIn: true});
    await harness.advanceSeconds(0);

    expect(harness.activeTrip.video.status).toBe('recording');
  });

  it('notices a level that no event reported', async () => {
    jest
      .spyOn(harness.platform.battery, 'getStatus')
      .mockResolvedValue({level: 0.04, isPluggedIn: false});
    await harness.advanceSeconds(15);

    expect(harness.activeTrip.warnings).toEqual(['battery_low']);
  });
});
