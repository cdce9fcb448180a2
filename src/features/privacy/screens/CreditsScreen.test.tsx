import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../../dev/testing/renderScreen';
import {CreditsScreen} from './CreditsScreen';

it("shows a package's copyright notice", async () => {
  await renderScreen(<CreditsScreen />);

  fireEvent.press(await screen.findByText('mobx'));

  expect(screen.getByText(/Copyright \(c\) 2015 Michel Weststrate/)).toBeOnTheScreen();
});

it("opens OpenStreetMap's copyright page", async () => {
  const {platform} = await renderScreen(<CreditsScreen />);

  fireEvent.press(await screen.findByText('© OpenStreetMap contributors'));

  const expected = {type: 'url', url: 'https://www.openstreetmap.org/copyright'};
  expect(platform.shareSheet.sharedItems).toEqual([expected]);
});
