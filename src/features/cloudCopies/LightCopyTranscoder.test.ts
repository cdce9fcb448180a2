import {DAY_MS} from '@dashcam/core/durations';

import {
  launchSignedInPhone,
  listCloudIds,
  recordAndUploadTrip,
  UPLOAD_DURATION_MS,
} from '../../../dev/testing/cloudHarness';
import {startFixedTimeServer} from '../../../dev/testing/connectedPhone';

let server;
let phone;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  await server.setClockOffset(0);
  phone = await launchSignedInPhone(server);
});

afterEach(() => jest.restoreAllMocks());

/** Makes each transcode run until it is aborted, and returns their signals. */
function stallTranscodes({platform}) {
  const signals = [];
  platform.videoProcessor.transcodeVideo = (_input, _output, _options, signal) => {
    signals.push(signal);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
  return signals;
}

describe('while loop storage has room', () => {
  it('makes none during a trip', async () => {
    await phone.startTrip();

    await phone.drive(64);

    expect(phone.platform.videoProcessor.transcodes).toEqual([]);
  });

  it('makes none without a plan', async () => {
    await server.setClockOffset(31 * DAY_MS);
    await phone.services.account.refreshAccount();

    await recordAndUploadTrip(phone);

    expect(phone.platform.videoProcessor.transcodes).toEqual([]);
  });

  it('makes none on a low battery until the phone is plugged in', async () => {
    phone.platform.battery.setStatus({level: 0.2, isPluggedIn: false});
    await recordAndUploadTrip(phone);
    expect(phone.platform.videoProcessor.transcodes).toEqual([]);

    phone.platform.battery.setStatus({level: 0.2, isPluggedIn: true});
    await phone.platform.clock.settle();

    expect(phone.platform.videoProcessor.transcodes).toHaveLength(1);
  });

  it('transcodes an event clip before any light copy', async () => {
    await phone.startTrip();
    await phone.drive(12);
    phone.services.eventRecorder.saveMoment();

    await phone.services.recorder.stopTrip();
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    const directories = phone.platform.videoProcessor.transcodes.map(
      ({outputPath}) => outputPath.split('/')[0],
    );
    expect(directories).toEqual(['temporary', 'light-copies']);
  });

  it('aborts a transcode when a trip starts', async () => {
    const signals = stallTranscodes(phone);
    await recordAndUploadTrip(phone);

    await phone.startTrip();

    expect(signals.map(signal => signal.aborted)).toEqual([true]);
  });

  it('finishes at the next launch a transcode that a kill interrupted', async () => {
    stallTranscodes(phone);
    await recordAndUploadTrip(phone);

    const relaunchedPhone = await phone.relaunch();
    await relaunchedPhone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(relaunchedPhone, 'light_copy')).toHaveLength(1);
  });

  it('gives up a segment after three failed transcodes', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const transcodeVideo = jest.fn(() => Promise.reject(new Error('Unsupported codec')));
    phone.platform.videoProcessor.transcodeVideo = transcodeVideo;

    await recordAndUploadTrip(phone);
    await phone.platform.clock.advance(10 * 60_000);

    expect(transcodeVideo).toHaveBeenCalledTimes(3);
  });
});

describe('during a trip that fills loop storage', () => {
  beforeEach(() => {
    phone.platform.battery.setStatus({level: 0.9, isPluggedIn: true});
    phone.platform.fileSystem.setFreeBytes(1.25e9);
  });

  async function driveIntoStalledTranscode() {
    const signals = stallTranscodes(phone);
    await phone.startTrip();
    await phone.drive(64);
    return signals;
  }

  it('uploads the copy of a segment that is overwritten before the trip ends', async () => {
    await phone.startTrip();

    await phone.drive(184);

    const [segment] = await phone.readSegments();
    expect(segment.state).toBe('overwritten');
    expect(await listCloudIds(phone, 'light_copy')).toContain(segment.id);
  });

  it('makes none on battery power', async () => {
    phone.platform.battery.setStatus({level: 0.9, isPluggedIn: false});
    await phone.startTrip();

    await phone.drive(64);

    expect(phone.platform.videoProcessor.transcodes).toEqual([]);
  });

  it('aborts the transcode at an event', async () => {
    const signals = await driveIntoStalledTranscode();

    phone.services.eventRecorder.saveMoment();
    await phone.drive(1);

    expect(signals.map(signal => signal.aborted)).toEqual([true]);
  });

  it('does not repeat a transcode during which the app was killed', async () => {
    await driveIntoStalledTranscode();
    const [{localPath}] = await phone.readSegments();
    phone = await phone.relaunch(({battery}) =>
      battery.setStatus({level: 0.2, isPluggedIn: false}),
    );
    await phone.startTrip();

    phone.platform.battery.setStatus({level: 0.2, isPluggedIn: true});
    await phone.drive(1);

    const inputPaths = phone.platform.videoProcessor.transcodes.map(({inputPath}) => inputPath);
    expect(inputPaths).not.toContain(localPath);
  });

  it('makes no further copy after a camera fault during a transcode', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const signals = await driveIntoStalledTranscode();

    phone.platform.camera.setFault('failed');
    phone.platform.camera.setFault(null);
    await phone.drive(70);

    expect(signals.map(signal => signal.aborted)).toEqual([true]);
  });
});
