import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderApp} from '../../../../dev/testing/renderScreen';
import {StubApi, TEST_EMAIL} from '../../../../dev/testing/StubApi';

const SUMMARY = {
  consentChangedAt: null,
  viewerNames: ['Bruno', 'Clara'],
  activeLinkCount: 2,
  otherSessionCount: 1,
  exportSizesBytes: {everything: 900_000_000, without_light_copies: 40_000_000},
};

async function openPrivacy({isGuest = false, prepareStubs = undefined} = {}) {
  const platform = await createFakePlatform();
  const stubApi = new StubApi(platform);
  stubApi.stubOutput(privacyEndpoints.getPrivacySummary, () => SUMMARY);
  prepareStubs?.(stubApi);
  const {services, advanceTime} = await renderApp({
    platform,
    prepare: async ({accountManager}) => {
      if (!isGuest) {
        await accountManager.signIn(TEST_EMAIL, '123456');
      }
    },
  });
  const press = async (name: string | RegExp, role = 'button') => {
    fireEvent.press(screen.getByRole(role, {name}));
    await advanceTime(0);
  };
  const stubAccountChange = (endpoint, changes) =>
    stubApi.stubOutput(endpoint, () => ({
      serverTimestamp: stubApi.serverTimestamp,
      account: {...stubApi.account, ...changes},
    }));
  await press('Settings');
  await press('Privacy');
  return {services, stubApi, advanceTime, press, stubAccountChange};
}

it('tells a guest that nothing is in the cloud', async () => {
  await openPrivacy({isGuest: true});

  expect(screen.getByText(/your recordings never leave this phone/)).toBeOnTheScreen();
});

it("shows the retention of the account's tier", async () => {
  await openPrivacy({prepareStubs: stubApi => (stubApi.account.trialEndsAt = 0)});

  expect(screen.getByText('5 days')).toBeOnTheScreen();
  expect(screen.getByText('Not uploaded')).toBeOnTheScreen();
});

it('names who has access', async () => {
  await openPrivacy();

  expect(screen.getByText('Bruno, Clara')).toBeOnTheScreen();
  expect(screen.getByText(/^2 active links/)).toBeOnTheScreen();
});

it('does not claim that nobody has access when the server fails', async () => {
  await openPrivacy({
    prepareStubs: stubApi =>
      stubApi.stubError(privacyEndpoints.getPrivacySummary, 'internal_error'),
  });

  expect(screen.getByText('Couldn’t check who has access')).toBeOnTheScreen();
  expect(screen.queryByText('Nobody follows you')).toBeNull();
});

it('shows a withdrawn consent in the backup status', async () => {
  const {press, stubAccountChange} = await openPrivacy();
  stubAccountChange(privacyEndpoints.updateConsent, {consentVersion: null});

  await press(/Cloud backup/, 'switch');
  await press('Turn off backup');
  await press('Back');

  expect(screen.getByText(/Turn it on in Privacy/)).toBeOnTheScreen();
});

it('saves a corrected name', async () => {
  const {press, stubAccountChange} = await openPrivacy();
  stubAccountChange(accountEndpoints.updateAccount, {displayName: 'Ana Souza'});
  await press(/^Name/);

  fireEvent.changeText(screen.getByDisplayValue(''), 'Ana Souza');
  await press('Save');

  expect(screen.getByText('Ana Souza')).toBeOnTheScreen();
});

it('asks for another email when the new one has an account', async () => {
  const {stubApi, advanceTime, press} = await openPrivacy();
  stubApi.stubOutput(privacyEndpoints.requestEmailChangeCode, () => undefined);
  stubApi.stubError(privacyEndpoints.changeEmail, 'email_in_use');
  await press(/^Email/);
  fireEvent.changeText(screen.getByLabelText('New email'), 'bruno@example.com');
  await press('Send code');

  fireEvent.changeText(screen.getByLabelText('Code'), '123456');
  await advanceTime(0);

  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
});

it('shows the smaller size without video copies', async () => {
  const {press} = await openPrivacy();
  await press(/^Download my data/);

  await press(/Include video copies/, 'switch');

  expect(screen.getByText(/^About 40\sMB$/)).toBeOnTheScreen();
});
