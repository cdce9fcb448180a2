import {
  createVerticalGradient,
  fillEllipse,
  fillGlow,
  fillPolygon,
  hashToUnit,
  type Point,
  type SceneFrame,
} from './sceneFrame';

const CLOUD_COUNT = 22;
const RIDGE_STEP_COUNT = 48;
const SUN_BEARING_DEG = 18;

/** The sky and the distant ridges, which pan as the heading changes. */
export function drawBackdrop(frame: SceneFrame): void {
  const {context, width, horizonY, focalLength, palette} = frame;
  context.fillStyle = createVerticalGradient(context, 0, horizonY, palette.sky);
  context.fillRect(0, 0, width, horizonY + 1);

  const sunCenter: Point = [getBearingX(frame, SUN_BEARING_DEG), horizonY - focalLength * 0.17];
  fillGlow(context, palette.sun, sunCenter, focalLength * 0.2);
  fillEllipse(context, palette.sun, sunCenter, focalLength * 0.022);

  for (let index = 1; index <= CLOUD_COUNT; index++) {
    const x = getBearingX(frame, (360 * (index + hashToUnit(index))) / CLOUD_COUNT);
    drawCloud(
      frame,
      [x, horizonY * (0.12 + 0.5 * hashToUnit(index + 50))],
      0.6 + hashToUnit(index + 90),
    );
  }
  drawRidge(frame, palette.ridges[0], horizonY, focalLength * 0.11, 1);
  drawRidge(frame, palette.ridges[1], horizonY, focalLength * 0.05, 4);
}

/** A skyline up to `peakHeight` above `baseY`, filled down to the bottom of the picture. */
export function drawRidge(
  {context, width, height, focalLength, headingDeg}: SceneFrame,
  style: string | CanvasGradient,
  baseY: number,
  peakHeight: number,
  phase: number,
): void {
  const skyline = Array.from({length: RIDGE_STEP_COUNT + 1}, (_, step): Point => {
    const x = (width * step) / RIDGE_STEP_COUNT;
    const angle = (headingDeg * Math.PI) / 180 + (x - width / 2) / focalLength;
    const shape =
      0.28 * Math.sin(5 * angle + phase) +
      0.16 * Math.sin(12 * angle + 2.3 * phase) +
      0.05 * Math.sin(29 * angle + 3.7 * phase);
    return [x, baseY - peakHeight * (0.52 + shape)];
  });
  fillPolygon(context, style, [...skyline, [width, height], [0, height]]);
}

function drawCloud(
  {context, focalLength, palette}: SceneFrame,
  [x, y]: Point,
  scale: number,
): void {
  const unit = focalLength * 0.012 * scale;
  context.fillStyle = palette.cloud;
  context.beginPath();
  context.roundRect(x - 7 * unit, y, 14 * unit, 1.5 * unit, unit);
  context.roundRect(x - 4 * unit, y - unit, 7 * unit, 2 * unit, unit);
  context.fill();
}

function getBearingX({width, focalLength, headingDeg}: SceneFrame, bearingDeg: number): number {
  const offsetDeg = ((bearingDeg - headingDeg + 540) % 360) - 180;
  return width / 2 + (offsetDeg * Math.PI * focalLength) / 180;
}
