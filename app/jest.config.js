const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

const screensOn = (platform) => ({
  displayName: platform,
  rootDir: __dirname,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/screens/**/*.test.js?(x)'],
  setupFiles: ['<rootDir>/test-utils/jestSetup.js'],
  fakeTimers: { enableGlobally: true },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
});

const logic = {
  displayName: 'logic',
  rootDir: __dirname,
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__/logic', '<rootDir>/../contract'],
  testMatch: ['**/*.test.js'],
  transform: { '\\.jsx?$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
};

// React Native loads lazily, so with a cold cache the first test pays for transforming it.
module.exports = { projects: [screensOn('ios'), screensOn('android'), logic], testTimeout: 180_000 };
