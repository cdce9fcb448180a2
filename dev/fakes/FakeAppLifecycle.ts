import type {AppLifecycle} from '../../src/platform/appLifecycle';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly changes = new Emitter<boolean>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.changes.emit(isForeground);
    }
  }
}
