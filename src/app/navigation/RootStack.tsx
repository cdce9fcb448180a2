import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {SignInScreen} from '../../features/account/SignInScreen';
import {SettingsScreen} from '../../features/settings/SettingsScreen';
import {useIsTouchLocked} from '../../ui/touchLock';
import {Tabs} from './Tabs';

/** A screen declares its parameters with `StaticScreenProps`, and draws its own header. */
export const RootStack = createNativeStackNavigator({
  screens: {
    Tabs,
    Settings: SettingsScreen,
    SignIn: SignInScreen,
  },
}).with(function RootNavigator({Navigator}) {
  const isTouchLocked = useIsTouchLocked();
  return <Navigator screenOptions={{headerShown: false, gestureEnabled: !isTouchLocked}} />;
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
  interface RootNavigator extends RootStackType {}
}
