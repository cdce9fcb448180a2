import type {AppLifecycle} from '../../src/platform/appLifecycle';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  onRestart: () => void = () => undefined;

  private isInForeground = true;
  private readonly changes = new Emitter<boolean>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  async restartApp(): Promise<void> {
    this.onRestart();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.changes.emit(isForeground);
    }
  }
}
