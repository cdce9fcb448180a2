import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter, Platform} from 'react-native';

import {renderApp} from '../../../dev/testing/renderScreen';

// The preset resolves the iOS module, which has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function renderTrip() {
  return renderApp({prepare: ({recorder}) => recorder.startTrip()});
}

function pressBackButton() {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

describe("Android's back button", () => {
  it('does not leave the app from the Dashboard', async () => {
    await renderTrip();

    pressBackButton();

    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  });

  it('returns from Settings while the vehicle is stopped', async () => {
    await renderTrip();
    await userEvent.press(screen.getByRole('button', {name: 'Settings'}));

    pressBackButton();

    expect(screen.queryByRole('heading', {name: 'Settings'})).toBeNull();
  });

  it('is ignored on any screen while the touch lock is engaged', async () => {
    const {services} = await renderApp();
    act(() => services.touchLock.updateSpeed(10, 0));

    pressBackButton();

    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  });

  it('works again once the touch lock is released', async () => {
    const {services} = await renderApp();
    act(() => services.touchLock.updateSpeed(10, 0));
    act(() => services.touchLock.release());

    pressBackButton();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });
});
