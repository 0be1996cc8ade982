const isShown = (element: unknown): element is HTMLElement =>
  element instanceof HTMLElement && element.getClientRects().length > 0;

const isInDialog = (element: Element | null) => Boolean(element?.closest('[aria-modal]'));

/** Moves to the control that was last used on a screen, or else to its heading. With no frame, the screen in front. */
export function focusScreen(frame: unknown = document.querySelector('main'), lastUsed?: unknown): void {
  const active = document.activeElement;
  if (!(frame instanceof HTMLElement) || isInDialog(active)) return;
  if (frame.contains(active) && isShown(active)) return;
  // A text box would bring a tablet's keyboard up.
  if (isShown(lastUsed) && !lastUsed.matches('input, textarea'))
    return lastUsed.focus({ preventScroll: true });
  const heading = [...frame.querySelectorAll('h1')].find(isShown);
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}

let behindDialogs: Element | null = null;

/**
 * For a dialog that is about to open, and returns the way back. react-native-web looks only once a field inside
 * has taken the focus, and loses its place when a menu leads on to a dialog.
 */
export function rememberFocus(): () => void {
  const opener = document.activeElement;
  if (!isInDialog(opener)) behindDialogs = opener;
  return () =>
    queueMicrotask(() => {
      if (document.activeElement !== document.body) return;
      focusScreen(undefined, [opener, behindDialogs].find(isShown));
    });
}

/** react-native-web's focus trap would stop on the backdrop, and gives its two ends a role that nothing focusable may have. */
export function tidyDialog(backdrop: unknown): void {
  if (!(backdrop instanceof HTMLElement)) return;
  backdrop.removeAttribute('tabindex');
  for (const end of document.querySelectorAll('[role=none][tabindex]')) end.removeAttribute('role');
}
