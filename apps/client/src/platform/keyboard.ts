/** Phones have no keyboard shortcuts, and their screen readers place the focus themselves. */
export function listenForShortcuts(_actionOf: (shortcut: string) => (() => unknown) | undefined): () => void {
  return () => {};
}

export const keysOfChoice = (_press: () => void): object => ({});

export function bringIntoView(_element: unknown): void {}

export function takeIdleFocus(_element: unknown): void {}
