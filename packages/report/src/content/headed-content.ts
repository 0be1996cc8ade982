import { formatDate, formatDateRange } from '@iep/domain';
import type { Letterhead } from '../letterhead';
import { WORDS } from '../words';
import { bold, heading, joined, paragraph, plain, type Block, type Content } from './blocks';

function opening(letterhead: Letterhead, title: string, name: string): Block[] {
  const { grade, school, districtId, preparedBy, draftAsOf } = letterhead;
  const preparedOn = formatDate(letterhead.preparedOn);
  const iepDates = letterhead.ieps.map((iep) =>
    iep.assumed ? WORDS.assumed(formatDateRange(iep)) : formatDateRange(iep),
  );
  const facts: [string, string][] = [
    [WORDS.reportDates, formatDateRange(letterhead.range)],
    [WORDS.iepDates, iepDates.join('\n')],
    [WORDS.prepared, preparedBy ? WORDS.preparedBy(preparedOn, preparedBy) : preparedOn],
  ];
  const about = [grade && WORDS.grade(grade), school, districtId && WORDS.districtId(districtId)];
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
    ...paragraph(plain(draftAsOf ? WORDS.draftNotice(draftAsOf) : ''), { tone: 'notice' }),
  ];
}

/** Adds the opening, and the footer that names the student and marks a draft. */
export function headedContent(
  letterhead: Letterhead,
  { title, blocks, key }: Pick<Content, 'title' | 'blocks' | 'key'>,
): Content {
  const name = letterhead.fullName ?? letterhead.studentName;
  const dates = formatDateRange(letterhead.range);
  return {
    language: letterhead.language,
    title: `${title}: ${name}, ${dates}`,
    preparedOn: letterhead.preparedOn,
    footer: joined(' · ', [letterhead.draftAsOf && WORDS.draft, name, dates]),
    blocks: [...opening(letterhead, title, name), ...blocks],
    key,
  };
}

type OfIep = { iepId: string | null };

/** Tells apart the goals or services of two IEPs, which often have the same name. */
export function iepLabel(ieps: Letterhead['ieps'], all: OfIep[], { iepId }: OfIep): string | undefined {
  const iep = ieps.find(({ id }) => id === iepId);
  const hasOthers = all.some((other) => other.iepId !== null && other.iepId !== iepId);
  return iep && hasOthers ? WORDS.ofIep(formatDateRange(iep)) : undefined;
}
