import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {App} from '../../src/app/App';
import {AppProviders} from '../../src/app/AppProviders';
import {createServices, type Services} from '../../src/app/createServices';
import {createFakePlatform, type FakePlatform} from '../fakes/createFakePlatform';

interface RenderOptions {
  /** The default is a new fake phone. */
  platform?: FakePlatform;
  /** Runs before the first render, to sign in, insert rows or change settings. */
  prepare?: (services: Services, platform: FakePlatform) => unknown;
}

interface RenderedScreen {
  platform: FakePlatform;
  services: Services;
  /** Moves the fake clock and applies the React updates that result. */
  advanceTime: (durationMs: number) => Promise<void>;
}

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a navigator, over the real services. */
export function renderScreen(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderedScreen> {
  return renderWithServices(
    services => (
      <AppProviders services={services}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}

/** Renders the whole app after onboarding, for tests that navigate or show notices. */
export function renderApp(options?: RenderOptions): Promise<RenderedScreen> {
  return renderWithServices(
    services => <App platform={services.platform} services={Promise.resolve(services)} />,
    options,
  );
}

async function renderWithServices(
  createElement: (services: Services) => ReactElement,
  options: RenderOptions = {},
): Promise<RenderedScreen> {
  const platform = options.platform ?? (await createFakePlatform());
  const services = await createServices(platform);
  await services.settings.updateSettings({isOnboardingComplete: true});
  await options.prepare?.(services, platform);
  render(createElement(services));
  const advanceTime = (durationMs: number): Promise<void> =>
    act(() => platform.clock.advance(durationMs));
  await advanceTime(0);
  return {platform, services, advanceTime};
}
