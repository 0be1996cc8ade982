import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { listenForShortcut } from '@/platform/keyboard';

/** Listens only while its screen is in front, since screens further down the stack stay mounted. */
export function useShortcut(shortcut: string, run: () => void, enabled = true): void {
  const listening = useIsFocused() && enabled;
  const onShortcut = useEffectEvent(run);
  useEffect(
    () => (listening ? listenForShortcut(shortcut, () => onShortcut()) : undefined),
    [shortcut, listening],
  );
}
