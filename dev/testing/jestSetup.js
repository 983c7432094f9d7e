require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
const { configure } = require('@testing-library/react-native');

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
