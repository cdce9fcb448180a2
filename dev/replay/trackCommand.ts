import {computeTrackStatistics} from '@dashcam/core/tracks/trackStatistics';
import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';

import {InputError, type ReplayCommand} from './command';
import {parseArguments, parseChoice, readInputFile} from './parseArguments';
import {detectTrackEvents} from './replayEvents';
import {filterRecordedFixes, parseTrackCsv} from './replayTrack';

/** Runs a CSV of GPS fixes through the app's filter, statistics and sudden-stop detector. */
export const trackCommand: ReplayCommand = {
  usage: `FILE [--vehicle ${VEHICLE_TYPES.join('|')}]`,
  run(args) {
    const {filePath, options} = parseArguments(args, ['vehicle']);
    const vehicleType = parseChoice('vehicle', options.vehicle ?? 'car', VEHICLE_TYPES);
    const fixes = parseTrackCsv(readInputFile(filePath));
    const points = filterRecordedFixes(fixes, vehicleType);
    if (points[0] === undefined) {
      throw new InputError(
        `${filePath} has no two consistent fixes among its ${fixes.length} rows with a position`,
      );
    }
    const statistics = computeTrackStatistics(points);
    return {
      distanceM: Math.round(statistics.distanceM),
      elevationGainM: Math.round(statistics.elevationGainM),
      maxSpeedMps: Number(statistics.maxSpeedMps.toFixed(2)),
      movingTimeS: Math.round(statistics.movingTimeS),
      startedAt: points[0].timestamp,
      pointCount: points.length,
      rejectedFixCount: fixes.length - points.length,
      events: detectTrackEvents(fixes),
    };
  },
};
