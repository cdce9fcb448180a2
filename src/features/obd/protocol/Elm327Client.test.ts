import {FakeClock} from '../../../../dev/fakes/FakeClock';
import {FAKE_ADAPTER, FakeBluetoothProvider} from '../../../../dev/obd/FakeBluetoothProvider';
import {Elm327Client} from './Elm327Client';

async function connectTestClient() {
  const clock = new FakeClock();
  const bluetooth = new FakeBluetoothProvider(clock);
  const connecting = Elm327Client.connect(bluetooth, FAKE_ADAPTER.id, clock);
  await clock.advance(1000);
  const client = await connecting;
  const sendCommand = (command: string) =>
    client.sendCommand(command).catch(error => error.failure);
  return {clock, bluetooth, sendCommand};
}

describe('Elm327Client', () => {
  it('sends no command before the previous reply has arrived', async () => {
    const {clock, bluetooth, sendCommand} = await connectTestClient();
    bluetooth.onCommand = jest.fn();

    sendCommand('010C');
    sendCommand('010D');
    await clock.settle();

    expect(bluetooth.onCommand).toHaveBeenCalledTimes(1);
  });

  it('rejects with a timeout when no reply arrives', async () => {
    const {clock, bluetooth, sendCommand} = await connectTestClient();
    bluetooth.nextReplyDelayMs = 60_000;

    const result = sendCommand('010C');
    await clock.advance(3000);

    expect(await result).toEqual({kind: 'timeout'});
  });

  it("does not take a late reply for the next command's", async () => {
    const {clock, bluetooth, sendCommand} = await connectTestClient();
    bluetooth.nextReplyDelayMs = 4000;

    sendCommand('010C');
    const result = sendCommand('010D');
    await clock.advance(10_000);

    expect(await result).toContain('41 0D 00');
  });

  it('rejects the pending command when the link is lost', async () => {
    const {clock, bluetooth, sendCommand} = await connectTestClient();

    const result = sendCommand('010C');
    await clock.settle();
    bluetooth.setAdapterInRange(false);

    expect(await result).toEqual({kind: 'disconnected'});
  });
});
