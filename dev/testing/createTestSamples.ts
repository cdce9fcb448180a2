import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';

type Axes = [xG: number, yG: number, zG: number];

/** The acceleration during `durationMs`, constant or a function of the fraction that has elapsed. */
export interface MotionPhase {
  durationMs: number;
  acceleration: Axes | ((fraction: number) => Axes);
}

/** Gravity along z. */
export function createRestPhase(durationMs: number): MotionPhase {
  return {durationMs, acceleration: [0, 0, 1]};
}

/** A 120 ms half-sine across gravity whose magnitude peaks at `peakG`. */
export function createCollisionPhase(peakG: number): MotionPhase {
  const horizontalG = Math.sqrt(peakG ** 2 - 1);
  return {
    durationMs: 120,
    acceleration: fraction => [horizontalG * Math.sin(Math.PI * fraction), 0, 1],
  };
}

/** A 60 ms half-sine along gravity whose magnitude peaks at `peakG`. */
export function createBumpPhase(peakG: number): MotionPhase {
  return {
    durationMs: 60,
    acceleration: fraction => [0, 0, 1 + (peakG - 1) * Math.sin(Math.PI * fraction)],
  };
}

export function createTestSamples(
  phases: MotionPhase[],
  {startMs = 0, intervalMs = 10} = {},
): AccelerationSample[] {
  const samples: AccelerationSample[] = [];
  let phaseStartMs = startMs;
  for (const {durationMs, acceleration} of phases) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
      const [xG, yG, zG] =
        typeof acceleration === 'function' ? acceleration(elapsedMs / durationMs) : acceleration;
      samples.push({timestampMs: phaseStartMs + elapsedMs, xG, yG, zG});
    }
    phaseStartMs += durationMs;
  }
  return samples;
}
