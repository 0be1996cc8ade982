/** Returns the last value again while the new one is alike, so that `useSyncExternalStore` redraws nothing. */
export function steadyReader<Value>(read: () => Value, areAlike: (last: Value, next: Value) => boolean) {
  let last = read();
  return (): Value => {
    const next = read();
    if (next !== last && !areAlike(last, next)) last = next;
    return last;
  };
}
