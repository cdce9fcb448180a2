import type {BottomTabBarProps, BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';
import {createStyles} from '../../ui/theme/theme';
import {SPACING} from '../../ui/theme/tokens';
import {Touchable} from '../../ui/Touchable';

interface TabContentProps {
  icon: LucideIcon;
  getLabel: (t: TFunction) => string;
  isFocused: boolean;
}

export function createTabOptions(
  icon: LucideIcon,
  getLabel: TabContentProps['getLabel'],
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => <TabContent icon={icon} getLabel={getLabel} isFocused={focused} />,
  };
}

/** Replaces the library's tab bar, whose buttons would ignore the touch lock. */
export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {descriptors[route.key]?.options.tabBarIcon?.({focused, color: '', size: 0})}
          </Touchable>
        );
      })}
    </View>
  );
}

function TabContent({icon, getLabel, isFocused}: TabContentProps): ReactElement {
  const {t} = useTranslation();
  const color = isFocused ? 'accentText' : 'textTertiary';
  return (
    <>
      <Icon icon={icon} color={color} size={24} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {getLabel(t)}
      </Text>
    </>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
}));
