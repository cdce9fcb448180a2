import fc from 'fast-check';

import {createTestPoint, createTestTrack} from '../../../dev/testing/createTestTrack';
import {
  decodeTrackChunk,
  encodeTrackChunk,
  MAX_TRACK_CHUNK_POINT_COUNT,
  MAX_TRACK_CHUNK_SIZE_BYTES,
  TrackChunkError,
} from './trackChunk';
import {TRACK_POINT_RANGES} from './trackPoint';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 300};

function createValueArbitrary(field: keyof typeof TRACK_POINT_RANGES, scale: number) {
  const {min, max} = TRACK_POINT_RANGES[field];
  return fc.integer({min: min * scale, max: max * scale}).map(steps => steps / scale);
}

const pointsArbitrary = fc
  .uniqueArray(
    fc.record({
      timestamp: createValueArbitrary('timestamp', 1),
      latitude: createValueArbitrary('latitude', 1e6),
      longitude: createValueArbitrary('longitude', 1e6),
      altitudeM: fc.option(createValueArbitrary('altitudeM', 10)),
      speedMps: fc.option(createValueArbitrary('speedMps', 10)),
      accuracyM: fc.option(createValueArbitrary('accuracyM', 10)),
      headingDeg: fc.option(createValueArbitrary('headingDeg', 1)),
    }),
    {minLength: 1, maxLength: 40, selector: point => point.timestamp},
  )
  .map(points => points.sort((left, right) => left.timestamp - right.timestamp));

describe('encodeTrackChunk', () => {
  it('round-trips any points of the stored precision, nulls included', () => {
    fc.assert(
      fc.property(pointsArbitrary, points => {
        expect(decodeTrackChunk(encodeTrackChunk(points))).toEqual(points);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rounds finer values to the stored precision', () => {
    const point = createTestPoint({latitude: -23.5500004, altitudeM: 760.26, headingDeg: 89.6});

    expect(decodeTrackChunk(encodeTrackChunk([point]))).toEqual([
      {...point, latitude: -23.55, altitudeM: 760.3, headingDeg: 90},
    ]);
  });

  it('takes less than 9 bytes a point for a minute of driving', () => {
    const points = createTestTrack({
      pointCount: 60,
      getOverrides: index => ({speedMps: 25 + 3 * Math.sin(index / 3), headingDeg: 90 + index}),
    });

    expect(encodeTrackChunk(points).length / 60).toBeLessThan(9);
  });

  it('keeps the most erratic chunk within the size limit', () => {
    const points = createTestTrack({
      pointCount: MAX_TRACK_CHUNK_POINT_COUNT,
      getOverrides: index => ({
        ...Object.fromEntries(
          Object.entries(TRACK_POINT_RANGES).map(([field, {min, max}]) => [
            field,
            index % 2 ? min : max,
          ]),
        ),
        timestamp: Math.floor(index / 2) * 2e10 + (index % 2),
      }),
    });

    expect(encodeTrackChunk(points).length).toBeLessThanOrEqual(MAX_TRACK_CHUNK_SIZE_BYTES);
  });

  it.each([
    ['no points', [], 'pointCount (0) must be between 1 and 600'],
    ['too many points', createTestTrack({pointCount: 601}), 'pointCount (601)'],
    ['a repeated timestamp', [createTestPoint(), createTestPoint()], 'must be greater than'],
    ['a latitude past the pole', [createTestPoint({latitude: 91})], 'points[0].latitude (91)'],
    ['a speed of NaN', [createTestPoint({speedMps: NaN})], 'points[0].speedMps (NaN)'],
  ])('refuses %s', (_, points, expectedMessage) => {
    expect(() => encodeTrackChunk(points)).toThrow(expectedMessage);
  });
});

describe('decodeTrackChunk', () => {
  const bytes = encodeTrackChunk(createTestTrack({pointCount: 10}));

  it('refuses every truncation of a chunk', () => {
    for (let length = 0; length < bytes.length; length++) {
      expect(() => decodeTrackChunk(bytes.subarray(0, length))).toThrow(TrackChunkError);
    }
  });

  it.each([
    ['trailing bytes', Uint8Array.of(...bytes, 0), "must equal the data's"],
    ['an unknown version', Uint8Array.of(2, ...bytes.subarray(1)), 'format version (2) must be 1'],
    ['oversized input', new Uint8Array(MAX_TRACK_CHUNK_SIZE_BYTES + 1), 'sizeBytes'],
  ])('refuses %s', (_, input, expectedMessage) => {
    expect(() => decodeTrackChunk(input)).toThrow(expectedMessage);
  });

  it('returns valid points or throws TrackChunkError when bytes are corrupted', () => {
    const corruptions = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {maxLength: 6});
    fc.assert(
      fc.property(corruptions, changes => {
        const corrupted = bytes.slice();
        changes.forEach(([index, value]) => (corrupted[index] = value));
        let points;
        try {
          points = decodeTrackChunk(corrupted);
        } catch (error) {
          return error instanceof TrackChunkError;
        }
        return encodeTrackChunk(points).length > 0;
      }),
      {...PROPERTY_OPTIONS, numRuns: 3000},
    );
  });
});
