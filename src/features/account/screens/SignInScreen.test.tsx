import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard} from 'react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderApp} from '../../../../dev/testing/renderScreen';
import {StubApi, TEST_EMAIL} from '../../../../dev/testing/StubApi';

async function openSignIn() {
  const platform = await createFakePlatform();
  const stubApi = new StubApi(platform);
  const {advanceTime} = await renderApp({platform});
  fireEvent.press(screen.getByRole('button', {name: 'Guest · Sign in'}));
  const sendCode = async () => {
    fireEvent.changeText(screen.getByLabelText('Email'), TEST_EMAIL);
    fireEvent.press(screen.getByRole('button', {name: 'Send code'}));
    await advanceTime(0);
  };
  const enterCode = async (code: string) => {
    fireEvent.changeText(screen.getByLabelText('Code'), code);
    await advanceTime(0);
  };
  return {platform, stubApi, advanceTime, sendCode, enterCode};
}

it('returns to Home with the trial badge after a pasted code', async () => {
  const {sendCode, enterCode} = await openSignIn();
  await sendCode();

  await enterCode('123 456');

  expect(screen.getByRole('button', {name: 'Pro trial · 30 days'})).toBeOnTheScreen();
});

it('states the consent and links the policy before the code is sent', async () => {
  const {platform} = await openSignIn();

  fireEvent.press(screen.getByRole('button', {name: 'Privacy policy'}));

  expect(screen.getByText(/you agree to cloud backup/)).toBeOnTheScreen();
  expect(platform.shareSheet.sharedItems).toMatchObject([
    {url: `${platform.serverUrl}/privacy?lang=en`},
  ]);
});

it('offers a retry when the server is slow', async () => {
  const {platform, advanceTime, sendCode} = await openSignIn();
  platform.httpClient.selectFault = () => 'stalled';
  await sendCode();

  await advanceTime(20_000);

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeEnabled();
});

it('dismisses the keyboard when the code is requested', async () => {
  const {sendCode} = await openSignIn();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await sendCode();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("announces a field's error to VoiceOver", async () => {
  const {enterCode, sendCode, stubApi} = await openSignIn();
  stubApi.stubError(accountEndpoints.verifySignInCode, 'invalid_code');
  await sendCode();

  await enterCode('000000');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    screen.getByRole('alert').props.children,
  );
});

it('announces a failed request to VoiceOver', async () => {
  const {platform, advanceTime, sendCode} = await openSignIn();
  platform.httpClient.selectFault = () => 'stalled';
  await sendCode();

  await advanceTime(20_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('taking too long'),
  );
});

it('says that a code is wrong', async () => {
  const {stubApi, sendCode, enterCode} = await openSignIn();
  stubApi.stubError(accountEndpoints.verifySignInCode, 'invalid_code');
  await sendCode();

  await enterCode('000000');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
});

it('allows a new code only after 30 s', async () => {
  const {advanceTime, sendCode} = await openSignIn();
  await sendCode();
  expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();

  await advanceTime(30_000);

  expect(screen.getByRole('button', {name: 'Send a new code'})).toBeEnabled();
});
