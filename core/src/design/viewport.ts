import {unwrapLongitude} from '../tracks/geodesy';
import {type Bounds, projectToMercator, unprojectFromMercator} from '../tracks/mapProjection';
import type {Coordinates} from '../tracks/trackPoint';
import type {LinePosition} from './routeLines';

/** North is up. `zoom` is MapLibre's: the world is 512 × 2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** The edges of the view that other views cover. */
export interface Padding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

const MAX_FIT_ZOOM = 16;

/** The share of the uncovered area that a fitted route fills, which leaves room for its marks. */
const FIT_FILL_RATIO = 0.8;

function getWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

/** Puts `target` in the middle of the area that `padding` leaves. */
export function createFollowCamera(
  target: Coordinates,
  zoom: number,
  {top = 0, right = 0, bottom = 0, left = 0}: Padding,
): MapCamera {
  const {x, y} = projectToMercator(target);
  const worldSize = getWorldSize(zoom);
  const center = unprojectFromMercator({
    x: x + (right - left) / 2 / worldSize,
    y: y + (bottom - top) / 2 / worldSize,
  });
  return {center, zoom};
}

export function createFitCamera(bounds: Bounds, size: Size, padding: Padding): MapCamera {
  const {top = 0, right = 0, bottom = 0, left = 0} = padding;
  const northWest = projectToMercator({latitude: bounds.north, longitude: bounds.west});
  const southEast = projectToMercator({latitude: bounds.south, longitude: bounds.east});
  const worldSize = Math.min(
    Math.max(size.width - left - right, 1) / (southEast.x - northWest.x),
    Math.max(size.height - top - bottom, 1) / (southEast.y - northWest.y),
  );
  const zoom = Math.log2((worldSize * FIT_FILL_RATIO) / getWorldSize(0));
  const middle = unprojectFromMercator({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  });
  return createFollowCamera(middle, Math.max(0, Math.min(zoom, MAX_FIT_ZOOM)), padding);
}

/** Takes the short way from the camera's centre, also across the antimeridian. */
export function projectToScreen(
  {latitude, longitude}: Coordinates,
  {center, zoom}: MapCamera,
  size: Size,
): ScreenPoint {
  const point = projectToMercator({
    latitude,
    longitude: unwrapLongitude(longitude, center.longitude),
  });
  const origin = projectToMercator(center);
  const worldSize = getWorldSize(zoom);
  return {
    x: (point.x - origin.x) * worldSize + size.width / 2,
    y: (point.y - origin.y) * worldSize + size.height / 2,
  };
}

/** SVG path data for `lines` at `zoom`, in points from `origin`. */
export function formatLinePath(lines: LinePosition[][], origin: Coordinates, zoom: number): string {
  const originPoint = projectToMercator(origin);
  const worldSize = getWorldSize(zoom);
  const formatOffset = (offset: number): string => (offset * worldSize).toFixed(1);
  const formatPoint = ([longitude, latitude]: LinePosition): string => {
    const {x, y} = projectToMercator({latitude, longitude});
    return `${formatOffset(x - originPoint.x)} ${formatOffset(y - originPoint.y)}`;
  };
  return lines.map(line => `M${line.map(formatPoint).join('L')}`).join('');
}
