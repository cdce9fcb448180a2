import type {Formatters, Measurement} from '@dashcam/core/Formatters';
import type {VehicleType} from '@dashcam/core/vehicleType';
import type {TFunction} from 'i18next';

import type {Readings} from '../route/Telemetry';

export interface Figure extends Pick<Measurement, 'value' | 'unit'> {
  name: FigureName;
  label: string;
}

type FigureName =
  | 'speed'
  | 'groundSpeed'
  | 'altitude'
  | 'distance'
  | 'climb'
  | 'topSpeed'
  | 'aboveLaunch'
  | 'heading';

const ROAD_FIGURES = ['speed', 'altitude', 'distance', 'topSpeed'] as const;

/** The very large figure, then the small ones. */
const VEHICLE_FIGURES: Record<VehicleType, readonly [FigureName, ...FigureName[]]> = {
  car: ROAD_FIGURES,
  motorcycle: ROAD_FIGURES,
  truck: ROAD_FIGURES,
  bicycle: ['speed', 'distance', 'climb', 'altitude'],
  boat: ['speed', 'distance', 'topSpeed', 'heading'],
  flight: ['altitude', 'groundSpeed', 'aboveLaunch', 'heading'],
};

export function hasHeadingFigure(vehicleType: VehicleType): boolean {
  return VEHICLE_FIGURES[vehicleType].includes('heading');
}

export function formatDegrees(headingDeg: number): string {
  return `${Math.round(headingDeg) % 360}°`;
}

/** The nearest of `pointCount` compass points, in the user's language. */
export function formatCompassPoint(t: TFunction, headingDeg: number, pointCount: 8 | 16): string {
  const names = t('recording.compassPoints').split(' ');
  const pointIndex = Math.round((headingDeg / 360) * pointCount) % pointCount;
  return names[(pointIndex * names.length) / pointCount] ?? '';
}

export function selectFigures(
  vehicleType: VehicleType,
  readings: Readings,
  formatters: Formatters,
  t: TFunction,
): {mainFigure: Figure; smallFigures: Figure[]} {
  const {headingDeg} = readings;
  const formatValue: Record<FigureName, () => Pick<Measurement, 'value' | 'unit'>> = {
    speed: () => formatters.formatSpeed(readings.speedMps, vehicleType),
    groundSpeed: () => formatters.formatSpeed(readings.speedMps, vehicleType),
    // The statistic waits for later fixes to confirm a peak, and must not read below the speed.
    topSpeed: () =>
      formatters.formatSpeed(Math.max(readings.maxSpeedMps, readings.speedMps ?? 0), vehicleType),
    altitude: () => formatters.formatAltitude(readings.altitudeM),
    climb: () => formatters.formatAltitude(readings.elevationGainM),
    aboveLaunch: () => formatters.formatAltitudeChange(readings.heightAboveStartM),
    distance: () => formatters.formatDistance(readings.distanceM, vehicleType),
    heading: () =>
      headingDeg === null
        ? {value: formatters.formatNumber(null), unit: ''}
        : {value: formatDegrees(headingDeg), unit: formatCompassPoint(t, headingDeg, 8)},
  };
  const createFigure = (name: FigureName): Figure => ({
    name,
    label: t(`recording.figures.${name}`),
    ...formatValue[name](),
  });
  const [mainName, ...smallNames] = VEHICLE_FIGURES[vehicleType];
  return {mainFigure: createFigure(mainName), smallFigures: smallNames.map(createFigure)};
}
