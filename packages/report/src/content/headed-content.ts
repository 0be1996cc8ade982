import type { Letterhead } from '../letterhead';
import { wordsIn, type Words } from '../words';
import { bold, heading, joined, paragraph, plain, type Block, type Content } from './blocks';

function opening(letterhead: Letterhead, title: string, name: string, words: Words): Block[] {
  const { grade, school, districtId, preparedBy, draftAsOf } = letterhead;
  const preparedOn = words.format.date(letterhead.preparedOn);
  const iepDates = letterhead.ieps.map((iep) =>
    iep.assumed ? words.assumed(words.format.dateRange(iep)) : words.format.dateRange(iep),
  );
  const facts: [string, string][] = [
    [words.reportDates, words.format.dateRange(letterhead.range)],
    [words.iepDates, iepDates.join('\n')],
    [words.prepared, preparedBy ? words.preparedBy(preparedOn, preparedBy) : preparedOn],
  ];
  const about = [grade && words.grade(grade), school, districtId && words.districtId(districtId)];
  return [
    ...paragraph(bold(title), { tone: 'accent' }),
    heading(1, name),
    ...paragraph(plain(joined(' · ', about)), { tone: 'muted' }),
    {
      kind: 'table',
      look: 'plain',
      rowHeaders: true,
      columns: [{ share: 1 }, { share: 4 }],
      rows: facts
        .filter(([, text]) => text !== '')
        .map(([fact, text]) => ({ cells: [{ text: fact, muted: true }, { text }] })),
    },
    ...paragraph(plain(draftAsOf ? words.draftNotice(draftAsOf) : ''), { tone: 'notice' }),
  ];
}

/** Adds the opening, and the footer that names the student and marks a draft. */
export function headedContent(
  letterhead: Letterhead,
  { title, blocks, key }: Pick<Content, 'title' | 'blocks' | 'key'>,
): Content {
  const words = wordsIn(letterhead.language);
  const name = letterhead.fullName ?? letterhead.studentName;
  const dates = words.format.dateRange(letterhead.range);
  return {
    language: letterhead.language,
    title: `${title}: ${name}, ${dates}`,
    preparedOn: letterhead.preparedOn,
    footer: joined(' · ', [letterhead.draftAsOf && words.draft, name, dates]),
    blocks: [...opening(letterhead, title, name, words), ...blocks],
    key,
  };
}

type OfIep = { iepId: string | null };

/** Tells apart the goals or services of two IEPs, which often have the same name. */
export function iepLabel(
  ieps: Letterhead['ieps'],
  all: OfIep[],
  { iepId }: OfIep,
  words: Words,
): string | undefined {
  const iep = ieps.find(({ id }) => id === iepId);
  const hasOthers = all.some((other) => other.iepId !== null && other.iepId !== iepId);
  return iep && hasOthers ? words.ofIep(words.format.dateRange(iep)) : undefined;
}
