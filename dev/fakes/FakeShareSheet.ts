import type {ShareSheet} from '../../src/platform/shareSheet';
import {Emitter} from './Emitter';
import type {FakeFileSystem} from './FakeFileSystem';

export type SharedItem =
  | {type: 'text'; text: string}
  | {type: 'file'; path: string; mimeType: string; bytes: Uint8Array}
  | {type: 'url'; url: string};

export class FakeShareSheet implements ShareSheet {
  readonly sharedItems: SharedItem[] = [];
  readonly shares = new Emitter<SharedItem>();

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareText(text: string): Promise<void> {
    this.addItem({type: 'text', text});
  }

  /** Copies the bytes without their padding, because the app may delete the file afterwards. */
  async shareFile(path: string, mimeType: string): Promise<void> {
    const {content} = this.fileSystem.getFile(path);
    this.addItem({type: 'file', path, mimeType, bytes: await content.read(0, content.sizeBytes)});
  }

  async openUrl(url: string): Promise<void> {
    this.addItem({type: 'url', url});
  }

  private addItem(item: SharedItem): void {
    this.sharedItems.push(item);
    this.shares.emit(item);
  }
}
