/** In order of severity, highest first. */
export const EVENT_KINDS = [
  'impact',
  'fall',
  'sudden_stop',
  'manual',
  'phone_drop',
  'minor_shock',
] as const;

export type EventKind = (typeof EVENT_KINDS)[number];

export function getMoreSevereKind(first: EventKind, second: EventKind): EventKind {
  return EVENT_KINDS.indexOf(first) <= EVENT_KINDS.indexOf(second) ? first : second;
}

/** A crash protects its full-quality segments: the 480p clip can lose a number plate. */
export function isCrashKind(kind: EventKind): boolean {
  return kind === 'impact' || kind === 'fall';
}

/** A phone that is thrown from its mount in a crash reports `phone_drop`. */
export function canDamagePhone(kind: EventKind): boolean {
  return kind !== 'manual' && kind !== 'minor_shock';
}
