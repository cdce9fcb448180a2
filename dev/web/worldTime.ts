const OFFSET_KEY = 'worldTimeOffsetMs';
/** Tests store a timestamp under this key, so that real time does not move the world's time. */
export const FIXED_TIMESTAMP_KEY = 'fixedTimestamp';

/** The time from which the offsets of the phones and of the server count. */
export function getBaseTimestamp(): number {
  return Number(localStorage.getItem(FIXED_TIMESTAMP_KEY) ?? Date.now());
}

/** The time that every phone and the server share. It never moves back. */
export function getWorldTimestamp(): number {
  return getBaseTimestamp() + Number(localStorage.getItem(OFFSET_KEY));
}

export function advanceWorldTimeTo(timestamp: number): void {
  if (timestamp > getWorldTimestamp()) {
    localStorage.setItem(OFFSET_KEY, String(timestamp - getBaseTimestamp()));
  }
}
