import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import {ColorSchemeContext} from './theme';

export function SystemTheme({children}: PropsWithChildren): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
