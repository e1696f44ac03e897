import type { z } from 'zod';

import type { SecureStorage } from '@/services';

/** A JSON value in phone storage. A change of format takes a new key, and a migration from the old one. */
export interface StoredValue<T> {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

/** Gives the default when the value is absent or unreadable, so that damaged storage cannot stop the app. */
export async function readStoredValue<T>(
  storage: Pick<SecureStorage, 'getItem'>,
  { key, schema, defaultValue }: StoredValue<T>,
): Promise<T> {
  try {
    const json = await storage.getItem(key);
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export function writeStoredValue<T>(
  storage: Pick<SecureStorage, 'setItem'>,
  { key }: StoredValue<T>,
  value: T,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
