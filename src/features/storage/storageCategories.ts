import type {StorageUsage} from './storageBudget';

export const STORAGE_CATEGORIES = ['loopVideo', 'protectedVideo', 'eventClip', 'photo'] as const;

export type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

export function getCategoryBytes(usage: StorageUsage, category: StorageCategory): number {
  return usage[`${category}Bytes`];
}
