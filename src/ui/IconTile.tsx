import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {useColors} from './theme/theme';
import {RADII} from './theme/tokens';
import {type Tone, TONE_COLORS} from './theme/tone';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** `small` leads a row; `large` is the round emblem of an explainer. */
  size?: 'small' | 'large';
}

export function IconTile({icon, tone = 'neutral', size = 'small'}: IconTileProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, styles[size], {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} size={size === 'small' ? 19 : 48} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  small: {width: 36, height: 36, borderRadius: RADII.tile},
  large: {width: 112, height: 112, borderRadius: RADII.pill},
});
