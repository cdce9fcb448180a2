import {createFakePlatform} from './createFakePlatform';

const REQUEST = {method: 'PUT', url: 'http://server.invalid/file', headers: {}} as const;

async function createPlatform() {
  const platform = await createFakePlatform();
  platform.httpClient.fetchResponse = async () => new Response(null, {status: 204});
  return platform;
}

it('rejects while offline', async () => {
  const {httpClient, network} = await createPlatform();
  network.setConnectionType('offline');

  await expect(httpClient.sendRequest(REQUEST)).rejects.toThrow('Network request failed');
});

it('delivers a request whose response is lost', async () => {
  const {httpClient} = await createPlatform();
  httpClient.selectFault = () => 'lost_response';

  await expect(httpClient.sendRequest(REQUEST)).rejects.toThrow('Network request failed');
  expect(httpClient.requests).toHaveLength(1);
});

it('aborts an upload in flight when the connection drops', async () => {
  const {clock, fileSystem, httpClient, network} = await createPlatform();
  fileSystem.padFile('clip.mp4', 4000);
  httpClient.uploadBytesPerSecond = 1000;
  const upload = httpClient.uploadFile({
    ...REQUEST,
    path: 'clip.mp4',
    startByte: 0,
    endByte: 4000,
    onProgress: jest.fn(),
  });
  await clock.advance(1000);

  network.setConnectionType('offline');

  await expect(upload).rejects.toThrow('Network request failed');
});
