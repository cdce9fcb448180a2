import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useFormatters} from '../../../i18n/useFormatters';
import {Icon} from '../../../ui/Icon';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';

/** A slower climb or sink is within the noise of GPS altitude. */
const MIN_TREND_SPEED_MPS = 0.2;

const CLIMB = {icon: ArrowUp, color: 'successText'} as const;
const SINK = {icon: ArrowDown, color: 'dangerText'} as const;

export function Variometer({verticalSpeedMps}: {verticalSpeedMps: number | null}): ReactElement {
  const {t} = useTranslation();
  const {value, unit, text} = useFormatters().formatVerticalSpeed(verticalSpeedMps);
  const trend = getTrend(verticalSpeedMps ?? 0);
  return (
    <Stack
      accessible
      aria-label={`${t('recording.figures.verticalSpeed')} ${text}`}
      align="flex-end"
    >
      <Text
        variant="figureLarge"
        color={trend?.color}
        style={value.length > 4 ? styles.longValue : styles.value}
      >
        {value}
      </Text>
      <Row gap="xs">
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {unit}
        </Text>
        {trend && <Icon {...trend} size={14} />}
      </Row>
    </Stack>
  );
}

function getTrend(verticalSpeedMps: number): typeof CLIMB | typeof SINK | null {
  if (Math.abs(verticalSpeedMps) < MIN_TREND_SPEED_MPS) {
    return null;
  }
  return verticalSpeedMps > 0 ? CLIMB : SINK;
}

const styles = StyleSheet.create({
  value: {fontSize: 38, lineHeight: 44},
  longValue: {fontSize: 26, lineHeight: 44},
});
