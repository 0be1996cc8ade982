import type { CalendarDate, GoalReading } from '@iep/domain';
import type { Findings } from './findings';

/** What every part of one reading of a sheet shares. */
export interface Reading {
  today: CalendarDate;
  now: string;
  newId: () => string;
  findings: Findings;
  /** By a goal's text, since a caseload repeats its goals. */
  wordings: Map<string, GoalReading>;
}
