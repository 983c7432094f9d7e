require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync, configure } = require('@testing-library/react-native');
const { Dimensions } = require('react-native');

// Responses arrive over HTTP at any moment, so React schedules updates as it does on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
afterEach(cleanupAsync);

configure({ asyncUtilTimeout: 10_000 });

// The preset's window is 750 wide with a fontScale of 2, which selects the layouts for large text.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('./bottomSheetMock'),
}));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('expo-linear-gradient', () => ({
  LinearGradient: require('react-native').View,
}));
