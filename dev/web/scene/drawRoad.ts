import {
  createVerticalGradient,
  fillEllipse,
  fillGlow,
  fillPolygon,
  hashToUnit,
  listObjectsAhead,
  type Point,
  type SceneFrame,
} from './sceneFrame';

const CAMERA_HEIGHT_M = 1.5;
const ROAD_HALF_WIDTH_M = 5.4;
const LANE_HALF_WIDTH_M = 1.8;
const ROADSIDE_SPACING_M = 12;
/** From the bottom edge of the picture to the horizon. */
const ROAD_DEPTHS_M = Array.from({length: 26}, (_, index) => 1.3 ** index);

export function drawRoad(frame: SceneFrame): void {
  const {context, width, height, horizonY, palette, distanceM} = frame;
  context.fillStyle = createVerticalGradient(context, horizonY, height, palette.ground);
  context.fillRect(0, horizonY, width, height - horizonY);
  const asphalt = createVerticalGradient(context, horizonY, height, palette.asphalt);
  drawStrip(frame, '#00000030', 0, ROAD_HALF_WIDTH_M + 1, ROAD_DEPTHS_M);
  drawStrip(frame, asphalt, 0, ROAD_HALF_WIDTH_M, ROAD_DEPTHS_M);

  for (const side of [-1, 1]) {
    drawStrip(frame, '#e6e8f0a0', side * (ROAD_HALF_WIDTH_M - 0.25), 0.06, ROAD_DEPTHS_M);
    for (const {depthM} of listObjectsAhead(distanceM - 3, 9, 14)) {
      drawStrip(frame, '#e6e8f0d0', side * LANE_HALF_WIDTH_M, 0.06, [
        Math.max(1, depthM - 3),
        depthM,
      ]);
    }
  }
  for (const {index, depthM} of listObjectsAhead(distanceM, ROADSIDE_SPACING_M, 20)) {
    context.globalAlpha = Math.min(1, (20 * ROADSIDE_SPACING_M - depthM + 1) / 70);
    for (const side of [-1, 1]) {
      drawTree(frame, side, depthM + 6, index * 2 + side / 2);
      if (index % 3 === 0) {
        drawStreetLamp(frame, side, depthM);
      }
    }
  }
  context.globalAlpha = 1;
  drawCar(frame, 3.5, 44 + 12 * Math.sin(distanceM / 210), '#aab3c2');
  drawCar(frame, 0, 24 + 7 * Math.sin(distanceM / 130), '#2c4a7c');
}

/** From metres right of the camera, above the road and ahead. The road bends into the next turn. */
function projectPoint(frame: SceneFrame, rightM: number, upM: number, depthM: number): Point {
  const {width, horizonY, focalLength, upcomingTurnDeg} = frame;
  const bend = (upcomingTurnDeg / 90) * 0.45 * (depthM / (depthM + 70));
  return [
    width / 2 + focalLength * (rightM / depthM + bend),
    horizonY + (focalLength * (CAMERA_HEIGHT_M - upM)) / depthM,
  ];
}

function drawStrip(
  frame: SceneFrame,
  style: string | CanvasGradient,
  centerM: number,
  halfWidthM: number,
  depthsM: number[],
): void {
  fillPolygon(frame.context, style, [
    ...depthsM.map(depthM => projectPoint(frame, centerM - halfWidthM, 0, depthM)),
    ...depthsM.toReversed().map(depthM => projectPoint(frame, centerM + halfWidthM, 0, depthM)),
  ]);
}

function drawTree(frame: SceneFrame, side: number, depthM: number, seed: number): void {
  if (hashToUnit(seed) < 0.3) {
    return;
  }
  const {context, focalLength, palette} = frame;
  const [x, y] = projectPoint(frame, side * (10 + 14 * hashToUnit(seed + 0.1)), 0, depthM);
  const unit = ((1.1 + 0.8 * hashToUnit(seed + 0.2)) * focalLength) / depthM;
  context.fillStyle = palette.foliage[0];
  context.fillRect(x - 0.09 * unit, y - 1.6 * unit, 0.18 * unit, 1.6 * unit);
  fillEllipse(context, palette.foliage[0], [x, y - 2.5 * unit], unit, 1.5 * unit);
  fillEllipse(
    context,
    palette.foliage[1],
    [x + 0.2 * unit, y - 2.7 * unit],
    0.72 * unit,
    1.15 * unit,
  );
}

function drawStreetLamp(frame: SceneFrame, side: number, depthM: number): void {
  const {context, focalLength, palette} = frame;
  const scale = focalLength / depthM;
  const poleM = side * (ROAD_HALF_WIDTH_M + 1.2);
  const lampCenter = projectPoint(frame, poleM - side * 1.8, 7, depthM);
  context.strokeStyle = '#1a1f2b';
  context.lineWidth = 0.13 * scale;
  context.beginPath();
  context.moveTo(...projectPoint(frame, poleM, 0, depthM));
  context.arcTo(...projectPoint(frame, poleM, 7, depthM), ...lampCenter, 0.7 * scale);
  context.lineTo(...lampCenter);
  context.stroke();
  if (palette.hasLights) {
    fillGlow(context, '#ffd9a0', lampCenter, 1.3 * scale);
  }
  fillEllipse(
    context,
    palette.hasLights ? '#fff3d6' : '#1a1f2b',
    lampCenter,
    0.35 * scale,
    0.1 * scale,
  );
}

/** The rear of a car, drawn in metres with y up from the road. */
function drawCar(frame: SceneFrame, rightM: number, depthM: number, color: string): void {
  const {context, focalLength, palette} = frame;
  const fillBox = (style: string, x: number, y: number, width: number, height: number): void => {
    context.fillStyle = style;
    context.beginPath();
    context.roundRect(x - width / 2, y, width, height, Math.min(0.14, height / 3));
    context.fill();
  };
  context.save();
  context.translate(...projectPoint(frame, rightM, 0, depthM));
  context.scale(focalLength / depthM, -focalLength / depthM);
  fillEllipse(context, '#00000066', [0, 0], 1.1, 0.12);
  fillBox('#0c0e13', -0.68, 0, 0.3, 0.5);
  fillBox('#0c0e13', 0.68, 0, 0.3, 0.5);
  fillPolygon(context, color, [
    [-0.84, 0.9],
    [-0.62, 1.46],
    [0.62, 1.46],
    [0.84, 0.9],
  ]);
  fillPolygon(context, '#151b28', [
    [-0.68, 1],
    [-0.55, 1.37],
    [0.55, 1.37],
    [0.68, 1],
  ]);
  fillBox(color, 0, 0.22, 1.8, 0.76);
  fillBox('#00000040', 0, 0.22, 1.8, 0.22);
  fillBox('#e9edf2', 0, 0.52, 0.42, 0.13);
  for (const x of [-0.66, 0.66]) {
    if (palette.hasLights) {
      fillGlow(context, '#ff3b30', [x, 0.78], 0.55);
    }
    fillBox('#ff453a', x, 0.72, 0.38, 0.12);
  }
  context.restore();
}
