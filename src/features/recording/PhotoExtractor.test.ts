import {RecordingHarness} from '../../../dev/testing/RecordingHarness';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
  await harness.startTrip();
});

const readPhotos = () =>
  harness.services.database.executeQuery('SELECT * FROM day_photos ORDER BY timestamp');

it('saves one photo a minute at the position of its frame', async () => {
  await harness.drive(121);

  const points = await harness.readPoints();
  expect(await readPhotos()).toMatchObject(
    [points[58]!, points[118]!].map(point => ({longitude: expect.closeTo(point.longitude, 3)})),
  );
});

it('saves a photo without a position when there is no fix', async () => {
  await harness.advanceSeconds(61);

  expect(await readPhotos()).toMatchObject([{latitude: null, longitude: null}]);
});

it('keeps recording when frame extraction fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  harness.platform.videoProcessor.isFailing = true;
  await harness.advanceSeconds(61);

  expect(await harness.readSegments()).toMatchObject([{state: 'complete'}, {state: 'writing'}]);
});
