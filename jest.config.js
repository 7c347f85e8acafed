// These run as ES modules. The app's tests need Babel: __tests__/jest.config.js.
module.exports = {
  testTimeout: 60_000,
  // More would not fit in a default PostgreSQL's 100 connections.
  maxWorkers: 3,
  projects: [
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
