import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';

/** Above this, the label would take the room that hold-to-stop needs. */
const MAX_LABEL_FONT_SCALE = 1.1;

/** Sits beside hold-to-stop on the Dashboard, and is as high. */
export function SaveMomentButton(): ReactElement {
  const {t} = useTranslation();
  const {eventRecorder} = useServices();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Touchable
      aria-label={t('events.saveMoment')}
      onPress={() => eventRecorder.saveMoment()}
      style={styles.button}
    >
      <Icon icon={Zap} color="warningText" size={20} />
      {fontScale <= MAX_LABEL_FONT_SCALE && (
        <Text variant="label" role="none" align="center">
          {t('events.saveMoment')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: 76,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
