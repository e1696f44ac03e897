// Screens show dates and times in the device's time zone.
process.env.TZ = 'Europe/London';

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@shopify/flash-list',
  'victory',
  'lucide-react-native',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    // Metro uses this entry too. In the CommonJS build, worklets capture the whole react-native module.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    // Also Metro's entry. In the CommonJS build, Babel does not recognise the gesture callbacks as worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    // expo-router's test library installs this mock, which breaks the bottom sheet.
    '^react-native-reanimated/mock$': '<rootDir>/test/actual-reanimated.ts',
  },
  // The first test of a file loads every route, which is slow on a cold transform cache.
  testTimeout: 600_000,
};
