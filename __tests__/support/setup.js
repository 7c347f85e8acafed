import 'react-native-gesture-handler/jestSetup';

// The real provider draws nothing until native code has measured the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
