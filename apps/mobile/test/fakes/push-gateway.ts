import type { Notification } from '@saturday-five/shared';

import type { PushMessage } from '@/services';

import { createFakePermission } from './permission';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Returns a fixed token. A message emitted before the app listens is delivered at launch. */
export function createFakePushGateway() {
  const { permission, getPermission, requestPermission } = createFakePermission();
  const state = { isRegistered: false, shownTitles: [] as string[] };
  const launchMessages: PushMessage[] = [];
  let listener: ((message: PushMessage) => void) | undefined;

  return {
    permission,
    state,
    getPermission,
    async register() {
      if ((await requestPermission()) !== 'granted') return null;
      state.isRegistered = true;
      return FAKE_PUSH_TOKEN;
    },
    onMessage(newListener: (message: PushMessage) => void) {
      listener = newListener;
      launchMessages.splice(0).forEach(newListener);
      return () => void (listener = undefined);
    },
    showNotification: jest.fn(async ({ title }: Notification) => void state.shownTitles.push(title)),
    unregister: async () => void (state.isRegistered = false),
    emitMessage: (message: PushMessage) => void (listener ? listener(message) : launchMessages.push(message)),
  };
}
