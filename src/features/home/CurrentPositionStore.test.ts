import {FakeClock} from '../../../dev/fakes/FakeClock';
import {createTestPoint} from '../../../dev/testing/createTestTrack';
import {CurrentPositionStore} from './CurrentPositionStore';

const CACHED_FIX = createTestPoint({latitude: 1});
const LIVE_FIX = createTestPoint({latitude: 2});

function watchPosition() {
  const cachedFix = Promise.resolve(CACHED_FIX);
  const location = {getLastKnownFix: () => cachedFix, watchPosition: jest.fn()};
  const clock = new FakeClock();
  const store = new CurrentPositionStore({clock, location});
  store.watchPosition();
  return {store, clock, cachedFix, emitFix: location.watchPosition.mock.calls[0][0]};
}

describe('CurrentPositionStore', () => {
  it('uses the last known position before the first fix', async () => {
    const {store, cachedFix} = watchPosition();

    await cachedFix;

    expect(store).toMatchObject({position: CACHED_FIX, liveFix: null});
  });

  it('keeps a live fix that arrives before the last known position', async () => {
    const {store, cachedFix, emitFix} = watchPosition();

    emitFix(LIVE_FIX);
    await cachedFix;

    expect(store.position).toBe(LIVE_FIX);
  });

  it('has a position but no live fix 15 s after the last fix', async () => {
    const {store, clock, emitFix} = watchPosition();
    emitFix(LIVE_FIX);

    await clock.advance(15_000);

    expect(store).toMatchObject({position: LIVE_FIX, liveFix: null});
  });
});
