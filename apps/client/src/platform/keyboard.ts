/** Phones have no keyboard shortcuts, and their screen readers place the focus themselves. */
export function listenForShortcut(_shortcut: string, _run: () => void): () => void {
  return () => {};
}

export const keysOfChoice = (_press: () => void): object => ({});

export function takeIdleFocus(_element: unknown): void {}
