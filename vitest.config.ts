import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'apps/server/src/**/*.test.ts';
const NEED_NO_DATABASE = 'apps/server/src/{commands/report,demo/caseload,demo/stories/}*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Tests are refused on purpose, and the server logs each refusal.
    onConsoleLog: (line) => !line.startsWith('{"event":'),
    // Apart, so that Postgres starts only when a test that uses it is run.
    projects: [
      {
        extends: true,
        test: { name: 'plain', include: ['packages/*/src/**/*.test.ts', 'docs/*.test.ts', NEED_NO_DATABASE] },
      },
      { extends: true, test: { name: 'sim', include: ['sim/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: [SERVER_TESTS],
          exclude: [NEED_NO_DATABASE],
          globalSetup: 'apps/server/src/testing/global-setup.ts',
        },
      },
    ],
  },
});
