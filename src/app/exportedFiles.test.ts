import {createSyntheticVideoSource} from '../../dev/fakes/syntheticVideoSource';
import {recordImpact} from '../../dev/testing/eventHarness';
import {RecordingHarness} from '../../dev/testing/RecordingHarness';
import {StubApi, TEST_EMAIL} from '../../dev/testing/StubApi';

afterEach(() => jest.restoreAllMocks());

describe('an exported file', () => {
  let phone;
  let record;

  beforeEach(async () => {
    const videoSource = {...createSyntheticVideoSource(), isPaddedToBitrate: false};
    phone = await RecordingHarness.create({videoSource});
    new StubApi(phone.platform);
    await phone.services.accountManager.signIn(TEST_EMAIL, '123456');
    phone.platform.network.setConnectionType('offline');
    record = await recordImpact(phone);
    await phone.services.recorder.stopTrip();
  });

  function getExportPath() {
    return phone.platform.shareSheet.sharedItems[0].path;
  }

  async function hasFile(path) {
    await phone.platform.clock.settle();
    return phone.platform.fileSystem.files.has(path);
  }

  it('is deleted at the next launch', async () => {
    await phone.services.history.exportTrip(record.tripId, 'Evening');
    const path = getExportPath();

    phone = await phone.relaunch();

    expect(await hasFile(path)).toBe(false);
  });

  it('is deleted at sign-out', async () => {
    await phone.services.evidenceExporter.exportEvent(record.id);

    await phone.services.accountManager.signOut();

    expect(await hasFile(getExportPath())).toBe(false);
  });

  it('is deleted with its event', async () => {
    await phone.services.evidenceExporter.exportEvent(record.id);

    await phone.services.events.deleteEvent(record.id);

    expect(await hasFile(getExportPath())).toBe(false);
  });

  it('is deleted with its trip', async () => {
    const [segment] = await phone.readSegments();
    await phone.services.segmentLibrary.exportSegment(segment, {
      timeZone: 'UTC',
      isCloudCopy: false,
    });

    await phone.services.history.deleteTrip(record.tripId);

    expect(await hasFile(getExportPath())).toBe(false);
  });

  it('fails when the download of its cloud copy stalls', async () => {
    const {platform, services} = phone;
    const [segment] = await phone.readSegments();
    jest.spyOn(services.api, 'fetchMediaUrl').mockResolvedValue('https://cloud.example/video');
    platform.httpClient.selectFault = () => 'stalled';
    platform.network.setConnectionType('unmetered');
    const onFailure = jest.fn();

    services.segmentLibrary
      .exportSegment(segment, {timeZone: 'UTC', isCloudCopy: true})
      .catch(onFailure);
    await platform.clock.advance(61_000);

    expect(onFailure).toHaveBeenCalled();
  });
});
