import { QueryObserver, type QueryKey, type QueryObserverOptions } from '@tanstack/react-query';

import type { Runtime } from '@/runtime';

/** Opens a query as a screen does, lets its restore, refetch and write finish, and returns its state. */
export async function openQuery<Data, Key extends QueryKey>(
  { queryClient }: Runtime,
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
) {
  const observer = new QueryObserver(queryClient, options);
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(10);
  unsubscribe();
  return observer.getCurrentResult();
}
