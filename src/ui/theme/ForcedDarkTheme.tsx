import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar} from 'react-native';

import {ColorSchemeContext} from './theme';

/** Wraps a whole screen that shows footage. It sets the status bar only while it has focus. */
export function ForcedDarkTheme({children}: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ColorSchemeContext>
  );
}
