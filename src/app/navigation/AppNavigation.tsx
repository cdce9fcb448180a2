import {createStaticNavigation, DefaultTheme} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useColors} from '../../ui/theme/theme';
import {useIsTouchLocked} from '../../ui/touchLock';
import {RootStack} from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const {background} = useColors();
  useBackButtonLock();
  return <Navigation theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}} />;
}

/** The newest listener runs first, so this one consumes the press before the navigator sees it. */
function useBackButtonLock(): void {
  const isTouchLocked = useIsTouchLocked();
  useEffect(() => {
    if (isTouchLocked && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }
  }, [isTouchLocked]);
}
