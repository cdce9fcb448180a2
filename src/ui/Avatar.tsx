import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from './Text';
import {RADII} from './theme/tokens';

/** Each has a contrast of at least 4.5 with white. */
const AVATAR_COLORS = ['#7451E8', '#0B8058', '#C2417A', '#B4560F', '#0E7490'] as const;

/** The same `name` always gets the same colour. */
export function getAvatarAppearance(name: string): {initial: string; color: string} {
  const characters = [...name.trim()];
  const hash = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return {
    initial: characters[0]?.toUpperCase() ?? '',
    color: AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? AVATAR_COLORS[0],
  };
}

export function Avatar({name, size = 36}: {name: string; size?: number}): ReactElement {
  const {initial, color} = getAvatarAppearance(name);
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size, backgroundColor: color}]}>
      <Text variant="bodyStrong" color="onFill" maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
});
