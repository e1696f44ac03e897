import AsyncStorage from '@react-native-async-storage/async-storage';
import { zNotification } from '@saturday-five/shared';
import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import isNull from 'lodash/isNull';
import omitBy from 'lodash/omitBy';

import type { PushGateway } from '../push-gateway';
import { toPermissionStatus } from './permission';

const TASK_NAME = 'notification-check';
const MIN_CHECK_INTERVAL_MINUTES = 15;
const TOKEN_KEY = 'push-token.v1';
const NULLABLE_FIELDS = { athleteId: null, resultId: null, eventId: null };

/** The Android channels, by notification kind. The system settings list these names. */
const CHANNEL_NAMES = { result: 'New results', cancellation: 'Cancellations' };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner without the sound.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Must be called in the entry module's scope: the system runs the task without mounting the app. */
export function defineBackgroundCheck(runCheck: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runCheck().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const pushGateway: PushGateway = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if (!(await Notifications.requestPermissionsAsync()).granted) return null;

    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_CHECK_INTERVAL_MINUTES });
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  onMessage(listener) {
    function emitMessage({ request }: Notifications.Notification, wasTapped: boolean) {
      const { data: notification } = zNotification.safeParse({ ...NULLABLE_FIELDS, ...request.content.data });
      if (notification) listener({ notification, wasTapped });
    }
    function emitTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      emitMessage(notification, true);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => emitMessage(notification, false)),
      Notifications.addNotificationResponseReceivedListener(emitTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) emitTap(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async showNotification(notification) {
    const { id, kind, title, body } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS stores data as a property list, which has no null.
      content: { title, body, sound: true, data: omitBy(notification, isNull) },
      trigger: { channelId: kind },
    });
  },

  async unregister() {
    await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
    await AsyncStorage.removeItem(TOKEN_KEY);
  },
};
