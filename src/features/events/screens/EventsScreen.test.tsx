import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {createTestEventRecord} from '../../../../dev/testing/createTestEventRecord';
import {renderScreen} from '../../../../dev/testing/renderScreen';
import {StubApi, TEST_EMAIL} from '../../../../dev/testing/StubApi';
import {enqueueEventUploads} from '../enqueueEventUploads';
import {saveEventOwner} from '../eventBackupQueries';
import {saveEventRecord} from '../eventQueries';
import {EventsScreen} from './EventsScreen';

function renderGuestEvent(overrides = {}) {
  const record = createTestEventRecord(overrides);
  return renderScreen(<EventsScreen />, {
    prepare: ({database}) => saveEventRecord(database, record),
  });
}

async function renderRejectedEvent() {
  const platform = await createFakePlatform();
  const stubApi = new StubApi(platform);
  stubApi.stubError(eventEndpoints.uploadEvent, 'invalid_request');
  const record = createTestEventRecord();
  const rendered = await renderScreen(<EventsScreen />, {
    platform,
    prepare: async ({account, accountManager, database, uploadQueue}) => {
      await accountManager.signIn(TEST_EMAIL, '123456');
      await saveEventRecord(database, record);
      await saveEventOwner(database, record.id, account.accountId);
      await enqueueEventUploads(database, uploadQueue, record.id);
    },
  });
  return {...rendered, stubApi};
}

it('explains what is saved when there are no events', async () => {
  await renderScreen(<EventsScreen />);

  expect(screen.getByText('No important moments')).toBeOnTheScreen();
});

it('offers a guest without events to bring them from another phone', async () => {
  await renderScreen(<EventsScreen />);

  expect(screen.getByRole('button', {name: 'New phone? Sign in'})).toBeOnTheScreen();
});

it('does not claim that there are no events when the cloud is unreachable', async () => {
  const platform = await createFakePlatform();
  new StubApi(platform).stubError(eventEndpoints.listEvents, 'service_unavailable');

  await renderScreen(<EventsScreen />, {
    platform,
    prepare: ({accountManager}) => accountManager.signIn(TEST_EMAIL, '123456'),
  });

  expect(screen.getByText(/those in the cloud could not be loaded/)).toBeOnTheScreen();
});

it('shows the time, peak, place, kind and upload state of an event', async () => {
  await renderGuestEvent({latitude: -30.035, longitude: -51.225});

  expect(screen.getByTestId('event-card')).toHaveTextContent(
    /11:28.*4\.1 g.*Porto Alegre · Impact.*On this phone only/,
  );
});

it('offers a guest to sign in', async () => {
  await renderGuestEvent();

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

it('backs up a failed event on Retry', async () => {
  const {advanceTime, stubApi} = await renderRejectedEvent();
  stubApi.stubOutput(eventEndpoints.uploadEvent, () => ({
    receivedAt: Date.UTC(2027, 0, 10, 15),
    expiresAt: Date.UTC(2027, 1, 9, 15),
  }));

  fireEvent.press(screen.getByRole('button', {name: /Retry/}));
  await advanceTime(0);

  expect(screen.getByTestId('event-card')).toHaveTextContent(/Backed up.*until Feb 9/);
});
