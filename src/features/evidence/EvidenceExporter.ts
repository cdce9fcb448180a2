import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {GpxWriter} from '@dashcam/core/tracks/GpxWriter';
import {strToU8} from 'fflate';
import {DateTime} from 'luxon';
import {makeObservable, observable, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {Database} from '../../database/Database';
import {EXPORT_DIRECTORIES} from '../../files/exportFiles';
import {clearDirectory, writeFile} from '../../files/fileOperations';
import type {Localization} from '../../i18n/Localization';
import type {Platform} from '../../platform/platform';
import type {EventDetails, EventStore} from '../events/EventStore';
import {getClipRange, type TripEvent} from '../events/tripEvent';
import type {Geocoder} from '../places/geocoder';
import {listSegmentsInRange} from '../recording/segmentQueries';
import type {ApiClient} from '../sync/ApiClient';
import {downloadFile} from '../sync/downloadFile';
import {formatMeasurementsCsv} from './formatMeasurementsCsv';
import type {ReportFile} from './report/reportContent';
import {writeZip, type ZipEntry} from './writeZip';

export type ExportResult = 'shared' | 'clip_unreachable' | 'no_space' | 'failed';

interface EvidenceExporterDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient' | 'shareSheet'>;
  database: Database;
  localization: Localization;
  geocoder: Geocoder;
  api: Pick<ApiClient, 'fetchMediaUrl'>;
  events: Pick<EventStore, 'findEventDetails' | 'hasCloudClip'>;
}

class ClipDownloadError extends Error {}

/** Packs an event's video, measurements and report into one ZIP and opens the share sheet. */
export class EvidenceExporter {
  /** From 0 to 1 during an export, otherwise `null`. Run one export at a time. */
  progress: number | null = null;

  constructor(private readonly dependencies: EvidenceExporterDependencies) {
    makeObservable(this, {progress: observable});
  }

  /** Never rejects. */
  async exportEvent(eventId: string): Promise<ExportResult> {
    const {events, platform} = this.dependencies;
    this.setProgress(0);
    let result: ExportResult;
    try {
      await this.deleteTemporaryFiles();
      const details = await events.findEventDetails(eventId);
      result = details ? await this.shareArchive(details) : 'failed';
    } catch (error) {
      console.warn(`Exporting event (${eventId}) failed`, error);
      result = error instanceof ClipDownloadError ? 'clip_unreachable' : 'failed';
    }
    await logFailure(
      'Deleting temporary evidence files',
      result === 'shared'
        ? clearDirectory(platform.fileSystem, EXPORT_DIRECTORIES.evidenceParts)
        : this.deleteTemporaryFiles(),
    );
    this.setProgress(null);
    return result;
  }

  private async deleteTemporaryFiles(): Promise<void> {
    const {fileSystem} = this.dependencies.platform;
    await clearDirectory(fileSystem, EXPORT_DIRECTORIES.evidence);
    await clearDirectory(fileSystem, EXPORT_DIRECTORIES.evidenceParts);
  }

  private async shareArchive({event, record}: EventDetails): Promise<ExportResult> {
    const {geocoder, localization, platform} = this.dependencies;
    const {clock, fileSystem, shareSheet} = platform;
    const {t} = localization;
    const files = await this.describeFiles([
      ...(await this.getClipEntries(event)),
      ...(await this.getSegmentEntries(record)),
      await this.writePart(`${t('evidence.fileNames.route')}.gpx`, strToU8(formatGpx(record))),
      await this.writePart(
        `${t('evidence.fileNames.measurements')}.csv`,
        strToU8(formatMeasurementsCsv(record)),
      ),
    ]);
    const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    if (totalBytes > (await fileSystem.getFreeBytes())) {
      return 'no_space';
    }

    // The PDF library is large, so it loads on first use.
    const {createReportPdf} = await import('./report/createReportPdf');
    const createdAt = clock.getTimestamp();
    const report = await this.writePart(
      `${t('evidence.fileNames.report')}.pdf`,
      await createReportPdf(
        {record, receivedAt: event.receivedAt, createdAt, files},
        localization,
        geocoder,
      ),
    );
    const time = formatFileTime(record.timestamp, record.timeZone, 'yyyy-MM-dd_HH-mm-ss');
    const archivePath = `${EXPORT_DIRECTORIES.evidence}/${t('evidence.fileNames.archive')}_${time}.zip`;
    await writeZip(fileSystem, archivePath, [report, ...files], {
      modifiedAt: createdAt,
      onProgress: readBytes => this.setProgress(Math.min(1, readBytes / totalBytes)),
    });
    await shareSheet.shareFile(archivePath, 'application/zip');
    return 'shared';
  }

  private async getClipEntries(event: TripEvent): Promise<ZipEntry[]> {
    const {events, localization, platform} = this.dependencies;
    const name = `${localization.t('evidence.fileNames.clip')}.mp4`;
    if (event.clipPath !== null && (await platform.fileSystem.getSizeBytes(event.clipPath))) {
      return [{name, path: event.clipPath}];
    }
    if (!events.hasCloudClip(event)) {
      return [];
    }
    const path = `${EXPORT_DIRECTORIES.evidenceParts}/${name}`;
    await this.downloadClip(event.id, path).catch((cause: unknown) => {
      throw new ClipDownloadError(`The clip of event (${event.id}) is unreachable`, {cause});
    });
    return [{name, path}];
  }

  private async downloadClip(eventId: string, outputPath: string): Promise<void> {
    const {api, platform} = this.dependencies;
    const url = await api.fetchMediaUrl('event_clip', eventId);
    await downloadFile(platform, {url, outputPath});
  }

  /** The full-quality recordings of both cameras that loop storage has kept. */
  private async getSegmentEntries(record: EventRecord): Promise<ZipEntry[]> {
    const {database, localization} = this.dependencies;
    const segments = await listSegmentsInRange(database, getClipRange(record));
    return segments.flatMap(({camera, localPath, startedAt, state}) => {
      if (state !== 'complete' || localPath === null) {
        return [];
      }
      const time = formatFileTime(startedAt, record.timeZone, 'HH-mm-ss');
      const extension = localPath.slice(localPath.lastIndexOf('.'));
      const name = `${localization.t(`evidence.fileNames.${camera}`)}_${time}${extension}`;
      return [{name, path: localPath}];
    });
  }

  /** Leaves out a file that no longer exists. */
  private async describeFiles(entries: ZipEntry[]): Promise<(ZipEntry & ReportFile)[]> {
    const {fileSystem} = this.dependencies.platform;
    const files = [];
    for (const entry of entries) {
      const sizeBytes = await fileSystem.getSizeBytes(entry.path);
      if (sizeBytes !== null) {
        files.push({...entry, sizeBytes, sha256: await fileSystem.computeSha256(entry.path)});
      }
    }
    return files;
  }

  private async writePart(name: string, bytes: Uint8Array): Promise<ZipEntry> {
    const path = `${EXPORT_DIRECTORIES.evidenceParts}/${name}`;
    await writeFile(this.dependencies.platform.fileSystem, path, bytes);
    return {name, path};
  }

  private setProgress(progress: number | null): void {
    runInAction(() => (this.progress = progress));
  }
}

function formatGpx(record: EventRecord): string {
  const writer = new GpxWriter();
  return writer.formatHeader(record.id) + writer.formatPoints(record.route) + writer.formatFooter();
}

function formatFileTime(timestamp: number, timeZone: string, format: string): string {
  return DateTime.fromMillis(timestamp, {zone: timeZone, locale: 'en-US'}).toFormat(format);
}
