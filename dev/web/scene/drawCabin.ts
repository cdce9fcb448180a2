import {
  createVerticalGradient,
  fillEllipse,
  fillPolygon,
  listObjectsAhead,
  type SceneFrame,
} from './sceneFrame';

/** The driver, seen from the windscreen. Drawn in a 100-unit square that covers the picture. */
export function drawCabin({
  context,
  width,
  height,
  palette,
  distanceM,
  upcomingTurnDeg,
  timeS,
}: SceneFrame): void {
  const fillBox = (
    style: string | CanvasGradient,
    ...box: [number, number, number, number, number]
  ): void => {
    context.fillStyle = style;
    context.beginPath();
    context.roundRect(...box);
    context.fill();
  };
  context.fillStyle = createVerticalGradient(context, 0, height, ['#2b3340', '#11151d']);
  context.fillRect(0, 0, width, height);
  context.save();
  context.translate(width / 2, height / 2);
  context.scale(Math.max(width, height) / 100, Math.max(width, height) / 100);

  fillBox(createVerticalGradient(context, -21, -3, palette.sky), -36, -21, 72, 18, 6);
  context.save();
  context.clip();
  for (const {depthM} of listObjectsAhead(-distanceM, 14, 6)) {
    for (const side of [-1, 1]) {
      fillEllipse(
        context,
        palette.foliage[1],
        [(side * 420) / depthM, -4],
        60 / depthM,
        130 / depthM,
      );
    }
  }
  context.restore();

  fillBox('#161b24', -44, -2, 88, 60, 6);
  fillBox('#222936', -8, -17, 16, 16, 5);
  fillBox('#222936', -20, 2, 40, 56, 9);
  context.translate(upcomingTurnDeg / 60 + 0.3 * Math.sin(timeS), 0.2 * Math.sin(distanceM));
  fillBox('#a9745a', -2.8, -2, 5.6, 9, 2);
  fillBox('#3d6aa8', -15, 5, 30, 54, 10);
  fillEllipse(context, '#a9745a', [0, 5], 3, 2.6);
  fillPolygon(context, '#12161d', [
    [8, 5],
    [11.5, 6.5],
    [-15, 40],
    [-15, 34],
  ]);
  fillEllipse(context, '#231a17', [0, -9], 6.9, 7);
  fillEllipse(context, '#c08a6b', [0, -5.6], 5.9, 7);
  fillBox('#14171d', -5.2, -7.6, 4.7, 3, 1.2);
  fillBox('#14171d', 0.5, -7.6, 4.7, 3, 1.2);
  fillBox('#14171d', -1, -7.2, 2, 0.6, 0);
  context.restore();
}
