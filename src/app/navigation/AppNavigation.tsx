import {
  createStaticNavigation,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useColors} from '../../ui/theme/theme';
import {useIsTouchLocked} from '../../ui/touchLock';
import {RootStack} from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const {background} = useColors();
  const navigationRef = useNavigationContainerRef();
  const isTouchLocked = useIsTouchLocked();
  useBackButtonLock(isTouchLocked);

  // The root of a running trip is the Dashboard, whose hold-to-stop must stay within reach.
  useEffect(() => {
    if (isTouchLocked && navigationRef.isReady() && navigationRef.canGoBack()) {
      navigationRef.dispatch(StackActions.popToTop());
    }
  }, [isTouchLocked, navigationRef]);

  return (
    <Navigation
      ref={navigationRef}
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}}
    />
  );
}

/** The newest listener runs first, so this one consumes the press before the navigator sees it. */
function useBackButtonLock(isTouchLocked: boolean): void {
  useEffect(() => {
    if (isTouchLocked && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }
  }, [isTouchLocked]);
}
