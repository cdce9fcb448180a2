import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import type {FileSystem} from '../../platform/fileSystem';
import type {ApiClient} from '../sync/ApiClient';
import {hasErrorCode} from '../sync/requestErrors';
import type {AbsenceReason, VideoLocation} from './playerItem';

export type VideoProblem = AbsenceReason | 'offline' | 'unreachable';

type SourceState =
  | {status: 'loading'}
  | {status: 'ready'; uri: string; isCloudCopy: boolean}
  | {status: 'unavailable'; problem: VideoProblem};

export interface VideoSourceDependencies {
  platform: {fileSystem: Pick<FileSystem, 'getSizeBytes' | 'getUri'>};
  api: Pick<ApiClient, 'fetchMediaUrl'>;
  network: {readonly isOnline: boolean};
}

/** Finds the URI from which one video plays: its local file, else its cloud copy. */
export class VideoSource {
  state: SourceState = {status: 'loading'};
  /** Increases with each load, so that a view reloads even a URI that is the same. */
  loadCount = 0;

  private hasLocalFileFailed = false;
  private canRefreshUrl = true;

  constructor(
    private readonly dependencies: VideoSourceDependencies,
    readonly location: VideoLocation,
  ) {
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      location: false,
      state: observableRef,
    });
    void this.load();
  }

  retry(): void {
    this.canRefreshUrl = true;
    void this.load();
  }

  /** The URI works, so a later failure may be its expiry. */
  confirmPlayback(): void {
    this.canRefreshUrl = true;
  }

  /** A local file gives way to the cloud copy. A signed URL lasts minutes, so it is renewed once. */
  handlePlaybackError(): void {
    if (this.state.status !== 'ready') {
      return;
    }
    if (!this.state.isCloudCopy) {
      this.hasLocalFileFailed = true;
      void this.load();
    } else if (this.canRefreshUrl) {
      this.canRefreshUrl = false;
      void this.load();
    } else {
      this.state = this.createConnectionProblem();
    }
  }

  private async load(): Promise<void> {
    this.state = {status: 'loading'};
    const state = await this.findUri().catch((error: unknown): SourceState =>
      hasErrorCode(error, 'not_found')
        ? this.createAbsenceProblem()
        : this.createConnectionProblem(),
    );
    runInAction(() => {
      this.state = state;
      this.loadCount++;
    });
  }

  private async findUri(): Promise<SourceState> {
    const {api, platform} = this.dependencies;
    const {mediaId, localPath, cloudKind} = this.location;
    if (localPath && !this.hasLocalFileFailed) {
      if (await platform.fileSystem.getSizeBytes(localPath)) {
        return {status: 'ready', uri: platform.fileSystem.getUri(localPath), isCloudCopy: false};
      }
    }
    return cloudKind === null
      ? this.createAbsenceProblem()
      : {status: 'ready', uri: await api.fetchMediaUrl(cloudKind, mediaId), isCloudCopy: true};
  }

  private createAbsenceProblem(): SourceState {
    const problem = this.hasLocalFileFailed ? 'damaged' : this.location.absenceReason;
    return {status: 'unavailable', problem};
  }

  private createConnectionProblem(): SourceState {
    const problem = this.dependencies.network.isOnline ? 'unreachable' : 'offline';
    return {status: 'unavailable', problem};
  }
}
