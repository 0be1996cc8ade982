/** `shortcut` is a key such as `/`, which is ignored while typing, or `mod+b` for Ctrl or Command with B. */
export function listenForShortcut(shortcut: string, run: () => void): () => void {
  const onKeyDown = (event: KeyboardEvent) => {
    const withModifier = event.ctrlKey || event.metaKey;
    const pressed = (withModifier ? 'mod+' : '') + String(event.key).toLowerCase();
    if (pressed !== shortcut || event.altKey || event.repeat) return;
    const target = event.target instanceof Element ? event.target : null;
    if (target?.closest(withModifier ? '[aria-modal]' : '[aria-modal], input, textarea')) return;
    event.preventDefault();
    run();
  };
  // In the capture phase, because react-native-web's text inputs stop key events from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}

/** react-native-web presses only buttons on Space, but checkboxes and radios must answer it too. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});
