import {EVENT_SENSITIVITIES} from '@dashcam/core/events/ShockDetector';
import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';

import {InputError, type ReplayCommand} from './command';
import {parseArguments, parseChoice, readInputFile} from './parseArguments';
import {parseCsvTable} from './parseCsvTable';
import {detectMotionEvents} from './replayEvents';

/** Runs a CSV of accelerometer samples through the app's detector. */
export const motionCommand: ReplayCommand = {
  usage:
    `FILE [--vehicle ${VEHICLE_TYPES.join('|')}] ` +
    `[--sensitivity ${EVENT_SENSITIVITIES.join('|')}] [--speed-kmh 40]`,
  run(args) {
    const {filePath, options} = parseArguments(args, ['vehicle', 'sensitivity', 'speed-kmh']);
    const {vehicle = 'car', sensitivity = 'medium', 'speed-kmh': speedKmh = '40'} = options;
    const motionOptions = {
      vehicleType: parseChoice('vehicle', vehicle, VEHICLE_TYPES),
      sensitivity: parseChoice('sensitivity', sensitivity, EVENT_SENSITIVITIES),
      speedMps: parseSpeedKmh(speedKmh) / 3.6,
    };
    const samples = parseCsvTable(readInputFile(filePath), {
      required: ['timestamp_ms', 'x_g', 'y_g', 'z_g'],
      skipIncompleteRows: true,
    })
      .map(row => ({timestampMs: row.timestamp_ms, xG: row.x_g, yG: row.y_g, zG: row.z_g}))
      .sort((left, right) => left.timestampMs - right.timestampMs);
    const timestampCount = new Set(samples.map(sample => sample.timestampMs)).size;
    if (timestampCount < 2 || timestampCount * 20 < samples.length) {
      throw new InputError(
        `${filePath} has ${timestampCount} distinct timestamp_ms values in ${samples.length} complete rows`,
      );
    }
    return {events: detectMotionEvents(samples, motionOptions)};
  },
};

function parseSpeedKmh(text: string): number {
  const speedKmh = Number(text.replace(',', '.'));
  if (!(speedKmh >= 0 && Number.isFinite(speedKmh))) {
    throw new InputError(`--speed-kmh (${text}) must be a number that is at least 0`);
  }
  return speedKmh;
}
