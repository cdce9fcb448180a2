import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {getClipDurationS, getClipTimestamp} from '@dashcam/core/events/clipSpans';

import {createTestEmail} from '../../../dev/server/testing/signIn';
import {signInPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {createBumpPhase} from '../../../dev/testing/createTestSamples';
import {
  driveThrough,
  EVENT_CLOSE_S,
  readLatestEvent,
  recordImpact,
} from '../../../dev/testing/eventHarness';
import {RecordingHarness} from '../../../dev/testing/RecordingHarness';

let server;
let email;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(() => {
  email = createTestEmail();
});

function launchGuestPhone() {
  return RecordingHarness.create({serverUrl: server.url});
}

async function launchSignedInPhone() {
  const phone = await launchGuestPhone();
  await signInPhone(server, phone, email);
  return phone;
}

async function listCloudEvents({services}) {
  return (await services.api.callEndpoint(eventEndpoints.listEvents, {query: {}})).items;
}

async function listUploadStates({services: {events}}) {
  return (await events.listEvents()).map(event => events.getUploadState(event));
}

describe('upload', () => {
  it('sends the record within 1 s of the shock, before there is a clip', async () => {
    const phone = await launchSignedInPhone();
    await phone.startTrip();
    await phone.drive(5);

    await driveThrough(phone);

    expect(await listCloudEvents(phone)).toMatchObject([
      {record: {kind: 'impact'}, hasClip: false},
    ]);
  });

  it('updates the record in the cloud after a merge', async () => {
    const phone = await launchSignedInPhone();
    await phone.startTrip();
    phone.services.eventRecorder.saveMoment();

    await driveThrough(phone);

    expect(await listCloudEvents(phone)).toMatchObject([{record: {kind: 'impact', revision: 2}}]);
  });

  it('sends the final record and the clip over a metered network', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.network.setConnectionType('metered');

    const record = await recordImpact(phone);

    expect(await listCloudEvents(phone)).toMatchObject([{record, hasClip: true}]);
  });

  it('sends an event without video', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.permissions.statuses.camera = 'blocked';

    await recordImpact(phone);

    expect(await listUploadStates(phone)).toEqual(['done_without_clip']);
  });

  it('sends after a relaunch what was queued offline', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.network.setConnectionType('offline');
    await recordImpact(phone);

    const relaunchedPhone = await phone.relaunch(({network}) =>
      network.setConnectionType('metered'),
    );
    await relaunchedPhone.platform.clock.settle();

    expect(await listCloudEvents(relaunchedPhone)).toMatchObject([{hasClip: true}]);
  });

  it('sends a failed event on retry', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.httpClient.selectFault = () => 'lost_request';
    const {id} = await recordImpact(phone);
    await phone.platform.clock.advance(120_000);
    expect(await listUploadStates(phone)).toEqual(['failed']);
    phone.platform.httpClient.selectFault = () => null;

    await phone.services.events.retryUpload(id);
    await phone.platform.clock.settle();

    expect(await listUploadStates(phone)).toEqual(['done']);
  });
});

describe('early clip', () => {
  async function driveIntoShock(phase?) {
    const phone = await launchSignedInPhone();
    await phone.startTrip();
    await phone.drive(15);
    await driveThrough(phone, phase);
    await phone.drive(3);
    return phone;
  }

  async function fetchCloudClip(phone) {
    const {id} = (await readLatestEvent(phone)).event;
    const response = await fetch(await phone.services.api.fetchMediaUrl('event_clip', id));
    return new Uint8Array(await response.arrayBuffer());
  }

  it('shows the impact in the cloud 4 s after it', async () => {
    const [{record, hasClip}] = await listCloudEvents(await driveIntoShock());

    const clipEndTimestamp = getClipTimestamp(record.clipSpans, getClipDurationS(record.clipSpans));
    expect(hasClip).toBe(true);
    expect(clipEndTimestamp).toBeGreaterThan(record.timestamp);
  });

  it('does not interrupt the camera', async () => {
    const phone = await driveIntoShock();

    expect(await phone.readSegments()).toMatchObject([{state: 'writing'}]);
  });

  it('is replaced by the final clip', async () => {
    const phone = await driveIntoShock();
    const earlyClip = await fetchCloudClip(phone);

    await phone.drive(EVENT_CLOSE_S);

    expect((await fetchCloudClip(phone)).length).toBeGreaterThan(earlyClip.length);
  });

  it('is not built for a bump', async () => {
    const phone = await driveIntoShock(createBumpPhase(5));

    expect(await listCloudEvents(phone)).toMatchObject([{hasClip: false}]);
  });

  it('stays the clip when a kill leaves the segment unreadable', async () => {
    const phone = await driveIntoShock();
    const {clipSpans} = (await readLatestEvent(phone)).record;
    const [{localPath}] = await phone.readSegments();

    const relaunchedPhone = await phone.relaunch(({fileSystem}) =>
      fileSystem.writeFile(localPath, new Uint8Array(5000)),
    );
    await relaunchedPhone.platform.clock.settle();

    expect(await readLatestEvent(relaunchedPhone)).toMatchObject({
      event: {isClipPending: false},
      record: {clipSpans},
    });
  });
});

describe('accounts', () => {
  it('keeps the event of a guest on the phone after sign-in', async () => {
    const phone = await launchGuestPhone();
    await recordImpact(phone);

    await signInPhone(server, phone, email);

    expect(await listCloudEvents(phone)).toEqual([]);
  });

  it('sends the event of a guest once guest trips are accepted', async () => {
    const phone = await launchGuestPhone();
    await recordImpact(phone);
    await signInPhone(server, phone, email);

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.settle();

    expect(await listCloudEvents(phone)).toMatchObject([{hasClip: true}]);
  });

  it('sends the event of a deleted guest trip once guest trips are accepted', async () => {
    const phone = await launchGuestPhone();
    await recordImpact(phone);
    await phone.services.recorder.stopTrip();
    await phone.services.database.executeQuery('DELETE FROM trips');
    await signInPhone(server, phone, email);

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.settle();

    expect(await listCloudEvents(phone)).toMatchObject([{hasClip: true}]);
  });

  it('hides the event from another account on the same phone', async () => {
    const phone = await launchSignedInPhone();
    await recordImpact(phone);
    await phone.services.accountManager.signOut();

    await signInPhone(server, phone, createTestEmail());

    expect(await phone.services.events.listEvents()).toEqual([]);
  });

  it('keeps the event on the phone after the account is deleted', async () => {
    const phone = await launchSignedInPhone();
    await recordImpact(phone);

    await phone.services.accountManager.deleteAccount();

    expect(await listUploadStates(phone)).toEqual(['local']);
  });
});

describe('another phone', () => {
  let firstPhone;
  let secondPhone;
  let record;

  beforeEach(async () => {
    firstPhone = await launchSignedInPhone();
    record = await recordImpact(firstPhone);
    secondPhone = await launchSignedInPhone();
  });

  async function deleteEventOn({services, platform}) {
    await services.events.deleteEvent(record.id);
    await platform.clock.settle();
  }

  it('restores the record', async () => {
    expect((await readLatestEvent(secondPhone)).record).toEqual(record);
  });

  it('gets the bytes of the clip from a signed URL', async () => {
    const uri = await secondPhone.services.api.fetchMediaUrl('event_clip', record.id);

    const {clipPath} = (await readLatestEvent(firstPhone)).event;
    const actual = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    expect(actual).toEqual(await firstPhone.platform.fileSystem.readFile(clipPath));
  });

  it('exports the evidence with the clip from the cloud', async () => {
    await secondPhone.services.evidenceExporter.exportEvent(record.id);

    const [{bytes}] = secondPhone.platform.shareSheet.sharedItems;
    expect(Buffer.from(bytes).includes('clip.mp4')).toBe(true);
  });

  it('reports an unreachable clip when it exports offline', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    secondPhone.platform.network.setConnectionType('offline');

    expect(await secondPhone.services.evidenceExporter.exportEvent(record.id)).toBe(
      'clip_unreachable',
    );
  });

  it('drops an event that the first phone deleted', async () => {
    await deleteEventOn(firstPhone);

    await secondPhone.services.cloudRestore.restoreAll();

    expect(await secondPhone.services.events.listEvents()).toEqual([]);
  });

  it('deletes the cloud copy and leaves the first phone its own', async () => {
    await deleteEventOn(secondPhone);

    await firstPhone.services.cloudRestore.restoreAll();

    expect(await listUploadStates(firstPhone)).toEqual(['local']);
  });

  it('does not restore an event whose deletion is still queued', async () => {
    secondPhone.platform.httpClient.selectFault = ({method}) =>
      method === 'DELETE' ? 'lost_request' : null;
    await deleteEventOn(secondPhone);

    await secondPhone.services.cloudRestore.restoreAll();

    expect(await secondPhone.services.events.listEvents()).toEqual([]);
  });
});
