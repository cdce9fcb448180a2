import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {Icon} from './Icon';
import {StateLayout, type StateLayoutProps} from './StateLayout';
import {useColors} from './theme/theme';

interface EmptyStateProps extends Omit<StateLayoutProps, 'illustration'> {
  /** What awaits at the end of the drawn route. */
  icon?: LucideIcon;
}

export function EmptyState({icon = Flag, ...layoutProps}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const illustration = (
    <View aria-hidden>
      <Svg width={220} height={130}>
        <Path
          d="M24 104C62 106 66 52 102 56S140 68 180 30"
          fill="none"
          stroke={colors.outline}
          strokeOpacity={0.6}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="1 11"
        />
        <Circle cx={24} cy={104} r={22} fill={colors.marker} fillOpacity={0.18} />
        <Circle
          cx={24}
          cy={104}
          r={8.5}
          fill={colors.marker}
          stroke={colors.onFill}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.destination}>
        <Icon icon={icon} color="textSecondary" size={30} />
      </View>
    </View>
  );
  return <StateLayout illustration={illustration} {...layoutProps} />;
}

const styles = StyleSheet.create({destination: {position: 'absolute', top: 0, right: 4}});
