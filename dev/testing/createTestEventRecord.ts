import type {EventRecord} from '@dashcam/core/events/eventRecord';

import {createTestTrack} from './createTestTrack';

const TRACE_INTERVAL_MS = 20;
const TRACE_LENGTH = 1000;

/** A 4.1 g impact at 54 km/h in São Paulo, with its route and trace, and without video. */
export function createTestEventRecord(overrides: Partial<EventRecord> = {}): EventRecord {
  const {timestamp = Date.UTC(2027, 0, 10, 14, 28, 7), peakG = 4.1} = overrides;
  const route = createTestTrack({
    pointCount: 71,
    startedAt: timestamp - 60_000,
    getOverrides: index => ({
      speedMps: index > 60 ? 0 : 15 + 2 * Math.sin((60 - index) / 7),
      headingDeg: index < 35 ? 20 : 100,
    }),
  });
  const magnitudesG = Array.from({length: TRACE_LENGTH}, (_, index) => {
    const pulseG = ((peakG ?? 1) - 1) * Math.exp(-(((index - TRACE_LENGTH / 2) / 4) ** 2));
    const vibrationG = index < TRACE_LENGTH / 2 - 8 ? 0.06 * Math.sin(index * index) : 0;
    return Number((1 + pulseG + vibrationG).toFixed(2));
  });
  return {
    id: '00000000-0000-4000-8000-0000000000e1',
    tripId: '00000000-0000-4000-8000-0000000000a1',
    revision: 1,
    kind: 'impact',
    vehicleType: 'car',
    timestamp,
    lastTriggerTimestamp: timestamp,
    timeZone: 'America/Sao_Paulo',
    latitude: route[60]?.latitude ?? null,
    longitude: route[60]?.longitude ?? null,
    speedMps: 15,
    peakG,
    accelerationTrace: {
      startTimestamp: timestamp - 10_000,
      intervalMs: TRACE_INTERVAL_MS,
      magnitudesG,
    },
    route,
    clipSpans: [],
    ...overrides,
  };
}
