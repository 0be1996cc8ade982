import { CORRECTION_LABELS, type Correction } from '@iep/domain';
import { joined, paragraph, plain, type Block, type Row } from '../content/blocks';

let clock: Intl.DateTimeFormat | undefined;

function whenOf(instant: string): string {
  clock ??= new Intl.DateTimeFormat('en-US', {
    ...{ year: 'numeric', month: 'short', day: 'numeric' },
    ...{ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  });
  return clock.format(new Date(instant)).replace(/\s/g, ' ');
}

function changeLine({ field, before, after }: Correction['changes'][number]): string {
  if (before === null) return `${field}: added “${after}”`;
  return after === null ? `${field}: was “${before}”` : `${field}: from “${before}” to “${after}”`;
}

const rowOf = ({ at, by, action, subject, changes }: Correction): Row => ({
  cells: [
    { text: CORRECTION_LABELS[action], bold: true, detail: subject },
    { text: by, detail: whenOf(at) },
  ],
  note: joined('\n', changes.map(changeLine)),
});

export const correctionBlocks = (corrections: Correction[]): Block[] =>
  corrections.length === 0
    ? paragraph(plain('Nothing in this record has been edited, deleted or voided.'), { tone: 'notice' })
    : [
        ...paragraph(plain('Every edit, deletion and void, oldest first.')),
        {
          kind: 'table',
          look: 'ruled',
          columns: [
            { caption: 'Change', share: 65 },
            { caption: 'Who and when', share: 35 },
          ],
          rows: corrections.map(rowOf),
        },
      ];
