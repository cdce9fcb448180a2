import {getClipDurationS, getClipOffsetS} from '@dashcam/core/events/clipSpans';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {findNearestPoint} from '@dashcam/core/tracks/findNearestPoint';
import {DateTime} from 'luxon';

import type {Localization} from '../../../i18n/Localization';
import {formatPeakG} from '../../events/formatPeakG';
import type {Geocoder} from '../../places/geocoder';

/** A fix this far from the event does not show exactly where it happened. */
const MAX_POSITION_AGE_MS = 3000;

export type ReportLocalization = Pick<Localization, 't' | 'formatters' | 'language'>;

export interface ReportFile {
  name: string;
  sizeBytes: number;
  sha256: string;
}

export interface Report {
  record: EventRecord;
  /** The server's time of receipt; `null` when the event never reached it. */
  receivedAt: number | null;
  createdAt: number;
  files: readonly ReportFile[];
}

export type LabelledText = [label: string, text: string];

export function getKeyFigures(
  record: EventRecord,
  {t, formatters}: ReportLocalization,
): LabelledText[] {
  return [
    [t('evidence.report.kind'), t(`events.kinds.${record.kind}`)],
    [
      t('evidence.report.localTime'),
      formatters.formatTimestamp(record.timestamp, 'timeWithSeconds', record.timeZone),
    ],
    [
      t('evidence.report.speedBefore'),
      formatters.formatSpeed(record.speedMps, record.vehicleType).text,
    ],
    [t('evidence.report.peakAcceleration'), formatPeakG(formatters, record.peakG).text],
  ];
}

export function getFacts(
  {record, receivedAt}: Report,
  localization: ReportLocalization,
  geocoder: Geocoder,
): LabelledText[] {
  const {t} = localization;
  const {latitude, longitude, timestamp, timeZone} = record;
  const place =
    latitude === null || longitude === null ? null : geocoder.lookup(latitude, longitude);
  return [
    [
      t('evidence.report.dateTime'),
      `${formatZonedTime(timestamp, timeZone, localization)} · ${timeZone}`,
    ],
    [t('evidence.report.utcTime'), new Date(timestamp).toISOString()],
    [t('evidence.report.coordinates'), describePosition(record, localization)],
    [t('evidence.report.nearestCity'), place ?? '—'],
    [t('evidence.report.vehicle'), t(`common.vehicles.${record.vehicleType}`)],
    [t('evidence.report.clip'), describeClip(record, localization)],
    [
      t('evidence.report.receivedAt'),
      receivedAt === null
        ? t('evidence.report.notReceived')
        : formatZonedTime(receivedAt, timeZone, localization),
    ],
  ];
}

export function formatZonedTime(
  timestamp: number,
  timeZone: string,
  {formatters}: ReportLocalization,
): string {
  const date = formatters.formatTimestamp(timestamp, 'date', timeZone);
  const time = formatters.formatTimestamp(timestamp, 'timeWithSeconds', timeZone);
  const utcOffset = DateTime.fromMillis(timestamp, {zone: timeZone}).toFormat('ZZ');
  return `${date}, ${time} (UTC${utcOffset})`;
}

function describePosition(record: EventRecord, {t, formatters}: ReportLocalization): string {
  const point = findNearestPoint(record.route, record.timestamp);
  if (!point) {
    return t('evidence.report.noPosition');
  }
  const ageMs = Math.abs(point.timestamp - record.timestamp);
  return [
    `${point.latitude.toFixed(6)}, ${point.longitude.toFixed(6)} (WGS 84)`,
    point.accuracyM !== null && `± ${formatters.formatNumber(point.accuracyM)} m`,
    ageMs > MAX_POSITION_AGE_MS &&
      t('evidence.report.positionAge', {duration: formatters.formatDuration(ageMs / 1000).text}),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeClip(record: EventRecord, {t, formatters}: ReportLocalization): string {
  const spans = record.clipSpans ?? [];
  if (spans.length === 0) {
    return t('evidence.report.noClip');
  }
  const {timestamp} = record;
  const showsEvent = spans.some(
    span => span.timestamp <= timestamp && timestamp <= span.timestamp + span.durationS * 1000,
  );
  return t(showsEvent ? 'evidence.report.clipWithEvent' : 'evidence.report.clipWithoutEvent', {
    duration: formatters.formatDuration(getClipDurationS(spans)).text,
    offset: formatters.formatElapsedTime(getClipOffsetS(spans, timestamp)),
  });
}
