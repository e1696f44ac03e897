import { buildNotification } from '@test/build-notification';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { pushGateway } from './push-gateway';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@test/fakes/storage').createMemoryStorage(),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), unregisterTaskAsync: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const notifications = jest.mocked(Notifications);

beforeEach(() => void jest.clearAllMocks());

function answerPrompt(granted: boolean) {
  notifications.requestPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

test('a refused permission gives null and starts no background check', async () => {
  answerPrompt(false);

  expect(await pushGateway.register()).toBeNull();
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('the token is the phone’s own, and lasts until unregister', async () => {
  answerPrompt(true);

  const token = await pushGateway.register();
  expect(await pushGateway.register()).toBe(token);
  await pushGateway.unregister();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
  expect(await pushGateway.register()).not.toBe(token);
  expect(notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('a tap that launched the app gives back the notification that was shown, and is cleared', async () => {
  const notification = buildNotification('Off', { kind: 'cancellation', athleteId: null, resultId: null });
  await pushGateway.showNotification(notification);
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall!;
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request },
  } as Notifications.NotificationResponse);
  const listener = jest.fn();

  pushGateway.onMessage(listener);

  expect(listener.mock.calls).toEqual([[{ notification, wasTapped: true }]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
