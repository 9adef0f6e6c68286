require('@shopify/flash-list/jestSetup');
require('expo-router/testing-library');

// expo-router's testing library replaces Reanimated with a mock that lacks hooks the app uses.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
