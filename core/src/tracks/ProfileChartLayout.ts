import {type ScaleLinear, scaleLinear} from 'd3-scale';

import {convertFromSi, type DisplayUnits, type Unit} from '../units';
import {getVertexAtDistance} from './interpolateRoute';
import type {Route, RouteVertex} from './route';

/** The value axis spans at least this much, so that a level road does not look mountainous. */
const MIN_SPANS = {altitudeM: 30, speedMps: 2};
const DISTANCE_TICK_SPACING = 80;
const VALUE_TICK_COUNT = 3;

export type ProfileMetric = keyof typeof MIN_SPANS;

/** A position on one of a profile's routes. */
export interface ProfileCursor {
  routeIndex: number;
  vertex: RouteVertex;
}

interface ProfileOptions {
  routes: readonly Route[];
  metric: ProfileMetric;
  units: DisplayUnits;
  /** The plot's edges in the drawing's coordinates. */
  plot: {left: number; top: number; right: number; bottom: number};
}

interface Tick {
  /** In display units. */
  value: number;
  position: number;
}

type PlotPoint = [x: number, y: number];

/** Altitude where it was reported, else speed. `null` when the routes go nowhere. */
export function selectProfileMetric(routes: readonly Route[]): ProfileMetric | null {
  if (!routes.some(route => getLengthM(route) > 0)) {
    return null;
  }
  const hasAltitude = routes.some(route => route.some(vertex => vertex.altitudeM !== null));
  return hasAltitude ? 'altitudeM' : 'speedMps';
}

/** The geometry of a chart of altitude or speed over distance, with its routes laid end to end. */
export class ProfileChartLayout {
  /** SVG path data. The line breaks between routes and at signal gaps. */
  readonly linePath: string;
  readonly areaPath: string;
  readonly distanceTicks: Tick[];
  readonly valueTicks: Tick[];

  private readonly startDistancesM: number[] = [];
  private readonly valueUnit: Unit;
  private readonly distanceScale: ScaleLinear<number, number>;
  private readonly valueScale: ScaleLinear<number, number>;

  constructor(private readonly options: ProfileOptions) {
    const {routes, metric, units, plot} = options;
    let totalDistanceM = 0;
    for (const route of routes) {
      this.startDistancesM.push(totalDistanceM);
      totalDistanceM += getLengthM(route);
    }
    this.valueUnit = metric === 'altitudeM' ? units.altitude : units.speed;
    this.distanceScale = scaleLinear(
      [0, convertFromSi(totalDistanceM, units.distance)],
      [plot.left, plot.right],
    ).clamp(true);
    this.valueScale = scaleLinear(
      getValueDomain(routes, metric).map(value => convertFromSi(value, this.valueUnit)),
      [plot.bottom, plot.top],
    )
      .nice(VALUE_TICK_COUNT)
      .clamp(true);

    const distanceTickCount = Math.floor((plot.right - plot.left) / DISTANCE_TICK_SPACING);
    this.distanceTicks = createTicks(this.distanceScale, distanceTickCount);
    this.valueTicks = createTicks(this.valueScale, VALUE_TICK_COUNT);
    const lines = routes.flatMap((route, routeIndex) => this.createLines(route, routeIndex));
    this.linePath = lines.map(formatPath).join('');
    this.areaPath = lines
      .map(line => `${formatPath(line)}V${plot.bottom}H${line[0]?.[0].toFixed(1)}Z`)
      .join('');
  }

  /** `y` is `null` when the vertex has no value. */
  getPosition({routeIndex, vertex}: ProfileCursor): {x: number; y: number | null} {
    const distanceM = (this.startDistancesM[routeIndex] ?? 0) + vertex.distanceM;
    const value = vertex[this.options.metric];
    return {
      x: this.distanceScale(convertFromSi(distanceM, this.options.units.distance)),
      y: value === null ? null : this.valueScale(convertFromSi(value, this.valueUnit)),
    };
  }

  /** The cursor at `x`, clamped to the plot; `null` when the routes go nowhere. */
  findCursor(x: number): ProfileCursor | null {
    const distanceM = this.distanceScale.invert(x) * this.options.units.distance.siValue;
    let cursor: ProfileCursor | null = null;
    for (const [routeIndex, route] of this.options.routes.entries()) {
      const offsetM = distanceM - (this.startDistancesM[routeIndex] ?? 0);
      const vertex = offsetM >= 0 && getLengthM(route) > 0 && getVertexAtDistance(route, offsetM);
      cursor = vertex ? {routeIndex, vertex} : cursor;
    }
    return cursor;
  }

  private createLines(route: Route, routeIndex: number): PlotPoint[][] {
    const lines: PlotPoint[][] = [[]];
    for (const vertex of route) {
      if (vertex.isAfterGap) {
        lines.push([]);
      }
      const {x, y} = this.getPosition({routeIndex, vertex});
      if (y !== null) {
        lines.at(-1)?.push([x, y]);
      }
    }
    const drawableLines = lines.filter(line => line.length > 1);
    // A receiver with sparse fixes has a gap at every step, and still gets a profile.
    return drawableLines.length > 0
      ? drawableLines
      : [lines.flat()].filter(line => line.length > 1);
  }
}

function getLengthM(route: Route): number {
  return route.at(-1)?.distanceM ?? 0;
}

function getValueDomain(routes: readonly Route[], metric: ProfileMetric): number[] {
  const values = routes.flatMap(route => route.flatMap(vertex => vertex[metric] ?? []));
  const max = values.reduce((left, right) => Math.max(left, right), values[0] ?? 0);
  const min =
    metric === 'speedMps' ? 0 : values.reduce((left, right) => Math.min(left, right), max);
  return [min, Math.max(max, min + MIN_SPANS[metric])];
}

function createTicks(scale: ScaleLinear<number, number>, tickCount: number): Tick[] {
  return scale.ticks(tickCount).map(value => ({value, position: scale(value)}));
}

function formatPath(line: PlotPoint[]): string {
  return `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
