import { addDays, trialsScore, type Goal, type ReportOptions, type StudentRecord } from '@iep/domain';
import { anEntry } from '@iep/domain/testing';
import { buildReport } from '../build-report';
import type { ReportContext } from '../letterhead';
import { renderReportOnNode } from '../node';
import { pdfText } from './read-pdf';

type Choices = Partial<ReportOptions & ReportContext>;

/** Every goal, for March 2026, unless told otherwise. */
export const modelOf = (record: StudentRecord, choices: Choices = {}) =>
  buildReport(
    record,
    {
      from: '2026-03-01',
      to: '2026-03-31',
      goalIds: record.goals.map(({ id }) => id),
      notes: null,
      fullName: null,
      includeEntryNotes: false,
      includeBreakEvidence: false,
      language: 'en',
      ...choices,
    },
    { preparedOn: '2026-04-03', preparedBy: 'Dana Rivera', ...choices },
  );

export const pdfOf = (record: StudentRecord, choices?: Choices) =>
  renderReportOnNode(modelOf(record, choices));

export const textOf = async (record: StudentRecord, choices?: Choices) =>
  pdfText(await pdfOf(record, choices));

/** Trials spread over March 2026. */
export const marchTrials = (goal: Goal, count: number) =>
  Array.from({ length: count }, (_, index) =>
    anEntry(goal, addDays('2026-03-01', index % 31), { ...trialsScore(index % 11, 10), sdiMinutes: 5 }),
  );
