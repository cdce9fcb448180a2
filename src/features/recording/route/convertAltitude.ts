import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import {toByteArray} from 'base64-js';

import type {LocationFix} from '../../../platform/location';
import geoidTable from './geoidTable.json';

/** The fix's height above mean sea level, or `null` when it is unknown. */
export function convertAltitude(fix: LocationFix): number | null {
  if (fix.altitudeM === null || fix.altitudeDatum === 'sea_level') {
    return fix.altitudeM;
  }
  return fix.altitudeM - getGeoidHeightM(fix);
}

/** Interpolates the table, whose rows run from south to north and columns from 180° W to 180° E. */
function getGeoidHeightM({latitude, longitude}: Coordinates): number {
  const {stepDeg, rows} = geoidTable;
  return interpolate((latitude + 90) / stepDeg, rowIndex => {
    // Each row is Base64 of its own, so that a fix decodes two rows and never the whole table.
    const heightsM = new Int8Array(toByteArray(rows[rowIndex] ?? ''));
    return interpolate((longitude + 180) / stepDeg, columnIndex => heightsM[columnIndex] ?? 0);
  });
}

function interpolate(fractionalIndex: number, getValue: (index: number) => number): number {
  const lowerValue = getValue(Math.floor(fractionalIndex));
  const upperValue = getValue(Math.ceil(fractionalIndex));
  return lowerValue + (upperValue - lowerValue) * (fractionalIndex % 1);
}
