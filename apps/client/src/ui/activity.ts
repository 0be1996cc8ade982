const listeners = new Set<() => void>();

/** For controls to call when they are used. Typing on a phone, and a screen reader's press, touch nothing. */
export function noteActivity(): void {
  for (const listener of listeners) listener();
}

export function watchActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
