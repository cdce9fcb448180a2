import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {getClipWindow} from '@dashcam/core/events/eventTrigger';
import {convertFromSi} from '@dashcam/core/units';

import {type Chart, drawChart, drawEmptyPanel} from './drawChart';
import {drawRoute} from './drawRoute';
import type {Box, ReportCanvas} from './ReportCanvas';
import type {ReportLocalization} from './reportContent';

const ROUTE_WIDTH = 200;
const COLUMN_GAP = 26;
const TITLE_HEIGHT = 20;
const CHART_GAP = 10;
/** The speed line breaks where fixes are further apart. */
const MAX_FIX_INTERVAL_MS = 5000;

/** The speed and acceleration charts, beside the route. */
export function drawMeasurements(
  canvas: ReportCanvas,
  box: Box,
  record: EventRecord,
  localization: ReportLocalization,
): void {
  const {t, formatters} = localization;
  const chartBox = {
    ...box,
    width: box.width - ROUTE_WIDTH - COLUMN_GAP,
    height: (box.height - CHART_GAP) / 2,
  };
  const unit = formatters.getUnits(record.vehicleType).speed.symbol;
  drawChart(
    canvas,
    drawTitle(canvas, chartBox, t('evidence.report.speedChart', {unit})),
    createSpeedChart(record, localization),
  );
  const lowerChartBox = {...chartBox, y: box.y + chartBox.height + CHART_GAP};
  drawChart(
    canvas,
    drawTitle(canvas, lowerChartBox, t('evidence.report.accelerationChart')),
    createAccelerationChart(record, localization),
  );

  const routeColumn = {...box, x: box.x + box.width - ROUTE_WIDTH, width: ROUTE_WIDTH};
  const routeBox = drawTitle(canvas, routeColumn, t('evidence.report.route'));
  const {latitude, longitude, route} = record;
  if (latitude === null || longitude === null) {
    drawEmptyPanel(canvas, routeBox, t('evidence.report.noPosition'));
    return;
  }
  drawRoute(canvas, routeBox, {
    route,
    eventPosition: {latitude, longitude},
    startLabel: t('evidence.report.routeStart'),
    eventLabel: t('evidence.report.routeEvent'),
  });
}

/** Returns the part of `box` below the title. */
export function drawTitle(canvas: ReportCanvas, box: Box, title: string): Box {
  canvas.drawText(title, {x: box.x, y: box.y + 9}, {size: 10, font: 'bold'});
  return {...box, y: box.y + TITLE_HEIGHT, height: box.height - TITLE_HEIGHT};
}

function createSpeedChart(record: EventRecord, localization: ReportLocalization): Chart {
  const {route} = record;
  const unit = localization.formatters.getUnits(record.vehicleType).speed;
  const samples = route.flatMap(({timestamp, speedMps}, index) => {
    const offsetS = (timestamp - record.timestamp) / 1000;
    const sample = {offsetS, value: speedMps === null ? null : convertFromSi(speedMps, unit)};
    const isAfterGap = timestamp - (route[index - 1]?.timestamp ?? timestamp) > MAX_FIX_INTERVAL_MS;
    return isAfterGap ? [{offsetS, value: null}, sample] : [sample];
  });
  return createChart(record, localization, {samples, minTopValue: 20});
}

function createAccelerationChart(record: EventRecord, localization: ReportLocalization): Chart {
  const {startTimestamp, intervalMs, magnitudesG} = record.accelerationTrace;
  const samples = magnitudesG.map((value, index) => ({
    offsetS: (startTimestamp + index * intervalMs - record.timestamp) / 1000,
    value,
  }));
  return createChart(record, localization, {samples, minTopValue: 4});
}

function createChart(
  record: EventRecord,
  {t, formatters}: ReportLocalization,
  series: Pick<Chart, 'samples' | 'minTopValue'>,
): Chart {
  const {fromTimestamp, toTimestamp} = getClipWindow(record);
  const fromS = Math.min(
    (fromTimestamp - record.timestamp) / 1000,
    series.samples[0]?.offsetS ?? 0,
  );
  return {
    ...series,
    domainS: [Math.floor(fromS), (toTimestamp - record.timestamp) / 1000],
    emptyText: t('evidence.report.notMeasured'),
    formatNumber: value => formatters.formatNumber(value),
  };
}
