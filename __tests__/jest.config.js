const untranspiled = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@noble',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  displayName: 'app',
  rootDir: '..',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.jsx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
