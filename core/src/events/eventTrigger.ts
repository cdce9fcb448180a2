import {type EventKind, getMoreSevereKind} from './eventKind';

const PRE_ROLL_MS = 10_000;
const POST_ROLL_MS = 10_000;
/** Counted from an event's first trigger, so a long series of shocks cannot make an endless clip. */
const MERGE_WINDOW_MS = 15_000;

/** One detection. `timestamp` is on the clock of the detector's input. */
export interface EventTrigger {
  kind: EventKind;
  timestamp: number;
  peakG: number | null;
}

/** One or more triggers that form an event; `timestamp` is the first one's. */
export interface MergedTriggers extends EventTrigger {
  lastTriggerTimestamp: number;
}

/** A trigger that needs confirmation arrives late, so it can precede the event that it joins. */
export function canMergeTrigger(event: MergedTriggers, trigger: EventTrigger): boolean {
  return (
    trigger.timestamp - event.timestamp <= MERGE_WINDOW_MS &&
    event.lastTriggerTimestamp - trigger.timestamp <= MERGE_WINDOW_MS
  );
}

export function mergeTrigger(event: MergedTriggers, trigger: EventTrigger): MergedTriggers {
  const peaksG = [event.peakG, trigger.peakG].filter(peakG => peakG !== null);
  return {
    kind: getMoreSevereKind(event.kind, trigger.kind),
    timestamp: Math.min(event.timestamp, trigger.timestamp),
    lastTriggerTimestamp: Math.max(event.lastTriggerTimestamp, trigger.timestamp),
    peakG: peaksG.length > 0 ? Math.max(...peaksG) : null,
  };
}

/** The period that an event's clip and acceleration trace cover. */
export function getClipWindow(event: Pick<MergedTriggers, 'timestamp' | 'lastTriggerTimestamp'>): {
  fromTimestamp: number;
  toTimestamp: number;
} {
  return {
    fromTimestamp: event.timestamp - PRE_ROLL_MS,
    toTimestamp: event.lastTriggerTimestamp + POST_ROLL_MS,
  };
}
