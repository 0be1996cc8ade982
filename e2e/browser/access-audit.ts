import { expect } from '@playwright/test';
import { faintLines, layoutFindings, widenSpacing } from './access-measures';
import { axeFindings } from './axe';
import { LAPTOP } from './fixtures';

const PHONE = { width: 360, height: 640 };
/** 1366 × 768 at 200%. */
export const ZOOMED = { width: 683, height: 384 };
/** 1280 × 1024 at 400%. */
const NARROWEST = { width: 320, height: 256 };

const settle = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() =>
          requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 })),
        ),
      ),
  );

/** Checks what is on screen in every size and theme. `shows` is text that proves it to be the right thing. */
export async function audit(person, name: string, shows: string | RegExp) {
  const { page } = person;
  const findings = [];
  const note = (look, found) => findings.push(...new Set(found.map((each) => `${look}: ${each}`)));
  async function resize(viewport) {
    await page.setViewportSize(viewport);
    await settle(page);
    await person.see(shows);
  }

  await person.see(shows);
  for (const [size, viewport] of Object.entries({ laptop: LAPTOP, phone: PHONE })) {
    await resize(viewport);
    for (const colorScheme of size === 'laptop' ? ['light', 'dark'] : ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      note(`${size}, ${colorScheme}`, [...(await axeFindings(page)), ...(await page.evaluate(faintLines))]);
    }
  }
  await page.evaluate(widenSpacing, true);
  await settle(page);
  note('wide spacing', await page.evaluate(layoutFindings));
  await page.evaluate(widenSpacing, false);
  for (const [size, viewport] of Object.entries({ '320 px': NARROWEST, '200%': ZOOMED })) {
    await resize(viewport);
    note(size, await page.evaluate(layoutFindings));
  }
  expect.soft(findings, name).toEqual([]);
  expect.soft(await page.locator('h1:visible').count(), `${name}: headings of level 1`).toBe(1);
  await page.setViewportSize(LAPTOP);
}
