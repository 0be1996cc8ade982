const SINGLE_KEYS_OFF = 'single-keys-off';

export const areSingleKeysAllowed = (): boolean => !localStorage.getItem(SINGLE_KEYS_OFF);

export const allowSingleKeys = (allowed: boolean): void =>
  allowed ? localStorage.removeItem(SINGLE_KEYS_OFF) : localStorage.setItem(SINGLE_KEYS_OFF, 'yes');

let wasKeyLast = false;
for (const type of ['keydown', 'pointerdown'])
  addEventListener(type, () => (wasKeyLast = type === 'keydown'), { capture: true, passive: true });

/** Whether the person steps from control to control, and so takes longer to reach one. */
export const isStepping = async (): Promise<boolean> => wasKeyLast;

/** Escape and modifiers work anywhere, Enter only in a one-line box, and any other key only outside of boxes. */
function appliesAt(shortcut: string, target: Element): boolean {
  if (target.closest('[aria-modal]')) return false;
  // A box has an undo of its own.
  if (shortcut === 'escape' || (shortcut.startsWith('mod+') && shortcut !== 'mod+z')) return true;
  if (shortcut.length === 1 && !areSingleKeysAllowed()) return false;
  if (shortcut.startsWith('arrow') && target.matches('[role=radio], [role=slider]')) return false;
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
