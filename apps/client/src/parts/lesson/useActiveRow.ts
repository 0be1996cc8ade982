import { useState } from 'react';
import { useShortcuts } from '@/ui/useShortcut';

/** Which of several rows the keyboard records for. The arrow keys move it, and so does using a row. */
export function useActiveRow<Key>(keys: Key[], enabled = true) {
  const [chosen, setActive] = useState<Key>();
  const place = Math.max(0, keys.indexOf(chosen as Key));
  const move = (by: number) => () => setActive(keys.at((place + by) % keys.length));
  useShortcuts({ arrowdown: move(1), arrowup: move(-1) }, enabled && keys.length > 1);
  return [keys[place], setActive] as const;
}
