/** Draws the phone apps' and the website's icons from the mark in apps/client/public/icon.svg. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findBrowser } from './find-browser.js';
import { ROOT } from './run.js';

const CLIENT = join(ROOT, 'apps/client');
const [MARK] = /<path [^>]+>/.exec(readFileSync(join(CLIENT, 'public/icon.svg'), 'utf8'));
const [TEAL, MINT] = ['#0b6b6b', '#6fd0c8'];

/** `scale` shrinks the mark into the part that no mask cuts: a circle of 61% on Android, and 80% on the web. */
const ICONS = {
  'assets/icon.png': { size: 1024, ground: TEAL },
  'assets/icon-dark.png': { size: 1024, ink: MINT },
  'assets/icon-tinted.png': { size: 1024, ground: '#000' },
  'assets/icon-foreground.png': { size: 1024, scale: 0.6 },
  // Android shows a circle of 192 dp, which the corners of a 120 dp square stay inside.
  'assets/splash.png': { size: 512, ground: TEAL, corner: 9 },
  'assets/splash-dark.png': { size: 512, ground: MINT, ink: '#062a2a', corner: 9 },
  'public/apple-touch-icon.png': { size: 180, ground: TEAL },
  'public/icon-192.png': { size: 192, ground: TEAL, corner: 9 },
  'public/icon-512.png': { size: 512, ground: TEAL, corner: 9 },
  'public/icon-maskable.png': { size: 512, ground: TEAL, scale: 0.8 },
};

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage();
for (const [file, { size, ground = 'none', ink = '#fff', corner = 0, scale = 1 }] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 36 36" style="display: block">
    <rect width="36" height="36" rx="${corner}" fill="${ground}" />
    <g fill="none" stroke="${ink}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"
      transform="scale(${scale})" transform-origin="18 18">${MARK}</g></svg>`);
  await page.screenshot({ path: join(CLIENT, file), omitBackground: ground === 'none' || corner > 0 });
}
await browser.close();
