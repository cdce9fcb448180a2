import {makeAutoObservable} from 'mobx';

import type {VideoViewHandle} from '../../platform/videoView';

/** The Player's one clock: a position in the video, which the view or the user moves. */
export class Playback {
  positionS = 0;
  durationS = 0;
  isPaused = false;
  isScrubbing = false;
  /** The view has opened its URI. Until then it can neither seek nor report a position. */
  isLoaded = false;

  private view: VideoViewHandle | null = null;

  constructor() {
    makeAutoObservable<this, 'view'>(this, {view: false}, {autoBind: true});
  }

  get isAtEnd(): boolean {
    return this.positionS >= this.durationS;
  }

  /** The video view's `ref`. */
  attachView(view: VideoViewHandle | null): void {
    this.view = view;
  }

  /** Moves to another video, whose view has yet to load. */
  changeVideo(durationS: number, positionS: number): void {
    this.isLoaded = false;
    this.durationS = durationS;
    this.seekTo(positionS);
  }

  handleLoad(): void {
    this.isLoaded = true;
    if (this.positionS > 0) {
      this.view?.seek(this.positionS);
    }
  }

  handleUnload(): void {
    this.isLoaded = false;
  }

  handleProgress(positionS: number): void {
    if (this.isLoaded && !this.isScrubbing && !this.isPaused) {
      this.positionS = Math.min(positionS, this.durationS);
    }
  }

  stopAtEnd(): void {
    this.isPaused = true;
    this.positionS = this.durationS;
  }

  pause(): void {
    this.isPaused = true;
  }

  togglePause(): void {
    if (this.isPaused && this.isAtEnd) {
      this.seekTo(0);
    }
    this.isPaused = !this.isPaused;
  }

  seekTo(positionS: number): void {
    this.positionS = Math.min(Math.max(positionS, 0), this.durationS);
    if (this.isLoaded) {
      this.view?.seek(this.positionS);
    }
  }

  /** The video waits during a drag, and goes on afterwards unless it was paused. */
  scrubTo(positionS: number): void {
    this.isScrubbing = true;
    this.seekTo(positionS);
  }

  endScrub(): void {
    this.isScrubbing = false;
  }
}
