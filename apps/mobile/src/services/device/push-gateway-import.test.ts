import { Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

// Some releases of expo-notifications throw on import there, which stops the whole app.
test('the gateway can be imported in Expo Go on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.replaceProperty(jest.requireMock('expo-modules-core').Platform, 'OS', 'android');
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  jest.requireActual('./push-gateway');

  expect(warn).toHaveBeenCalledWith(expect.stringContaining('Local notifications remain available'));
});
