/** The tables that the server's own queries name, with columns in camel case. */
import type {
  Accommodation,
  AppPlatform,
  Entry,
  FeedbackInput,
  Goal,
  GoalComment,
  Group,
  Iep,
  Invite,
  IssuedReport,
  Link,
  Member,
  Objective,
  Plan,
  Planner,
  Service,
  Student,
  VersionReply,
} from '@iep/domain';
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
    id: Generated<string>;
    email: string;
    emailVerified: boolean;
    name: string;
    trialEndsAt: Timestamp;
  };
  'private.sessions': {
    id: Generated<string>;
    userId: string;
    token: string;
    expiresAt: Timestamp;
    state: Generated<'live' | 'ended' | 'revoked'>;
    byProvider: Generated<boolean>;
    deviceName: Generated<string>;
    deviceKind: Generated<string>;
    newAuthenticator: string | null;
  };
  'private.credentials': {
    userId: string;
    providerId: string;
    accountId: string;
    password: string | null;
    updatedAt: Timestamp;
  };
  'private.authenticators': { userId: string; secret: string; lastStep: number };
  'private.recoveryCodes': { userId: string; digest: string };
  'private.challenges': { digest: string; userId: string; proof: string; expiresAt: Timestamp };
  'private.codes': { expiresAt: Timestamp };
  'private.rateLimits': { key: string; used: number; resetsAt: Timestamp };
  'private.grants': { grantee: string; endsAt: Timestamp };
  'private.stripeCustomers': { userId: string; customerId: string; lastAsked: Generated<number> };
  'private.feedback': FeedbackInput & { userId: string; id: string; createdAt: Timestamp };
  'private.appVersions': VersionReply & { platform: AppPlatform };
  'app.students': Omit<Student, 'note' | 'createdAt'> & { createdAt: Timestamp };
  'app.studentNotes': OfStudent & Pick<Student, 'note'>;
  'app.members': OfStudent & Member;
  'app.invites': OfStudent & Invite & { invitedBy: string; digest: string };
  'app.ieps': OfStudent &
    Pick<Iep, 'id' | 'startDate' | 'endDate'> & {
      datesAssumed: Generated<boolean>;
      archivedAt: MaybeTimestamp;
    };
  'app.goals': OfStudent & Omit<Goal, 'objectives' | 'updatedAt'> & { updatedAt: Timestamp };
  'app.objectives': OfStudent &
    Objective & { goalId: string; position: number; carriedFromId: string | null; removedAt: MaybeTimestamp };
  'app.services': OfStudent & Service;
  'app.accommodations': OfStudent & Accommodation;
  'app.links': OfStudent & Link & { secretHash: string };
  'app.groups': Group & { userId: string };
  'app.calendars': Planner['calendar'] & { userId: string };
  'app.reporting': Planner['reporting'] & { userId: string };
  'app.comments': OfStudent & GoalComment;
  'app.family': OfStudent & Plan['family'][number];
  'app.reports': OfStudent & IssuedReport;
  'app.reportFiles': OfStudent & { reportId: string; fileName: string; pdf: Uint8Array; model: unknown };
  'app.entries': OfStudent & Entry & { createdAt?: string };
  'app.receipts': OfStudent & { rowId: string; version: number; digest: string };
}
