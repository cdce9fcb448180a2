export type HapticPattern = 'start' | 'stop' | 'warning';

export interface Device {
  /** Lowercase, such as `apple` or `xiaomi`. */
  readonly manufacturer: string;
  /** False on Android, which delivers no accelerometer samples in the background. */
  readonly hasBackgroundAccelerometer: boolean;
  /** The user's preferred BCP 47 locales, most preferred first. */
  getLocales(): string[];
  /** The day on which the week starts: 1 for Monday to 7 for Sunday. */
  getFirstWeekday(): number;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  playHaptic(pattern: HapticPattern): void;
  /** A version 4 UUID from a cryptographically secure source. */
  createUuid(): string;
}
