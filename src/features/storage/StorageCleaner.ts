import type {QueryExecutor} from '../../database/Database';
import type {FileSystem} from '../../platform/fileSystem';
import {clearFile, listDeletableFiles} from './categoryQueries';
import {STORAGE_CATEGORIES, type StorageCategory} from './storageCategories';

interface StorageCleanerDependencies {
  platform: {fileSystem: Pick<FileSystem, 'deleteFile'>};
  database: QueryExecutor;
  account: {readonly accountId: string | null; readonly serverTimestamp: number};
  events: {publishChange(): void};
  history: {readonly revision: number; markChanged(): void};
  storage: {refreshUsage(): Promise<void>};
}

/** What freeing a category would delete. */
export interface CategorySummary {
  category: StorageCategory;
  fileCount: number;
  sizeBytes: number;
  /** The files that exist nowhere else. */
  unbackedFileCount: number;
}

/** Deletes local files at the user's request, one category at a time. Cloud copies stay. */
export class StorageCleaner {
  constructor(private readonly dependencies: StorageCleanerDependencies) {}

  /** Also refreshes the storage totals. */
  async summarizeCategories(): Promise<CategorySummary[]> {
    const {account, database, history, storage} = this.dependencies;
    // Reading the observable makes `useQuery` call this again when the history changes.
    void history.revision;
    await storage.refreshUsage();
    return Promise.all(
      STORAGE_CATEGORIES.map(async category => {
        const files = await listDeletableFiles(database, category, account);
        return {
          category,
          fileCount: files.length,
          sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
          unbackedFileCount: files.filter(file => !file.isBackedUp).length,
        };
      }),
    );
  }

  async freeCategory(category: StorageCategory): Promise<void> {
    const {account, database, events, history, platform, storage} = this.dependencies;
    try {
      for (const {id, localPath} of await listDeletableFiles(database, category, account)) {
        // The file goes first, because on a full disk the row can be written only afterwards.
        await platform.fileSystem.deleteFile(localPath);
        await clearFile(database, category, id);
      }
    } finally {
      events.publishChange();
      history.markChanged();
      await storage.refreshUsage();
    }
  }
}
