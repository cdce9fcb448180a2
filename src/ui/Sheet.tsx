import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScrollArea} from './ScrollArea';
import {SheetScrollContext} from './sheetScrolling';
import {Stack} from './Stack';
import {Text} from './Text';
import {createStyles} from './theme/theme';
import {MAX_CONTENT_WIDTH, RADII, SPACING} from './theme/tokens';
import {Touchable} from './Touchable';
import {useIsTouchLocked} from './touchLock';
import {useAnimatedTarget} from './useAnimatedTarget';
import {useDragToDismiss} from './useDragToDismiss';

/** With less room (landscape, the keyboard, large text), a pinned footer would hide the content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 440;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Also called when the touch lock engages, so that a sheet never covers hold-to-stop. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Stays in view below the content, unless there is so little room that both must scroll. */
  footer?: ReactNode;
}

export function Sheet({isVisible, onClose, ...panelProps}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTouchLocked = useIsTouchLocked();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const safeArea = {
    paddingTop: insets.top + SPACING.xl,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useEffect(() => {
    if (isVisible && isTouchLocked) {
      onClose();
    }
  }, [isVisible, isTouchLocked, onClose]);

  return (
    <Modal
      visible={isVisible && !isTouchLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // A flattened view is not an ancestor of its children, and would miss the gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, safeArea]}
      >
        <Touchable
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={styles.availableArea}
          onLayout={({nativeEvent}) => setAvailableHeight(nativeEvent.layout.height)}
        >
          <SheetPanel onClose={onClose} availableHeight={availableHeight} {...panelProps} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({
  title,
  message,
  footer,
  onClose,
  availableHeight,
  children,
}: Omit<SheetProps, 'isVisible'> & {availableHeight: number}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryOffset = useAnimatedTarget(0, 160);
  const drag = useDragToDismiss(onClose);
  const scrollViewRef = useRef<ScrollView>(null);
  const {fontScale} = useWindowDimensions();
  const isFooterPinned =
    footer !== undefined && availableHeight / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const bottomMargin = {paddingBottom: Math.max(insets.bottom, 20)};
  return (
    <Animated.View
      style={[styles.panel, {transform: [{translateY: entryOffset}, {translateY: drag.offset}]}]}
    >
      <View {...drag.panHandlers}>
        <View style={styles.handle} />
      </View>
      <ScrollArea
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        hasFooter={isFooterPinned}
        contentContainerStyle={[styles.content, !isFooterPinned && bottomMargin]}
      >
        <Stack gap="sm">
          <Text variant="heading">{title}</Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </Stack>
        <SheetScrollContext value={scrollViewRef}>{children}</SheetScrollContext>
        {footer !== undefined && !isFooterPinned && <Stack gap="sm">{footer}</Stack>}
      </ScrollArea>
      {isFooterPinned && (
        <Stack gap="sm" style={[styles.footer, bottomMargin]}>
          {footer}
        </Stack>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  availableArea: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  content: {gap: SPACING.lg, paddingHorizontal: 20, paddingVertical: SPACING.xs},
  footer: {paddingHorizontal: 20, paddingTop: SPACING.md},
}));
