/** Every fixed word of a progress report and its charts. The service log and the link sheet are in English only. */
import type { Language } from '@iep/domain';
import { ENGLISH, type Words } from './en';
import { SPANISH } from './es';

export type { Words };

const WORDS: Record<Language, Words> = { en: ENGLISH, es: SPANISH };

export const wordsIn = (language: Language): Words => WORDS[language];
