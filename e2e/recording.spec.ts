import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';

import {startTripThroughScreen, stopTripThroughScreen} from './flows/tripFlows';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';

interface SegmentRow {
  state: string;
  started_at: number;
  duration_s: number;
  local_path: string | null;
}

async function startTrip(phone: Phone) {
  await startTripThroughScreen(phone);
  await phone.advanceTime(0);
  await expect(phone.getText(/^REC /)).toBeVisible();
}

async function stopTrip(phone: Phone) {
  await stopTripThroughScreen(phone);
  await expect(phone.getButton('Start')).toBeVisible();
}

function readSegments(phone: Phone) {
  return phone.queryRows<SegmentRow>(
    "SELECT * FROM video_segments WHERE state <> 'prepared' ORDER BY started_at",
  );
}

async function listSegmentPaths(phone: Phone) {
  return (await phone.listFiles('segments')).map(file => file.path);
}

test(
  'records a segment with a live preview and speed after one tap',
  {tag: '@acceptance-01'},
  async ({phone}) => {
    await phone.completeOnboarding();
    await startTrip(phone);
    await expect(phone.page.getByTestId('camera-preview-road')).toHaveAttribute(
      'data-streaming',
      'true',
    );

    await phone.setSpeed(40);
    await expect(phone.page.getByTestId('figure-speed')).toHaveText(/^(39|40|41)km\/h$/);

    await phone.advanceTime(60_000);
    const [segment] = await readSegments(phone);
    expect(segment).toMatchObject({state: 'complete', duration_s: expect.closeTo(60, 0)});
    expect(await listSegmentPaths(phone)).toContain(segment!.local_path);
  },
);

test(
  'overwrites the oldest unprotected segment at the storage cap',
  {tag: '@acceptance-02'},
  async ({phone}) => {
    await phone.completeOnboarding({storageCapGb: 1});
    await phone.evaluate(async ({services: {database}, platform}) => {
      await database.executeQuery(`INSERT INTO trips (id, vehicle_type, state, started_at, ended_at,
      time_zone, utc_offset_minutes, distance_m, max_speed_mps, elevation_gain_m)
      VALUES ('earlier', 'car', 'ended', 0, 960000, 'UTC', 0, 0, 0, 0)`);
      // 16 minutes of 60 MB each, of which the oldest is protected.
      for (let index = 0; index < 16; index++) {
        const path = `segments/${index}.mp4`;
        platform.fileSystem.padFile(path, 60e6);
        await database.executeQuery(
          `INSERT INTO video_segments (id, trip_id, camera, state, started_at, duration_s, local_path,
        size_bytes, has_audio, is_protected) VALUES (?, 'earlier', 'road', 'complete', ?, 60, ?, 60e6, 1, ?)`,
          [String(index), index * 60_000, path, Number(index === 0)],
        );
      }
    });
    await startTrip(phone);
    await phone.advanceTime(301_000);

    const states = (await readSegments(phone)).slice(0, 7).map(segment => segment.state);
    expect(states).toEqual(['complete', ...Array(5).fill('overwritten'), 'complete']);
    const paths = await listSegmentPaths(phone);
    expect(paths).toContain('segments/0.mp4');
    expect(paths).not.toContain('segments/1.mp4');
  },
);

test('logs the route without video in the background', {tag: '@acceptance-05'}, async ({phone}) => {
  await phone.completeOnboarding();
  await startTrip(phone);
  await phone.setSpeed(40);

  await phone.setConditions({appState: 'background'});
  const leftAt = await phone.evaluate(({platform}) => platform.clock.getTimestamp());
  await phone.advanceTime(120_000);
  await phone.setConditions({appState: 'foreground'});
  await expect(phone.getText('Camera paused — route still logging')).toBeVisible();

  await phone.advanceTime(2000);
  await stopTrip(phone);
  const [before, after] = await readSegments(phone);
  expect(before!.started_at + before!.duration_s * 1000).toBeLessThan(leftAt + 1000);
  expect(after!.started_at).toBeGreaterThanOrEqual(leftAt + 120_000);
  const chunks = await phone.queryRows<{data: Uint8Array}>('SELECT data FROM track_chunks');
  const gapPoints = chunks
    .flatMap(chunk => decodeTrackChunk(chunk.data))
    .filter(point => point.timestamp > leftAt && point.timestamp <= leftAt + 120_000);
  expect(gapPoints.length).toBeGreaterThan(115);
});

test(
  'ignores every control but a held Stop at 40 km/h',
  {tag: '@acceptance-11'},
  async ({phone}) => {
    await phone.completeOnboarding();
    await startTrip(phone);
    await phone.setSpeed(40);

    await expect(phone.getButton('Settings')).toBeDisabled();
    await phone.getButton('Settings').click({force: true});
    await phone.getButton('Hold to stop').click();
    await phone.advanceTime(2000);
    await expect(phone.getText(/^REC /)).toBeVisible();

    await stopTrip(phone);
    expect(await phone.queryRows('SELECT state FROM trips')).toEqual([{state: 'ended'}]);
  },
);

test('recovers the trip and its video after a kill', async ({phone}) => {
  await phone.completeOnboarding();
  await startTrip(phone);
  await phone.setSpeed(40);
  await phone.advanceTime(10_000);

  await phone.relaunch();

  await expect(phone.getText('Your last trip was recovered')).toBeVisible();
  expect(await readSegments(phone)).toMatchObject([{state: 'complete'}]);
});
