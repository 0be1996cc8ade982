/** Gets back what a person typed, from what a spreadsheet made of it. */
import type { Ask } from '../findings';
import type { Cell } from '../interpretation';
import { quote, refuse } from '../problems';
import { looksLikeDate, numbersTypedAs } from './dates';
import { tallyIn } from './marks';
import { meansNothing } from './words';

/** "7 of 10" for a cell that says 10-Jul, or null to leave it out. Any other text is given back as it is. */
export function fractionInDate(cell: Cell, ask: Ask): string | null {
  if (!looksLikeDate(cell.text)) return cell.text;
  const message = 'This is a date, which a spreadsheet makes of a score like 7/10. Retype it like “7 of 10”.';
  const fraction = numbersTypedAs(cell.text)?.join(' of ') ?? refuse(cell, message);
  const answer = ask(cell, {
    topic: 'dates',
    text: `A spreadsheet turns a score like 7/10 into a date. Was ${quote(cell.text)} typed as ${fraction}?`,
    message,
    options: { scores: 'Yes, read such dates as scores', none: 'No, leave them out' },
  });
  return answer === 'scores' ? fraction : null;
}

const WHOLE_MINUTES = /^(\d{1,3}):([0-5]\d)(?::00 ?([ap]m)?| ?([ap]m))$/i;

function clockIn(text: string) {
  const [, hours, minutes, afterSeconds, half = afterSeconds] =
    WHOLE_MINUTES.exec(text.replace(/\s/g, ' ')) ?? [];
  if (!hours) return null;
  const first = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return { first, second: Number(minutes), isSuspect: Boolean(half) || first > 0 };
}

/** `marks` are the tab's other scores, which say how to take this one. Null is no score. */
export function retyper(marks: string[], ask: Ask): (cell: Cell) => string | null {
  const hasSuspectClock = marks.some((text) => clockIn(text)?.isSuspect);
  const tallyLengths = new Set(
    marks.map(tallyIn).flatMap((tally) => (tally?.includes('+') ? tally.length : [])),
  );

  function dashesIn(cell: Cell): string | null {
    const length = tallyIn(cell.text)?.length ?? 0;
    if (length > 2 && tallyLengths.has(length)) return cell.text;
    if (length === 0 || !(length === 1 ? tallyLengths.has(1) : tallyLengths.size > 0)) return null;
    const answer = ask(cell, {
      topic: 'dashes',
      text: `Among scores like ++-+-, what does ${quote(cell.text)} mean?`,
      message: `This could be no score or 0 of ${length}. Write “N/A” or “0 of ${length}”.`,
      options: { incorrect: 'Every trial was incorrect', none: 'There is no score' },
    });
    return answer === 'incorrect' ? cell.text : null;
  }

  return (cell) => {
    // A formula for a percentage gives this until its row is filled in.
    if (cell.text === '#DIV/0!') return null;
    if (meansNothing(cell.text)) return dashesIn(cell);
    const clock = hasSuspectClock && clockIn(cell.text);
    if (!clock) return fractionInDate(cell, ask);
    const { first, second } = clock;
    const options = { minutes: `${first} min ${second} sec`, hours: `${first} hr ${second} min` };
    return options[
      ask(cell, {
        topic: 'clock',
        text: `A spreadsheet takes 2:30 for hours and minutes. How long is ${quote(cell.text)}?`,
        message: `A spreadsheet makes this of minutes and seconds too. Retype it like “${options.minutes}” or “${options.hours}”.`,
        options,
      })
    ];
  };
}
