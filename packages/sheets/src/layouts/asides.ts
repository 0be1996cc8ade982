/** Columns that hold numbers or yes and no, and are neither goals nor scores. */
import { spelledAs } from '../cells/words';
import type { Contents } from './contents';

const PERSONAL =
  'dob|birth|birthday|birthdate|born|gender|sex|address|zip|phone|telephone|homeroom|enrollment';
const OTHER =
  'room|period|age|old|year|week|day|time|session|group|total|average|mean|email|id|pin|number|students|quarter|accommodations|bus|locker';
const FILLER =
  'students?|child|s|parents?|guardians?|mother|father|home|cell|mobile|work|emergency|contact|lunch|medicaid|school|class|date|code|status|size|start|end|of|in|the|a|an|this|your|what|which|how|many|is|was|were|make|up|makeup|provided|given|or|individual';

const hasWord = (words: string) => new RegExp(`\\b(?:${words})\\b`, 'i');
const [NAMES_PERSONAL, NAMES_OTHER] = [hasWord(PERSONAL), hasWord(OTHER)];
const ALL_WORDS = new RegExp(hasWord(`${PERSONAL}|${OTHER}|${FILLER}`), 'gi');
const HINT = /\((?:[mdy/. -]+|optional|required|years|y\/n)\)/i;
const LONGEST_ASIDE = 80;

/** A phone number, an ID or a birth date in digits. */
const LONG_NUMBER = /^\d{6,}$|^\d{3}[-. ]\d{3}[-. ]\d{4}$/;

/** A form's question about how long the session was. Beside a Date and a Score, it may be a behavior's length. */
export const isSessionLength = (heading: string): boolean => lengthOf(heading) !== undefined;
const lengthOf = spelledAs({
  minutes:
    'Duration (minutes), Duration (min), Duration (mins), Duration in minutes, Length (minutes), Length (min), Time (minutes), Time (min), Time in minutes, Time spent (minutes), Total minutes',
});

/** Every word must be an ordinary one, since “Dials home phone” and “Number ID” are goals. */
export function asideOf({ heading, samples }: Contents): 'roster' | 'other' | undefined {
  if (heading.length > LONGEST_ASIDE) return undefined;
  const words = heading.replace(HINT, '').replace(/\./g, '');
  const isOrdinary =
    !/\p{L}/u.test(words.replace(ALL_WORDS, '')) && !/^number id|^time in (?:class|group)/i.test(words);
  if (isOrdinary && NAMES_PERSONAL.test(words)) return 'roster';
  const isAside =
    (isOrdinary && NAMES_OTHER.test(words)) ||
    isSessionLength(heading) ||
    (samples.length > 0 && samples.every((text) => LONG_NUMBER.test(text)));
  return isAside ? 'other' : undefined;
}
