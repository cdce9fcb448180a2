import {getOffset, type Offset} from './geodesy';
import type {TrackPoint} from './trackPoint';
import {measureStep} from './trackStep';

/** Ordinary steering and acceleration. A harder manoeuvre delays its points. */
const COURSE_ACCELERATION_MPS2 = 2;
/** An excursion that lasts longer is movement, or a correction of the position. */
const MAX_SPIKE_DURATION_MS = 4000;

/**
 * Removes the points that leave the vehicle's course and return to it within seconds, as reflected
 * signals cause. A point off the course is held until the next ones show whether it was a spike.
 */
export class SpikeFilter {
  private previousPoint: TrackPoint | null = null;
  private lastPoint: TrackPoint | null = null;
  private heldPoints: TrackPoint[] = [];

  /** Returns the points to append to the track: none while `point` is held. */
  addPoint(point: TrackPoint): TrackPoint[] {
    const {previousPoint, lastPoint, heldPoints} = this;
    if (previousPoint === null || lastPoint === null) {
      return this.acceptPoints([point]);
    }
    if (isOnCourse(previousPoint, lastPoint, point)) {
      const passedPoints = heldPoints.filter(heldPoint => isBetween(lastPoint, heldPoint, point));
      return this.acceptPoints([...passedPoints, point]);
    }
    heldPoints.push(point);
    const isLasting = point.timestamp - lastPoint.timestamp > MAX_SPIKE_DURATION_MS;
    return isLasting ? this.acceptPoints(heldPoints) : [];
  }

  private acceptPoints(points: TrackPoint[]): TrackPoint[] {
    this.previousPoint = points.at(-2) ?? this.lastPoint;
    this.lastPoint = points.at(-1) ?? null;
    this.heldPoints = [];
    return points;
  }
}

/**
 * The course is the line from `lastPoint` to where its velocity leads. All of that line counts, so
 * that no stop, however sudden, is held. Neither is a surge that the reported speed explains.
 */
function isOnCourse(previousPoint: TrackPoint, lastPoint: TrackPoint, point: TrackPoint): boolean {
  const lastDurationS = (lastPoint.timestamp - previousPoint.timestamp) / 1000;
  const {durationS, uncertaintyM} = measureStep(lastPoint, point);
  const {eastM, northM} = getOffset(previousPoint, lastPoint);
  const course = {
    eastM: (eastM * durationS) / lastDurationS,
    northM: (northM * durationS) / lastDurationS,
  };
  // The last step's velocity is that of its middle, so acceleration counts from there.
  const manoeuvreM = (COURSE_ACCELERATION_MPS2 * durationS * (durationS + lastDurationS)) / 2;
  const reportedM = (point.speedMps ?? 0) * durationS;
  const surgeM = Math.max(0, reportedM - Math.hypot(course.eastM, course.northM));
  return getDeviationM(getOffset(lastPoint, point), course) <= manoeuvreM + surgeM + uncertaintyM;
}

function isBetween(from: TrackPoint, point: TrackPoint, to: TrackPoint): boolean {
  const deviationM = getDeviationM(getOffset(from, point), getOffset(from, to));
  return deviationM <= measureStep(from, point).uncertaintyM;
}

/** The distance of `position` from the line segment between the origin and `lineEnd`. */
function getDeviationM(position: Offset, lineEnd: Offset): number {
  const projection =
    (position.eastM * lineEnd.eastM + position.northM * lineEnd.northM) /
    (lineEnd.eastM ** 2 + lineEnd.northM ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(
    position.eastM - fraction * lineEnd.eastM,
    position.northM - fraction * lineEnd.northM,
  );
}
