import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// jest-expo replaces the native half of Expo's modules. These packages need their own replacements.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

// Metro implements require.context. Jest gives each module its own require, all with one prototype.
const requirePrototype = Object.getPrototypeOf(require);
beforeAll(() => void (requirePrototype.context = () => getMockContext('./src/app')));
afterAll(() => void delete requirePrototype.context);

test('the production entry starts with the device services and shows Welcome', async () => {
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const App = getRootComponent();

  render(<App />);

  expect(await screen.findByLabelText('Athlete number')).toBeOnTheScreen();
});
