import { z } from 'zod';
import { createStore } from 'zustand';

import type { KeyValueStorage } from '@/services';

import { readStoredValue, writeStoredValue, type StoredValue } from './stored-value';

const settingsSchema = z.object({
  distanceUnit: z.enum(['km', 'mi']),
  appearance: z.enum(['system', 'light', 'dark']),
});

export type Settings = z.infer<typeof settingsSchema>;

const STORED_SETTINGS: StoredValue<Settings> = {
  key: 'settings.v1',
  schema: settingsSchema,
  defaultValue: { distanceUnit: 'km', appearance: 'system' },
};

export type SettingsStore = Awaited<ReturnType<typeof loadSettingsStore>>;

/** Settings belong to the phone: they survive sign-out. */
export async function loadSettingsStore(storage: KeyValueStorage) {
  const initialSettings = await readStoredValue(storage, STORED_SETTINGS);
  const store = createStore(() => initialSettings);
  return {
    ...store,
    updateSettings(changes: Partial<Settings>): Promise<void> {
      store.setState(changes);
      return writeStoredValue(storage, STORED_SETTINGS, store.getState());
    },
    resetSettings: () => store.setState(STORED_SETTINGS.defaultValue),
  };
}
