import {
  earliest,
  formatDateRange,
  goalsOf,
  iepRange,
  serviceRange,
  type DateRange,
  type Iep,
  type StudentRecord,
} from '@iep/domain';
import { buildReport } from '../build-report';
import type { Content } from '../content/blocks';
import { reportContent } from '../content/report-content';
import type { ReportContext } from '../letterhead';
import { serviceLogContent } from '../service-log/content';
import { buildServiceLog } from '../service-log/model';
import { commentBlocks } from './comments';

export interface RecordsDocument {
  name: string;
  /** For the list of contents. */
  holds: string;
  /** Not made until it is wanted, since a long record takes a while. */
  content: () => Content;
}

/** Covers the ranges up to today, and any entry that was recorded outside them. */
export function rangeOf(ranges: DateRange[], { entries }: StudentRecord, today: string): DateRange {
  const dates = [
    ...ranges.flatMap(({ from, to }) => [from, to].map((date) => earliest(date, today))),
    ...entries.map(({ sessionDate }) => sessionDate),
  ].sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today };
}

export function iepDocuments(whole: StudentRecord, iep: Iep, context: ReportContext): RecordsDocument[] {
  const own = <Part extends { iepId: string }>(parts: Part[]) =>
    parts.filter(({ iepId }) => iepId === iep.id);
  // The other IEPs stay, since a service gives way to the next one.
  const record = {
    ...whole,
    goals: goalsOf(whole, iep.id),
    services: own(whole.services),
    accommodations: own(whole.accommodations),
    entries: own(whole.entries),
  };
  const ranges = [iepRange(iep), ...record.services.map((service) => serviceRange(record, service))];
  const options = {
    ...rangeOf(ranges, record, context.preparedOn),
    ...{ notes: null, fullName: null, includeEntryNotes: true, includeBreakEvidence: false },
    goalIds: record.goals.map(({ id }) => id),
    language: 'en' as const,
  };
  const [name, dates] = [`IEP ${iep.startDate} to ${iep.endDate}`, formatDateRange(iepRange(iep))];
  return [
    {
      name: `${name} goals and entries.pdf`,
      holds: `The goals of the IEP of ${dates}, with every entry, note and comment.`,
      content() {
        const content = reportContent(buildReport(record, options, context), 'IEP goals and entries');
        return { ...content, blocks: [...content.blocks, ...commentBlocks(record)] };
      },
    },
    {
      name: `${name} service log.pdf`,
      holds: 'The minutes scheduled, given, missed and made up under that IEP.',
      content: () => serviceLogContent(buildServiceLog(record, options, context)),
    },
  ];
}
