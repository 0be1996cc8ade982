import { findBrowser, NO_BROWSER } from './find-browser.js';
import { succeeds } from './run.js';

const inCi = !['', '0', 'false'].includes(process.env.CI ?? '');

const SUITES = [
  { name: 'packages and server', command: 'npx vitest run' },
  { name: 'iOS and Android presets', command: 'npx jest --config apps/client/jest.config.js' },
  {
    name: 'browser',
    command: 'node scripts/build-website.js && npx playwright test',
    skippedBecause: findBrowser() ? null : NO_BROWSER,
  },
];

const outcomes = SUITES.map(({ name, command, skippedBecause }) => {
  if (skippedBecause) return { ok: !inCi, line: `skipped  ${name}: ${skippedBecause}` };
  const ok = succeeds(command);
  return { ok, line: `${ok ? 'passed ' : 'FAILED '}  ${name}` };
});

console.log(['', ...outcomes.map(({ line }) => line)].join('\n'));
process.exitCode = outcomes.every(({ ok }) => ok) ? 0 : 1;
