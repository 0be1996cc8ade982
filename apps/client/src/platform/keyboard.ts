/** Phones have no keyboard shortcuts. */
export function listenForShortcut(_shortcut: string, _run: () => void): () => void {
  return () => {};
}

export const pressOnSpace = (_press: () => void): object => ({});
