import type {Unsubscribe} from './subscription';

export interface AppLifecycle {
  /** iOS's `inactive` state (control centre, a system prompt) counts as foreground. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
