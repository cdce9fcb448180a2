import {scaleLinear} from 'd3-scale';

import type {Box, Point, ReportCanvas} from './ReportCanvas';

const AXIS_WIDTH = 22;
const AXIS_HEIGHT = 14;
const TICK_TEXT = {size: 7, color: 'secondary'} as const;

export interface Chart {
  /** `offsetS` counts from the event. A `null` value breaks the line. */
  samples: {offsetS: number; value: number | null}[];
  domainS: [number, number];
  /** The value axis reaches at least this far, so that noise does not fill it. */
  minTopValue: number;
  emptyText: string;
  formatNumber: (value: number) => string;
}

/** A line chart over the seconds around the event, which a dashed line marks. */
export function drawChart(canvas: ReportCanvas, box: Box, chart: Chart): void {
  const values = chart.samples.flatMap(({value}) => value ?? []);
  if (values.length === 0) {
    drawEmptyPanel(canvas, box, chart.emptyText);
    return;
  }
  const left = box.x + AXIS_WIDTH;
  const right = box.x + box.width;
  const bottom = box.y + box.height - AXIS_HEIGHT;
  const getX = scaleLinear(chart.domainS, [left, right]);
  const getY = scaleLinear([0, Math.max(chart.minTopValue, ...values)], [bottom, box.y]).nice(4);

  for (const value of getY.ticks(4)) {
    const y = getY(value);
    canvas.drawRule({x: left, y}, right - left);
    canvas.drawText(
      chart.formatNumber(value),
      {x: left - 5, y: y + 2.5},
      {...TICK_TEXT, align: 'right'},
    );
  }
  for (const offsetS of getX.ticks(6)) {
    const label = `${offsetS > 0 ? '+' : ''}${chart.formatNumber(offsetS)} s`;
    canvas.drawText(label, {x: getX(offsetS), y: bottom + 11}, {...TICK_TEXT, align: 'center'});
  }
  canvas.drawLine(
    [
      {x: getX(0), y: box.y},
      {x: getX(0), y: bottom},
    ],
    'event',
    0.9,
    true,
  );

  const lines: Point[][] = [[]];
  for (const {offsetS, value} of chart.samples) {
    if (value === null) {
      lines.push([]);
    } else {
      lines.at(-1)?.push({x: getX(offsetS), y: getY(value)});
    }
  }
  // Repeating the first point makes a lone sample visible as a dot.
  for (const line of lines.filter(points => points.length > 0)) {
    canvas.drawLine([...line.slice(0, 1), ...line], 'accent', 1.1);
  }
}

export function drawEmptyPanel(canvas: ReportCanvas, box: Box, text: string): void {
  canvas.fillBox(box, 'panel');
  const center = {x: box.x + box.width / 2, y: box.y + box.height / 2 + 3};
  canvas.drawText(text, center, {size: 8.5, color: 'secondary', align: 'center'});
}
