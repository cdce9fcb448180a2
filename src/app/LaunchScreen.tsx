import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Screen} from '../ui/Screen';
import {Stack} from '../ui/Stack';
import {useColors} from '../ui/theme/theme';

/** Shown while the database opens and an interrupted trip is recovered. */
export function LaunchScreen(): ReactElement {
  const colors = useColors();
  return (
    <Screen isScrollable={false}>
      <Stack isFlexible justify="center">
        <ActivityIndicator size="large" color={colors.textTertiary} />
      </Stack>
    </Screen>
  );
}
