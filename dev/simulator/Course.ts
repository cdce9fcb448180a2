import {getDistanceM, interpolateCoordinates} from '@dashcam/core/tracks/geodesy';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';

import {getBearingDeg} from './displacement';

export interface Waypoint extends Coordinates {
  altitudeM: number;
}

interface Leg {
  from: Waypoint;
  to: Waypoint;
  startM: number;
  lengthM: number;
}

/** Half of the distance over which the heading turns through a corner. */
const CORNER_RADIUS_M = 12;

/** A closed path. Every `distanceM` wraps around, so a drive never ends. */
export class Course {
  readonly lengthM: number = 0;

  private readonly legs: Leg[] = [];

  constructor(waypoints: readonly Waypoint[]) {
    for (const [index, from] of waypoints.entries()) {
      const to = waypoints[(index + 1) % waypoints.length] ?? from;
      const lengthM = getDistanceM(from, to);
      this.legs.push({from, to, startM: this.lengthM, lengthM});
      this.lengthM += lengthM;
    }
  }

  getPosition(distanceM: number): Waypoint {
    const lapM = distanceM - Math.floor(distanceM / this.lengthM) * this.lengthM;
    const leg = this.legs.findLast(({startM}) => startM <= lapM);
    if (!leg) {
      throw new Error(`distanceM (${distanceM}) is not on the course`);
    }
    const {from, to} = leg;
    const fraction = (lapM - leg.startM) / leg.lengthM;
    return {
      ...interpolateCoordinates(from, to, fraction),
      altitudeM: from.altitudeM + (to.altitudeM - from.altitudeM) * fraction,
    };
  }

  getHeadingDeg(distanceM: number): number {
    return getBearingDeg(
      this.getPosition(distanceM - CORNER_RADIUS_M),
      this.getPosition(distanceM + CORNER_RADIUS_M),
    );
  }

  /** The change of heading over the next `lookaheadM`, from -180 (left) to 180 (right). */
  getTurnDeg(distanceM: number, lookaheadM: number): number {
    const turnDeg = this.getHeadingDeg(distanceM + lookaheadM) - this.getHeadingDeg(distanceM);
    return ((turnDeg + 540) % 360) - 180;
  }
}
