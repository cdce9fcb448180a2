import fc from 'fast-check';

import {createTestChunks} from '../../../dev/testing/createTestChunks';
import {createTestTrack} from '../../../dev/testing/createTestTrack';
import {getDistanceM} from '../tracks/geodesy';
import {decodeTrackChunk} from '../tracks/trackChunk';
import {HIDDEN_END_RADIUS_M} from './linkRules';
import {TripTrimmer} from './TripTrimmer';

const STARTED_AT = Date.UTC(2027, 0, 10, 12);
const WHOLE_TRIP = {fromTimestamp: 0, toTimestamp: STARTED_AT + 86_400_000, hidesEnds: true};

/** Each leg is `[headingDeg, durationS]` at 10 m/s. */
function createTrip(legs) {
  const headings = legs.flatMap(([headingDeg, durationS]) => Array(durationS).fill(headingDeg));
  const points = createTestTrack({
    pointCount: headings.length,
    startedAt: STARTED_AT,
    getOverrides: index => ({headingDeg: headings[index]}),
  });
  return createTestChunks(points);
}

function trimTrip(chunks, scope) {
  const trimmer = new TripTrimmer('car', {first: chunks[0].data, last: chunks.at(-1).data}, scope);
  chunks.forEach(chunk => trimmer.addPoints(decodeTrackChunk(chunk.data)));
  return trimmer.getSharedTrip();
}

/** The first and last second of each route. */
function getSpansS(sharedTrip) {
  return sharedTrip.routes.map(route =>
    [route[0], route.at(-1)].map(vertex => (vertex.timestamp - STARTED_AT) / 1000),
  );
}

function expectSeconds(expectedS) {
  return {asymmetricMatch: actualS => Math.abs(actualS - expectedS) <= 1};
}

describe('getSharedTrip', () => {
  it('cuts at both ends of the period, inside a chunk', () => {
    const period = {fromTimestamp: STARTED_AT + 70_000, toTimestamp: STARTED_AT + 130_000};

    const actual = trimTrip(createTrip([[90, 300]]), {...period, hidesEnds: true});

    expect(getSpansS(actual)).toEqual([[70, 130]]);
  });

  it('hides the first and last 200 m', () => {
    const actual = trimTrip(createTrip([[90, 301]]), WHOLE_TRIP);

    expect(getSpansS(actual)).toEqual([[expectSeconds(20), expectSeconds(280)]]);
  });

  it('shows the ends when hidesEnds is false', () => {
    const actual = trimTrip(createTrip([[90, 301]]), {...WHOLE_TRIP, hidesEnds: false});

    expect(getSpansS(actual)).toEqual([[0, 300]]);
  });

  it('splits a trip that passes its start again', () => {
    const trip = createTrip([
      [90, 100],
      [270, 201],
    ]);

    expect(getSpansS(trimTrip(trip, WHOLE_TRIP))).toEqual([
      [expectSeconds(20), expectSeconds(180)],
      [expectSeconds(220), expectSeconds(280)],
    ]);
  });

  it('counts no hidden distance', () => {
    const {statistics} = trimTrip(createTrip([[90, 301]]), WHOLE_TRIP);

    expect(statistics.distanceM).toBeCloseTo(2600, -2);
  });

  it('withholds a trip that stays inside its hidden ends', () => {
    expect(trimTrip(createTrip([[90, 35]]), WHOLE_TRIP)).toBeNull();
  });

  it('returns only stored points in the period and outside the hidden ends', () => {
    const leg = fc.tuple(fc.constantFrom(0, 45, 90, 180, 225, 270), fc.integer({min: 5, max: 90}));
    const property = fc.property(
      fc.array(leg, {minLength: 1, maxLength: 10}),
      fc.array(fc.integer({min: 1, max: 12}), {maxLength: 3}),
      fc.integer({min: -100_000, max: 300_000}),
      fc.integer({min: 1, max: 900_000}),
      (legs, missingNumbers, offsetMs, durationMs) => {
        const chunks = createTrip(legs).filter(
          chunk => !missingNumbers.includes(chunk.sequenceNumber),
        );
        const storedPoints = chunks.flatMap(chunk => decodeTrackChunk(chunk.data));
        const ends = [storedPoints[0], storedPoints.at(-1)];
        const fromTimestamp = STARTED_AT + offsetMs;
        const toTimestamp = fromTimestamp + durationMs;
        const allowedPoints = storedPoints
          .filter(({timestamp}) => timestamp >= fromTimestamp && timestamp <= toTimestamp)
          .filter(point => ends.every(end => getDistanceM(end, point) > HIDDEN_END_RADIUS_M));
        const formatPoint = point => [point.timestamp, point.latitude, point.longitude].join();
        const allowedTexts = new Set(allowedPoints.map(formatPoint));

        const actual = trimTrip(chunks, {fromTimestamp, toTimestamp, hidesEnds: true});

        const actualTexts = actual?.routes.flat().map(formatPoint) ?? [];
        expect(actualTexts.filter(text => !allowedTexts.has(text))).toEqual([]);
      },
    );

    fc.assert(property, {seed: 20270110, numRuns: 200});
  });
});
