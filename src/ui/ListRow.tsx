import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Stack} from './Stack';
import {SwitchIndicator} from './SwitchIndicator';
import {Text} from './Text';
import type {ColorName} from './theme/theme';
import {SPACING} from './theme/tokens';
import type {Tone} from './theme/tone';
import {Touchable} from './Touchable';
import {useWindowConstraints} from './useWindowConstraints';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** In place of `icon`: an avatar or a thumbnail. */
  leading?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** A chip, or a small button in a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set it to false for a row that acts instead of opening something. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  value,
  trailing,
  onPress,
  hasChevron = true,
  isDisabled,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = <RowContent value={value} trailing={trailing} {...contentProps} />;
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} isDisabled={isDisabled} style={styles.row}>
      {content}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({isSelected, onSelect, ...contentProps}: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()} style={styles.row}>
      <RowContent iconTone={isSelected ? 'accent' : 'neutral'} {...contentProps} />
      {isSelected && <Icon icon={Check} color="accentText" />}
    </Touchable>
  );
}

function RowContent({
  title,
  subtitle,
  titleColor,
  icon,
  iconTone,
  leading,
  value,
  trailing,
}: RowContentProps & Pick<ListRowProps, 'value' | 'trailing'>): ReactElement {
  // Large text needs the icon's width, and lets `trailing` wrap below it.
  const {isNarrow} = useWindowConstraints();
  const canTitlesWrap = subtitle !== undefined || (isNarrow && Boolean(trailing));
  return (
    <>
      {icon && !isNarrow && <IconTile icon={icon} tone={iconTone} />}
      {leading}
      <View style={styles.text}>
        <Stack style={[styles.titles, canTitlesWrap && styles.wrappingTitles]}>
          <Text variant="bodyMedium" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Stack>
        {value !== undefined && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {isNarrow && trailing}
      </View>
      {!isNarrow && trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // The value wraps below the title when both do not fit on one line.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  titles: {flexGrow: 1, flexShrink: 1},
  // Yoga ignores the basis of a sole child that both grows and shrinks.
  wrappingTitles: {flexBasis: '60%', flexShrink: 0},
  value: {fontSize: 15},
});
