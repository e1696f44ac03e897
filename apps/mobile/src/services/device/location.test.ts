import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

test('a watch reports latitude and longitude only', () => {
  watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const listener = jest.fn();
  location.watchPosition(listener);

  watchPositionAsync.mock.lastCall![1]({
    coords: { latitude: 51, longitude: -1, speed: 3 },
  } as Location.LocationObject);

  expect(listener).toHaveBeenCalledWith({ lat: 51, lng: -1 });
});

test('a watch that is stopped before it has started is still removed', async () => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValue(subscription);

  location.watchPosition(jest.fn())();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
