import {SqlJsConnection} from '../../dev/fakes/SqlJsConnection';
import {readLatestEvent} from '../../dev/testing/eventHarness';
import {launchReleasedPhone} from '../../dev/testing/releasedPhone/launchReleasedPhone';
import {TEST_EMAIL} from '../../dev/testing/StubApi';
import {openDatabase} from './openDatabase';

const SELECT_SCHEMA = 'SELECT sql FROM sqlite_schema ORDER BY name';

describe.each(['1.0.0'])('a phone that release %s wrote to', version => {
  let phone;
  let storedPaths;

  beforeAll(async () => {
    ({phone, storedPaths} = await launchReleasedPhone(version));
    phone.platform.network.setConnectionType('offline');
    await phone.platform.clock.advance(5000);
  });

  it('gets the schema of a fresh install', async () => {
    const freshDatabase = await openDatabase(await SqlJsConnection.open());

    expect(await phone.services.database.executeQuery(SELECT_SCHEMA)).toEqual(
      await freshDatabase.executeQuery(SELECT_SCHEMA),
    );
  });

  it('keeps its settings', () => {
    expect(phone.services.settings.values).toMatchObject({vehicleType: 'truck', storageCapGb: 8});
  });

  it('stays signed in', () => {
    expect(phone.services.account.email).toBe(TEST_EMAIL);
  });

  it('reads every track point', async () => {
    expect(await phone.readPoints()).toHaveLength(150);
  });

  it("shows the trip's day", async () => {
    expect((await phone.services.history.loadDay('2027-01-10')).distanceM).toBeCloseTo(1490, 0);
  });

  it('keeps its protected segments', async () => {
    const segments = await phone.readSegments();

    expect(segments.map(segment => segment.isProtected)).toEqual([false, true, true, false]);
  });

  it("reads the event's record", async () => {
    expect((await readLatestEvent(phone)).record).toMatchObject({kind: 'impact', peakG: 6});
  });

  it("keeps the event's record and clip in the upload queue", async () => {
    const [event] = await phone.services.events.listEvents();

    expect(event.jobStatuses.map(status => status.state)).toEqual(['pending', 'pending']);
  });

  it('reads the OBD snapshot', async () => {
    const {snapshots} = phone.services.obd;

    await snapshots.loadSnapshots();

    expect(snapshots.snapshots[0].faults).toEqual([{code: 'P0301', status: 'stored'}]);
  });

  it('keeps every file', () => {
    expect([...phone.platform.fileSystem.files.keys()]).toEqual(storedPaths);
  });
});
