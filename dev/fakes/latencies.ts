/** How much simulated time the phone's slow operations take. */
export interface Latencies {
  openCameraMs: number;
  /** With `closeFileMs`, this is the gap between two segments. */
  startRecorderMs: number;
  closeFileMs: number;
  extractFrameMs: number;
  transcodeMs: number;
}

export const NO_LATENCIES: Latencies = {
  openCameraMs: 0,
  startRecorderMs: 0,
  closeFileMs: 0,
  extractFrameMs: 0,
  transcodeMs: 0,
};

/** Estimates for a mid-range phone. None is measured. */
export const PHONE_LATENCIES: Latencies = {
  openCameraMs: 800,
  startRecorderMs: 300,
  closeFileMs: 300,
  extractFrameMs: 400,
  transcodeMs: 8000,
};
