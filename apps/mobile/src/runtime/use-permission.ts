import { useEffect, useState } from 'react';

import type { PermissionStatus } from '@/services';

import { useIsForeground } from './hooks';

interface PermissionSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** The status is undefined until read, and is read again on each return from the device settings. */
export function usePermission(source: PermissionSource) {
  const [status, setStatus] = useState<PermissionStatus>();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    void source.getPermission().then((current) =>
      // Closing Android's prompt is a return to the foreground, where a first refusal reads as undetermined.
      setStatus((previous) => (previous === 'denied' && current === 'undetermined' ? previous : current)),
    );
  }, [source, isForeground]);

  return { status, requestPermission: () => source.requestPermission().then(setStatus) };
}
