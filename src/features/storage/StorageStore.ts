import {BYTES_PER_GB} from '@dashcam/core/units';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import {SerialQueue} from '../../concurrency/SerialQueue';
import type {Database} from '../../database/Database';
import type {FileSystem} from '../../platform/fileSystem';
import type {Unsubscribe} from '../../platform/subscription';
import type {TripRange} from '../recording/entities';
import type {SettingsStore} from '../settings/SettingsStore';
import {
  getExcessPhotoBytes,
  getRemainingBytes,
  getStorageStatus,
  getUsedBytes,
  getVideoBytes,
  type StorageSnapshot,
  type StorageStatus,
  type StorageUsage,
} from './storageBudget';
import {
  clearPhotoFile,
  clearSegmentFile,
  findOldestDeletableSegment,
  findOldestLocalPhoto,
  readStorageTotals,
} from './storageQueries';

interface StorageStoreDependencies {
  database: Database;
  dualCamera: {readonly isEnabled: boolean};
  fileSystem: Pick<FileSystem, 'deleteFile' | 'getFreeBytes'>;
  settings: Pick<SettingsStore, 'values'>;
}

/** What the recordings take, and the loop deletion that keeps them within the limits. */
export class StorageStore {
  private totals = {loopVideoBytes: 0, protectedVideoBytes: 0, photoBytes: 0};
  private eventClipBytes = 0;
  private freeBytes = Infinity;
  /** Concurrent runs would each delete the whole excess. */
  private readonly reclaimQueue = new SerialQueue();
  private readonly retainedRanges = new Set<TripRange>();

  constructor(private readonly dependencies: StorageStoreDependencies) {
    makeAutoObservable<this, 'dependencies' | 'totals' | 'reclaimQueue' | 'retainedRanges'>(this, {
      dependencies: false,
      reclaimQueue: false,
      retainedRanges: false,
      totals: observableRef,
    });
  }

  get usage(): StorageUsage {
    return {...this.totals, eventClipBytes: this.eventClipBytes};
  }

  get usedBytes(): number {
    return getUsedBytes(this.usage);
  }

  get capBytes(): number {
    return this.dependencies.settings.values.storageCapGb * BYTES_PER_GB;
  }

  /** What can be recorded before the loop starts to overwrite. */
  get remainingBytes(): number {
    return Math.max(0, getRemainingBytes(this.snapshot));
  }

  get remainingRecordingS(): number {
    return this.getRecordingDurationS(this.remainingBytes);
  }

  get status(): StorageStatus {
    return getStorageStatus(this.snapshot);
  }

  private get snapshot(): StorageSnapshot {
    return {usage: this.usage, capBytes: this.capBytes, freeBytes: this.freeBytes};
  }

  /** How long the chosen cameras record into `sizeBytes` at the chosen quality. */
  getRecordingDurationS(sizeBytes: number): number {
    const {dualCamera, settings} = this.dependencies;
    const cameraCount = dualCamera.isEnabled ? 2 : 1;
    return sizeBytes / (cameraCount * getVideoBytes(settings.values.videoQuality, 1));
  }

  /** Event clips count toward the cap and are never deleted here. */
  setEventClipBytes(totalBytes: number): void {
    this.eventClipBytes = totalBytes;
  }

  /** Keeps the trip's segments from `range` on, with no write, which a full disk would refuse. */
  retainSegments(range: TripRange): Unsubscribe {
    this.retainedRanges.add(range);
    return () => this.retainedRanges.delete(range);
  }

  async refreshUsage(): Promise<void> {
    const totals = await readStorageTotals(this.dependencies.database);
    const freeBytes = await this.dependencies.fileSystem.getFreeBytes();
    runInAction(() => {
      this.totals = totals;
      this.freeBytes = freeBytes;
    });
  }

  /** Deletes the oldest photos and segments that exceed the limits, except those of `preRoll`. */
  reclaimSpace(preRoll: TripRange | null): Promise<void> {
    return this.reclaimQueue.enqueueOperation(async () => {
      await this.deleteExcess(getExcessPhotoBytes, () => this.deleteOldestPhoto());
      await this.deleteExcess(
        snapshot => -getRemainingBytes(snapshot),
        () => this.deleteOldestSegment(preRoll),
      );
      await this.refreshUsage();
    });
  }

  /** `deleteOldest` returns the size of the deleted file, or `null` when none is left. */
  private async deleteExcess(
    getExcessBytes: (snapshot: StorageSnapshot) => number,
    deleteOldest: () => Promise<number | null>,
  ): Promise<void> {
    await this.refreshUsage();
    let excessBytes = getExcessBytes(this.snapshot);
    while (excessBytes > 0) {
      const deletedBytes = await deleteOldest();
      if (deletedBytes === null) {
        return;
      }
      excessBytes -= deletedBytes;
    }
  }

  /**
   * The transaction keeps the segment from being protected or pinned after it was selected. The
   * file goes first, because on a full disk the row can be written only afterwards.
   */
  private deleteOldestSegment(preRoll: TripRange | null): Promise<number | null> {
    return this.dependencies.database.runTransaction(async transaction => {
      const retainedRanges = [...this.retainedRanges, ...(preRoll ? [preRoll] : [])];
      const segment = await findOldestDeletableSegment(transaction, retainedRanges);
      if (!segment) {
        return null;
      }
      await this.dependencies.fileSystem.deleteFile(segment.localPath);
      await clearSegmentFile(transaction, segment.id, 'overwritten');
      return segment.sizeBytes;
    });
  }

  private async deleteOldestPhoto(): Promise<number | null> {
    const {database, fileSystem} = this.dependencies;
    const photo = await findOldestLocalPhoto(database);
    if (!photo) {
      return null;
    }
    await fileSystem.deleteFile(photo.localPath);
    await clearPhotoFile(database, photo.id);
    return photo.sizeBytes;
  }
}
