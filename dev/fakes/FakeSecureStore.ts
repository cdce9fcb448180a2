import type {SecureStore} from '../../src/platform/secureStore';
import {Emitter} from './Emitter';

export class FakeSecureStore implements SecureStore {
  readonly changes = new Emitter<void>();

  constructor(readonly items = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
    this.changes.emit();
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(key);
    this.changes.emit();
  }
}
