import type {CameraRole} from '@dashcam/core/cameraRole';
import {getClipDurationS, getClipOffsetS, getClipTimestamp} from '@dashcam/core/events/clipSpans';
import {findNearestPoint} from '@dashcam/core/tracks/findNearestPoint';
import {getVertexAtTimestamp} from '@dashcam/core/tracks/interpolateRoute';
import type {Route, RouteVertex} from '@dashcam/core/tracks/route';
import {makeAutoObservable, observableRef, reaction, runInAction} from 'mobx';

import type {Unsubscribe} from '../../platform/subscription';
import {type ItemDependencies, loadPlayerItem} from './loadPlayerItem';
import {Playback} from './Playback';
import type {CameraVideo, PlayerItem, PlayerTarget, VideoLocation} from './playerItem';
import {VideoSource, type VideoSourceDependencies} from './VideoSource';

/** Further from a recorded point than this, the speed is unknown. */
const MAX_SPEED_AGE_MS = 3000;

interface PlayerDependencies extends ItemDependencies, VideoSourceDependencies {
  history: {readonly revision: number};
}

/** One Player screen: what it shows, and where on the route its clock stands. */
export class PlayerStore {
  readonly playback = new Playback();
  status: 'loading' | 'loaded' | 'not_found' | 'failed' = 'loading';
  item: PlayerItem | null = null;
  source: VideoSource | null = null;
  /** The last video was taller than wide. Kept between videos, so that the layout holds still. */
  isPortrait = false;

  private preferredCamera: CameraRole = 'road';
  private loadCount = 0;

  constructor(
    private readonly dependencies: PlayerDependencies,
    private target: PlayerTarget,
  ) {
    makeAutoObservable<this, 'dependencies' | 'target' | 'loadCount'>(
      this,
      {dependencies: false, target: false, loadCount: false, item: observableRef},
      {autoBind: true},
    );
  }

  get camera(): CameraRole {
    return this.item?.videos[this.preferredCamera] ? this.preferredCamera : 'road';
  }

  get video(): CameraVideo | null {
    return this.item?.videos[this.camera] ?? null;
  }

  /** When the frame on screen was recorded. */
  get timestamp(): number {
    return getClipTimestamp(this.video?.spans ?? [], this.playback.positionS);
  }

  get cursor(): RouteVertex | null {
    return getVertexAtTimestamp(this.exactRoute, this.timestamp);
  }

  get speedMps(): number | null {
    const {item, timestamp} = this;
    const point = item && findNearestPoint(item.points, timestamp);
    if (!point || Math.abs(point.timestamp - timestamp) > MAX_SPEED_AGE_MS) {
      return null;
    }
    // The route estimates the speed where the receiver reported none.
    return point.speedMps ?? getVertexAtTimestamp(item.route, timestamp)?.speedMps ?? null;
  }

  /** Every recorded point. The simplified route has the right shape, but not the right timing. */
  private get exactRoute(): Route {
    const {points = [], route = []} = this.item ?? {};
    const gapEnds = new Set(route.flatMap(vertex => (vertex.isAfterGap ? [vertex.timestamp] : [])));
    return points.map(point => ({
      ...point,
      distanceM: 0,
      isAfterGap: gapEnds.has(point.timestamp),
    }));
  }

  /** Loads the item and keeps it current until the returned function is called. */
  observeChanges(): Unsubscribe {
    const {history, network} = this.dependencies;
    const disposers = [
      reaction(() => history.revision, this.loadItem, {fireImmediately: true}),
      reaction(
        () => network.isOnline,
        isOnline => isOnline && this.source?.state.status === 'unavailable' && this.source.retry(),
      ),
    ];
    return () => disposers.forEach(dispose => dispose());
  }

  async loadItem(): Promise<void> {
    const loadNumber = ++this.loadCount;
    try {
      const item = await loadPlayerItem(this.dependencies, this.target);
      if (loadNumber === this.loadCount) {
        this.showItem(item);
      }
    } catch (error) {
      console.warn('Loading the Player failed', error);
      runInAction(() => (this.status = 'failed'));
    }
  }

  openSegment(segmentId: string): void {
    this.target = {segmentId};
    void this.loadItem();
  }

  /** Stays at the same moment, although the two cameras' files start at different times. */
  selectCamera(camera: CameraRole): void {
    const {timestamp} = this;
    this.preferredCamera = camera;
    this.openVideo(getClipOffsetS(this.video?.spans ?? [], timestamp));
  }

  handleLoad(isPortrait: boolean): void {
    this.isPortrait = isPortrait;
    this.playback.handleLoad();
  }

  handleProgress(positionS: number): void {
    if (positionS > this.playback.positionS) {
      this.source?.confirmPlayback();
    }
    this.playback.handleProgress(positionS);
  }

  /** A seek to the end also ends the video, which must not take a drag to the next segment. */
  handleEnd(): void {
    const {item, playback} = this;
    if (playback.isScrubbing || playback.isPaused) {
      return;
    }
    if (item?.kind === 'segment' && item.nextId !== null) {
      this.openSegment(item.nextId);
    } else {
      playback.stopAtEnd();
    }
  }

  handleError(): void {
    this.playback.handleUnload();
    this.source?.handlePlaybackError();
  }

  endScrub(): void {
    this.playback.endScrub();
    if (this.playback.isAtEnd && this.playback.isLoaded) {
      this.handleEnd();
    }
  }

  private showItem(item: PlayerItem | null): void {
    const isSameItem = item?.id === this.item?.id;
    this.item = item;
    this.status = item ? 'loaded' : 'not_found';
    if (!isSameItem) {
      this.openVideo(0);
    } else if (!isSameLocation(this.video?.location, this.source?.location)) {
      this.openVideo(this.playback.positionS);
    }
  }

  private openVideo(positionS: number): void {
    const {video} = this;
    this.source = video && new VideoSource(this.dependencies, video.location);
    this.playback.changeVideo(getClipDurationS(video?.spans ?? []), positionS);
  }
}

/** A cloud copy that arrives while the local file plays is no reason to reload. */
function isSameLocation(first?: VideoLocation, second?: VideoLocation): boolean {
  return (
    first?.localPath === second?.localPath &&
    first?.absenceReason === second?.absenceReason &&
    (first?.localPath !== null || first.cloudKind === second?.cloudKind)
  );
}
