import {Course, type Waypoint} from './Course';
import {offsetCoordinates} from './displacement';
import streetLoops from './streetLoops.json';

/** Downtown Chicago, inside the basemap. Offsets below are metres east and north of it. */
const ORIGIN = {latitude: 41.88, longitude: -87.63};
const LAKE_ALTITUDE_M = 176;
const HILL_SAMPLE_INTERVAL_M = 25;

const SAILING_MARKS = [
  [2050, 1950],
  [1350, 2650],
  [1500, 3400],
  [950, 4100],
  [1150, 4900],
  [2300, 4500],
  [3300, 3200],
  [2900, 2300],
] as const;

/** The point where each thermal is entered, and the altitude there. */
const THERMALS = [
  [-1800, 1500, 1250],
  [-3300, 3100, 1330],
  [-1700, 4700, 1420],
  [-300, 3000, 1300],
] as const;
const THERMAL_RADIUS_M = 45;
const THERMAL_TURN_COUNT = 5;
const CLIMB_PER_TURN_M = 55;
const DRIFT_PER_TURN_M = 50;
const POINTS_PER_TURN = 24;

/**
 * `streetLoops.json` holds `[longitude, latitude]` corners of the basemap's streets
 * (© OpenStreetMap contributors, ODbL). The city is flat, so its hills are invented.
 */
export function createStreetCourse(loopName: keyof typeof streetLoops): Course {
  const flatCourse = new Course(
    streetLoops[loopName].map(([longitude = 0, latitude = 0]) => ({
      longitude,
      latitude,
      altitudeM: 0,
    })),
  );
  const sampleCount = Math.round(flatCourse.lengthM / HILL_SAMPLE_INTERVAL_M);
  return new Course(
    Array.from({length: sampleCount}, (_, index) => {
      const distanceM = (index / sampleCount) * flatCourse.lengthM;
      const altitudeM = getHillAltitudeM(distanceM, flatCourse.lengthM);
      return {...flatCourse.getPosition(distanceM), altitudeM};
    }),
  );
}

export function createSailingCourse(): Course {
  return new Course(
    SAILING_MARKS.map(([eastM, northM]) => createWaypoint(eastM, northM, LAKE_ALTITUDE_M)),
  );
}

/** Climbing circles that drift with the wind, joined by straight glides. */
export function createThermalCourse(): Course {
  return new Course(
    THERMALS.flatMap(([eastM, northM, altitudeM]) =>
      Array.from({length: THERMAL_TURN_COUNT * POINTS_PER_TURN}, (_, index) => {
        const turns = index / POINTS_PER_TURN;
        return createWaypoint(
          eastM + THERMAL_RADIUS_M * Math.sin(2 * Math.PI * turns) + DRIFT_PER_TURN_M * turns,
          northM + THERMAL_RADIUS_M * Math.cos(2 * Math.PI * turns),
          altitudeM + CLIMB_PER_TURN_M * turns,
        );
      }),
    ),
  );
}

/** Each wave fits the lap a whole number of times, so the altitude has no step at its end. */
function getHillAltitudeM(distanceM: number, lapM: number): number {
  const getWave = (wavelengthM: number): number =>
    -Math.cos((2 * Math.PI * Math.round(lapM / wavelengthM) * distanceM) / lapM);
  return 232 + 32 * getWave(7000) + 16 * getWave(2300) + 4 * getWave(800);
}

function createWaypoint(eastM: number, northM: number, altitudeM: number): Waypoint {
  return {...offsetCoordinates(ORIGIN, {eastM, northM}), altitudeM};
}
