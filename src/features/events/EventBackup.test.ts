import {createTestEmail} from '../../../dev/server/testing/signIn';
import {
  fetchCloudClip,
  launchGuestPhone,
  launchSignedInPhone,
  listCloudEvents,
} from '../../../dev/testing/cloudHarness';
import {signInPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {driveThrough, readLatestEvent, recordImpact} from '../../../dev/testing/eventHarness';

let server;
let email;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(() => {
  email = createTestEmail();
});

async function listUploadStates({services: {events}}) {
  return (await events.listEvents()).map(event => events.getUploadState(event));
}

describe('upload', () => {
  it('sends the record within 1 s of the shock, before there is a clip', async () => {
    const phone = await launchSignedInPhone(server, email);
    await phone.startTrip();
    await phone.drive(5);

    await driveThrough(phone);

    expect(await listCloudEvents(phone)).toMatchObject([
      {record: {kind: 'impact'}, hasClip: false},
    ]);
  });

  it('updates the record in the cloud after a merge', async () => {
    const phone = await launchSignedInPhone(server, email);
    await phone.startTrip();
    phone.services.eventRecorder.saveMoment();

    await driveThrough(phone);

    expect(await listCloudEvents(phone)).toMatchObject([{record: {kind: 'impact', revision: 2}}]);
  });

  it('sends the final record and the clip over a metered network', async () => {
    const phone = await launchSignedInPhone(server, email);
    phone.platform.network.setConnectionType('metered');

    const record = await recordImpact(phone);

    expect(await listCloudEvents(phone)).toMatchObject([{record, hasClip: true}]);
  });

  it('sends an event without video', async () => {
    const phone = await launchSignedInPhone(server, email);
    phone.platform.permissions.statuses.camera = 'blocked';

    await recordImpact(phone);

    expect(await listUploadStates(phone)).toEqual(['done_without_clip']);
  });

  it('sends after a relaunch what was queued offline', async () => {
    const phone = await launchSignedInPhone(server, email);
    phone.platform.network.setConnectionType('offline');
    await recordImpact(phone);

    const relaunchedPhone = await phone.relaunch(({network}) =>
      network.setConnectionType('metered'),
    );
    await relaunchedPhone.platform.clock.settle();

    expect(await listCloudEvents(relaunchedPhone)).toMatchObject([{hasClip: true}]);
  });

  it('sends a failed event on retry', async () => {
    const phone = await launchSignedInPhone(server, email);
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

describe('accounts', () => {
  it('keeps the event of a guest on the phone after sign-in', async () => {
    const phone = await launchGuestPhone(server);
    await recordImpact(phone);

    await signInPhone(server, phone, email);

    expect(await listCloudEvents(phone)).toEqual([]);
  });

  it('sends the event of a guest once guest trips are accepted', async () => {
    const phone = await launchGuestPhone(server);
    await recordImpact(phone);
    await signInPhone(server, phone, email);

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.settle();

    expect(await listCloudEvents(phone)).toMatchObject([{hasClip: true}]);
  });

  it('sends the event of a deleted guest trip once guest trips are accepted', async () => {
    const phone = await launchGuestPhone(server);
    await recordImpact(phone);
    await phone.services.recorder.stopTrip();
    await phone.services.database.executeQuery('DELETE FROM trips');
    await signInPhone(server, phone, email);

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.settle();

    expect(await listCloudEvents(phone)).toMatchObject([{hasClip: true}]);
  });

  it('hides the event from another account on the same phone', async () => {
    const phone = await launchSignedInPhone(server, email);
    await recordImpact(phone);
    await phone.services.accountManager.signOut();

    await signInPhone(server, phone, createTestEmail());

    expect(await phone.services.events.listEvents()).toEqual([]);
  });

  it('keeps the event on the phone after the account is deleted', async () => {
    const phone = await launchSignedInPhone(server, email);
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
    firstPhone = await launchSignedInPhone(server, email);
    record = await recordImpact(firstPhone);
    secondPhone = await launchSignedInPhone(server, email);
  });

  async function deleteEventOn({services, platform}) {
    await services.events.deleteEvent(record.id);
    await platform.clock.settle();
  }

  it('restores the record', async () => {
    expect((await readLatestEvent(secondPhone)).record).toEqual(record);
  });

  it('gets the bytes of the clip from a signed URL', async () => {
    const actual = await fetchCloudClip(secondPhone, record.id);

    const {clipPath} = (await readLatestEvent(firstPhone)).event;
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
