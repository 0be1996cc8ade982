import { createContext, use } from 'react';
import { useShortcuts } from '@/ui/useShortcut';

/** The card around a control. Its value never changes, so moving between cards redraws no control. */
export const CardContext = createContext<{ isActive(): boolean; noteTap(): void } | null>(null);

/** Keys that work while the keyboard records for the card around them. */
export function useCardKeys(actions: Parameters<typeof useShortcuts>[0], enabled = true): void {
  const card = use(CardContext);
  useShortcuts(actions, enabled, card?.isActive);
}
