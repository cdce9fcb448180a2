export const WORLD_OFFSET_KEY = 'worldTimeOffsetMs';

/** The time that every phone and the server share. It runs ahead of real time and never back. */
export function getWorldTimestamp(): number {
  return Date.now() + Number(localStorage.getItem(WORLD_OFFSET_KEY));
}

export function advanceWorldTimeTo(timestamp: number): void {
  if (timestamp > getWorldTimestamp()) {
    localStorage.setItem(WORLD_OFFSET_KEY, String(timestamp - Date.now()));
  }
}
