import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';

/** Sits beside hold-to-stop on the Dashboard, and is as high. */
export function SaveMomentButton(): ReactElement {
  const {t} = useTranslation();
  const {eventRecorder} = useServices();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('events.saveMoment')}
      onPress={() => eventRecorder.saveMoment()}
      style={styles.button}
    >
      <Icon icon={Zap} color="warningText" size={22} />
      <Text
        variant="label"
        role="none"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t('events.saveMoment')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
