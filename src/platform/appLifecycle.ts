import type {Unsubscribe} from './subscription';

export interface AppLifecycle {
  /** iOS's `inactive` state (control centre, a system prompt) counts as foreground. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Discards the JavaScript runtime and runs the entry point again. */
  restartApp(): Promise<void>;
}
