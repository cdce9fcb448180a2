import {fireEvent, render, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {Screen} from './Screen';
import {Text} from './Text';

function findFooterInScrollView(availableHeight) {
  render(<Screen footer={<Text>Send code</Text>} />);
  fireEvent(screen.getByTestId('screen-area'), 'layout', {
    nativeEvent: {layout: {height: availableHeight}},
  });
  return within(screen.UNSAFE_getByType(ScrollView)).queryByText('Send code');
}

it('pins the footer above a keyboard in portrait', () => {
  expect(findFooterInScrollView(387)).toBeNull();
});

it('scrolls the footer with the content above a keyboard in landscape', () => {
  expect(findFooterInScrollView(181)).toBeOnTheScreen();
});
