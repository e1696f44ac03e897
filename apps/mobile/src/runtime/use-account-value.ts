import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from './hooks';
import { readStoredValue, writeStoredValue, type StoredValue } from './stored-value';

/**
 * A value that is stored only on this phone and is removed at sign-out. It is undefined until read.
 * `storedValue` must be a stable reference.
 */
export function useAccountValue<T>(
  storedValue: StoredValue<T>,
): [T | undefined, (value: T) => Promise<void>] {
  const { accountStorage, queryClient } = useRuntime();
  const { data } = useQuery({
    queryKey: ['account-value', storedValue.key],
    queryFn: () => readStoredValue(accountStorage, storedValue),
    staleTime: 'static',
  });
  const saveValue = useCallback(
    async (value: T) => {
      await writeStoredValue(accountStorage, storedValue, value);
      queryClient.setQueryData(['account-value', storedValue.key], value);
    },
    [accountStorage, queryClient, storedValue],
  );
  return [data, saveValue];
}
