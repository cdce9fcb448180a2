import {clear, createStore, entries, promisifyRequest, type UseStore} from 'idb-keyval';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {FakeClock} from '../../fakes/FakeClock';
import {FakeFileSystem} from '../../fakes/FakeFileSystem';
import {FakeSecureStore} from '../../fakes/FakeSecureStore';
import {SqlJsConnection} from '../../fakes/SqlJsConnection';
import {BlobFileContent} from './BlobFileContent';

interface FileRecord {
  /** A string is the key of a blob that several files share. */
  blob: Blob | string;
  paddingBytes: number;
}

const FILE_KEY_PREFIX = 'file:';
const SHARED_KEY_PREFIX = 'shared:';
const SAVE_DELAY_MS = 500;

/** One phone's database, files and secure store, saved to IndexedDB shortly after each change. */
export class PhoneDisk {
  /** For each changed key, a function that gives its current record; `undefined` deletes it. */
  private readonly changes = new Map<string, () => unknown>();
  private saveTimer: number | null = null;
  private finalSave: Promise<void> | null = null;

  private constructor(
    private readonly store: UseStore,
    private readonly clock: FakeClock,
    private readonly sharedKeys: Map<Blob, string>,
    readonly sqlite: SqlJsConnection,
    readonly fileSystem: FakeFileSystem,
    readonly secureStore: FakeSecureStore,
  ) {
    sqlite.writes.subscribe(() => this.markChanged('sqlite', () => sqlite.exportDatabase()));
    secureStore.changes.subscribe(() => this.markChanged('secureStore', () => secureStore.items));
    fileSystem.changes.subscribe(path =>
      this.markChanged(FILE_KEY_PREFIX + path, (): FileRecord | undefined => {
        const file = fileSystem.files.get(path);
        if (!file) {
          return undefined;
        }
        const {blob} = file.content as BlobFileContent;
        return {blob: sharedKeys.get(blob) ?? blob, paddingBytes: file.paddingBytes};
      }),
    );
  }

  static async open(phoneId: string, clock: FakeClock): Promise<PhoneDisk> {
    const store = createStore(`phone:${phoneId}`, 'records');
    const records = new Map(await entries<string, unknown>(store));
    const fileSystem = new FakeFileSystem(new Map(), () => new BlobFileContent(clock));
    const sharedKeys = new Map<Blob, string>();
    for (const [key, record] of records) {
      if (key.startsWith(SHARED_KEY_PREFIX)) {
        sharedKeys.set(record as Blob, key);
      } else if (key.startsWith(FILE_KEY_PREFIX)) {
        const {blob, paddingBytes} = record as FileRecord;
        const content = new BlobFileContent(
          clock,
          typeof blob === 'string' ? (records.get(blob) as Blob) : blob,
        );
        fileSystem.files.set(key.slice(FILE_KEY_PREFIX.length), {content, paddingBytes});
      }
    }
    const databaseFile = records.get('sqlite') as Uint8Array | undefined;
    const sqlite = await SqlJsConnection.open(databaseFile, {locateFile: () => sqlWasmUrl});
    const secureItems = records.get('secureStore') as Map<string, string> | undefined;
    const secureStore = new FakeSecureStore(secureItems);
    return new PhoneDisk(store, clock, sharedKeys, sqlite, fileSystem, secureStore);
  }

  /** Creates a file of `sizeBytes` that starts with `blob`, which is saved once for all its files. */
  linkFile(path: string, blob: Blob, sizeBytes: number): void {
    if (!this.sharedKeys.has(blob)) {
      const key = SHARED_KEY_PREFIX + crypto.randomUUID();
      this.sharedKeys.set(blob, key);
      this.markChanged(key, () => blob);
    }
    const content = new BlobFileContent(this.clock, blob);
    this.fileSystem.files.set(path, {content, paddingBytes: Math.max(0, sizeBytes - blob.size)});
    this.fileSystem.changes.emit(path);
  }

  /** Saves what a killed process leaves: an open transaction is lost and open files stay partial. */
  async close(): Promise<void> {
    if (!this.finalSave) {
      const databaseFile = this.sqlite.kill();
      this.changes.set('sqlite', () => databaseFile);
      this.finalSave = this.saveChanges();
    }
    await this.finalSave;
  }

  async erase(): Promise<void> {
    await this.close();
    await clear(this.store);
  }

  private markChanged(key: string, getRecord: () => unknown): void {
    if (!this.finalSave) {
      this.changes.set(key, getRecord);
      this.scheduleSave();
    }
  }

  private scheduleSave(): void {
    this.saveTimer ??= window.setTimeout(() => {
      this.saveTimer = null;
      if (this.sqlite.isInTransaction && !this.finalSave) {
        this.scheduleSave();
      } else {
        void this.saveChanges();
      }
    }, SAVE_DELAY_MS);
  }

  /** One IndexedDB transaction, so that rows and files are from the same instant. */
  private saveChanges(): Promise<void> {
    const records = [...this.changes].map(([key, getRecord]) => [key, getRecord()] as const);
    this.changes.clear();
    return this.store('readwrite', objectStore => {
      for (const [key, record] of records) {
        if (record === undefined) {
          objectStore.delete(key);
        } else {
          objectStore.put(record, key);
        }
      }
      return promisifyRequest(objectStore.transaction);
    });
  }
}
