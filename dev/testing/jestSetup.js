require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync, configure } = require('@testing-library/react-native');

// Responses arrive over HTTP at any moment, so React schedules updates as it does on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
afterEach(cleanupAsync);

configure({ asyncUtilTimeout: 10_000 });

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
