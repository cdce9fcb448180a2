import {getDistanceM, wrapLongitude} from '@dashcam/core/tracks/geodesy';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import {scaleLinear} from 'd3-scale';

import type {Box, Point, ReportCanvas} from './ReportCanvas';

const PADDING = 30;
/** Keeps the GPS noise of a standing vehicle from filling the drawing. */
const MIN_EXTENT_M = 100;
const LABEL_TEXT = {size: 7.5, color: 'secondary'} as const;

interface RouteDrawing {
  route: readonly Coordinates[];
  eventPosition: Coordinates;
  startLabel: string;
  eventLabel: string;
}

/** Draws the route to scale with north up. */
export function drawRoute(canvas: ReportCanvas, box: Box, drawing: RouteDrawing): void {
  const {route, eventPosition} = drawing;
  const offsetsM = [eventPosition, ...route].map(position => getOffsetM(eventPosition, position));
  const horizontal = getExtent(offsetsM.map(({x}) => x));
  const vertical = getExtent(offsetsM.map(({y}) => y));
  const pointsPerM = Math.min(
    (box.width - 2 * PADDING) / horizontal.lengthM,
    (box.height - 3 * PADDING) / vertical.lengthM,
  );
  const project = (position: Coordinates): Point => {
    const {x, y} = getOffsetM(eventPosition, position);
    return {
      x: box.x + box.width / 2 + (x - horizontal.centerM) * pointsPerM,
      y: box.y + box.height / 2 - (y - vertical.centerM) * pointsPerM,
    };
  };

  canvas.fillBox(box, 'panel');
  const [start] = route;
  if (start) {
    canvas.drawLine(route.map(project), 'accent', 2.2);
    canvas.drawDot(project(start), 3.5, 'text');
  }
  canvas.drawDot(project(eventPosition), 5.5, 'event');
  drawLegend(canvas, box, drawing);
  drawScaleBar(canvas, box, pointsPerM);
  drawNorthArrow(canvas, {x: box.x + box.width - 16, y: box.y + 10});
}

/** Metres east and north of `origin`. */
function getOffsetM(origin: Coordinates, {latitude, longitude}: Coordinates): Point {
  return {
    x:
      Math.sign(wrapLongitude(longitude - origin.longitude)) *
      getDistanceM(origin, {...origin, longitude}),
    y: Math.sign(latitude - origin.latitude) * getDistanceM(origin, {...origin, latitude}),
  };
}

function getExtent(valuesM: number[]): {centerM: number; lengthM: number} {
  const minM = Math.min(...valuesM);
  const maxM = Math.max(...valuesM);
  return {centerM: (minM + maxM) / 2, lengthM: Math.max(MIN_EXTENT_M, maxM - minM)};
}

function drawLegend(canvas: ReportCanvas, {x, y}: Box, drawing: RouteDrawing): void {
  canvas.drawDot({x: x + 14, y: y + 14}, 3.5, 'text');
  canvas.drawText(drawing.startLabel, {x: x + 22, y: y + 16.5}, LABEL_TEXT);
  canvas.drawDot({x: x + 14, y: y + 26}, 4, 'event');
  canvas.drawText(drawing.eventLabel, {x: x + 22, y: y + 28.5}, LABEL_TEXT);
}

function drawScaleBar(canvas: ReportCanvas, box: Box, pointsPerM: number): void {
  const [, lengthM = MIN_EXTENT_M] = scaleLinear()
    .domain([0, box.width / pointsPerM])
    .ticks(4);
  const left = box.x + 12;
  const right = left + lengthM * pointsPerM;
  const y = box.y + box.height - 12;
  canvas.drawLine(
    [
      {x: left, y: y - 3},
      {x: left, y},
      {x: right, y},
      {x: right, y: y - 3},
    ],
    'secondary',
    0.8,
  );
  canvas.drawText(`${lengthM} m`, {x: right + 5, y: y + 1}, LABEL_TEXT);
}

function drawNorthArrow(canvas: ReportCanvas, {x, y}: Point): void {
  canvas.drawLine(
    [
      {x, y: y + 13},
      {x, y},
    ],
    'secondary',
    0.8,
  );
  canvas.drawLine(
    [
      {x: x - 3, y: y + 4},
      {x, y},
      {x: x + 3, y: y + 4},
    ],
    'secondary',
    0.8,
  );
  canvas.drawText('N', {x, y: y + 22}, {...LABEL_TEXT, font: 'bold', align: 'center'});
}
