import {
  countOf,
  formatDateOfInstant,
  formatDateRange,
  iepRange,
  LANGUAGE_LABELS,
  type Correction,
  type IssuedReport,
  type StudentRecord,
} from '@iep/domain';
import { heading, paragraph, plain, type Block } from '../content/blocks';
import { headedContent } from '../content/headed-content';
import { fileName, fileNamer } from '../file-name';
import { letterheadOf, type ReportContext } from '../letterhead';
import { correctionBlocks } from './corrections';
import { iepDocuments, rangeOf, type RecordsDocument } from './iep-documents';

type Listed = Pick<RecordsDocument, 'name' | 'holds'>;

function issuedFile(report: IssuedReport): Listed & { id: string } {
  const { id, from, to, language, status, issuedAt, issuedBy } = report;
  const marks = [language !== 'en' && LANGUAGE_LABELS[language], status !== 'issued' && status.toUpperCase()];
  const issued = `As issued on ${formatDateOfInstant(issuedAt)} by ${issuedBy}, for ${formatDateRange(report)}.`;
  const fate = {
    issued: '',
    superseded: ' A later report replaced it.',
    withdrawn: ' It was later withdrawn.',
  };
  return {
    id,
    name: `${[`Issued report ${from} to ${to}`, ...marks].filter(Boolean).join(' ')}.pdf`,
    holds: issued + fate[status],
  };
}

function contentsBlocks({ student, goals, entries }: StudentRecord, files: Listed[]): Block[] {
  const counts = `${countOf(goals.length, 'goal')} and ${countOf(entries.length, 'entry', 'entries')}`;
  return [
    ...paragraph(plain(`This package holds the student’s record in IEP Tracker: ${counts}.`)),
    {
      kind: 'table',
      look: 'ruled',
      columns: [{ caption: 'File', share: 1 }],
      rows: files.map(({ name, holds }) => ({ cells: [{ text: name, bold: true, detail: holds }] })),
    },
    ...(student.note ? [heading(2, 'Case manager’s note'), ...paragraph(plain(student.note))] : []),
  ];
}

/** The name of a records package and of each PDF in it. `dataFiles` are only listed in its contents. */
export function planPackage(
  record: StudentRecord,
  corrections: Correction[],
  dataFiles: Listed[],
  context: ReportContext,
) {
  const { preparedOn } = context;
  const { from } = rangeOf(record.ieps.map(iepRange), record, preparedOn);
  const letterhead = letterheadOf(
    record,
    { from, to: preparedOn, fullName: null, language: 'en' },
    context,
    record.ieps.map(({ id }) => id),
  );
  const freeName = fileNamer();
  const named = <File extends Listed>(file: File) => ({ ...file, name: freeName(file.name) });

  const documents: RecordsDocument[] = [
    ...record.ieps.flatMap((iep) => iepDocuments(record, iep, context)),
    {
      name: 'Corrections.pdf',
      holds: `${countOf(corrections.length, 'change')} to entries, goals and services: when, who, before and after.`,
      content: () =>
        headedContent(letterhead, { title: 'Corrections', blocks: correctionBlocks(corrections), key: [] }),
    },
  ].map(named);
  const issued = [...record.reports].reverse().map(issuedFile).map(named);
  const blocks = contentsBlocks(record, [...documents, ...issued, ...dataFiles]);
  const contents = {
    name: 'Contents.pdf',
    content: () => headedContent(letterhead, { title: 'Student records', blocks, key: [] }),
  };
  return {
    name: fileName(letterhead.studentName, `records ${preparedOn}.zip`),
    documents: [contents, ...documents],
    issued,
  };
}
