// The rules and the server run as the ES modules that they are; the app has its own config.
export default {
  roots: ['rules', 'server'],
  testMatch: ['**/__tests__/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
