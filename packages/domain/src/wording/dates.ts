import { addDays, addMonths, isCalendarDate, type CalendarDate } from '../dates';
import { NUMBER, pattern } from './numbers';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})(?:[a-z]{0,6}(?:ry|ch|il|ust|ber)|e|y|t)?\\b\\.?`;
const DATE = `(?:${MONTH}(?: \\d{1,2}(?:st|nd|rd|th)?\\b)?(?:,? (?:of )?\\d{4})?|\\d{1,2}[/-]\\d{1,4}(?:[/-]\\d{2,4})?|20\\d\\d(?:-\\d\\d-\\d\\d)?)`;
const PERIOD =
  "(?:(?:the student['’]s|the|this|his|her|their|next|current|annual|school|academic|IEP|first|second|third|fourth|\\d[\\w/-]*|grading|marking|reporting|review) ){0,5}(?:IEP(?: (?:year|period|cycle|term|date|meeting|review))?|year|review(?: date)?|quarter|semester|trimester|grade|(?<=(?:grading|marking|reporting) )period)\\b";

/** The ways in which a goal says by when it is to be met. */
export const TIME_FRAME = pattern(
  [
    `\\b(?:by|before|(?:due|target) date:?|due:?) (?:(?:the )?end of )?(?:${DATE}|${PERIOD})`,
    `\\b(?:over|during) the (?:course|duration) of ${PERIOD}`,
    `(?:^|\\bwith)(?:in|over) (?:${NUMBER}|an?|the next(?: ${NUMBER})?) (?:\\w+ )?(?:weeks|months|years?)\\b`,
    `\\b(?:with)?in (?:${NUMBER} instructional weeks|(?:one|1) (?:\\w+ )?year)`,
  ].join('|'),
  'gi',
);

function dateIn(frame: string): CalendarDate | null {
  const named = MONTHS.indexOf(pattern(`\\b${MONTH}`).exec(frame)?.[0].slice(0, 3) ?? '') + 1;
  const numbers = [...(named ? [named] : []), ...(frame.match(/\d+/g) ?? []).map(Number)];
  const isMonthEnd = named > 0 && numbers.length === 2 && frame.includes('end of');
  if (isMonthEnd) numbers.splice(1, 0, 1);
  const [first = 0, second = 0, third = 0] = numbers;
  const [year, month, day] = first > 31 ? [first, second, third] : [third, first, second];
  const date = [year < 100 ? 2000 + year : year, month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  if (numbers.length !== 3 || !date.startsWith('20') || !isCalendarDate(date)) return null;
  return isMonthEnd ? addDays(addMonths(date, 1), -1) : date;
}

/** Only a whole date: "by May" and "by May 2027" name no day. */
export const dueDateIn = (text: string): CalendarDate | null =>
  (text.match(TIME_FRAME) ?? []).map(dateIn).find(Boolean) ?? null;
