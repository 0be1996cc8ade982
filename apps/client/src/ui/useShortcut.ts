import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { listenForShortcuts } from '@/platform/keyboard';
import { useIsVeiled } from './veil/Veil';

/** Listens only while its screen is in front, since screens further down the stack stay mounted. */
export function useShortcuts(
  actions: Partial<Record<string, () => unknown>>,
  enabled = true,
  appliesNow?: () => boolean,
): void {
  const isVeiled = useIsVeiled();
  const listening = useIsFocused() && enabled && !isVeiled;
  const actionOf = useEffectEvent((shortcut: string) =>
    appliesNow?.() === false ? undefined : actions[shortcut],
  );
  useEffect(
    () => (listening ? listenForShortcuts((shortcut) => actionOf(shortcut)) : undefined),
    [listening],
  );
}

export const useShortcut = (shortcut: string, run: () => void, enabled = true): void =>
  useShortcuts({ [shortcut]: run }, enabled);
