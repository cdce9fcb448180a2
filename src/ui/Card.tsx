import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createStyles} from './theme/theme';
import {RADII, SPACING} from './theme/tokens';

interface CardProps extends PropsWithChildren {
  /** `floating` lies on a map, `inset` on a sheet; `highlighted` marks the chosen one of several. */
  variant?: 'plain' | 'floating' | 'inset' | 'highlighted';
  style?: StyleProp<ViewStyle>;
}

export function Card({variant = 'plain', style, children}: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, styles[variant], style]}>{children}</View>;
}

/** A card without padding that draws a divider between its children: rows, a map or a picture. */
export function ListCard({variant = 'plain', style, children}: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.clipped, styles[variant], style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {backgroundColor: colors.surface, borderRadius: RADII.card},
  padded: {padding: SPACING.lg, gap: SPACING.md},
  clipped: {overflow: 'hidden'},
  plain: {},
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
  inset: {backgroundColor: colors.background},
  highlighted: {borderWidth: 2, borderColor: colors.accentText},
  divider: {height: 1, backgroundColor: colors.border},
}));
