import { defineConfig } from '@playwright/test';
import { findBrowser, NO_BROWSER } from './scripts/find-browser.js';

const executablePath = findBrowser();
if (!executablePath) throw new Error(NO_BROWSER);

export default defineConfig({
  testDir: 'e2e/browser',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, viewport: { width: 390, height: 844 }, launchOptions: { executablePath } },
});
