import { Redirect, useRouter } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { useEntitlement } from '@/data';
import { paths } from './paths';

/** Wraps an action that creates, edits or deletes, so that it opens the paywall for a lapsed user. */
export function usePaywall() {
  const router = useRouter();
  const lapsed = useEntitlement() === 'lapsed';
  return (action: () => void) => (lapsed ? () => router.push(paths.subscription) : action);
}

/** The same for a whole screen. One that is already open stays open, so that nothing typed is lost. */
export function behindPaywall(WritingScreen: ComponentType) {
  return function BehindPaywall() {
    const [lapsed] = useState(useEntitlement() === 'lapsed');
    return lapsed ? <Redirect href={paths.subscription} /> : <WritingScreen />;
  };
}
