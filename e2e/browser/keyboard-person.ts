import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { faintLines } from './access-measures';

const MOST_STOPS = 80;

/** Runs in the page. Says what is wrong with how the focus shows, if anything. */
function focusProblem() {
  const focused = document.activeElement;
  // Past the last control, the focus is in the browser's own bars.
  if (focused === document.body) return null;
  const name = focused.ariaLabel ?? focused.textContent.slice(0, 50);
  const ringed = focused.matches('input, textarea') ? focused.parentElement : focused;
  const { outlineStyle, outlineWidth } = getComputedStyle(ringed);
  if (outlineStyle === 'none' || parseFloat(outlineWidth) < 2) return `No ring around ${name}`;
  const { left, top, width, height } = focused.getBoundingClientRect();
  const isInView = [0.05, 0.25, 0.5, 0.75, 0.95].some((share) =>
    // A toast may lie over it, since Escape takes that away.
    focused.contains(
      document
        .elementsFromPoint(left + width / 2, top + height * share)
        .find((each) => !each.closest('main > [role=status]')) ?? null,
    ),
  );
  return isInView ? null : `${name} is out of view`;
}

/** The same person with no mouse. Every stop on the way must show the focus, and a pointer's event is a fault. */
export async function byKeyboard(person, faults) {
  const { page } = person;
  const { keyboard } = page;
  await page.exposeFunction('notePointer', (type) => faults.push(type));
  await page.evaluate(() => {
    for (const type of ['pointerdown', 'pointermove', 'wheel'])
      addEventListener(type, () => window.notePointer(type), true);
  });

  async function reach(target) {
    await expect(target).toBeVisible();
    for (let stops = 0; stops < MOST_STOPS; stops++) {
      const key = await target.evaluate((element) => {
        const focused = document.activeElement;
        if (element === focused) return null;
        if (element.closest('[role=radiogroup]')?.contains(focused)) return 'ArrowRight';
        const isBehind = focused.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_PRECEDING;
        return isBehind ? 'Shift+Tab' : 'Tab';
      });
      if (!key) return;
      await keyboard.press(key);
      await expect.poll(() => page.evaluate(focusProblem), { intervals: [20] }).toBeNull();
      expect(await page.evaluate(faintLines)).toEqual([]);
    }
    throw new Error(`The keyboard never reached ${target}`);
  }

  async function press(name) {
    const control = person.control(name);
    await reach(control);
    await keyboard.press(/radio|checkbox/.test(await control.getAttribute('role')) ? 'Space' : 'Enter');
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })));
  }

  return {
    ...person,
    reach,
    press,
    async type(label, typed) {
      await reach(person.input(label));
      await keyboard.press('ControlOrMeta+a');
      await keyboard.type(typed);
    },
    async chooseDate(label, date) {
      const [year, month, day] = date.split('-');
      await reach(person.input(label));
      await keyboard.type(month + day + year);
      await expect(person.input(label)).toHaveValue(date);
    },
    async download(button) {
      const [file] = await Promise.all([page.waitForEvent('download'), press(button)]);
      return readFile(await file.path());
    },
  };
}
