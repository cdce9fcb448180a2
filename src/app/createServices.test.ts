import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createServices} from './createServices';

afterEach(() => jest.restoreAllMocks());

describe('the launch', () => {
  let platform;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    platform = await createFakePlatform();
  });

  it("uses the monitor's next report when the connection type cannot be read", async () => {
    jest.spyOn(platform.network, 'getConnectionType').mockRejectedValue(new Error('unavailable'));

    expect((await createServices(platform)).network.isOnline).toBe(true);
  });

  it.each(['stopTracking', 'isServiceEnabled'])('completes when %s never settles', async name => {
    jest.spyOn(platform.location, name).mockReturnValue(new Promise(() => undefined));
    const onLaunched = jest.fn();

    void createServices(platform).then(onLaunched);
    await platform.clock.advance(11_000);

    expect(onLaunched).toHaveBeenCalled();
  });
});
