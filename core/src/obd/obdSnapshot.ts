import {z} from 'zod';

import {idSchema, timestampSchema} from '../api/fields';

export const FAULT_STATUSES = ['stored', 'pending', 'permanent'] as const;

export type FaultStatus = (typeof FAULT_STATUSES)[number];

const MAX_FAULT_COUNT = 500;

const faultSchema = z.object({
  code: z.string().regex(/^[PCBU][0-3][0-9A-F]{3}$/),
  status: z.enum(FAULT_STATUSES),
});

export type Fault = z.infer<typeof faultSchema>;

/** In the units of SAE J1979. A reading that the vehicle does not report is `null`. */
const engineReadingsSchema = z.object({
  rpm: z.number().nullable(),
  speedKmh: z.number().nullable(),
  coolantCelsius: z.number().nullable(),
  throttlePercent: z.number().nullable(),
  fuelPercent: z.number().nullable(),
});

export type EngineReadings = z.infer<typeof engineReadingsSchema>;

/** The engine's state just before its fault codes were to be cleared. */
export const obdSnapshotSchema = z.object({
  id: idSchema,
  timestamp: timestampSchema,
  faults: z.array(faultSchema).max(MAX_FAULT_COUNT),
  readings: engineReadingsSchema,
  /** `null` until the vehicle has confirmed the clearing. */
  clearedAt: timestampSchema.nullable(),
});

export type ObdSnapshot = z.infer<typeof obdSnapshotSchema>;
