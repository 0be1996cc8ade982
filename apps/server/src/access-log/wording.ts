/** How the log reads to a teacher. */
import {
  countOf,
  DOCUMENT_LABELS,
  EXPORT_LABELS,
  formatDateRange,
  INVITE_ROLE_LABELS,
  type AccessEvent,
  type DateRange,
  type DocumentKind,
  type ExportAction,
} from '@iep/domain';
import type { Columns } from '../corrections/corrections';
import type { Find } from '../corrections/wording';
import { changeInWords, type ChangedTable } from './change-wording';

export const ACTOR_LABELS = { ...INVITE_ROLE_LABELS, link: 'Recording link' };
export type ActorRole = keyof typeof ACTOR_LABELS;

/** Each action has only the details that its sentence uses. */
interface Detail extends DateRange {
  table: ChangedTable;
  role: ActorRole;
  document: DocumentKind;
  label: string;
  goals: number;
  entries: number;
  afterLeaving?: boolean;
}

type Sentence = (detail: Detail, about: string | null) => string;

const who: Sentence = ({ role }, about) => `${about ?? 'someone'} (${ACTOR_LABELS[role]})`;
const exported =
  (action: ExportAction): Sentence =>
  ({ document }) =>
    `${EXPORT_LABELS[action]} ${DOCUMENT_LABELS[document]}`;

const SENTENCES = {
  viewed: () => 'Opened the record',

  record: () => 'Downloaded the whole record to a device',
  changes: () => 'Downloaded earlier changes to a device',
  report: (range) => `Downloaded the issued report for ${formatDateRange(range)}`,
  goals: () => 'Downloaded the link’s goals',
  corrections: () => 'Downloaded the corrections',
  access_log: () => 'Read this history',

  note_changed: () => 'Changed the private note',
  imported: ({ goals, entries }) =>
    `Imported ${countOf(goals, 'goal')} and ${countOf(entries, 'entry', 'entries')}`,
  import_undone: () => 'Undid an import',

  made: exported('made'),
  saved: exported('saved'),
  shared: exported('shared'),
  printed: exported('printed'),

  invited: (...person) => `Invited ${who(...person)}`,
  invite_canceled: (...person) => `Canceled the invite to ${who(...person)}`,
  joined: () => 'Joined the team',
  left: () => 'Left the team',
  removed: (...person) => `Removed ${who(...person)} from the team`,
  account_deleted: () => 'Deleted their account',
  family_joined: () => 'Joined as family',
  family_left: () => 'Gave up access to reports',
  family_removed: (...person) => `Ended access to reports for ${who(...person)}`,
  handover_offered: (...person) => `Asked ${who(...person)} to take over`,
  handover_withdrawn: (...person) => `Withdrew the hand-over to ${who(...person)}`,
  handover_declined: () => 'Declined to take over',
  handover_accepted: () => 'Took over as case manager',
  link_made: ({ label, goals }) => `Made the recording link “${label}” for ${countOf(goals, 'goal')}`,
  link_renewed: ({ label }) => `Gave the recording link “${label}” a new address`,
  link_ended: ({ label }) => `Ended the recording link “${label}” by taking over`,
  link_revoked: ({ label }) => `Revoked the recording link “${label}”`,
  report_issued: (range) => `Issued the report for ${formatDateRange(range)}`,
  report_imported: (range) => `Imported an issued report for ${formatDateRange(range)}`,
  report_superseded: (range) => `Replaced the report for ${formatDateRange(range)}`,
  report_withdrawn: (range) => `Withdrew the report for ${formatDateRange(range)}`,
} satisfies Record<string, Sentence>;

export interface StoredEvent extends Pick<AccessEvent, 'key' | 'kind' | 'at' | 'receivedAt' | 'name'> {
  action: keyof typeof SENTENCES | 'added' | 'revised';
  role: ActorRole;
  times: number;
  detail: Detail;
  about: string | null;
  before: Columns | null;
  after: Columns | null;
}

/** Null for what an undone import took away, and for an edit that changed nothing that people see. */
export function eventInWords(stored: StoredEvent, find: Find): AccessEvent | null {
  const { action, times, detail, about, before, after, ...event } = stored;
  const role = ACTOR_LABELS[event.role];
  if (action === 'added' || action === 'revised') {
    const change = after && changeInWords(detail.table, before, after, find);
    const recorder = event.role === 'link' && after?.author_label;
    return (
      change && {
        ...event,
        role,
        ...change,
        name: recorder ? `${recorder}, through ${event.name}` : event.name,
      }
    );
  }
  const summary = [
    SENTENCES[action](detail, about),
    times > 1 && `${times} times within the hour`,
    detail.afterLeaving && 'when no longer on the team',
  ];
  return { ...event, role, summary: summary.filter(Boolean).join(', '), changes: [] };
}
