/** Acceleration in g, gravity included, for an upright phone whose rear lens faces forward. */
export type Acceleration = [xG: number, yG: number, zG: number];

export const GRAVITY: Acceleration = [0, -1, 0];

/** Something that happens to the vehicle or the phone. */
export interface Incident {
  durationMs: number;
  getAcceleration(elapsedMs: number): Acceleration;
  /** When set, the vehicle stops at this rate and stands until the incident ends. */
  decelerationMps2?: number;
}

/** A horizontal collision whose magnitude peaks at `peakG`. */
export function createShock(peakG: number): Incident {
  const horizontalG = Math.sqrt(peakG ** 2 - 1);
  return {
    durationMs: 120,
    getAcceleration: elapsedMs => [0, -1, horizontalG * getPulse(elapsedMs, 120)],
  };
}

/** A short vertical jolt of 3.8 g that changes no velocity. */
export function createPothole(): Incident {
  return {durationMs: 40, getAcceleration: elapsedMs => [0, -1 - 2.8 * getPulse(elapsedMs, 40), 0]};
}

/** The phone leaves its mount, falls freely for 300 ms and lands. */
export function createPhoneDrop(): Incident {
  return {
    durationMs: 340,
    getAcceleration: elapsedMs => [0, -6 * getPulse(elapsedMs - 300, 40), 0],
  };
}

/** The vehicle tips 80° in 600 ms and lies on its side for 20 s. */
export function createFall(): Incident {
  return {
    durationMs: 20_000,
    decelerationMps2: 6,
    getAcceleration: elapsedMs => {
      const tiltRad = Math.min(1, elapsedMs / 600) * 80 * (Math.PI / 180);
      return [Math.sin(tiltRad), -Math.cos(tiltRad), 0];
    },
  };
}

/** The speed is gone between two fixes, while the accelerometer stays below every threshold. */
export function createSuddenStop(): Incident {
  return {
    durationMs: 10_000,
    decelerationMps2: 60,
    getAcceleration: elapsedMs => [0, -1, 1.5 * getPulse(elapsedMs, 800)],
  };
}

/** Half a sine wave from 0 through 1 to 0, and 0 outside it. */
function getPulse(elapsedMs: number, durationMs: number): number {
  return elapsedMs < 0 || elapsedMs > durationMs ? 0 : Math.sin((Math.PI * elapsedMs) / durationMs);
}
