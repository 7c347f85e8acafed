module.exports = {
  testTimeout: 60_000,
  projects: [
    '<rootDir>/__tests__/jest.config.js',
    {
      displayName: 'rules',
      transform: {},
      roots: ['<rootDir>/rules/test'],
    },
    {
      displayName: 'server',
      transform: {},
      roots: ['<rootDir>/server/test'],
    },
  ],
};
