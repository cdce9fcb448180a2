import {PDFDocument} from '@cantoo/pdf-lib';

import type {Geocoder} from '../../places/geocoder';
import {drawMeasurements, drawTitle} from './drawMeasurements';
import {type Box, ReportCanvas} from './ReportCanvas';
import {
  formatZonedTime,
  getFacts,
  getKeyFigures,
  type LabelledText,
  type Report,
  type ReportFile,
  type ReportLocalization,
} from './reportContent';

const PRODUCT_NAME = 'Dashcam GPS';

const LEFT = 44;
const WIDTH = 507;
const RIGHT = LEFT + WIDTH;
const KEY_FIGURES_BOX = {x: LEFT, y: 104, width: WIDTH, height: 54};
const FACTS_BOX = {x: LEFT, y: 168, width: WIDTH, height: 140};
const MEASUREMENTS_BOX = {x: LEFT, y: 328, width: WIDTH, height: 254};
const FILES_BOX = {x: LEFT, y: 600, width: WIDTH, height: 134};
const NOTES_Y = 750;
const FOOTER_Y = 800;

/** The one-page report on an event, in the user's language and units. */
export async function createReportPdf(
  report: Report,
  localization: ReportLocalization,
  geocoder: Geocoder,
): Promise<Uint8Array> {
  const {t, language} = localization;
  const {record} = report;
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(t('evidence.report.title'));
  document.setLanguage(language);
  document.setCreator(PRODUCT_NAME);
  document.setCreationDate(new Date(report.createdAt));

  const canvas = new ReportCanvas(document);
  drawHeader(canvas, report, localization);
  drawKeyFigures(canvas, KEY_FIGURES_BOX, getKeyFigures(record, localization));
  drawFacts(canvas, FACTS_BOX, getFacts(report, localization, geocoder));
  drawMeasurements(canvas, MEASUREMENTS_BOX, record, localization);
  drawFiles(
    canvas,
    drawTitle(canvas, FILES_BOX, t('evidence.report.files')),
    report.files,
    localization,
  );
  canvas.drawParagraph(t('evidence.report.notes'), {x: LEFT, y: NOTES_Y}, WIDTH, 7.5);
  drawFooter(canvas, report, localization);
  // The library otherwise pauses on timers, which Android suspends in the background.
  return document.save({objectsPerTick: Infinity, useObjectStreams: false});
}

function drawHeader(canvas: ReportCanvas, {record}: Report, {t}: ReportLocalization): void {
  canvas.drawText(PRODUCT_NAME, {x: LEFT, y: 52}, {size: 10, font: 'bold', color: 'accent'});
  canvas.drawText(t('evidence.report.title'), {x: LEFT, y: 78}, {size: 22, font: 'bold'});
  const idStyle = {size: 8, align: 'right'} as const;
  canvas.drawText(
    t('evidence.report.recordId'),
    {x: RIGHT, y: 66},
    {...idStyle, color: 'secondary'},
  );
  canvas.drawText(record.id, {x: RIGHT, y: 78}, {...idStyle, font: 'monospace'});
  canvas.fillBox({x: LEFT, y: 90, width: WIDTH, height: 1.5}, 'text');
}

function drawKeyFigures(canvas: ReportCanvas, box: Box, figures: LabelledText[]): void {
  canvas.fillBox(box, 'panel');
  const padding = 14;
  const columnWidth = (box.width - padding) / figures.length;
  const maxWidth = columnWidth - padding;
  figures.forEach(([label, text], index) => {
    const x = box.x + padding + index * columnWidth;
    canvas.drawText(label, {x, y: box.y + 19}, {size: 8, color: 'secondary', maxWidth});
    canvas.drawText(text, {x, y: box.y + 40}, {size: 16, font: 'bold', maxWidth});
  });
}

function drawFacts(canvas: ReportCanvas, box: Box, facts: LabelledText[]): void {
  const rowHeight = box.height / facts.length;
  const labelWidth = 137;
  facts.forEach(([label, text], index) => {
    const bottom = box.y + (index + 1) * rowHeight;
    const y = bottom - 7;
    canvas.drawText(label, {x: box.x, y}, {size: 9, color: 'secondary'});
    canvas.drawText(
      text,
      {x: box.x + labelWidth, y},
      {size: 9.5, maxWidth: box.width - labelWidth},
    );
    canvas.drawRule({x: box.x, y: bottom}, box.width);
  });
}

function drawFiles(
  canvas: ReportCanvas,
  box: Box,
  files: readonly ReportFile[],
  {t, formatters}: ReportLocalization,
): void {
  const rows = [
    {name: t('evidence.report.fileName'), size: t('evidence.report.fileSize'), hash: 'SHA-256'},
    ...files.map(({name, sizeBytes, sha256}) => ({
      name,
      size: formatters.formatNumber(sizeBytes),
      hash: sha256,
    })),
  ];
  const rowHeight = Math.min(16, box.height / rows.length);
  rows.forEach(({name, size, hash}, index) => {
    const isHeader = index === 0;
    const bottom = box.y + (index + 1) * rowHeight;
    const y = bottom - rowHeight * 0.32;
    const style = {
      size: Math.min(8, rowHeight * 0.75),
      color: isHeader ? 'secondary' : 'text',
    } as const;
    canvas.drawText(name, {x: box.x, y}, {...style, maxWidth: 130});
    canvas.drawText(size, {x: box.x + 186, y}, {...style, align: 'right'});
    canvas.drawText(
      hash,
      {x: box.x + 200, y},
      {...style, font: isHeader ? 'regular' : 'monospace', maxWidth: box.width - 200},
    );
    canvas.drawRule({x: box.x, y: bottom}, box.width);
  });
}

function drawFooter(canvas: ReportCanvas, report: Report, localization: ReportLocalization): void {
  const time = formatZonedTime(report.createdAt, report.record.timeZone, localization);
  const style = {size: 7.5, color: 'secondary'} as const;
  canvas.drawRule({x: LEFT, y: FOOTER_Y}, WIDTH);
  canvas.drawText(
    localization.t('evidence.report.createdAt', {time}),
    {x: LEFT, y: FOOTER_Y + 13},
    style,
  );
  canvas.drawText('1 / 1', {x: RIGHT, y: FOOTER_Y + 13}, {...style, align: 'right'});
}
