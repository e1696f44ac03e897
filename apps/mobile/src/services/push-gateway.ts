import type { Notification } from '@saturday-five/shared';

import type { PermissionStatus } from './system';

export interface PushMessage {
  notification: Notification;
  /** True when the user tapped it; false when it arrived in the open app. */
  wasTapped: boolean;
}

export interface PushGateway {
  /** Requests the permission and starts background checks. Gives this phone's token, or null if refused. */
  register(): Promise<string | null>;
  /** Also reports a tap that launched the app, once. Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  getPermission(): Promise<PermissionStatus>;
  showNotification(notification: Notification): Promise<void>;
  /** Stops background checks, dismisses the notifications on show and discards the token. */
  unregister(): Promise<void>;
}
