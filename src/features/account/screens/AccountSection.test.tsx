import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import {StubApi, TEST_EMAIL} from '../../../../dev/testing/StubApi';
import {AccountSection} from './AccountSection';

async function renderSignedInSection() {
  const platform = await createFakePlatform();
  const stubApi = new StubApi(platform);
  const rendered = await renderScreen(<AccountSection />, {
    platform,
    prepare: services => services.accountManager.signIn(TEST_EMAIL, '123456'),
  });
  return {...rendered, accountId: stubApi.account.id};
}

async function typeConfirmation(text: string, advanceTime) {
  fireEvent.press(screen.getByRole('button', {name: 'Delete account'}));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  return screen.getByRole('button', {name: 'Delete my account'});
}

it.each(['DELETE', 'delete', ' Delete '])('enables the deletion for %j', async text => {
  const {advanceTime} = await renderSignedInSection();

  expect(await typeConfirmation(text, advanceTime)).toBeEnabled();
});

it.each(['', 'DELET', 'yes'])('keeps the deletion disabled for %j', async text => {
  const {advanceTime} = await renderSignedInSection();

  expect(await typeConfirmation(text, advanceTime)).toBeDisabled();
});

it('says that an offline deletion did not happen', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {platform, advanceTime} = await renderSignedInSection();
  act(() => platform.network.setConnectionType('offline'));

  fireEvent.press(await typeConfirmation('DELETE', advanceTime));
  await advanceTime(0);

  expect(screen.getByText('Deletion wasn’t confirmed')).toBeOnTheScreen();
});

it('warns before signing out about an event that is not uploaded', async () => {
  const {platform, services, accountId, advanceTime} = await renderSignedInSection();
  await act(async () => {
    platform.network.setConnectionType('offline');
    const job = {accountId, kind: 'event_clip', entityId: 'event'} as const;
    await services.uploadQueue.enqueueJob(services.database, job);
  });
  await advanceTime(0);

  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));

  expect(screen.getByText('1 important moment isn’t in the cloud yet')).toBeOnTheScreen();
});

it('says that backing up a running guest trip shows it to viewers', async () => {
  const platform = await createFakePlatform();
  new StubApi(platform);
  await renderScreen(<AccountSection />, {
    platform,
    prepare: async ({accountManager, recorder}) => {
      await recorder.startTrip();
      await accountManager.signIn(TEST_EMAIL, '123456');
    },
  });

  fireEvent.press(screen.getByRole('button', {name: /^Trips without an account/}));

  expect(screen.getByText(/^Includes the trip in progress/)).toBeOnTheScreen();
});

it('disables signing out during a trip', async () => {
  const {services} = await renderSignedInSection();

  await act(() => services.recorder.startTrip());

  expect(screen.getByRole('button', {name: 'Sign out'})).toBeDisabled();
});
