import {linkEndpoints} from '@dashcam/core/api/linkEndpoints';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {createTestTrack} from '../../../../dev/testing/createTestTrack';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import {saveTestTrip} from '../../../../dev/testing/saveTestTrip';
import {StubApi, TEST_EMAIL} from '../../../../dev/testing/StubApi';
import {ShareScreen} from './ShareScreen';

const NOW = Date.UTC(2027, 0, 10, 15);
const LINK = {
  id: 'A'.repeat(22),
  url: `https://dashcam.example.com/s/${'A'.repeat(22)}`,
  fromTimestamp: NOW - 3_600_000,
  toTimestamp: NOW,
  hidesEnds: true,
  timeZone: 'America/Sao_Paulo',
  unitSystem: 'metric',
  createdAt: NOW,
  expiresAt: NOW + 86_400_000,
};

async function renderShareScreen({links = [], account = {}, guestPoints = null} = {}) {
  const platform = await createFakePlatform();
  const stubApi = new StubApi(platform);
  Object.assign(stubApi.account, account);
  stubApi.stubOutput(linkEndpoints.listLinks, () => links);
  stubApi.stubOutput(linkEndpoints.createLink, () => LINK);
  stubApi.stubOutput(linkEndpoints.cancelLink, () => undefined);
  const rendered = await renderScreen(<ShareScreen route={{params: undefined}} />, {
    platform,
    async prepare({accountManager, database}) {
      await accountManager.signIn(TEST_EMAIL, '123456');
      if (guestPoints) {
        await saveTestTrip(database, guestPoints);
      }
    },
  });
  async function pressButton(name, waitMs = 0) {
    fireEvent.press(screen.getByRole('button', {name}));
    await rendered.advanceTime(waitMs);
  }
  /** Stores a trip whose route is queued, behind an upload that has failed once. */
  async function queueRoute() {
    const {database, uploadQueue} = rendered.services;
    const accountId = stubApi.account.id;
    stubApi.stubError(tripEndpoints.uploadRoute, 'service_unavailable');
    await act(async () => {
      const trip = await saveTestTrip(database, createTestTrack({pointCount: 120}), {accountId});
      await uploadQueue.enqueueJob(database, {accountId, kind: 'route', entityId: trip.id});
    });
    await rendered.advanceTime(0);
  }
  return {...rendered, stubApi, pressButton, queueRoute};
}

it('asks a guest to sign in', async () => {
  await renderScreen(<ShareScreen route={{params: undefined}} />);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

it('lists a new link and opens the share sheet with it', async () => {
  const {platform, pressButton} = await renderShareScreen();

  await pressButton('Create link');

  expect(screen.getByText('Expires in 24 hours')).toBeOnTheScreen();
  expect(platform.shareSheet.sharedItems).toEqual([{type: 'text', text: LINK.url}]);
});

it('uploads the queued route before it creates the link', async () => {
  const {platform, stubApi, pressButton, queueRoute} = await renderShareScreen();
  await queueRoute();
  stubApi.stubOutput(tripEndpoints.uploadRoute, () => undefined);

  await pressButton('Create link');

  const paths = platform.httpClient.requests.map(request => new URL(request.url).pathname);
  expect(paths.slice(-2)).toEqual(['/v1/routes', '/v1/links']);
});

it('creates no link while the route cannot be uploaded', async () => {
  const {platform, pressButton, queueRoute} = await renderShareScreen();
  await queueRoute();

  await pressButton('Create link', 10_000);

  expect(screen.getByText(/route could not be uploaded/)).toBeOnTheScreen();
  expect(platform.shareSheet.sharedItems).toEqual([]);
});

it('previews a guest trip once it is backed up', async () => {
  const {pressButton} = await renderShareScreen({guestPoints: createTestTrack({pointCount: 141})});

  await pressButton('Include');
  await pressButton('Back up');

  expect(screen.getByText(/^1\.0 km/)).toBeOnTheScreen();
});

it('explains quota_exceeded', async () => {
  const {stubApi, pressButton} = await renderShareScreen();
  stubApi.stubError(linkEndpoints.createLink, 'quota_exceeded');

  await pressButton('Create link');

  expect(screen.getByText(/too many active links/)).toBeOnTheScreen();
});

it('disables creation and says why when offline', async () => {
  const {platform} = await renderShareScreen();

  await act(async () => platform.network.setConnectionType('offline'));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create link'})).toBeDisabled();
});

it('offers a plan in place of the form after the trial', async () => {
  await renderShareScreen({account: {trialEndsAt: NOW}});

  expect(screen.getByRole('button', {name: 'See plans'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Create link'})).toBeNull();
});

it('cancels a link without a plan', async () => {
  const {pressButton} = await renderShareScreen({links: [LINK], account: {trialEndsAt: NOW}});

  await pressButton(/^Cancel the link/);

  expect(screen.getByText('You have no active links.')).toBeOnTheScreen();
});

it('keeps a link listed when its cancellation fails', async () => {
  const {stubApi, pressButton} = await renderShareScreen({links: [LINK]});
  stubApi.stubError(linkEndpoints.cancelLink, 'service_unavailable');

  await pressButton(/^Cancel the link/);

  expect(screen.getByRole('button', {name: /^Cancel the link/})).toBeEnabled();
});
