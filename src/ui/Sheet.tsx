import {type PropsWithChildren, type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Stack} from './Stack';
import {Text} from './Text';
import {createStyles} from './theme/theme';
import {MAX_CONTENT_WIDTH, RADII, SPACING} from './theme/tokens';
import {Touchable} from './Touchable';
import {useIsTouchLocked} from './touchLock';
import {useAnimatedTarget} from './useAnimatedTarget';
import {useDragToDismiss} from './useDragToDismiss';

const MIN_PINNED_FOOTER_SCREEN_HEIGHT = 480;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Also called when the touch lock engages, so that a sheet never covers hold-to-stop. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Stays in view below the content, unless the screen is so low that both must scroll. */
  footer?: ReactNode;
}

export function Sheet({isVisible, onClose, ...panelProps}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTouchLocked = useIsTouchLocked();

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
        style={[styles.scrim, {paddingTop: insets.top + SPACING.xl}]}
      >
        <Touchable
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel onClose={onClose} {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetPanel({
  title,
  message,
  footer,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryOffset = useAnimatedTarget(0, 160);
  const drag = useDragToDismiss(onClose);
  const {height} = useWindowDimensions();
  const isFooterPinned = footer !== undefined && height >= MIN_PINNED_FOOTER_SCREEN_HEIGHT;
  const bottomMargin = {paddingBottom: Math.max(insets.bottom, 20)};
  return (
    <Animated.View
      style={[styles.panel, {transform: [{translateY: entryOffset}, {translateY: drag.offset}]}]}
    >
      <View {...drag.panHandlers}>
        <View style={styles.handle} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !isFooterPinned && bottomMargin]}
      >
        <Stack gap="sm">
          <Text variant="heading">{title}</Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
        </Stack>
        {children}
        {footer !== undefined && !isFooterPinned && <Stack gap="sm">{footer}</Stack>}
      </ScrollView>
      {isFooterPinned && (
        <Stack gap="sm" style={[styles.footer, bottomMargin]}>
          {footer}
        </Stack>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim},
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
