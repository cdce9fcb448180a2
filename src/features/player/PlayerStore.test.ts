import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createTestEventRecord} from '../../../dev/testing/createTestEventRecord';
import {savePlayableTrip} from '../../../dev/testing/savePlayableTrip';
import {createTestSegment} from '../../../dev/testing/saveTestTrip';
import {createServices} from '../../app/createServices';
import {saveRestoredEvent} from '../events/eventBackupQueries';
import {saveClipFile, saveEventRecord} from '../events/eventQueries';
import {saveSegment} from '../recording/segmentQueries';
import {PlayerStore} from './PlayerStore';
import {buildScrubberBars} from './scrubberBars';

let platform;
let services;
let seek;

beforeEach(async () => {
  platform = await createFakePlatform();
  services = await createServices(platform);
  seek = jest.fn();
});

async function openPlayer(target) {
  const player = new PlayerStore(services, target);
  player.observeChanges();
  await platform.clock.settle();
  player.playback.attachView({seek});
  player.handleLoad(false);
  return player;
}

async function openSegment(index, overrides) {
  const {trip, segments} = await savePlayableTrip(services, platform, overrides);
  return {trip, segments, player: await openPlayer({segmentId: segments[index].id})};
}

async function openEvent(overrides, {isClipPending = false} = {}) {
  const record = createTestEventRecord(overrides);
  await saveEventRecord(services.database, record, {isClipPending});
  return {record, player: await openPlayer({eventId: record.id})};
}

describe('clock', () => {
  async function playSecondSegmentTo(positionS) {
    const {player, trip} = await openSegment(1);
    player.handleProgress(positionS);
    return {player, trip};
  }

  it('derives the time from the position in the video', async () => {
    const {player, trip} = await playSecondSegmentTo(30);

    expect(player.timestamp).toBe(trip.startedAt + 90_000);
  });

  it('derives the speed from the position in the video', async () => {
    expect((await playSecondSegmentTo(30)).player.speedMps).toBe(9);
  });

  it('derives the route cursor from the position in the video', async () => {
    const {player, trip} = await playSecondSegmentTo(30);

    const expectedPoint = await services.history.readNearestPoint(trip.id, trip.startedAt + 90_000);
    expect(player.cursor.longitude).toBeCloseTo(expectedPoint.longitude, 4);
  });

  it('follows the time map of a clip across a gap', async () => {
    const {timestamp} = createTestEventRecord();
    const {player} = await openEvent({
      clipSpans: [
        {offsetS: 0, durationS: 4, timestamp: timestamp - 10_000},
        {offsetS: 4, durationS: 12, timestamp: timestamp - 2000},
      ],
    });

    player.handleProgress(6);

    expect(player.timestamp).toBe(timestamp);
  });

  it('ignores the progress of the video during a drag', async () => {
    const {player} = await openSegment(0);

    player.playback.scrubTo(40);
    player.handleProgress(3);

    expect(player.playback.positionS).toBe(40);
    expect(seek).toHaveBeenLastCalledWith(40);
  });

  it('keeps its position when the item is reloaded', async () => {
    const {player, segments} = await openSegment(0);
    player.handleProgress(12);

    await services.segmentLibrary.setProtection([segments[0]], true);
    await platform.clock.settle();

    expect(player.playback).toMatchObject({positionS: 12, isLoaded: true});
  });
});

describe('end of a video', () => {
  it('plays on into the next playable segment', async () => {
    const {player, segments} = await openSegment(0, {1: {state: 'overwritten', localPath: null}});
    player.handleProgress(60);

    player.handleEnd();
    await platform.clock.settle();

    expect(player.source.state.uri).toContain(segments[2].id);
    expect(player.playback).toMatchObject({positionS: 0, isPaused: false});
  });

  it('stays on the segment while a drag touches its end', async () => {
    const {player, segments} = await openSegment(0);

    player.playback.scrubTo(60);
    player.handleEnd();
    await platform.clock.settle();

    expect(player.item.id).toBe(segments[0].id);
  });

  it('starts the last segment again on play', async () => {
    const {player} = await openSegment(2);
    player.handleEnd();

    player.playback.togglePause();

    expect(player.playback.isPaused).toBe(false);
    expect(seek).toHaveBeenLastCalledWith(0);
  });
});

it('shows the same moment after switching to the cabin camera', async () => {
  const {trip, segments} = await savePlayableTrip(services, platform);
  const cabin = {id: 'cabin', camera: 'cabin', startedAt: trip.startedAt + 2000};
  await saveSegment(services.database, createTestSegment(trip, 0, cabin));
  const player = await openPlayer({segmentId: segments[0].id});
  player.handleProgress(20);

  player.selectCamera('cabin');
  player.handleLoad(false);

  expect(player.source.location.mediaId).toBe('cabin');
  expect(seek).toHaveBeenLastCalledWith(18);
});

describe('events', () => {
  it('plays the clip as soon as it has been built', async () => {
    const {player, record} = await openEvent({clipSpans: null}, {isClipPending: true});
    expect(player.source.state.problem).toBe('saving');

    const clipSpans = [{offsetS: 0, durationS: 20, timestamp: record.timestamp - 10_000}];
    platform.fileSystem.padFile('events/clip.mp4', 1);
    await saveEventRecord(services.database, {...record, clipSpans});
    await saveClipFile(services.database, record.id, {path: 'events/clip.mp4', sizeBytes: 1});
    services.events.publishChange();
    await platform.clock.settle();

    expect(player.source.state.uri).toBe('file:///events/clip.mp4');
  });

  it('says that the video is not uploaded when another phone sent only the record', async () => {
    const record = createTestEventRecord({clipSpans: null});
    const cloudEvent = {record, receivedAt: 0, expiresAt: Number.MAX_SAFE_INTEGER, hasClip: false};
    await saveRestoredEvent(services.database, 'account', cloudEvent);

    const player = await openPlayer({eventId: record.id});

    expect(player.source.state.problem).toBe('not_uploaded');
  });

  it('scrubs an event without video over the period of a clip', async () => {
    const {player, record} = await openEvent({clipSpans: []});

    player.playback.scrubTo(10);

    expect(player.timestamp).toBe(record.timestamp);
  });

  it('highlights only the bars of the shock', async () => {
    const {player} = await openEvent();

    const bars = buildScrubberBars(player.item, player.video.spans, 20);

    expect(bars.flatMap((bar, index) => (bar.isHighlighted ? [index] : []))).toEqual([9, 10]);
  });
});
