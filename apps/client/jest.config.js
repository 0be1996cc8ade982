// eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo apps are CommonJS packages.
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// Packages that ship only ES modules, which Jest must compile.
const ES_MODULES = 'lucide-react-native|d3-|internmap';

// `renderRouter` turns on fake timers, which would time out requests before the real server could answer.
const CLOCK = [
  ...['Date', 'hrtime', 'performance', 'nextTick', 'queueMicrotask'],
  ...['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
  ...['AnimationFrame', 'IdleCallback'].flatMap((timer) => [`request${timer}`, `cancel${timer}`]),
];

// Watch plugins belong to a whole run, not to one of its projects.
const project = ({ watchPlugins, maxWorkers, passWithNoTests, ...preset }) => ({
  ...preset,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  testEnvironment: '<rootDir>/test/testing/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/testing/set-up.ts'],
  fakeTimers: { doNotFake: CLOCK },
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ES_MODULES}|`)),
    '/test/testing/.*\\.mjs$',
  ],
  moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  globalSetup: '<rootDir>/test/testing/start-server.mjs',
  globalTeardown: '<rootDir>/test/testing/stop-server.mjs',
  testTimeout: 120_000,
};
