import {scaleLinear} from 'd3-scale';

import {unwrapLongitude} from '../tracks/geodesy';
import type {Route} from '../tracks/route';
import type {VehicleType} from '../vehicleType';
import {SPEED_RAMP} from './colors';

/** Longitude and latitude. The longitude may lie beyond ±180, which keeps a line continuous. */
export type LinePosition = [number, number];

/** A route split into what is drawn: outlines below, speed-coloured lines above, dashed gaps. */
export interface RouteLines {
  outlines: LinePosition[][];
  gaps: LinePosition[][];
  linesByColor: Map<string, LinePosition[][]>;
}

/** The speed at which the ramp reaches its last colour. */
const RAMP_TOP_SPEEDS_MPS: Record<VehicleType, number> = {
  car: 25,
  motorcycle: 25,
  truck: 22,
  bicycle: 11,
  boat: 10,
  flight: 17,
};

/** Enough steps to read as a gradient, and few enough to draw each colour as one path. */
const COLOR_STEP_COUNT = 16;

const STEP_COLORS = Array.from({length: COLOR_STEP_COUNT + 1}, (_, step) =>
  scaleLinear(
    SPEED_RAMP.map((_color, index) => index / (SPEED_RAMP.length - 1)),
    SPEED_RAMP,
  )(step / COLOR_STEP_COUNT),
);

function getSpeedColor(speedMps: number, vehicleType: VehicleType): string {
  const fraction = Math.min(speedMps / RAMP_TOP_SPEEDS_MPS[vehicleType], 1);
  return STEP_COLORS[Math.round(fraction * COLOR_STEP_COUNT)] ?? SPEED_RAMP[0];
}

export function createRouteLines(routes: readonly Route[], vehicleType: VehicleType): RouteLines {
  const lines: RouteLines = {outlines: [], gaps: [], linesByColor: new Map()};
  let longitude: number | undefined;
  for (const route of routes) {
    let previous: {position: LinePosition; speedMps: number} | undefined;
    for (const vertex of route) {
      longitude = unwrapLongitude(vertex.longitude, longitude ?? vertex.longitude);
      const position: LinePosition = [longitude, vertex.latitude];
      const speedMps = vertex.speedMps ?? previous?.speedMps ?? 0;
      if (previous && vertex.isAfterGap) {
        appendSegment(lines.gaps, previous.position, position);
      } else if (previous) {
        const color = getSpeedColor((previous.speedMps + speedMps) / 2, vehicleType);
        const coloredLines = lines.linesByColor.get(color) ?? [];
        lines.linesByColor.set(color, coloredLines);
        appendSegment(coloredLines, previous.position, position);
        appendSegment(lines.outlines, previous.position, position);
      }
      previous = {position, speedMps};
    }
  }
  return lines;
}

/** Extends the last line when it ends at `from`, and starts a new line otherwise. */
function appendSegment(lines: LinePosition[][], from: LinePosition, to: LinePosition): void {
  const lastLine = lines.at(-1);
  if (lastLine?.at(-1) === from) {
    lastLine.push(to);
  } else {
    lines.push([from, to]);
  }
}
