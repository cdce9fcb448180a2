import fc from 'fast-check';

import {VEHICLE_TYPES} from '../vehicleType';
import {tripRouteCodec, tripRoutesCodec} from './tripRoute';

const PARAMETERS = {seed: 20270110};

const timestamps = fc.integer({min: 0, max: Date.UTC(2100, 0)});
const routes = fc.record({
  trip: fc.record({
    id: fc.uuid({version: 4}),
    vehicleType: fc.constantFrom(...VEHICLE_TYPES),
    startedAt: timestamps,
    endedAt: fc.option(timestamps),
    timeZone: fc.constantFrom('UTC', 'America/Argentina/Buenos_Aires', 'Etc/GMT+3'),
    utcOffsetMinutes: fc.integer({min: -720, max: 840}),
  }),
  chunks: fc.array(fc.record({sequenceNumber: fc.nat(), data: fc.uint8Array()})),
});

it('decodes the routes that it encodes', () => {
  fc.assert(
    fc.property(fc.array(routes), expected => {
      expect(tripRoutesCodec.decode(tripRoutesCodec.encode(expected))).toEqual(expected);
    }),
    PARAMETERS,
  );
});

it('rejects every truncation of a route', () => {
  fc.assert(
    fc.property(routes, fc.nat(), (route, cutIndex) => {
      const bytes = tripRouteCodec.encode(route);
      expect(tripRouteCodec.safeDecode(bytes.slice(0, cutIndex % bytes.length)).success).toBe(
        false,
      );
    }),
    PARAMETERS,
  );
});

it('rejects a sequenceNumber that the database cannot hold', () => {
  const [{trip}] = fc.sample(routes, PARAMETERS);
  const chunks = [{sequenceNumber: 2 ** 31, data: Uint8Array.of(1)}];

  expect(() => tripRouteCodec.decode(tripRouteCodec.encode({trip, chunks}))).toThrow(
    'sequenceNumber (2147483648) must be at most 2147483647',
  );
});

it('rejects arbitrary bytes without throwing', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 200}), bytes => {
      expect(tripRouteCodec.safeDecode(Uint8Array.of(1, ...bytes)).success).toBe(false);
    }),
    PARAMETERS,
  );
});
