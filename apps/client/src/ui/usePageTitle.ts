import { useEffect } from 'react';
import { namePage } from '@/platform/page';

/** Names the browser's tab. Its history outlasts a sign-out, so a title never names a student. */
export function usePageTitle(title: string | undefined): void {
  useEffect(() => (title ? namePage(title) : undefined), [title]);
}
