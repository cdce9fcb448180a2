import {setImmediate} from 'node:timers/promises';

import {createTestChunks} from '../../../dev/testing/createTestChunks';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {trimTrip} from './trimTrip';

it('takes one turn of the event loop for each chunk', async () => {
  const chunks = createTestChunks(createTestTrack({pointCount: 600}));
  const scope = {fromTimestamp: 0, toTimestamp: Number.MAX_SAFE_INTEGER, hidesEnds: false};
  let isFinished = false;
  let turnCount = 0;

  void trimTrip({vehicleType: 'car'}, chunks, scope).then(() => (isFinished = true));
  while (!isFinished) {
    await setImmediate();
    turnCount++;
  }

  expect(turnCount).toBeGreaterThanOrEqual(chunks.length);
});
