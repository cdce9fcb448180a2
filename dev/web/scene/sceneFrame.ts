import type {VehiclePose} from '../../simulator/DriveSimulator';
import type {Palette} from './palettes';

export type DrawingContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** Everything that determines one picture. Lengths without a unit are pixels. */
export interface SceneFrame extends VehiclePose {
  context: DrawingContext;
  width: number;
  height: number;
  horizonY: number;
  focalLength: number;
  timeS: number;
  palette: Palette;
}

export type Point = readonly [x: number, y: number];

export function createVerticalGradient(
  context: DrawingContext,
  topY: number,
  bottomY: number,
  colors: readonly string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, topY, 0, bottomY);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function fillPolygon(
  context: DrawingContext,
  style: string | CanvasGradient,
  points: Point[],
): void {
  context.fillStyle = style;
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.fill();
}

export function fillEllipse(
  context: DrawingContext,
  style: string | CanvasGradient,
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX,
): void {
  context.fillStyle = style;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

/** A soft disc. `color` is `#rrggbb`. */
export function fillGlow(
  context: DrawingContext,
  color: string,
  [x, y]: Point,
  radius: number,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  gradient.addColorStop(0, `${color}cc`);
  gradient.addColorStop(0.3, `${color}44`);
  gradient.addColorStop(1, `${color}00`);
  fillEllipse(context, gradient, [x, y], radius);
}

/** A value in [0, 1) that depends only on `seed`, so an object looks the same in every frame. */
export function hashToUnit(seed: number): number {
  const value = Math.sin(seed * 127.1) * 43_758.5453;
  return value - Math.floor(value);
}

/** Objects that stand every `spacingM` along the course, from the farthest to the nearest. */
export function listObjectsAhead(
  distanceM: number,
  spacingM: number,
  count: number,
): {index: number; depthM: number}[] {
  const nearestIndex = Math.ceil((distanceM + 1) / spacingM);
  return Array.from({length: count}, (_, offset) => {
    const index = nearestIndex + count - 1 - offset;
    return {index, depthM: index * spacingM - distanceM};
  });
}
