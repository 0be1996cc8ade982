/** The tables that the server's own queries name, with columns in camel case. */
import type { Entry, Goal, Iep, Member, Objective, Student } from '@iep/domain';
import type { ColumnType, Generated } from 'kysely';

interface OfStudent {
  studentId: string;
}
type Written = Date | string;
type Timestamp = ColumnType<Date, Written | undefined, Written>;
type MaybeTimestamp = ColumnType<Date | null, Written | null | undefined, Written | null>;

export interface Tables {
  'private.store': { signingSecret: string };
  'private.users': {
    id: string;
    email: string;
    emailVerified: boolean;
    name: string;
    trialEndsAt: Timestamp;
  };
  'private.sessions': { userId: string; token: string; expiresAt: Timestamp };
  'private.codes': { expiresAt: Timestamp };
  'private.rateLimits': { key: string; used: number; resetsAt: Timestamp };
  'app.students': Omit<Student, 'note' | 'createdAt'> & { createdAt: Timestamp };
  'app.studentNotes': OfStudent & Pick<Student, 'note'>;
  'app.members': OfStudent & Member;
  'app.ieps': OfStudent &
    Pick<Iep, 'id' | 'startDate' | 'endDate'> & {
      datesAssumed: Generated<boolean>;
      archivedAt: MaybeTimestamp;
    };
  'app.goals': OfStudent & Omit<Goal, 'objectives' | 'updatedAt'> & { updatedAt: Timestamp };
  'app.objectives': OfStudent & Objective & { goalId: string; position: number; removedAt: MaybeTimestamp };
  'app.entries': OfStudent & Entry;
  'app.receipts': OfStudent & { rowId: string; version: number; digest: string };
}
