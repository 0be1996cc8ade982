import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { ACCOUNT_HEADER } from '@iep/domain';
import { pdfRuns, pdfText } from '@iep/report/testing';
import { expect, type Page } from '@playwright/test';
import type { Person } from '../journeys/person';

const PRESSABLE = ['button', 'link', 'radio', 'checkbox'] as const;

export function browserPerson(page: Page, server, email = `${randomUUID()}@school.example`) {
  // Screens further down the stack stay in the page, hidden.
  const shown = (locator) => locator.filter({ visible: true });
  const text = (words) => shown(page.getByText(words, { exact: true }));
  const input = (label) =>
    shown(page.getByLabel(label, { exact: true })).and(page.locator('input, textarea'));
  const control = (name) =>
    PRESSABLE.map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((all, each) => all.or(each))
      // An open dialog comes last, and covers the rest.
      .last();

  async function press(name) {
    // Looks again if the control that it found belonged to a screen that was just leaving.
    await expect(() => control(name).hover({ timeout: 3000 })).toPass({ timeout: 30_000, intervals: [0] });
    await control(name).click();
    // Lets the app answer, unless the press reloads the page.
    await page
      .evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 2000 })))
      .catch(() => {});
  }

  async function download(button) {
    const [file] = await Promise.all([page.waitForEvent('download'), press(button)]);
    return readFile(await file.path());
  }

  let accountId = '';
  page
    .context()
    .on('request', (request) => (accountId = request.headers()[ACCOUNT_HEADER.toLowerCase()] ?? accountId));
  /** Calls the API with this browser's sign-in, as another tab would. */
  async function api(method, path, data?) {
    const reply = await page.request.fetch(`/api${path}`, {
      method,
      data,
      headers: { [ACCOUNT_HEADER]: accountId },
    });
    await expect(reply).toBeOK();
    return reply.json();
  }

  const person: Person = {
    email,
    emailedCode: () => server.codeFor(email),
    lastEmail: () => server.mailFor(email),
    openApp: async () => void (await page.goto('/')),
    setOnline: (online) => page.context().setOffline(!online),
    press,
    async stateOf(name) {
      if ((await control(name).count()) === 0) return 'absent';
      return (await control(name).isDisabled()) ? 'disabled' : 'enabled';
    },
    type: (label, typed) => input(label).fill(typed),
    chooseDate: (label, date) => input(label).fill(date),
    see: (words) => expect(text(words).first()).toBeVisible(),
    notSee: (words) => expect(text(words)).toHaveCount(0),
    styleOf: (words) =>
      text(words)
        .first()
        .evaluate((element) => {
          const { fontWeight, fontStyle } = getComputedStyle(element);
          return { bold: Number(fontWeight) >= 700, italic: fontStyle === 'italic' };
        }),
    field: (label) =>
      input(label).evaluate((element) => ({
        value: element.value,
        message: document.getElementById(element.getAttribute('aria-describedby'))?.textContent ?? '',
      })),
    async readPdf() {
      await expect(control('Save PDF')).toBeVisible();
      const viewer = shown(page.getByTestId('pdf-pages'));
      await expect(viewer.locator('canvas').first()).toBeVisible();
      await expect(viewer).toContainText('IEP progress report');
      const bytes = await download('Save PDF');
      return { text: await pdfText(bytes), runs: await pdfRuns(bytes) };
    },
  };
  /** Stops the page's date at this time. The first call also restarts its other clocks, so the page is reloaded. */
  let isClockSet = false;
  async function setClock(time) {
    await page.clock.setFixedTime(time);
    if (!isClockSet) await page.reload();
    isClockSet = true;
  }
  return { ...person, page, api, input, control, download, setClock };
}
