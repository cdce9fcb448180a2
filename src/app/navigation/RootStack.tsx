import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {SignInScreen} from '../../features/account/screens/SignInScreen';
import {EventsScreen} from '../../features/events/screens/EventsScreen';
import {FollowedPersonScreen} from '../../features/family/screens/FollowedPersonScreen';
import {DayDetailScreen} from '../../features/history/screens/day/DayDetailScreen';
import {DayPlayScreen} from '../../features/history/screens/dayPlay/DayPlayScreen';
import {EngineScreen} from '../../features/obd/screens/EngineScreen';
import {FaultHistoryScreen} from '../../features/obd/screens/FaultHistoryScreen';
import {ONBOARDING_SCREENS} from '../../features/onboarding/screens/onboardingScreens';
import {PermissionsScreen} from '../../features/permissions/screens/PermissionsScreen';
import {PlansScreen} from '../../features/plans/screens/PlansScreen';
import {PlayerScreen} from '../../features/player/screens/PlayerScreen';
import {ChangeEmailScreen} from '../../features/privacy/screens/ChangeEmailScreen';
import {CreditsScreen} from '../../features/privacy/screens/CreditsScreen';
import {PrivacyScreen} from '../../features/privacy/screens/PrivacyScreen';
import {DashboardScreen} from '../../features/recording/screens/DashboardScreen';
import {BackgroundLoggingScreen} from '../../features/settings/screens/BackgroundLoggingScreen';
import {SettingsScreen} from '../../features/settings/screens/SettingsScreen';
import {ShareScreen} from '../../features/sharing/screens/ShareScreen';
import {StorageScreen} from '../../features/storage/screens/StorageScreen';
import {useIsTouchLocked} from '../../ui/touchLock';
import {useIsIdle, useIsOnboarding, useIsRecording} from './appPhase';
import {Tabs} from './Tabs';

/**
 * The first screen whose `if` holds is the root. A screen declares its parameters with
 * `StaticScreenProps`, and draws its own header.
 */
export const RootStack = createNativeStackNavigator({
  groups: {
    Onboarding: {if: useIsOnboarding, screens: ONBOARDING_SCREENS},
  },
  screens: {
    Tabs: {if: useIsIdle, screen: Tabs},
    Dashboard: {if: useIsRecording, screen: DashboardScreen, options: {animation: 'fade'}},
    Events: EventsScreen,
    DayDetail: DayDetailScreen,
    DayPlay: {screen: DayPlayScreen, options: {animation: 'fade'}},
    Player: PlayerScreen,
    Share: ShareScreen,
    FollowedPerson: FollowedPersonScreen,
    Settings: SettingsScreen,
    Storage: StorageScreen,
    Permissions: PermissionsScreen,
    BackgroundLogging: BackgroundLoggingScreen,
    Engine: EngineScreen,
    FaultHistory: FaultHistoryScreen,
    SignIn: SignInScreen,
    Privacy: PrivacyScreen,
    ChangeEmail: ChangeEmailScreen,
    Credits: CreditsScreen,
    Plans: PlansScreen,
  },
}).with(function RootNavigator({Navigator}) {
  const isTouchLocked = useIsTouchLocked();
  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        gestureEnabled: !isTouchLocked,
        // From iOS 26 the swipe back starts anywhere, and would take drags on maps, charts and scrubbers.
        fullScreenGestureEnabled: false,
      }}
    />
  );
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
  interface RootNavigator extends RootStackType {}
}
