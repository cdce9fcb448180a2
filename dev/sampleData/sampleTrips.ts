import type {EventKind} from '@dashcam/core/events/eventKind';
import type {VehicleType} from '@dashcam/core/vehicleType';

export interface SampleEvent {
  kind: EventKind;
  /** The event happens in the middle of this minute of the trip. */
  minute: number;
  peakG: number;
}

export interface SampleTrip {
  daysAgo: number;
  /** Local, as `HH:mm`. */
  startTime: string;
  minuteCount: number;
  vehicleType: VehicleType;
  events?: SampleEvent[];
  hasCabinCamera?: boolean;
  /** Replaces the course's hills, which would repeat with every lap of a long trip. */
  hasMountains?: boolean;
  /** The app is in the background during these minutes, so they have no video. */
  backgroundMinutes?: number[];
  damagedMinute?: number;
  isOverwritten?: boolean;
}

const COMMUTE_DAYS_AGO = [2, 3, 4, 5, 9, 10, 12, 16, 17, 18, 19, 23, 24, 26];
const MAX_VIDEO_AGE_DAYS = 10;

const COMMUTES = COMMUTE_DAYS_AGO.flatMap(daysAgo =>
  ['07:4', '18:1'].map((timePrefix, index): SampleTrip => ({
    daysAgo,
    startTime: `${timePrefix}${daysAgo % 10}`,
    minuteCount: 7 + ((daysAgo * 5 + index * 3) % 8),
    vehicleType: daysAgo % 4 === 0 ? 'motorcycle' : 'car',
    isOverwritten: daysAgo > MAX_VIDEO_AGE_DAYS,
  })),
);

/** All end before today, whatever the time of loading. */
export const SAMPLE_TRIPS: SampleTrip[] = [
  {
    daysAgo: 1,
    startTime: '09:02',
    minuteCount: 9,
    vehicleType: 'car',
    backgroundMinutes: [3, 4],
    damagedMinute: 5,
    events: [{kind: 'sudden_stop', minute: 6, peakG: 1.6}],
  },
  {
    daysAgo: 1,
    startTime: '17:26',
    minuteCount: 12,
    vehicleType: 'car',
    hasCabinCamera: true,
    events: [{kind: 'impact', minute: 2, peakG: 4.1}],
  },
  {
    daysAgo: 6,
    startTime: '07:00',
    minuteCount: 600,
    vehicleType: 'truck',
    hasMountains: true,
    events: [
      {kind: 'minor_shock', minute: 140, peakG: 3.6},
      {kind: 'manual', minute: 415, peakG: 1.1},
    ],
  },
  {daysAgo: 7, startTime: '10:15', minuteCount: 40, vehicleType: 'boat'},
  {
    daysAgo: 8,
    startTime: '08:30',
    minuteCount: 28,
    vehicleType: 'bicycle',
    events: [{kind: 'fall', minute: 19, peakG: 2.3}],
  },
  {daysAgo: 14, startTime: '13:05', minuteCount: 24, vehicleType: 'flight'},
  {daysAgo: 22, startTime: '23:51', minuteCount: 18, vehicleType: 'car', isOverwritten: true},
  ...COMMUTES,
];
