import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createI18n} from '../i18n/createI18n';
import {Sheet} from './Sheet';

it("closes on VoiceOver's escape gesture", () => {
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Sheet isVisible title="Units" onClose={onClose} />
    </I18nextProvider>,
  );

  fireEvent(screen.getByText('Units'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
