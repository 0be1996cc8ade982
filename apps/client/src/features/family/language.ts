import type { Language } from '@iep/domain';
import { createObservable } from '@iep/sync';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useDraft, useDrafts } from '@/data';
import { ENGLISH } from './english';
import { SPANISH } from './spanish';

const KEY = 'family-language';

/** Held outside the account, since a parent chooses before signing in. */
const chosen = createObservable<Language | null>(null);
const useChosen = () => useSyncExternalStore(chosen.subscribe, chosen.get);

const deviceLanguage = (): Language =>
  /^es\b/.test(new Intl.DateTimeFormat().resolvedOptions().locale) ? 'es' : 'en';

export const chooseLanguage = (language: Language) => chosen.set(language);

export const useWords = () => ((useChosen() ?? deviceLanguage()) === 'es' ? SPANISH : ENGLISH);

/** Keeps a signed-in person's choice on the device. */
export function useKeptLanguage() {
  const drafts = useDrafts();
  const language = useChosen();
  const kept = useDraft<Language>(KEY);
  useLayoutEffect(() => {
    if (language) drafts.set(KEY, language);
  }, [drafts, language]);
  useLayoutEffect(() => {
    if (kept && !chosen.get()) chosen.set(kept);
  }, [kept]);
}
