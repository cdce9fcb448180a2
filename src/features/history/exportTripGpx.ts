import {GPX_MIME_TYPE, GpxWriter} from '@dashcam/core/tracks/GpxWriter';
import {DateTime} from 'luxon';

import type {QueryExecutor} from '../../database/Database';
import {EXPORT_DIRECTORIES} from '../../files/exportFiles';
import {clearDirectory} from '../../files/fileOperations';
import type {FileSystem} from '../../platform/fileSystem';
import type {ShareSheet} from '../../platform/shareSheet';
import type {Trip} from '../recording/entities';
import {forEachTrackPage} from './forEachTrackPage';
import {getTripTimeZone} from './summaries/localDays';

interface ExportDependencies {
  database: QueryExecutor;
  fileSystem: FileSystem;
  shareSheet: Pick<ShareSheet, 'shareFile'>;
}

/** Streams the whole of an ended trip into a file, and opens the share sheet for it. */
export async function exportTripGpx(
  {database, fileSystem, shareSheet}: ExportDependencies,
  trip: Trip,
  trackName: string,
): Promise<void> {
  await clearDirectory(fileSystem, EXPORT_DIRECTORIES.gpx);
  const startedAt = DateTime.fromMillis(trip.startedAt, {
    zone: getTripTimeZone(trip),
    locale: 'en',
  });
  const path = `${EXPORT_DIRECTORIES.gpx}/dashcam-${startedAt.toFormat('yyyy-MM-dd-HHmm')}.gpx`;
  const gpx = new GpxWriter();
  const encoder = new TextEncoder();
  const file = await fileSystem.openWriter(path);
  try {
    await file.append(encoder.encode(gpx.formatHeader(trackName)));
    await forEachTrackPage(database, {tripId: trip.id}, points =>
      file.append(encoder.encode(gpx.formatPoints(points))),
    );
    await file.append(encoder.encode(gpx.formatFooter()));
  } finally {
    await file.close();
  }
  await shareSheet.shareFile(path, GPX_MIME_TYPE);
}
