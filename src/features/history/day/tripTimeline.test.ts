import {MINUTE_MS} from '@dashcam/core/durations';

import {createTestSegment} from '../../../../dev/testing/saveTestTrip';
import type {VideoSegment} from '../../recording/entities';
import {buildTripTimeline} from './tripTimeline';

const trip = {id: 'trip', startedAt: 0};

/** Each item as its kind and the minutes at which it starts and ends. */
function describeTimeline(durationMinutes: number, segments: VideoSegment[]) {
  const period = {startedAt: 0, endedAt: durationMinutes * MINUTE_MS};
  return buildTripTimeline(period, {segments, photos: [], events: []}).map(
    item => `${item.kind} ${item.startedAt / MINUTE_MS}-${item.endedAt / MINUTE_MS}`,
  );
}

it('shows time in the background as a gap between videos', () => {
  expect(describeTimeline(4, [createTestSegment(trip, 0), createTestSegment(trip, 3)])).toEqual([
    'video 0-1',
    'gap 1-3',
    'video 3-4',
  ]);
});

it('shows a trip without video as one gap', () => {
  expect(describeTimeline(20, [])).toEqual(['gap 0-20']);
});

it('shows no gap for the seconds that the camera takes to start', () => {
  expect(describeTimeline(1.1, [createTestSegment(trip, 0.1)])).toEqual(['video 0.1-1.1']);
});

it('merges consecutive overwritten segments', () => {
  const segments = [0, 1, 2].map(index =>
    createTestSegment(trip, index, index < 2 ? {state: 'overwritten'} : {}),
  );

  expect(describeTimeline(3, segments)).toEqual(['overwritten 0-2', 'video 2-3']);
});

it('extends the segment being written to the end of the period', () => {
  expect(
    describeTimeline(0.5, [createTestSegment(trip, 0, {state: 'writing', durationS: 0})]),
  ).toEqual(['video 0-0.5']);
});

it('gives a video only the photo taken during it', () => {
  const photo = {
    id: 'photo',
    tripId: 'trip',
    timestamp: MINUTE_MS,
    latitude: null,
    longitude: null,
    localPath: null,
    sizeBytes: 0,
  };
  const segments = [0, 1, 2].map(index => createTestSegment(trip, index));

  const items = buildTripTimeline(
    {startedAt: 0, endedAt: 3 * MINUTE_MS},
    {segments, photos: [photo], events: []},
  );

  expect(items).toMatchObject([{photo: null}, {photo}, {photo: null}]);
});
