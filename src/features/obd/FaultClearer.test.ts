import {createObdHarness} from '../../../dev/testing/createObdHarness';
import type {RecordingHarness} from '../../../dev/testing/RecordingHarness';

const P0301 = {code: 'P0301', status: 'stored'};

async function clearFaults({platform, services}: RecordingHarness) {
  const result = services.obd.clearer.clearFaults();
  await platform.clock.advance(15_000);
  return result;
}

describe('FaultClearer', () => {
  it('keeps the cleared codes in the history across a relaunch', async () => {
    const {harness} = await createObdHarness();
    await clearFaults(harness);

    const {snapshots} = (await harness.relaunch()).services.obd;
    await snapshots.loadSnapshots();

    expect(snapshots.snapshots).toMatchObject([
      {faults: [P0301], readings: {rpm: 780}, clearedAt: expect.any(Number)},
    ]);
  });

  it('lists only permanent codes after clearing', async () => {
    const permanentFault = {code: 'P0420', status: 'permanent'} as const;
    const {harness} = await createObdHarness(({vehicle}) => vehicle.faults.push(permanentFault));

    await clearFaults(harness);

    expect(harness.services.obd.engine.faults).toEqual([permanentFault]);
  });

  it('saves a code that appeared after the last poll', async () => {
    const {harness} = await createObdHarness();
    harness.platform.bluetooth.vehicle.faults.push({code: 'P0171', status: 'pending'});

    await clearFaults(harness);

    expect(harness.services.obd.snapshots.snapshots[0]?.faults).toHaveLength(2);
  });

  it('sends nothing when the snapshot cannot be saved', async () => {
    const {harness, commands} = await createObdHarness();
    harness.platform.sqlite.isDiskFull = true;

    expect(await clearFaults(harness)).toBe('save_failed');
    expect(commands).not.toContain('04');
  });

  it('sends nothing when the reply with the stored codes is lost', async () => {
    const {harness, commands} = await createObdHarness();
    harness.platform.bluetooth.vehicle.silentService = 0x03;

    expect(await clearFaults(harness)).toBe('no_reply');
    expect(commands).not.toContain('04');
  });

  it('sends nothing while the vehicle is moving', async () => {
    const {harness, commands} = await createObdHarness();
    harness.platform.bluetooth.vehicle.getSpeedKmh = () => 5;

    expect(await clearFaults(harness)).toBe('moving');
    expect(commands).not.toContain('04');
  });

  it('keeps the snapshot when the write fails', async () => {
    const {harness} = await createObdHarness(bluetooth => (bluetooth.failingCommand = '04'));

    expect(await clearFaults(harness)).toBe('no_reply');
    expect(harness.services.obd.snapshots.snapshots).toMatchObject([
      {faults: [P0301], clearedAt: null},
    ]);
  });

  it('reports engine_running for response code 22', async () => {
    const {harness} = await createObdHarness(({vehicle}) => (vehicle.clearBehavior = 'refuse'));

    expect(await clearFaults(harness)).toBe('engine_running');
  });

  it('waits for the confirmation after "response pending"', async () => {
    const {harness} = await createObdHarness(({vehicle}) => (vehicle.clearBehavior = 'pending'));

    expect(await clearFaults(harness)).toBe('cleared');
  });
});
