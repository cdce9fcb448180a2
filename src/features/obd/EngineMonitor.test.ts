import {FAKE_PROTOCOLS} from '../../../dev/obd/FakeVehicle';
import {createObdHarness} from '../../../dev/testing/createObdHarness';

const FAULTS = [
  {code: 'P0301', status: 'stored'},
  {code: 'P0171', status: 'stored'},
  {code: 'P0420', status: 'stored'},
  {code: 'U0101', status: 'stored'},
  {code: 'P0133', status: 'pending'},
  {code: 'P0420', status: 'permanent'},
] as const;

describe.each(FAKE_PROTOCOLS)('EngineMonitor on %s', protocol => {
  it.each([false, true])('reads all fault codes when rejectsSettings is %s', async isClone => {
    const {harness} = await createObdHarness(bluetooth => {
      bluetooth.vehicle.protocol = protocol;
      bluetooth.vehicle.faults = [...FAULTS];
      bluetooth.adapter.rejectsSettings = isClone;
      bluetooth.packetSizeBytes = 1;
    });

    expect(harness.services.obd.engine.faults).toEqual(FAULTS);
  });
});

describe('EngineMonitor', () => {
  it('reads the live values', async () => {
    const {harness} = await createObdHarness();

    expect({...harness.services.obd.engine.readings}).toEqual({
      rpm: 780,
      speedKmh: 0,
      coolantCelsius: 89,
      throttlePercent: expect.closeTo(14.1, 1),
      fuelPercent: expect.closeTo(63.9, 1),
    });
  });

  it('never requests a PID that the vehicle does not support', async () => {
    const {commands} = await createObdHarness(({vehicle}) => (vehicle.hasFuelLevel = false));

    expect(commands).not.toContain('012F');
  });

  it('keeps the known codes when the reply with the stored codes is lost', async () => {
    const {harness} = await createObdHarness();

    harness.platform.bluetooth.vehicle.silentService = 0x03;
    await harness.advanceSeconds(16);

    expect(harness.services.obd.engine.faults).toEqual([{code: 'P0301', status: 'stored'}]);
  });

  it('polls RPM more often than coolant', async () => {
    const {harness, commands} = await createObdHarness();

    await harness.platform.clock.advance(30_000);

    const countRequests = (expected: string) =>
      commands.filter(command => command === expected).length;
    expect(countRequests('010C')).toBeGreaterThan(2 * countRequests('0105'));
  });

  it('never sends the clear command by itself', async () => {
    const {harness, commands} = await createObdHarness();

    harness.platform.bluetooth.nextReplyDelayMs = 4000;
    await harness.platform.clock.advance(60_000);

    expect(commands.filter(command => command === '04' || command === '')).toEqual([]);
  });

  it('stays connected after one late reply', async () => {
    const {harness, commands} = await createObdHarness();

    harness.platform.bluetooth.nextReplyDelayMs = 4000;
    await harness.platform.clock.advance(10_000);

    expect(commands.filter(command => command === 'ATZ')).toHaveLength(1);
    expect(harness.services.obd.engine.readings.rpm).toBe(780);
  });
});
