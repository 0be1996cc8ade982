/** A modifier works anywhere, Enter only in a one-line box, and any other key only outside of boxes. */
function appliesAt(shortcut: string, target: Element): boolean {
  if (target.closest('[aria-modal]')) return false;
  if (shortcut.startsWith('mod+')) return true;
  if (shortcut.startsWith('arrow') && target.matches('[role=radio]')) return false;
  return shortcut === 'enter' ? target.matches('input:not([type=date])') : !target.matches('input, textarea');
}

/** A shortcut is a key such as `/` or `enter`, or `mod+b` for Ctrl or Command with B. */
export function listenForShortcuts(actionOf: (shortcut: string) => (() => unknown) | undefined): () => void {
  const onKeyDown = (event: KeyboardEvent) => {
    const shortcut = (event.ctrlKey || event.metaKey ? 'mod+' : '') + String(event.key).toLowerCase();
    const run = actionOf(shortcut);
    if (!run || event.altKey || event.repeat || event.isComposing) return;
    if (!(event.target instanceof Element) || !appliesAt(shortcut, event.target)) return;
    event.preventDefault();
    run();
  };
  // In the capture phase, because react-native-web's text inputs stop key events from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}

const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** react-native-web gives checkboxes and radios neither Space nor the arrow keys. */
export const keysOfChoice = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    const step = ARROW_STEPS[event.key];
    const choice = event.target as HTMLElement;
    const group = [
      ...(choice.closest('[role=radiogroup]')?.querySelectorAll<HTMLElement>('[role=radio]') ?? []),
    ];
    if (event.key === ' ') press();
    else if (step && group.length > 0) group.at((group.indexOf(choice) + step) % group.length)?.focus();
    else return;
    event.preventDefault();
  },
});

export function bringIntoView(element: unknown): void {
  if (!(element instanceof HTMLElement)) return;
  // After a dialog that is closing has handed the focus back, which scrolls too.
  requestAnimationFrame(() =>
    element.scrollIntoView({ block: element.offsetHeight > innerHeight / 2 ? 'start' : 'nearest' }),
  );
}

/** The link that opened a screen is hidden with the screen before, which would drop the focus to the page. */
export function takeIdleFocus(element: unknown): void {
  const active = document.activeElement;
  const isIdle = active === document.body || active?.getClientRects().length === 0;
  if (isIdle && element instanceof HTMLElement) element.focus({ preventScroll: true });
}
