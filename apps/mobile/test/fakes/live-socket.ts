import type { LiveSocketListeners } from '@/services';

/** A connection stays in its handshake until the test calls `accept` or `close`. */
export function createFakeLiveSocket() {
  let listeners: LiveSocketListeners | undefined;
  return {
    connect: jest.fn((_token: string, newListeners: LiveSocketListeners) => {
      listeners = newListeners;
      return () => void (listeners = undefined);
    }),
    hasConnection: () => listeners !== undefined,
    accept: () => listeners?.onOpen(),
    send: (message: object | string) =>
      listeners?.onMessage(typeof message === 'string' ? message : JSON.stringify(message)),
    close(code: number) {
      const closedListeners = listeners;
      listeners = undefined;
      closedListeners?.onClose(code);
    },
  };
}
