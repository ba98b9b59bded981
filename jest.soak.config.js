const { projects } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'soak',
  testMatch: ['<rootDir>/test/faults/*.test.ts'],
  globals: { PROPERTY_RUN_COUNT: 10_000 },
  testTimeout: 30 * 60_000,
};
