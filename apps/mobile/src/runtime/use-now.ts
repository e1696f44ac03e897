import { toLocalDate, type CalendarDate } from '@saturday-five/shared';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The current time in milliseconds, rounded down to `intervalMs`. Also updates on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor(Date.now() / intervalMs) * intervalMs);
}

/** Today's date in the device's time zone. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(Date.now()));
}
