import {drawRidge} from './drawBackdrop';
import {createVerticalGradient, type SceneFrame} from './sceneFrame';

/** Ranges of hills seen from the air. Nearer ranges slide past faster. */
export function drawHills(frame: SceneFrame): void {
  const {context, height, horizonY, focalLength, palette, distanceM} = frame;
  palette.hills.forEach((color, index) => {
    const baseY = horizonY + (height - horizonY) * (0.1 + 0.12 * index + 0.055 * index ** 2);
    const peakHeight = focalLength * (0.08 + 0.045 * index);
    const hazeColor = palette.hills[Math.max(0, index - 1)] ?? color;
    const style = createVerticalGradient(context, baseY - peakHeight, baseY + 2 * peakHeight, [
      color,
      hazeColor,
    ]);
    drawRidge(frame, style, baseY, peakHeight, 2 * index + (distanceM * (index + 1)) / 900);
  });
}
