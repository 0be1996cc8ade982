const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DIGIT = SMALL.slice(1, 10).join('|');
const UNDER_100 = `(?:(?:${TENS.join('|')})(?:[ -](?:${DIGIT}))?|${SMALL.join('|')})\\b`;

/** Pattern source for a number in digits or, below a thousand, in words. */
export const NUMBER = `(?:\\d{1,7}(?:,\\d{3}){0,2}(?:\\.\\d{1,6})?|(?:${DIGIT})[ -]hundred(?: (?:and )?${UNDER_100})?|${UNDER_100})`;

export function readNumber(written: string): number {
  if (/^\d/.test(written)) return Number(written.replaceAll(',', ''));
  return written
    .toLowerCase()
    .split(/[ -]/)
    .reduce((total, word) => {
      if (word === 'hundred') return 100 * total;
      return total + (TENS.includes(word) ? 20 + 10 * TENS.indexOf(word) : Math.max(0, SMALL.indexOf(word)));
    }, 0);
}

export const pattern = (source: string, flags = 'i') => new RegExp(source, flags);
