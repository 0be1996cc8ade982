import { spelledAs } from '../cells/words';
import { columnOf } from '../columns';

const MOST_LABEL_WORDS = 4;
const LONGEST_LABEL = 40;
const GAP = /(?:\s\s|[\n\t|;])\s*(?=[^\n\t|;]*$)(?!.*\s\s)/;

const otherLabel = spelledAs({
  other:
    'DOB, Date of birth, Birth date, Birthday, Teacher, Case manager, Classroom teacher, Homeroom teacher, Gen ed teacher, School year, IEP date, Room number',
});
const isKnown = (label: string) => Boolean(columnOf(label) ?? otherLabel(label));

/** Where the label starts in the text between two colons, or -1 if the second colon is part of the value. */
function labelStart(between: string, isInWording: boolean): number {
  const from = Math.max(0, between.length - LONGEST_LABEL);
  const tail = between.slice(from);
  if (!/[\p{L}#.]$/u.test(tail)) return -1;
  const gap = GAP.exec(tail);
  const afterGap = gap ? gap.index + gap[0].length : -1;
  if (isInWording) return gap && isKnown(tail.slice(afterGap)) ? from + afterGap : -1;
  if (gap && from + gap.index > 0) return from + afterGap;
  const starts = [...tail.matchAll(/\s(?=\S)/g)].map(({ index }) => index + 1).slice(-MOST_LABEL_WORDS);
  const start = starts.find((at) => isKnown(tail.slice(at))) ?? starts.at(-1);
  return start === undefined ? -1 : from + start;
}

/** “Name: Sam Kim DOB: 3/4/2018” as each of its labels with its value. */
export function splitAtLabels(text: string): string[] {
  const [first = '', ...rest] = text.split(':');
  const facts: string[] = [];
  let [label, value] = [first, ''];
  rest.forEach((between, at) => {
    const column = columnOf(label);
    const isInWording = column === 'goal' || column === 'objective' || column === 'goalTitle';
    const start = at === rest.length - 1 ? -1 : labelStart(between, isInWording);
    if (start < 0) value += `:${between}`;
    else {
      facts.push(
        `${label}${value}:${between
          .slice(0, start)
          .trimEnd()
          .replace(/ ?[,;|–—-]$/, '')}`,
      );
      [label, value] = [between.slice(start), ''];
    }
  });
  return [...facts, label + value];
}
