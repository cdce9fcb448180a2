import {buildRoute} from '@dashcam/core/tracks/RouteBuilder';

import type {QueryExecutor} from '../../database/Database';
import {applyCloudCopies} from '../cloudCopies/applyCloudCopies';
import {listStoredMediaIds} from '../cloudCopies/cloudCopyQueries';
import {listTripEvents} from '../events/eventQueries';
import type {EventDetails, EventStore} from '../events/EventStore';
import {getClipRange, getClipSpans} from '../events/tripEvent';
import {getTripTimeZone} from '../history/summaries/localDays';
import type {VideoSegment} from '../recording/entities';
import {readTrackPoints} from '../recording/readTrackPoints';
import {findSegment, listSegmentsInRange, selectSegments} from '../recording/segmentQueries';
import {findTrip} from '../recording/tripQueries';
import type {
  AbsenceReason,
  CameraVideo,
  EventItem,
  PlayerItem,
  PlayerTarget,
  SegmentItem,
  VideoLocation,
} from './playerItem';

/** The map shows this much of the route before and after the video. */
const ROUTE_MARGIN_MS = 20_000;

const ABSENCE_REASONS: Record<VideoSegment['state'], AbsenceReason> = {
  prepared: 'saving',
  writing: 'saving',
  complete: 'missing',
  damaged: 'damaged',
  overwritten: 'overwritten',
  deleted: 'deleted',
};

export interface ItemDependencies {
  database: QueryExecutor;
  account: {readonly serverTimestamp: number};
  events: Pick<EventStore, 'findEventDetails' | 'hasCloudClip'>;
}

/** `null` when the segment or event no longer exists. */
export function loadPlayerItem(
  dependencies: ItemDependencies,
  target: PlayerTarget,
): Promise<PlayerItem | null> {
  return 'eventId' in target
    ? loadEventItem(dependencies, target.eventId)
    : loadSegmentItem(dependencies, target.segmentId);
}

async function loadEventItem(
  {database, events}: ItemDependencies,
  eventId: string,
): Promise<EventItem | null> {
  const details = await events.findEventDetails(eventId);
  if (!details) {
    return null;
  }
  const {event, record} = details;
  const range = getClipRange(record);
  const points = record.route.filter(
    point => point.timestamp >= range.fromTimestamp - ROUTE_MARGIN_MS,
  );
  return {
    kind: 'event',
    id: eventId,
    event,
    record,
    timeZone: record.timeZone,
    vehicleType: record.vehicleType,
    points,
    route: buildRoute(points),
    events: [event],
    videos: {road: {location: getClipLocation(events, details), spans: getClipSpans(record)}},
    segments: await listSegmentsInRange(database, range),
  };
}

function getClipLocation(
  events: ItemDependencies['events'],
  {event, record}: EventDetails,
): VideoLocation {
  const noClip = {mediaId: event.id, localPath: null, cloudKind: null};
  if (event.isClipPending) {
    // An early clip is not played, because the final one is about to replace its file.
    return {...noClip, absenceReason: 'saving'};
  }
  if (record.clipSpans?.length === 0) {
    return {...noClip, absenceReason: 'not_recorded'};
  }
  return {
    mediaId: event.id,
    localPath: event.clipPath,
    cloudKind: events.hasCloudClip(event) ? 'event_clip' : null,
    absenceReason: event.isRestored && !event.hasCloudClip ? 'not_uploaded' : 'missing',
  };
}

async function loadSegmentItem(
  {account, database}: ItemDependencies,
  segmentId: string,
): Promise<SegmentItem | null> {
  const road = await findSegment(database, segmentId);
  const trip = road && (await findTrip(database, road.tripId));
  if (!road || !trip) {
    return null;
  }
  const tripId = trip.id;
  const endedAt = road.startedAt + road.durationS * 1000;
  const midTimestamp = (road.startedAt + endedAt) / 2;
  const range = {
    tripId,
    fromTimestamp: road.startedAt - ROUTE_MARGIN_MS,
    toTimestamp: endedAt + ROUTE_MARGIN_MS,
  };
  const storedIds = await listStoredMediaIds(database, tripId, account.serverTimestamp);
  const playableSegments = applyCloudCopies(
    await selectSegments(database, 'WHERE trip_id = ? ORDER BY started_at', [tripId]),
    storedIds,
  ).filter(segment => segment.state === 'complete');
  const roadSegments = playableSegments.filter(segment => segment.camera === 'road');
  const cabin = (
    await listSegmentsInRange(database, {
      tripId,
      fromTimestamp: midTimestamp,
      toTimestamp: midTimestamp,
    })
  ).find(segment => segment.camera === 'cabin');
  const points = await readTrackPoints(database, range);
  const events = await listTripEvents(database, tripId);
  return {
    kind: 'segment',
    id: segmentId,
    trip,
    previousId: roadSegments.filter(({startedAt}) => startedAt < road.startedAt).at(-1)?.id ?? null,
    nextId: roadSegments.find(({startedAt}) => startedAt > road.startedAt)?.id ?? null,
    timeZone: getTripTimeZone(trip),
    vehicleType: trip.vehicleType,
    points,
    route: buildRoute(points),
    events: events.filter(({timestamp}) => timestamp >= road.startedAt && timestamp < endedAt),
    videos: {
      road: createSegmentVideo(road, storedIds),
      cabin: cabin && createSegmentVideo(cabin, storedIds),
    },
    segments: cabin ? [road, cabin] : [road],
  };
}

function createSegmentVideo(
  {id, state, localPath, startedAt, durationS}: VideoSegment,
  storedIds: ReadonlySet<string>,
): CameraVideo {
  return {
    location: {
      mediaId: id,
      localPath: state === 'complete' ? localPath : null,
      cloudKind: storedIds.has(id) ? 'light_copy' : null,
      absenceReason: ABSENCE_REASONS[state],
    },
    spans: [{offsetS: 0, durationS, timestamp: startedAt}],
  };
}
