import { useEffect } from 'react';

import { openEvent } from '@/features/events/event-routes';
import { refreshAthlete, refreshQueries } from '@/features/live/refresh-queries';
import { openResult } from '@/features/results/result-routes';
import { useRuntime, type Runtime } from '@/runtime';
import type { PushMessage } from '@/services';

function handleMessage(runtime: Runtime, { notification, wasTapped }: PushMessage) {
  const { athleteId, resultId, eventId } = notification;
  if (athleteId && resultId) {
    void refreshAthlete(runtime, athleteId);
    if (wasTapped) openResult({ athleteId, id: resultId });
  } else if (eventId) {
    void refreshQueries(runtime, [{ topic: 'cancellations' }]);
    if (wasTapped) openEvent(eventId);
  }
}

/** Refreshes what a notification is about, and opens it on a tap. */
export function usePushMessages(): void {
  const runtime = useRuntime();
  useEffect(
    () => runtime.services.pushGateway.onMessage((message) => handleMessage(runtime, message)),
    [runtime],
  );
}
