import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsForeground, useServices } from '@/runtime';

// Changes run one at a time, or a quick return could read full brightness as the level to restore.
let pendingChanges = Promise.resolve();

function queueChange(applyChange: () => Promise<unknown>) {
  // The barcode stays usable on a device that refuses a change.
  pendingChanges = pendingChanges.then(applyChange).then(
    () => {},
    () => {},
  );
}

/** Keeps the screen awake and at full brightness while the calling screen is in front. */
export function useFullBrightness(): void {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    let previousLevel: number | undefined;
    queueChange(async () => {
      previousLevel = await display.getBrightness();
      await Promise.all([display.setBrightness(1), display.setKeepAwake(true)]);
    });
    return () =>
      queueChange(async () => {
        if (previousLevel === undefined) return;
        await Promise.all([display.restoreBrightness(previousLevel), display.setKeepAwake(false)]);
      });
  }, [display, isFocused, isForeground]);
}
