import {EVENT_SENSITIVITIES} from '@dashcam/core/events/ShockDetector';
import {UNIT_SYSTEMS} from '@dashcam/core/units';
import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';
import {z} from 'zod';

export const VIDEO_QUALITIES = ['1080p', '720p'] as const;

/** Each field falls back to its default alone, so one invalid value never resets the others. */
export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean().catch(false),
  vehicleType: z.enum(VEHICLE_TYPES).catch('car'),
  unitSystem: z.enum(UNIT_SYSTEMS).catch('metric'),
  language: z.enum(['system', 'en', 'pt-BR']).catch('system'),
  videoQuality: z.enum(VIDEO_QUALITIES).catch('1080p'),
  isMicrophoneEnabled: z.boolean().catch(true),
  isDualCameraEnabled: z.boolean().catch(false),
  eventSensitivity: z.enum(EVENT_SENSITIVITIES).catch('medium'),
  isWifiOnly: z.boolean().catch(true),
  storageCapGb: z.number().min(1).catch(16),
});

export type Settings = z.infer<typeof settingsSchema>;
