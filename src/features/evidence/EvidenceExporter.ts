import {alignClipSpans} from '@dashcam/core/events/clipSpans';
import type {ClipSpan, EventRecord} from '@dashcam/core/events/eventRecord';
import {makeObservable, observable, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import {EXPORT_DIRECTORIES} from '../../files/exportFiles';
import {clearDirectory, copyFile} from '../../files/fileOperations';
import type {Platform} from '../../platform/platform';
import type {EventDetails, EventStore} from '../events/EventStore';
import type {Geocoder} from '../places/geocoder';
import {probeVideo} from '../video/probeVideo';
import {
  ClipDownloadError,
  type ClipFile,
  collectAttachments,
  type EvidenceFileDependencies,
  fetchClip,
  getExportPath,
  writeEntry,
} from './evidenceFiles';
import {writeZip} from './writeZip';

export type ExportResult = 'shared' | 'clip_unreachable' | 'no_space' | 'failed';

type ExportKind = 'archive' | 'clip';

interface EvidenceExporterDependencies extends EvidenceFileDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient' | 'shareSheet'>;
  geocoder: Geocoder;
  events: Pick<EventStore, 'findEventDetails' | 'hasCloudClip'>;
}

/** Hands an event's evidence to the share sheet. Run one export at a time. None rejects. */
export class EvidenceExporter {
  activeExport: ExportKind | null = null;
  /** Of the archive, from 0 to 1. */
  progress = 0;

  constructor(private readonly dependencies: EvidenceExporterDependencies) {
    makeObservable(this, {activeExport: observable, progress: observable});
  }

  /** Shares one ZIP with the report, the video and the measurements. */
  exportEvent(eventId: string): Promise<ExportResult> {
    return this.runExport('archive', eventId, details => this.shareArchive(details));
  }

  /** Shares the clip alone, which a messaging app can play. */
  exportClip(eventId: string): Promise<ExportResult> {
    return this.runExport('clip', eventId, details => this.shareClip(details));
  }

  private async runExport(
    kind: ExportKind,
    eventId: string,
    shareFile: (details: EventDetails) => Promise<ExportResult>,
  ): Promise<ExportResult> {
    const {events, platform} = this.dependencies;
    runInAction(() => {
      this.activeExport = kind;
      this.progress = 0;
    });
    let result: ExportResult;
    try {
      await this.deleteTemporaryFiles();
      const details = await events.findEventDetails(eventId);
      result = details ? await shareFile(details) : 'failed';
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
    runInAction(() => (this.activeExport = null));
    return result;
  }

  private async deleteTemporaryFiles(): Promise<void> {
    const {fileSystem} = this.dependencies.platform;
    await clearDirectory(fileSystem, EXPORT_DIRECTORIES.evidence);
    await clearDirectory(fileSystem, EXPORT_DIRECTORIES.evidenceParts);
  }

  private async shareClip({event, record}: EventDetails): Promise<ExportResult> {
    const {localization, platform} = this.dependencies;
    const clip = await fetchClip(this.dependencies, {event, record});
    if (!clip) {
      return 'failed';
    }
    const outputPath = getExportPath(record, localization.t('evidence.fileNames.clip'), 'mp4');
    await copyFile(platform.fileSystem, clip.path, outputPath);
    await platform.shareSheet.shareFile(outputPath, 'video/mp4');
    return 'shared';
  }

  private async shareArchive({event, record}: EventDetails): Promise<ExportResult> {
    const {geocoder, localization, platform} = this.dependencies;
    const {clock, fileSystem, shareSheet} = platform;
    const {t} = localization;
    const clip = await fetchClip(this.dependencies, {event, record});
    const files = await collectAttachments(this.dependencies, record, clip?.path ?? null);
    const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    if (totalBytes > (await fileSystem.getFreeBytes())) {
      return 'no_space';
    }

    // The PDF library is large, so it loads on first use.
    const {createReportPdf} = await import('./report/createReportPdf');
    const createdAt = clock.getTimestamp();
    const clipSpans = clip ? await this.readClipSpans(record, clip) : [];
    const pdf = await createReportPdf(
      {record: {...record, clipSpans}, receivedAt: event.receivedAt, createdAt, files},
      localization,
      geocoder,
    );
    const report = await writeEntry(fileSystem, `${t('evidence.fileNames.report')}.pdf`, pdf);
    const archivePath = getExportPath(record, t('evidence.fileNames.archive'), 'zip');
    await writeZip(fileSystem, archivePath, [report, ...files], {
      modifiedAt: createdAt,
      onProgress: readBytes =>
        runInAction(() => (this.progress = Math.min(1, readBytes / totalBytes))),
    });
    await shareSheet.shareFile(archivePath, 'application/zip');
    return 'shared';
  }

  /** The cloud's clip may have been replaced since the record was restored. */
  private async readClipSpans(
    record: EventRecord,
    {path, timestamp}: ClipFile,
  ): Promise<ClipSpan[]> {
    const probe = await probeVideo(this.dependencies.platform.fileSystem, path);
    return probe.status === 'playable'
      ? alignClipSpans(record.clipSpans ?? [], {timestamp, durationS: probe.durationS})
      : [];
  }
}
