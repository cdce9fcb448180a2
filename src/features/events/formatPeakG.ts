import {createMeasurement, type Formatters, type Measurement} from '@dashcam/core/Formatters';

export function formatPeakG(formatters: Formatters, peakG: number | null): Measurement {
  return createMeasurement(formatters.formatNumber(peakG, 1), 'g');
}
