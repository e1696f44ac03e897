import type { KeyValueStorage } from '@/services';

const ACCOUNT_PREFIX = 'account/';

/**
 * A view of `storage` whose keys belong to the current account. Without an account it reads nothing and
 * drops writes, so a request that finishes after sign-out leaves no data behind.
 */
export function createAccountStorage(
  storage: KeyValueStorage,
  getUserId: () => string | undefined,
): KeyValueStorage {
  const getPrefix = () => `${ACCOUNT_PREFIX}${getUserId()}/`;
  return {
    getItem: async (key) => (getUserId() ? storage.getItem(getPrefix() + key) : null),
    setItem: async (key, value) => (getUserId() ? storage.setItem(getPrefix() + key, value) : undefined),
    removeItem: (key) => storage.removeItem(getPrefix() + key),
    multiRemove: (keys) => storage.multiRemove(keys.map((key) => getPrefix() + key)),
    async getAllKeys() {
      const prefix = getPrefix();
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/** Removes the data of every account. */
export async function clearAccountStorage(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_PREFIX)));
}
