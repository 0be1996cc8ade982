import type { ImportInput, StudentRecord } from '@iep/domain';
import type { FoundRecord } from '../interpretation';
import { mergeComments } from './comments';
import { mergeEntries } from './entries';
import { fingerprintOf } from './fingerprint';
import { mergeGoals } from './goals';
import { mergeIeps } from './ieps';
import type { Merge } from './merge';
import { fitOneRequest } from './one-request';
import { mergeReports } from './reports';
import { mergeServicePlan } from './services';

export interface ImportPlan {
  studentId: string;
  input: ImportInput;
  /** The server also skips what an earlier import added and someone has since edited or deleted. */
  adds: { student: boolean; ieps: number; goals: number; entries: number };
  /** Entries that the student has already. */
  alreadyThere: number;
  /** Entries whose goal has a different one that day. They may be corrections, so only `addsSameDay` adds them. */
  sameDay: number;
  /** Why some of it can't go to that student. The rest can. */
  problems: string[];
}

const nothing = () => ({
  ieps: [],
  goals: [],
  services: [],
  accommodations: [],
  entries: [],
  comments: [],
  reports: [],
});

/** What of a file's student is not in the stored record yet, with fresh ids. It overwrites nothing. */
export function planImport(
  found: FoundRecord,
  existing: StudentRecord | null,
  newId: () => string,
  { addsSameDay = false } = {},
): ImportPlan {
  const { id, version, createdAt, ...student } = found.student;
  const input: ImportInput = {
    ...nothing(),
    source: '',
    student: existing ? null : student,
    goalsSeen: existing?.goals.length ?? 0,
    redatedIeps: [],
    measuredGoals: [],
    objectives: [],
    // The student's own history holds them already, when the package was made from this very record.
    corrections: existing?.student.id === id ? [] : (found.corrections ?? []),
  };
  const merge: Merge = {
    found,
    stored: existing ?? { ...found, ...nothing() },
    input,
    problems: new Set(),
    addsSameDay,
    newId,
  };

  const homes = mergeIeps(merge);
  const goals = mergeGoals(merge, homes);
  const { alreadyThere, sameDay } = mergeEntries(merge, homes, goals, mergeServicePlan(merge, homes));
  mergeComments(merge, goals);
  mergeReports(merge);
  const later = fitOneRequest(input);
  if (later) merge.problems.add(later);
  return {
    studentId: existing?.student.id ?? newId(),
    input: { ...input, source: fingerprintOf(merge) },
    adds: {
      student: !existing,
      ieps: input.ieps.length,
      goals: input.goals.length,
      entries: input.entries.length,
    },
    alreadyThere,
    sameDay,
    problems: [...merge.problems],
  };
}
