import {createMeasurement, type Measurement} from '@dashcam/core/Formatters';
import type {EngineReadings} from '@dashcam/core/obd/obdSnapshot';
import {KMH_PER_MPS} from '@dashcam/core/units';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../../i18n/useFormatters';

export type ReadingFigure = Measurement & {label: string};

/** Formats `readings` in the user's language and units. */
export function useReadingFigures(
  readings: EngineReadings,
): Record<keyof EngineReadings, ReadingFigure> {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {rpm, coolantCelsius, speedKmh, throttlePercent, fuelPercent} = readings;
  const formatFigure = (value: number | null, unit: string): Measurement =>
    createMeasurement(formatters.formatNumber(value), unit);
  const speedMps = speedKmh === null ? null : speedKmh / KMH_PER_MPS;
  return {
    rpm: {label: t('obd.readings.rpm'), ...formatFigure(rpm, t('obd.readings.rpmUnit'))},
    coolantCelsius: {
      label: t('obd.readings.coolant'),
      ...formatters.formatTemperature(coolantCelsius),
    },
    speedKmh: {label: t('obd.readings.speed'), ...formatters.formatSpeed(speedMps)},
    throttlePercent: {label: t('obd.readings.throttle'), ...formatFigure(throttlePercent, '%')},
    fuelPercent: {label: t('obd.readings.fuel'), ...formatFigure(fuelPercent, '%')},
  };
}
