import type {LocationFix} from '../../src/platform/location';
import type {Waypoint} from './Course';
import {offsetCoordinates} from './displacement';
import {createNoise} from './noise';

/** The EGM96 geoid's height above the ellipsoid in Chicago. */
const GEOID_HEIGHT_M = -33.9;
/** The share of the error that remains after one fix: real GPS error drifts rather than jumps. */
const ERROR_CORRELATION = 0.95;
const MIN_HEADING_SPEED_MPS = 0.5;

/** Turns true positions into fixes with the errors of a phone under open sky. */
export class GpsReceiver {
  private readonly getNoise = createNoise(20_270_110);
  private error = {eastM: 0, northM: 0, upM: 0};

  measureFix(
    timestamp: number,
    position: Waypoint,
    speedMps: number,
    headingDeg: number,
  ): LocationFix {
    const {eastM, northM, upM} = this.error;
    this.error = {
      eastM: ERROR_CORRELATION * eastM + 0.4 * this.getNoise(),
      northM: ERROR_CORRELATION * northM + 0.4 * this.getNoise(),
      upM: ERROR_CORRELATION * upM + 0.3 * this.getNoise(),
    };
    const isMoving = speedMps >= MIN_HEADING_SPEED_MPS;
    return {
      timestamp,
      ...offsetCoordinates(position, this.error),
      altitudeM: position.altitudeM + GEOID_HEIGHT_M + this.error.upM,
      altitudeDatum: 'ellipsoid',
      speedMps: isMoving ? speedMps + 0.04 * this.getNoise() : speedMps,
      accuracyM: 4 + Math.hypot(this.error.eastM, this.error.northM),
      headingDeg: isMoving ? (headingDeg + this.getNoise() + 360) % 360 : null,
    };
  }
}
