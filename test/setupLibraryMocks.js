/* global jest */

// Each library's own Jest mock. The app's modules are never mocked.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const mock = require('react-native-reanimated/mock');
  const createSharedValue = mock.useSharedValue;
  return {
    ...mock,
    // The mock omits these two, and returns a new shared value on each render.
    useReducedMotion: () => false,
    LayoutAnimationConfig: ({ children }) => children,
    useSharedValue: value => useState(() => createSharedValue(value))[0],
  };
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// A sheet shows its children for as long as it is mounted. The mock renders
// them in place, and the library in a portal above the screens.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  return {
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    BottomSheetModal: Portal,
    BottomSheetModalProvider: PortalProvider,
  };
});
