import type { KeyValueStorage } from '@/services';

const MEGABYTE = 1024 * 1024;
const SQLITE_PAGE_BYTES = 4096;

function measureRow(key: string, value: string): number {
  return Math.ceil(new TextEncoder().encode(key + value).length / SQLITE_PAGE_BYTES) * SQLITE_PAGE_BYTES;
}

/** Has the limits of Android's AsyncStorage: a write fails past the total, and a large row fails to read. */
export function createMemoryStorage() {
  const items = new Map<string, string>();
  const rowBytes = new Map<string, number>();
  const limits = { rowBytes: 2 * MEGABYTE, totalBytes: 6 * MEGABYTE };
  const getRowBytes = (key: string) => (items.has(key) ? (rowBytes.get(key) ?? 0) : 0);
  const getUsedBytes = () => [...items.keys()].reduce((total, key) => total + getRowBytes(key), 0);

  const storage: KeyValueStorage = {
    async getItem(key) {
      if (getRowBytes(key) > limits.rowBytes) throw new Error('Row too big to fit into CursorWindow');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      const byteCount = measureRow(key, value);
      if (getUsedBytes() - getRowBytes(key) + byteCount > limits.totalBytes) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      items.set(key, value);
      rowBytes.set(key, byteCount);
    },
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  return { ...storage, items, limits, getUsedBytes };
}
