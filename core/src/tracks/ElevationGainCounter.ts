const SMOOTHING_TIME_CONSTANT_MS = 2000;
const MIN_HYSTERESIS_M = 3;
const MAX_HYSTERESIS_M = 20;
const HYSTERESIS_PER_NOISE = 2;
/** Over longer intervals, terrain bends a profile as much as noise does. */
const MAX_NOISE_INTERVAL_MS = 2000;
const NOISE_SAMPLE_COUNT = 60;

/**
 * Sums each climb from its valley to its peak. Altitude is smoothed, and the direction changes only
 * after a reversal larger than the receiver's noise, so that noise does not add up to a climb.
 */
export class ElevationGainCounter {
  gainM = 0;
  private previous: {timestamp: number; altitudeM: number; riseM: number} | null = null;
  private smoothedM = 0;
  /** The highest altitude of the current climb, or the lowest of the current descent. */
  private extremeM = 0;
  private isClimbing = false;
  /** Mean absolute second difference of the altitude. */
  private noiseM = 0;
  private noiseSampleCount = 0;

  /** While `isStanding`, altitude is followed but not counted: a parked receiver drifts. */
  addAltitude(timestamp: number, altitudeM: number, isStanding: boolean): void {
    const {previous} = this;
    const riseM = altitudeM - (previous?.altitudeM ?? altitudeM);
    this.previous = {timestamp, altitudeM, riseM};
    if (previous === null) {
      this.smoothedM = altitudeM;
      this.extremeM = altitudeM;
      return;
    }
    const intervalMs = timestamp - previous.timestamp;
    if (intervalMs <= MAX_NOISE_INTERVAL_MS) {
      this.noiseSampleCount = Math.min(this.noiseSampleCount + 1, NOISE_SAMPLE_COUNT);
      this.noiseM += (Math.abs(riseM - previous.riseM) - this.noiseM) / this.noiseSampleCount;
    }
    const weight = 1 - Math.exp(-intervalMs / SMOOTHING_TIME_CONSTANT_MS);
    this.smoothedM += (altitudeM - this.smoothedM) * weight;
    if (!isStanding) {
      this.updateGain();
    }
  }

  private updateGain(): void {
    const changeM = this.smoothedM - this.extremeM;
    const hysteresisM = Math.min(
      MAX_HYSTERESIS_M,
      Math.max(MIN_HYSTERESIS_M, HYSTERESIS_PER_NOISE * this.noiseM),
    );
    const isRising = changeM > 0;
    if (isRising === this.isClimbing || Math.abs(changeM) >= hysteresisM) {
      this.gainM += Math.max(0, changeM);
      this.extremeM = this.smoothedM;
      this.isClimbing = isRising;
    }
  }
}
