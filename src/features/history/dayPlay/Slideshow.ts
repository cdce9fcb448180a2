import {makeAutoObservable} from 'mobx';

import type {Clock} from '../../../platform/clock';
import type {Unsubscribe} from '../../../platform/subscription';

/** A long day plays faster, towards this total. */
const TARGET_DURATION_MS = 90_000;
const MIN_SLIDE_DURATION_MS = 400;
const MAX_SLIDE_DURATION_MS = 1500;

/** The playback position of Day Play. It stops on the last slide. */
export class Slideshow {
  index = 0;
  isPlaying = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: Pick<Clock, 'setTimeout'>,
    readonly slideCount: number,
  ) {
    makeAutoObservable<this, 'clock' | 'cancelTimer'>(this, {clock: false, cancelTimer: false});
  }

  get isAtEnd(): boolean {
    return this.index === this.slideCount - 1;
  }

  /** Starts over when the last slide is showing. */
  play(): void {
    this.showSlide(this.isAtEnd ? 0 : this.index);
  }

  pause(): void {
    this.isPlaying = false;
    this.cancelTimer?.();
  }

  /** Pauses, so that the chosen slide stays. */
  seekTo(index: number): void {
    this.pause();
    this.index = Math.max(0, Math.min(this.slideCount - 1, index));
  }

  private showSlide(index: number): void {
    this.cancelTimer?.();
    this.index = index;
    this.isPlaying = !this.isAtEnd;
    if (this.isPlaying) {
      const durationMs = Math.max(
        MIN_SLIDE_DURATION_MS,
        Math.min(MAX_SLIDE_DURATION_MS, TARGET_DURATION_MS / this.slideCount),
      );
      this.cancelTimer = this.clock.setTimeout(() => this.showSlide(index + 1), durationMs);
    }
  }
}
