import {
  createVerticalGradient,
  fillEllipse,
  fillPolygon,
  hashToUnit,
  listObjectsAhead,
  type SceneFrame,
} from './sceneFrame';

const CAMERA_HEIGHT_M = 2.2;
const CRESTS_PER_ROW = 12;

export function drawWater(frame: SceneFrame): void {
  const {context, width, height, horizonY, focalLength, palette, distanceM, timeS} = frame;
  context.fillStyle = createVerticalGradient(context, horizonY, height, palette.water);
  context.fillRect(0, horizonY, width, height - horizonY);

  for (const {index, depthM} of listObjectsAhead(distanceM, 2.5, 26)) {
    const scale = focalLength / depthM;
    for (let crest = 0; crest < CRESTS_PER_ROW; crest++) {
      const seed = index * CRESTS_PER_ROW + crest;
      const x = width / 2 + (hashToUnit(seed) - 0.5) * 44 * scale;
      const y = horizonY + (CAMERA_HEIGHT_M * focalLength) / (depthM + 2 * hashToUnit(seed + 0.5));
      context.globalAlpha = 0.16 + 0.12 * Math.sin(1.6 * timeS + seed);
      fillEllipse(
        context,
        '#ffffff',
        [x, y],
        (0.4 + hashToUnit(seed + 0.3)) * scale,
        0.022 * scale,
      );
    }
  }
  context.globalAlpha = 1;
  drawSailboat(frame, width / 2 + focalLength * 0.22 * Math.cos(distanceM / 400));
}

function drawSailboat({context, horizonY, focalLength, timeS}: SceneFrame, x: number): void {
  context.save();
  context.translate(x, horizonY + focalLength * 0.025);
  context.rotate(0.04 * Math.sin(timeS));
  context.scale(focalLength / 110, -focalLength / 110);
  fillPolygon(context, '#f6f3ec', [
    [0, 1.4],
    [0, 12],
    [4.6, 1.4],
  ]);
  fillPolygon(context, '#d9d6d4', [
    [-0.4, 1.4],
    [-0.4, 10.4],
    [-4, 1.4],
  ]);
  fillPolygon(context, '#1b2436', [
    [-4.8, 1],
    [5, 1],
    [4, -0.2],
    [-3.4, -0.2],
  ]);
  context.restore();
}
