import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from './hooks';
import type { Runtime } from './runtime';
import { readStoredValue, writeStoredValue, type StoredValue } from './stored-value';

/** Stores `value`, then shows it to every useAccountValue of `storedValue`. */
export async function saveAccountValue<T>(
  { accountStorage, queryClient }: Runtime,
  storedValue: StoredValue<T>,
  value: T,
): Promise<void> {
  await writeStoredValue(accountStorage, storedValue, value);
  queryClient.setQueryData(['account-value', storedValue.key], value);
}

/**
 * A value that is stored only on this phone and is removed at sign-out. It is undefined until read.
 * `storedValue` must be a stable reference.
 */
export function useAccountValue<T>(
  storedValue: StoredValue<T>,
): [T | undefined, (value: T) => Promise<void>] {
  const runtime = useRuntime();
  const { data } = useQuery({
    queryKey: ['account-value', storedValue.key],
    queryFn: () => readStoredValue(runtime.accountStorage, storedValue),
    staleTime: 'static',
  });
  const saveValue = useCallback(
    (value: T) => saveAccountValue(runtime, storedValue, value),
    [runtime, storedValue],
  );
  return [data, saveValue];
}
