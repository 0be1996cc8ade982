// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo apps are CommonJS packages.
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// Watch plugins belong to a whole run, not to one of its projects.
const project = ({ watchPlugins, maxWorkers, passWithNoTests, ...preset }) => ({
  ...preset,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  testEnvironment: '<rootDir>/test/testing/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/testing/set-up.ts'],
  moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  globalSetup: '<rootDir>/test/testing/start-server.mjs',
  globalTeardown: '<rootDir>/test/testing/stop-server.mjs',
  testTimeout: 120_000,
};
