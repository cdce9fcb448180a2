import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {Course} from '../simulator/Course';
import {VEHICLE_PROFILES} from '../simulator/vehicleProfiles';
import type {SampleEvent, SampleTrip} from './sampleTrips';

const STOP_DURATION_S = 15;
const ACCELERATION_MPS2 = 2;
const BRAKING_MPS2 = 9;

export function getEventOffsetS({minute}: SampleEvent): number {
  return minute * 60 + 30;
}

/** One point a second along `course`, at a varying speed, with a halt after each crash. */
export function createSampleTrack(
  trip: SampleTrip,
  course: Course,
  startedAt: number,
): TrackPoint[] {
  const cruiseSpeedMps = VEHICLE_PROFILES[trip.vehicleType].cruiseSpeedKmh / 3.6;
  const stopOffsetsS = (trip.events ?? [])
    .filter(({kind}) => kind !== 'manual' && kind !== 'minor_shock')
    .map(getEventOffsetS);
  // Each trip starts at another point of the course.
  let distanceM = (trip.daysAgo * 1700 + parseInt(trip.startTime, 10) * 900) % course.lengthM;
  let speedMps = 0;

  return Array.from({length: trip.minuteCount * 60}, (_, elapsedS) => {
    const isStopping = stopOffsetsS.some(
      offsetS => elapsedS > offsetS && elapsedS <= offsetS + STOP_DURATION_S,
    );
    const flowFactor =
      0.9 +
      0.25 * Math.sin(distanceM / 420) +
      0.12 * Math.sin(distanceM / 97) +
      0.1 * Math.sin(elapsedS / 1900);
    speedMps = isStopping
      ? Math.max(0, speedMps - BRAKING_MPS2)
      : Math.min(speedMps + ACCELERATION_MPS2, cruiseSpeedMps * flowFactor);
    distanceM += speedMps;
    return {
      ...course.getPosition(distanceM),
      ...(trip.hasMountains && {altitudeM: getMountainAltitudeM(distanceM)}),
      timestamp: startedAt + elapsedS * 1000,
      speedMps,
      accuracyM: 5,
      headingDeg: null,
    };
  });
}

function getMountainAltitudeM(distanceM: number): number {
  const distanceKm = distanceM / 1000;
  return (
    620 -
    380 * Math.cos(distanceKm / 75) +
    110 * Math.sin(distanceKm / 17) +
    18 * Math.sin(distanceKm / 3)
  );
}
