import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Animated, Easing, View} from 'react-native';

import {Text} from '../../../ui/Text';
import {createStyles, useColors} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';

const HOLD_DURATION_MS = 1_000;
const RELEASE_DURATION_MS = 180;

interface HoldToStopButtonProps {
  isStopping: boolean;
  onStop: () => void;
}

/** Times the hold itself: `onLongPress` is cancelled when a finger shakes by 10 pt. */
export function HoldToStopButton({isStopping, onStop}: HoldToStopButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const fillScale = useFillScale(isHeld || isStopping);
  const handleHoldEnd = useEffectEvent(onStop);
  useEffect(() => {
    if (isHeld) {
      const timer = setTimeout(() => handleHoldEnd(), HOLD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isHeld]);

  const label = t(isStopping ? 'recording.stop.saving' : 'recording.stop.hold');
  return (
    <Touchable
      ignoresTouchLock
      aria-label={label}
      aria-busy={isStopping}
      accessibilityActions={[{name: 'activate', label: t('recording.stop.action')}]}
      onAccessibilityAction={() => onStop()}
      // iOS lists `activate` in the rotor only, and sends a double tap here.
      onAccessibilityTap={() => onStop()}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, {transform: [{scaleX: fillScale}]}]} />
      {isStopping ? (
        <ActivityIndicator color={colors.textPrimary} />
      ) : (
        <View style={styles.stopIcon} />
      )}
      <Text
        variant="bodyStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The fill reports progress, so it also runs with "reduce motion". */
function useFillScale(isFilling: boolean): Animated.Value {
  const [scale] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(scale, {
      toValue: Number(isFilling),
      duration: isFilling ? HOLD_DURATION_MS : RELEASE_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isFilling, scale]);
  return scale;
}

const useStyles = createStyles(colors => ({
  button: {
    flex: 1,
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    opacity: 0.55,
    transformOrigin: 'left',
    backgroundColor: colors.recordFill,
  },
  stopIcon: {width: 18, height: 18, borderRadius: 5, backgroundColor: colors.recordFill},
  label: {fontSize: 18, lineHeight: 23, userSelect: 'none'},
}));
