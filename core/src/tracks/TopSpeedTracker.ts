/** A peak is checked against two samples on each side. */
const WINDOW_SAMPLE_COUNT = 5;
/** How fast the speed falls away just around a real peak. */
const PEAK_ACCELERATION_MPS2 = 0.5;
/** How fast it falls away further from the peak, where the vehicle may brake or accelerate. */
const ORDINARY_ACCELERATION_MPS2 = 2.5;
const PEAK_DURATION_S = 3;

interface SpeedSample {
  timestamp: number;
  speedMps: number;
  /** False for a speed derived from positions, which any jump inflates. */
  isReported: boolean;
}

/** The highest speed that its neighbouring samples bear out, so that a spike never counts. */
export class TopSpeedTracker {
  maxSpeedMps = 0;
  private readonly samples: SpeedSample[] = [];

  addSample(sample: SpeedSample): void {
    const {samples} = this;
    if (samples.push(sample) > WINDOW_SAMPLE_COUNT) {
      samples.shift();
    }
    const peak = samples[Math.floor(samples.length / 2)] ?? sample;
    if (samples.length > 1 && peak.speedMps > this.maxSpeedMps) {
      const limitsMps = samples.map(neighbor => getSpeedLimitMps(peak, neighbor));
      this.maxSpeedMps = Math.max(this.maxSpeedMps, Math.min(...limitsMps));
    }
  }
}

/** The highest speed at the time of `peak` that is plausible given `neighbor`. */
function getSpeedLimitMps(peak: SpeedSample, neighbor: SpeedSample): number {
  const intervalS = Math.abs(neighbor.timestamp - peak.timestamp) / 1000;
  const isDistant = peak.isReported && intervalS > PEAK_DURATION_S;
  const accelerationMps2 = isDistant ? ORDINARY_ACCELERATION_MPS2 : PEAK_ACCELERATION_MPS2;
  return neighbor.speedMps + accelerationMps2 * intervalS;
}
