import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {getClipTimestamp} from '@dashcam/core/events/clipSpans';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {GpxWriter} from '@dashcam/core/tracks/GpxWriter';
import {strToU8} from 'fflate';
import {DateTime} from 'luxon';

import type {Database} from '../../database/Database';
import {EXPORT_DIRECTORIES} from '../../files/exportFiles';
import {writeFile} from '../../files/fileOperations';
import type {Localization} from '../../i18n/Localization';
import type {FileSystem} from '../../platform/fileSystem';
import type {Platform} from '../../platform/platform';
import type {EventDetails, EventStore} from '../events/EventStore';
import {getClipRange, getClipSpans} from '../events/tripEvent';
import type {VideoSegment} from '../recording/entities';
import {listSegmentsInRange} from '../recording/segmentQueries';
import type {ApiClient} from '../sync/ApiClient';
import {downloadFile} from '../sync/downloadFile';
import {formatMeasurementsCsv} from './formatMeasurementsCsv';
import type {ReportFile} from './report/reportContent';
import type {ZipEntry} from './writeZip';

export interface EvidenceFileDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient'>;
  database: Database;
  localization: Localization;
  api: Pick<ApiClient, 'callEndpoint'>;
  events: Pick<EventStore, 'hasCloudClip'>;
}

export interface ClipFile {
  path: string;
  /** When its first frame was recorded. */
  timestamp: number;
}

export class ClipDownloadError extends Error {}

export function isExportableSegment(
  segment: VideoSegment,
): segment is VideoSegment & {localPath: string} {
  return segment.state === 'complete' && segment.localPath !== null;
}

/**
 * The event's clip, downloaded first if only the cloud has it; `null` without a clip.
 * @throws ClipDownloadError
 */
export async function fetchClip(
  {api, events, platform}: EvidenceFileDependencies,
  {event, record}: EventDetails,
): Promise<ClipFile | null> {
  if (event.clipPath !== null && (await platform.fileSystem.getSizeBytes(event.clipPath))) {
    return {path: event.clipPath, timestamp: getClipTimestamp(getClipSpans(record), 0)};
  }
  if (!events.hasCloudClip(event)) {
    return null;
  }
  const outputPath = `${EXPORT_DIRECTORIES.evidenceParts}/download.mp4`;
  try {
    const {url, timestamp} = await api.callEndpoint(mediaEndpoints.getMedia, {
      params: {kind: 'event_clip', mediaId: event.id},
    });
    await downloadFile(platform, {url, outputPath});
    return {path: outputPath, timestamp};
  } catch (cause) {
    throw new ClipDownloadError(`The clip of event (${event.id}) is unreachable`, {cause});
  }
}

/** Every file of the archive except the report, which lists them. */
export async function collectAttachments(
  {database, localization: {t}, platform: {fileSystem}}: EvidenceFileDependencies,
  record: EventRecord,
  clipPath: string | null,
): Promise<(ZipEntry & ReportFile)[]> {
  const segments = await listSegmentsInRange(database, getClipRange(record));
  const segmentEntries = segments.filter(isExportableSegment).map(segment => {
    const {camera, localPath, startedAt} = segment;
    const time = formatFileTime(startedAt, record.timeZone, 'HH-mm-ss');
    const extension = localPath.slice(localPath.lastIndexOf('.'));
    return {name: `${t(`evidence.fileNames.${camera}`)}_${time}${extension}`, path: localPath};
  });
  const gpx = strToU8(formatGpx(record));
  const csv = strToU8(formatMeasurementsCsv(record));
  return describeFiles(fileSystem, [
    ...(clipPath === null ? [] : [{name: `${t('evidence.fileNames.clip')}.mp4`, path: clipPath}]),
    ...segmentEntries,
    await writeEntry(fileSystem, `${t('evidence.fileNames.route')}.gpx`, gpx),
    await writeEntry(fileSystem, `${t('evidence.fileNames.measurements')}.csv`, csv),
  ]);
}

export async function writeEntry(
  fileSystem: FileSystem,
  name: string,
  bytes: Uint8Array,
): Promise<ZipEntry> {
  const path = `${EXPORT_DIRECTORIES.evidenceParts}/${name}`;
  await writeFile(fileSystem, path, bytes);
  return {name, path};
}

/** Where the file that goes to the share sheet is written. Its name gives the event's local time. */
export function getExportPath(record: EventRecord, name: string, extension: string): string {
  const time = formatFileTime(record.timestamp, record.timeZone, 'yyyy-MM-dd_HH-mm-ss');
  return `${EXPORT_DIRECTORIES.evidence}/${name}_${time}.${extension}`;
}

/** Leaves out a file that no longer exists. */
async function describeFiles(
  fileSystem: FileSystem,
  entries: ZipEntry[],
): Promise<(ZipEntry & ReportFile)[]> {
  const files = [];
  for (const entry of entries) {
    const sizeBytes = await fileSystem.getSizeBytes(entry.path);
    if (sizeBytes !== null) {
      files.push({...entry, sizeBytes, sha256: await fileSystem.computeSha256(entry.path)});
    }
  }
  return files;
}

function formatGpx(record: EventRecord): string {
  const writer = new GpxWriter();
  return writer.formatHeader(record.id) + writer.formatPoints(record.route) + writer.formatFooter();
}

function formatFileTime(timestamp: number, timeZone: string, format: string): string {
  return DateTime.fromMillis(timestamp, {zone: timeZone, locale: 'en-US'}).toFormat(format);
}
