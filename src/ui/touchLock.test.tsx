import {render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createI18n} from '../i18n/createI18n';
import {Button} from './Button';
import {SwitchRow} from './ListRow';
import {Sheet} from './Sheet';
import {TextField} from './TextField';
import {Touchable} from './Touchable';
import {TouchLockContext} from './touchLock';

function renderLocked(element) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <TouchLockContext value={true}>{element}</TouchLockContext>
    </I18nextProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());

describe('the touch lock', () => {
  it('ignores a press on a button', async () => {
    const onPress = jest.fn();
    renderLocked(<Button label="Settings" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button'));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('disables a switch', () => {
    renderLocked(<SwitchRow title="Record sound" isOn onChange={jest.fn()} />);

    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it('ignores typing in a text field', async () => {
    const onChangeText = jest.fn();
    renderLocked(<TextField label="Email" onChangeText={onChangeText} />);

    await userEvent.type(screen.getByLabelText('Email'), 'a');

    expect(onChangeText).not.toHaveBeenCalled();
  });

  it('closes an open sheet', () => {
    const onClose = jest.fn();
    renderLocked(<Sheet isVisible title="Vehicle" onClose={onClose} />);

    expect(onClose).toHaveBeenCalled();
  });

  it('leaves a control with ignoresTouchLock enabled', () => {
    renderLocked(<Touchable ignoresTouchLock />);

    expect(screen.getByRole('button')).toBeEnabled();
  });
});
