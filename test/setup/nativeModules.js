// The Jest mocks that each library publishes for its native code.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// react-native-maps publishes no mock. These let its real components render.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
const { UIManager } = require('react-native');
const { hasViewManagerConfig } = UIManager;
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || hasViewManagerConfig(name);

// expo-router's testing library installs this mock, which lacks one hook that the app uses.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
