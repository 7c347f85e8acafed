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
  testTimeout: 60_000,
  testMatch: ['<rootDir>/__tests__/**/*.test.js?(x)'],
  setupFiles: ['<rootDir>/__tests__/support/setup.js'],
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
