import { zLiveMessage, type LiveMessage } from '@saturday-five/shared';

import type { LiveSocket } from '@/services';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A socket that closes sooner counts as a failure, or a server that drops each one would get no backoff. */
const STABLE_DURATION_MS = 30_000;

interface LiveConnectionListeners {
  /** Called when messages may have been missed. */
  onCatchUp(): void;
  onMessage(message: LiveMessage): void;
  onUnauthorized(): void;
}

/** The jitter spreads the reconnects of all phones after a server restart. `random` is from 0 to 1. */
export function computeRetryDelayMs(failureCount: number, random: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, 2 * MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + random)) / 2;
}

/** Gives undefined for a frame that this release does not understand, such as a later topic. */
function parseMessage(text: string): LiveMessage | undefined {
  try {
    return zLiveMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Keeps a socket open until the returned function is called or the server rejects `token`. */
export function keepConnected(socket: LiveSocket, token: string, listeners: LiveConnectionListeners) {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(isFirstAttempt: boolean): () => void {
    let openedAt: number | undefined;
    return socket.connect(token, {
      onOpen() {
        openedAt = Date.now();
        listeners.onCatchUp();
      },
      onMessage(text) {
        const message = parseMessage(text);
        if (message) listeners.onMessage(message);
      },
      onClose(code) {
        if (code === CLOSE_CODE_UNAUTHORIZED) return listeners.onUnauthorized();
        // A failed handshake has no status. HTTP reveals a 401, and works where WebSockets are blocked.
        if (isFirstAttempt && openedAt === undefined) listeners.onCatchUp();
        if (openedAt !== undefined && Date.now() - openedAt >= STABLE_DURATION_MS) failureCount = 0;
        const delayMs = computeRetryDelayMs(failureCount++, Math.random());
        retryTimer = setTimeout(() => (closeSocket = connect(false)), delayMs);
      },
    });
  }

  let closeSocket = connect(true);
  return () => {
    clearTimeout(retryTimer);
    closeSocket();
  };
}
