import {screen, userEvent} from '@testing-library/react-native';

import {createFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {createPermissionStatuses} from '../../../../dev/fakes/FakePermissionProvider';
import {renderApp} from '../../../../dev/testing/renderScreen';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

/** Goes through the welcome screen and the foreground prompts, giving `answer` to each. */
async function answerPrompts(answer) {
  const platform = await createFakePlatform();
  platform.permissions.statuses = createPermissionStatuses('requestable');
  platform.permissions.answerPrompt = async () => answer;
  const app = await renderApp({
    platform,
    prepare: ({settings}) => settings.updateSettings({isOnboardingComplete: false}),
  });
  await pressButton('Get started');
  await pressButton('Continue');
  return app;
}

describe('onboarding', () => {
  it('discloses background location before its prompt', async () => {
    const {platform} = await answerPrompts('granted');

    expect(await screen.findByText(/even when the app is closed/)).toBeOnTheScreen();
    expect(platform.permissions.promptedPermissions).not.toContain('backgroundLocation');
  });

  it('requests background location when the disclosure is accepted', async () => {
    const {platform} = await answerPrompts('granted');
    await screen.findByText('Keep the route going');

    await pressButton('Continue');

    expect(platform.permissions.promptedPermissions).toContain('backgroundLocation');
  });

  it('skips the disclosure when location is denied', async () => {
    await answerPrompts('blocked');

    expect(await screen.findByText(/get around/)).toBeOnTheScreen();
  });

  it('leads a guest to Home with the chosen vehicle', async () => {
    await answerPrompts('granted');
    await pressButton('Not now');

    await userEvent.press(screen.getByRole('radio', {name: /Boat/}));
    await pressButton('Continue');
    await pressButton('Continue without account');

    expect(await screen.findByText('Boat · 1080p')).toBeOnTheScreen();
  });
});
