const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// Packages that ship only ES modules, which Jest must compile.
const ES_MODULES =
  'lucide-react-native|pdfkit|fontkit|linebreak|restructure|unicode-|png-js|fflate|dfa|brotli|@noble|@exodus';

// `renderRouter` turns on fake timers, which would time out requests before the real server could answer.
const CLOCK = [
  ...['Date', 'hrtime', 'performance', 'nextTick', 'queueMicrotask'],
  ...['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
  ...['AnimationFrame', 'IdleCallback'].flatMap((timer) => [`request${timer}`, `cancel${timer}`]),
];

const SCRIPTS = '\\.[jt]sx?$';

// Metro runs the `import()` that loads the PDF library; Jest needs it turned into `require`.
function compilerOf({
  transform: {
    [SCRIPTS]: [compiler, options],
  },
}) {
  return [compiler, { ...options, plugins: [require.resolve('@babel/plugin-transform-dynamic-import')] }];
}

// Watch plugins belong to a whole run, not to one of its projects.
const project = ({ watchPlugins, maxWorkers, passWithNoTests, ...preset }) => ({
  ...preset,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/*.test.tsx'],
  testEnvironment: '<rootDir>/test/testing/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/test/testing/set-up.ts'],
  fakeTimers: { doNotFake: CLOCK },
  transform: { ...preset.transform, [SCRIPTS]: compilerOf(preset), '\\.mjs$': compilerOf(preset) },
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
