import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../../dev/testing/renderScreen';
import {savePlayableTrip} from '../../../../dev/testing/savePlayableTrip';
import {StorageScreen} from './StorageScreen';

const FREE_LOOP_VIDEO = {name: 'Free up: Trip videos'};

it('warns of the files that have no cloud copy', async () => {
  await renderScreen(<StorageScreen />, {prepare: savePlayableTrip});

  fireEvent.press(screen.getByRole('button', FREE_LOOP_VIDEO));

  expect(screen.getByText(/3 files have no copy in the cloud/)).toBeOnTheScreen();
});

it('has nothing left to free after confirmation', async () => {
  const {advanceTime} = await renderScreen(<StorageScreen />, {prepare: savePlayableTrip});
  fireEvent.press(screen.getByRole('button', FREE_LOOP_VIDEO));

  fireEvent.press(screen.getByRole('button', {name: /^Delete/}));
  await advanceTime(0);

  expect(screen.getByRole('button', FREE_LOOP_VIDEO)).toBeDisabled();
});

it('raises the cap', async () => {
  const {services, advanceTime} = await renderScreen(<StorageScreen />);

  fireEvent.press(screen.getByRole('button', {name: /Storage cap/}));
  fireEvent.press(screen.getByRole('radio', {name: '32 GB'}));
  fireEvent.press(screen.getByRole('button', {name: 'Set to 32 GB'}));
  await advanceTime(0);

  expect(services.settings.values.storageCapGb).toBe(32);
});

it('says how to make room on a full phone', async () => {
  await renderScreen(<StorageScreen />, {
    prepare: (_services, {fileSystem}) => fileSystem.setFreeBytes(1e6),
  });

  expect(screen.getByText(/other files and apps/)).toBeOnTheScreen();
});
