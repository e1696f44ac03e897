import type { PushGateway } from '@/services';

import { createPreviewPermission } from './permission';

const { getPermission, requestPermission } = createPreviewPermission('notifications');

/** Logs each notification to the console. It has no background checks and no taps. */
export const pushGateway: PushGateway = {
  getPermission,
  register: async () => ((await requestPermission()) === 'granted' ? 'preview-token' : null),
  onMessage: () => () => {},
  showNotification: async ({ title, body }) => console.info(`The phone would notify: ${title} ${body}`),
  unregister: async () => {},
};
