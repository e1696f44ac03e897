import { zLiveTopic, type LiveMessage } from '@saturday-five/shared';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import { deliverNotifications } from '@/features/notifications/deliver-notifications';
import { useIsForeground, useIsOnline, useRuntime, useSession, type Runtime } from '@/runtime';

import { keepConnected } from './live-connection';
import { refreshQueries } from './refresh-queries';

const COALESCING_INTERVAL_MS = 300;

const CATCH_UP_MESSAGES = zLiveTopic.options.map((topic) => ({ topic }));

function applyMessages(runtime: Runtime, messages: readonly LiveMessage[]) {
  void refreshQueries(runtime, messages);
  if (messages.some(({ topic }) => topic === 'notifications')) {
    // The next message, catch-up or background check delivers what a failure leaves.
    deliverNotifications(runtime).catch(() => {});
  }
}

function startLiveUpdates(runtime: Runtime, token: string) {
  const pendingMessages: LiveMessage[] = [];
  const applyPendingMessages = throttle(
    () => applyMessages(runtime, pendingMessages.splice(0)),
    COALESCING_INTERVAL_MS,
    { leading: false },
  );
  function queueMessages(...messages: LiveMessage[]) {
    pendingMessages.push(...messages);
    applyPendingMessages();
  }

  const disconnect = keepConnected(runtime.services.liveSocket, token, {
    onCatchUp: () => queueMessages(...CATCH_UP_MESSAGES),
    onMessage: queueMessages,
    onUnauthorized: () => void runtime.session.expireToken(token),
  });
  return () => {
    disconnect();
    applyPendingMessages.cancel();
  };
}

/** Keeps the data current while the app is in the foreground and online. */
export function LiveUpdates() {
  const runtime = useRuntime();
  const token = useSession()?.token;
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token && isForeground && isOnline) return startLiveUpdates(runtime, token);
  }, [runtime, token, isForeground, isOnline]);

  return null;
}
