import {type FileHandle, open} from 'node:fs/promises';
import path from 'node:path';

import {MEDIA_KINDS, mediaEndpoints, type MediaKind} from '@dashcam/core/api/mediaEndpoints';
import type {ListedTrip} from '@dashcam/core/api/tripEndpoints';
import {GpxWriter} from '@dashcam/core/tracks/GpxWriter';
import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';

import type {MediaTable} from '../../database/schema';
import {listEvents} from '../../events/eventQueries';
import {listMedia} from '../../media/mediaQueries';
import {findTripRoute, listTrips} from '../../tracks/tripQueries';
import {
  createJsonEntry,
  type ExportEntry,
  type ExportRequest,
  formatFileName,
  readPages,
} from './exportEntry';

const MEDIA_DIRECTORIES: Record<MediaKind, string> = {
  event_clip: 'event-clips',
  photo: 'photos',
  light_copy: 'video-copies',
};

const storedMediaSchema = mediaEndpoints.getMedia.response.omit({url: true});

function readTrips({database, account, timestamp}: ExportRequest): AsyncIterable<ListedTrip> {
  return readPages<ListedTrip>(lastTrip =>
    listTrips(database, account.id, lastTrip?.id, timestamp),
  );
}

export async function* exportTrips(request: ExportRequest): AsyncGenerator<ExportEntry> {
  yield createJsonEntry('trips.json', readTrips(request));
}

/** The route is held encoded, and decoded one chunk at a time. */
async function* formatTripGpx(request: ExportRequest, trip: ListedTrip): AsyncGenerator<string> {
  const {database, account, timestamp} = request;
  const route = await findTripRoute(database, account.id, trip.id, timestamp);
  const writer = new GpxWriter();
  yield writer.formatHeader(new Date(trip.startedAt).toISOString());
  for (const chunk of route?.chunks ?? []) {
    yield writer.formatPoints(decodeTrackChunk(chunk.data));
  }
  yield writer.formatFooter();
}

export async function* exportRoutes(request: ExportRequest): AsyncGenerator<ExportEntry> {
  for await (const trip of readTrips(request)) {
    if (trip.chunkCount > 0) {
      const name = `routes/${formatFileName(trip.startedAt, trip.id, 'gpx')}`;
      yield {name, text: formatTripGpx(request, trip)};
    }
  }
}

export async function* exportEvents(request: ExportRequest): AsyncGenerator<ExportEntry> {
  const {database, account, timestamp} = request;
  const events = readPages<{record: {id: string}}>(lastEvent =>
    listEvents(database, account.id, lastEvent?.record.id, timestamp),
  );
  yield createJsonEntry('events.json', events);
}

function readMedia(request: ExportRequest, kind: MediaKind): AsyncIterable<MediaTable> {
  const {database, account, timestamp} = request;
  return readPages<MediaTable>(lastMedia =>
    listMedia(database, {userId: account.id, kind}, lastMedia?.id, timestamp),
  );
}

function getMediaEntryName({kind, timestamp, id, storageKey}: MediaTable): string {
  const extension = path.extname(storageKey).slice(1);
  return `${MEDIA_DIRECTORIES[kind]}/${formatFileName(timestamp, id, extension)}`;
}

async function* describeMedia(request: ExportRequest): AsyncGenerator<object> {
  for (const kind of MEDIA_KINDS) {
    for await (const media of readMedia(request, kind)) {
      // The schema drops the columns that are internal to the server.
      yield {file: getMediaEntryName(media), ...storedMediaSchema.parse(media)};
    }
  }
}

/** `null` when the file was deleted or purged after its row had been read. */
async function openExistingFile(filePath: string): Promise<FileHandle | null> {
  try {
    return await open(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** `media.json` lists every stored file, also those that `scope` leaves out. */
export async function* exportMedia(request: ExportRequest): AsyncGenerator<ExportEntry> {
  yield createJsonEntry('media.json', describeMedia(request));
  const kinds = MEDIA_KINDS.filter(kind => kind !== 'light_copy' || request.scope === 'everything');
  for (const kind of kinds) {
    for await (const media of readMedia(request, kind)) {
      const file = await openExistingFile(request.mediaVolume.getPath(media.storageKey));
      if (file !== null) {
        yield {name: getMediaEntryName(media), file: file.createReadStream()};
      }
    }
  }
}
