import type {VehicleType} from './vehicleType';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Unit {
  symbol: string;
  /** The size of one unit in metres, or in metres per second for a speed. */
  siValue: number;
  fractionDigits: number;
}

export interface DisplayUnits {
  speed: Unit;
  distance: Unit;
  /** Altitude, climb and GPS accuracy. */
  altitude: Unit;
  verticalSpeed: Unit;
}

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const NAUTICAL_MILE_M = 1852;
export const HOUR_S = 3600;

export const KMH_PER_MPS = 3.6;

/** Decimal, as the phones' own storage settings count. */
export const BYTES_PER_GB = 1e9;

const UNITS_BY_SYSTEM: Record<UnitSystem, DisplayUnits> = {
  metric: {
    speed: {symbol: 'km/h', siValue: 1000 / HOUR_S, fractionDigits: 0},
    distance: {symbol: 'km', siValue: 1000, fractionDigits: 1},
    altitude: {symbol: 'm', siValue: 1, fractionDigits: 0},
    verticalSpeed: {symbol: 'm/s', siValue: 1, fractionDigits: 1},
  },
  imperial: {
    speed: {symbol: 'mph', siValue: MILE_M / HOUR_S, fractionDigits: 0},
    distance: {symbol: 'mi', siValue: MILE_M, fractionDigits: 1},
    altitude: {symbol: 'ft', siValue: FOOT_M, fractionDigits: 0},
    verticalSpeed: {symbol: 'ft/min', siValue: FOOT_M / 60, fractionDigits: 0},
  },
};

const NAUTICAL_UNITS: Pick<DisplayUnits, 'speed' | 'distance'> = {
  speed: {symbol: 'kn', siValue: NAUTICAL_MILE_M / HOUR_S, fractionDigits: 1},
  distance: {symbol: 'NM', siValue: NAUTICAL_MILE_M, fractionDigits: 1},
};

/** A boat uses knots and nautical miles in either `unitSystem`. */
export function getDisplayUnits(unitSystem: UnitSystem, vehicleType?: VehicleType): DisplayUnits {
  const units = UNITS_BY_SYSTEM[unitSystem];
  return vehicleType === 'boat' ? {...units, ...NAUTICAL_UNITS} : units;
}

export function convertFromSi(siValue: number, unit: Unit): number {
  return siValue / unit.siValue;
}

export function convertCelsiusToFahrenheit(temperatureC: number): number {
  return temperatureC * 1.8 + 32;
}
