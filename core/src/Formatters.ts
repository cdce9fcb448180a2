import {DateTime, Duration} from 'luxon';

import {
  BYTES_PER_GB,
  convertCelsiusToFahrenheit,
  convertFromSi,
  type DisplayUnits,
  getDisplayUnits,
  type Unit,
  type UnitSystem,
} from './units';
import type {VehicleType} from './vehicleType';

/** A formatted quantity, in parts for a figure with a small unit and as `text` for a sentence. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

const UNKNOWN_VALUE = '—';
const MINUS_SIGN = '−';

const DATE_FORMATS = {
  time: {timeStyle: 'short'},
  timeWithSeconds: {timeStyle: 'medium'},
  weekdayDayMonth: {weekday: 'long', day: 'numeric', month: 'long'},
  shortWeekdayDayMonth: {weekday: 'short', day: 'numeric', month: 'long'},
  dayMonth: {day: 'numeric', month: 'long'},
  shortDayMonth: {day: 'numeric', month: 'short'},
  date: {day: 'numeric', month: 'long', year: 'numeric'},
  dateTime: {day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit'},
  month: {month: 'long'},
  weekdayInitial: {weekday: 'narrow'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function createMeasurement(value: string, unit: string): Measurement {
  return {value, unit, text: value === UNKNOWN_VALUE ? value : `${value} ${unit}`};
}

/** Formats SI values for one locale and unit system. A `null` value is unknown and gives a dash. */
export class Formatters {
  /** Keyed by fraction digits. Constructing an `Intl.NumberFormat` is slow on Hermes. */
  private readonly numberFormats = new Map<number, Intl.NumberFormat>();

  constructor(
    readonly locale: string,
    private readonly unitSystem: UnitSystem,
    private readonly getDefaultTimeZone: () => string,
  ) {}

  getUnits(vehicleType?: VehicleType): DisplayUnits {
    return getDisplayUnits(this.unitSystem, vehicleType);
  }

  formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) {
      return UNKNOWN_VALUE;
    }
    const magnitude = this.getNumberFormat(fractionDigits).format(Math.abs(value));
    return value < 0 && !roundsToZero(value, fractionDigits) ? MINUS_SIGN + magnitude : magnitude;
  }

  formatSpeed(speedMps: number | null, vehicleType?: VehicleType): Measurement {
    return this.formatInUnit(speedMps, this.getUnits(vehicleType).speed);
  }

  /** Drops the fraction from 100 units on. */
  formatDistance(distanceM: number, vehicleType?: VehicleType): Measurement {
    const unit = this.getUnits(vehicleType).distance;
    const isLong = convertFromSi(distanceM, unit) >= 99.95;
    return this.formatInUnit(distanceM, isLong ? {...unit, fractionDigits: 0} : unit);
  }

  formatAltitude(altitudeM: number | null): Measurement {
    return this.formatInUnit(altitudeM, this.getUnits().altitude);
  }

  formatAltitudeChange(changeM: number | null): Measurement {
    return this.formatSignedInUnit(changeM, this.getUnits().altitude);
  }

  formatVerticalSpeed(speedMps: number | null): Measurement {
    return this.formatSignedInUnit(speedMps, this.getUnits().verticalSpeed);
  }

  formatTemperature(temperatureC: number | null): Measurement {
    if (this.unitSystem === 'metric') {
      return createMeasurement(this.formatNumber(temperatureC), '°C');
    }
    const temperatureF = temperatureC === null ? null : convertCelsiusToFahrenheit(temperatureC);
    return createMeasurement(this.formatNumber(temperatureF), '°F');
  }

  formatBytes(sizeBytes: number): Measurement {
    const sizeMb = Math.round(sizeBytes / 1e6);
    return sizeMb >= 1000
      ? createMeasurement(this.formatNumber(sizeBytes / BYTES_PER_GB, 1), 'GB')
      : createMeasurement(this.formatNumber(sizeMb), 'MB');
  }

  /** `45 s`, `24 min` or `2 h 10 min`; as a figure, hours read `2:10 h`. */
  formatDuration(durationS: number): Measurement {
    if (Math.round(durationS) < 60) {
      return createMeasurement(this.formatNumber(durationS), 's');
    }
    const totalMinutes = Math.round(durationS / 60);
    if (totalMinutes < 60) {
      return createMeasurement(this.formatNumber(totalMinutes), 'min');
    }
    const hours = this.formatNumber(Math.floor(totalMinutes / 60));
    const minutes = totalMinutes % 60;
    return {
      value: `${hours}:${String(minutes).padStart(2, '0')}`,
      unit: 'h',
      text: minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`,
    };
  }

  /** A running timer or playback position: `0:07`, `24:18` or `1:02:03`. */
  formatElapsedTime(durationS: number): string {
    const seconds = Math.max(0, Math.floor(durationS));
    return Duration.fromObject({seconds}).toFormat(seconds < 3600 ? 'm:ss' : 'h:mm:ss');
  }

  /** `timeZone` is an IANA name or a fixed offset such as `UTC-3`. */
  formatTimestamp(
    timestamp: number,
    format: keyof typeof DATE_FORMATS,
    timeZone = this.getDefaultTimeZone(),
  ): string {
    return DateTime.fromMillis(timestamp, {zone: timeZone, locale: this.locale}).toLocaleString(
      DATE_FORMATS[format],
    );
  }

  private formatInUnit(siValue: number | null, unit: Unit): Measurement {
    const value = siValue === null ? null : convertFromSi(siValue, unit);
    return createMeasurement(this.formatNumber(value, unit.fractionDigits), unit.symbol);
  }

  private formatSignedInUnit(siValue: number | null, unit: Unit): Measurement {
    const measurement = this.formatInUnit(siValue, unit);
    const value = convertFromSi(siValue ?? 0, unit);
    return value > 0 && !roundsToZero(value, unit.fractionDigits)
      ? createMeasurement(`+${measurement.value}`, unit.symbol)
      : measurement;
  }

  private getNumberFormat(fractionDigits: number): Intl.NumberFormat {
    const numberFormat =
      this.numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(this.locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    this.numberFormats.set(fractionDigits, numberFormat);
    return numberFormat;
  }
}

function roundsToZero(value: number, fractionDigits: number): boolean {
  return Math.abs(value) * 10 ** fractionDigits < 0.5;
}
