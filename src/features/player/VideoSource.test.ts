import {FakeClock} from '../../../dev/fakes/FakeClock';
import {FakeFileSystem} from '../../../dev/fakes/FakeFileSystem';
import {ApiError, NetworkError} from '../sync/requestErrors';
import {VideoSource} from './VideoSource';

const clock = new FakeClock();

async function openSource({hasFile = false, cloudKind = 'light_copy', error, isOnline = true}) {
  const fileSystem = new FakeFileSystem();
  if (hasFile) {
    fileSystem.padFile('segments/a.mp4', 1);
  }
  let urlCount = 0;
  const fetchMediaUrl = async () => (error ? Promise.reject(error) : `https://cloud/${++urlCount}`);
  const source = new VideoSource(
    {platform: {fileSystem}, api: {fetchMediaUrl}, network: {isOnline}},
    {mediaId: 'a', localPath: 'segments/a.mp4', cloudKind, absenceReason: 'missing'},
  );
  await clock.settle();
  return source;
}

async function failPlayback(source) {
  source.handlePlaybackError();
  await clock.settle();
}

it('prefers the local file to the cloud copy', async () => {
  expect((await openSource({hasFile: true})).state.uri).toBe('file:///segments/a.mp4');
});

it('plays the cloud copy when the file is missing', async () => {
  expect((await openSource({})).state.uri).toBe('https://cloud/1');
});

it('plays the cloud copy when the file cannot be decoded', async () => {
  const source = await openSource({hasFile: true});

  await failPlayback(source);

  expect(source.state.uri).toBe('https://cloud/1');
});

it('reports a file that cannot be decoded and has no cloud copy as damaged', async () => {
  const source = await openSource({hasFile: true, cloudKind: null});

  await failPlayback(source);

  expect(source.state.problem).toBe('damaged');
});

it('renews the signed URL each time that it fails after playing', async () => {
  const source = await openSource({});
  await failPlayback(source);
  source.confirmPlayback();

  await failPlayback(source);

  expect(source.state.uri).toBe('https://cloud/3');
});

it('stops when a renewed URL fails without playing', async () => {
  const source = await openSource({});
  await failPlayback(source);

  await failPlayback(source);

  expect(source.state.problem).toBe('unreachable');
});

it('reports a cloud copy that the server no longer has as missing', async () => {
  const source = await openSource({error: new ApiError(404, 'not_found', 'Not stored')});

  expect(source.state.problem).toBe('missing');
});

it('reports a cloud copy without a network as offline', async () => {
  const source = await openSource({error: new NetworkError(), isOnline: false});

  expect(source.state.problem).toBe('offline');
});
