import {type PropsWithChildren, type ReactElement, type ReactNode, useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScrollArea} from './ScrollArea';
import {createStyles} from './theme/theme';
import {MAX_CONTENT_WIDTH, SPACING} from './theme/tokens';
import {useIsTouchLocked} from './touchLock';

/** Only a keyboard in landscape leaves less, and a pinned footer would then hide the field. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 240;

interface ScreenProps extends PropsWithChildren, ScreenHeaderProps {
  /** Replaces the header that `title` gives. */
  header?: ReactNode;
  /** Stays in thumb reach below the content and above the keyboard, where there is room. */
  footer?: ReactNode;
  /** Set it to false when the child is a virtualized list, which then sets its own margins. */
  isScrollable?: boolean;
}

export function Screen({
  title,
  isTab,
  actions,
  header = title !== undefined && <ScreenHeader title={title} isTab={isTab} actions={actions} />,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTouchLocked = useIsTouchLocked();
  const safeArea = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right};
  // The tab bar covers the bottom inset of a tab.
  const bottomMargin = {paddingBottom: Math.max(isTab ? 0 : insets.bottom, SPACING.lg)};
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const isFooterPinned =
    Boolean(footer) && (!isScrollable || availableHeight >= MIN_HEIGHT_FOR_PINNED_FOOTER);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea]}>
      <View
        testID="screen-area"
        style={styles.fill}
        // A screen that is hidden behind another may be laid out with no size.
        onLayout={({nativeEvent}) => setAvailableHeight(nativeEvent.layout.height || Infinity)}
      >
        {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
        {isScrollable ? (
          <ScrollArea
            scrollEnabled={!isTouchLocked}
            hasFooter={isFooterPinned}
            contentContainerStyle={[styles.column, styles.content, !isFooterPinned && bottomMargin]}
          >
            {children}
            {footer && !isFooterPinned ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {isFooterPinned && (
          <View style={[styles.column, styles.footer, bottomMargin]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: {paddingVertical: SPACING.sm},
  content: {flexGrow: 1, gap: 20, paddingTop: SPACING.sm, paddingBottom: SPACING.sm},
  fill: {flex: 1},
  footer: {gap: SPACING.sm, paddingTop: SPACING.sm},
}));
