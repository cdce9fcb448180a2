import {CONNECT_DURATION_MS, createObdHarness} from '../../../dev/testing/createObdHarness';

async function startTripAfterRelaunch() {
  const harness = await (await createObdHarness()).harness.relaunch();
  await harness.startTrip();
  await harness.platform.clock.advance(CONNECT_DURATION_MS);
  return harness;
}

describe('AdapterConnection', () => {
  it('reports ignition_off when the vehicle stops answering', async () => {
    const {harness} = await createObdHarness();

    harness.platform.bluetooth.vehicle.isIgnitionOn = false;
    await harness.platform.clock.advance(5000);

    expect(harness.services.obd.connection.status).toBe('ignition_off');
  });

  it('connects once the ignition is turned on', async () => {
    const {harness} = await createObdHarness(({vehicle}) => (vehicle.isIgnitionOn = false));

    harness.platform.bluetooth.vehicle.isIgnitionOn = true;
    await harness.platform.clock.advance(10_000);

    expect(harness.services.obd.connection.status).toBe('connected');
  });

  it('shows no stale reading while the adapter is out of range', async () => {
    const {harness} = await createObdHarness();

    harness.platform.bluetooth.setAdapterInRange(false);
    await harness.platform.clock.advance(2000);

    expect(harness.services.obd.connection.status).toBe('unreachable');
    expect(harness.services.obd.engine.readings.coolantCelsius).toBeNull();
  });

  it('reconnects when the adapter is back in range', async () => {
    const {harness} = await createObdHarness();
    harness.platform.bluetooth.setAdapterInRange(false);
    await harness.platform.clock.advance(120_000);

    harness.platform.bluetooth.setAdapterInRange(true);
    await harness.platform.clock.advance(35_000);

    expect(harness.services.obd.connection.status).toBe('connected');
  });

  it('connects to the last adapter when a trip starts', async () => {
    const harness = await startTripAfterRelaunch();

    expect(harness.services.obd.engine.readings.rpm).toBe(780);
  });

  it('disconnects when the trip ends', async () => {
    const harness = await startTripAfterRelaunch();

    const stopping = harness.services.recorder.stopTrip();
    await harness.platform.clock.advance(2000);
    await stopping;

    expect(harness.platform.bluetooth.isConnected).toBe(false);
  });
});
