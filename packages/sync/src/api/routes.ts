/** Every call that the app makes. A new route is one more entry here. */
import {
  AccessLogReply,
  AccountSchema,
  AuthenticatorKeyReply,
  CaseloadReply,
  ChangesReply,
  BillingReply,
  CodeReply,
  CorrectionsReply,
  DeletedReply,
  DeviceEventsReply,
  DoneReply,
  FamilyReply,
  ImportedReply,
  ImportsReply,
  InviteReply,
  LinkViewSchema,
  NewLinkReply,
  PlannerReply,
  ProvidersReply,
  ProviderStartReply,
  PaymentPageReply,
  RecoveryCodesReply,
  ReportFileReply,
  SavedReply,
  SecurityReply,
  SignInOutcome,
  StudentsReply,
  SUGGESTION_TIMEOUT_MS,
  SuggestionReply,
  UndoneReply,
  VersionReply,
  type AcceptInviteInput,
  type AccessLogQuery,
  type AccommodationInput,
  type AppPlatform,
  type AuthenticatorCode,
  type CalendarInput,
  type CodeRequest,
  type CodeSignIn,
  type CommentInput,
  type DeviceEvent,
  type EntryInput,
  type FeedbackInput,
  type GoalInput,
  type GroupInput,
  type HandoverInput,
  type IepStatusInput,
  type ImportRequest,
  type InviteInput,
  type IssueInput,
  type LinkEntryInput,
  type LinkInput,
  type NextIepInput,
  type PasswordChange,
  type PasswordReset,
  type PasswordSignIn,
  type ProfileInput,
  type ProviderSignIn,
  type ProviderStart,
  type CheckoutInput,
  type PurchaseInput,
  type ReportingInput,
  type ReviewInput,
  type SecondStep,
  type ServiceInput,
  type StudentInput,
  type SuggestionRequest,
  type VoidInput,
} from '@iep/domain';
import * as v from 'valibot';

export interface Call<Reply> {
  /** A POST is never retried: it may send an email or use up a code. */
  method: 'GET' | 'PUT' | 'DELETE' | 'POST';
  path: string;
  body?: unknown;
  /** A reply without content (204) is read as null. */
  reply: v.GenericSchema<unknown, Reply>;
  /** Makes the request conditional on the last reply to this path, which is reused if unchanged. */
  revalidate?: true;
  timeout?: number;
  /** Tried once, and its failure says nothing about whether records can sync. */
  aside?: true;
  /** A link's calls carry nothing of whoever is signed in. */
  withoutCookie?: true;
}

const call = <Reply>(
  method: Call<Reply>['method'],
  path: string,
  reply: Call<Reply>['reply'],
  options?: Omit<Call<Reply>, 'method' | 'path' | 'reply'>,
): Call<Reply> => ({ method, path: `/api/${path}`, reply, ...options });

const student = (id: string) => `students/${encodeURIComponent(id)}`;

const queryOf = (values: Record<string, string | undefined>) =>
  Object.entries(values)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');

/** Only a reply that names the write acknowledges it. */
const saved = (id: string, { version }: { version: number }) =>
  v.pipe(
    SavedReply,
    v.check((reply) => reply.id === id && reply.version === version),
  );
const deleted = (id: string) =>
  v.pipe(
    DeletedReply,
    v.check((reply) => reply.id === id),
  );

/** The server may wait for its mail server, or for Google or Microsoft, before it answers. */
const MAIL_TIMEOUT = 30_000;

/** The server waits for Stripe. */
const PAYMENT_TIMEOUT = 40_000;

/** A report may be several megabytes. */
const FILE_TIMEOUT = 120_000;

/** One student's years of entries, sent and stored in one go. */
const IMPORT_TIMEOUT = 600_000;

export const routes = {
  requestCode: (body: CodeRequest) => call('POST', 'auth/code', CodeReply, { body, timeout: MAIL_TIMEOUT }),
  signInWithCode: (body: CodeSignIn) => call('POST', 'auth/sign-in/code', SignInOutcome, { body }),
  signInWithPassword: (body: PasswordSignIn) =>
    call('POST', 'auth/sign-in/password', SignInOutcome, { body }),
  setPassword: (body: PasswordReset) => call('POST', 'auth/password', SignInOutcome, { body }),
  changePassword: (body: PasswordChange) => call('POST', 'auth/password/change', SignInOutcome, { body }),
  finishSignIn: (body: SecondStep) => call('POST', 'auth/sign-in/authenticator', SignInOutcome, { body }),
  providers: () => call('GET', 'auth/providers', ProvidersReply, { aside: true }),
  startWithProvider: (body: ProviderStart) =>
    call('POST', 'auth/provider', ProviderStartReply, { body, timeout: MAIL_TIMEOUT }),
  signInWithProvider: (body: ProviderSignIn) =>
    call('POST', 'auth/sign-in/provider', SignInOutcome, { body, timeout: MAIL_TIMEOUT }),
  signOut: () => call('POST', 'auth/sign-out', v.null(), { body: {} }),

  account: () => call('GET', 'account', AccountSchema),
  saveProfile: (body: ProfileInput) => call('PUT', 'account', AccountSchema, { body }),
  deleteAccount: (id: string) => call('DELETE', 'account', deleted(id), { timeout: PAYMENT_TIMEOUT }),
  security: () => call('GET', 'account/security', SecurityReply),
  signOutDevice: (id: string) => call('DELETE', `account/devices/${id}`, v.null()),
  signOutOtherDevices: () => call('DELETE', 'account/devices', v.null()),
  newAuthenticatorKey: () => call('POST', 'account/authenticator/key', AuthenticatorKeyReply, { body: {} }),
  turnOnAuthenticator: (body: AuthenticatorCode) =>
    call('POST', 'account/authenticator', RecoveryCodesReply, { body }),
  turnOffAuthenticator: () => call('DELETE', 'account/authenticator', v.null()),
  newRecoveryCodes: () => call('POST', 'account/recovery-codes', RecoveryCodesReply, { body: {} }),
  purchase: (id: string, body: PurchaseInput) =>
    call('PUT', `billing/purchases/${id}`, AccountSchema, { body }),
  billing: () => call('GET', 'billing', BillingReply, { aside: true, timeout: PAYMENT_TIMEOUT }),
  checkout: (body: CheckoutInput) =>
    call('POST', 'billing/checkout', PaymentPageReply, { body, aside: true, timeout: PAYMENT_TIMEOUT }),
  portal: () => call('POST', 'billing/portal', PaymentPageReply, { aside: true, timeout: PAYMENT_TIMEOUT }),
  sendFeedback: (id: string, body: FeedbackInput) => call('PUT', `feedback/${id}`, DoneReply, { body }),
  version: (platform: AppPlatform) =>
    call('GET', `version?platform=${platform}`, VersionReply, { aside: true }),
  suggestObjectives: (body: SuggestionRequest) =>
    call('POST', 'suggest-objectives', SuggestionReply, {
      body,
      timeout: SUGGESTION_TIMEOUT_MS,
      aside: true,
    }),

  caseload: () => call('GET', 'caseload', CaseloadReply, { revalidate: true }),
  changes: (studentId: string, since: string | undefined) =>
    call(
      'GET',
      `${student(studentId)}/changes${since === undefined ? '' : `?since=${encodeURIComponent(since)}`}`,
      v.nullable(ChangesReply),
      { timeout: 30_000 },
    ),

  saveStudent: (id: string, body: StudentInput) => call('PUT', student(id), saved(id, body), { body }),
  saveGoal: (studentId: string, id: string, body: GoalInput) =>
    call('PUT', `${student(studentId)}/goals/${id}`, saved(id, body), { body }),
  saveEntry: (studentId: string, id: string, body: EntryInput) =>
    call('PUT', `${student(studentId)}/entries/${id}`, saved(id, body), { body }),
  deleteEntry: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/entries/${id}`, deleted(id)),
  voidEntry: (studentId: string, id: string, body: VoidInput) =>
    call('PUT', `${student(studentId)}/entries/${id}/void`, DoneReply, { body }),
  unvoidEntry: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/entries/${id}/void`, DoneReply),
  setIepStatus: (studentId: string, id: string, body: IepStatusInput) =>
    call('PUT', `${student(studentId)}/ieps/${id}/status`, DoneReply, { body }),
  startNextIep: (studentId: string, id: string, body: NextIepInput) =>
    call('PUT', `${student(studentId)}/ieps/${id}`, DoneReply, { body }),
  deleteGoal: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/goals/${id}`, deleted(id)),
  deleteStudent: (id: string) => call('DELETE', student(id), deleted(id)),
  saveService: (studentId: string, id: string, body: ServiceInput) =>
    call('PUT', `${student(studentId)}/services/${id}`, saved(id, body), { body }),
  deleteService: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/services/${id}`, deleted(id)),
  saveAccommodation: (studentId: string, id: string, body: AccommodationInput) =>
    call('PUT', `${student(studentId)}/accommodations/${id}`, saved(id, body), { body }),
  deleteAccommodation: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/accommodations/${id}`, deleted(id)),

  importStudent: (id: string, studentId: string, body: ImportRequest) =>
    call('PUT', `imports/${id}/${student(studentId)}`, ImportedReply, { body, timeout: IMPORT_TIMEOUT }),
  imports: () => call('GET', 'imports', ImportsReply),
  undoImport: (id: string, studentId: string) =>
    call('DELETE', `imports/${id}/${student(studentId)}`, UndoneReply, { timeout: IMPORT_TIMEOUT }),

  planner: () => call('GET', 'planner', PlannerReply),
  saveGroup: (id: string, body: GroupInput) => call('PUT', `groups/${id}`, saved(id, body), { body }),
  deleteGroup: (id: string) => call('DELETE', `groups/${id}`, deleted(id)),
  saveCalendar: (userId: string, body: CalendarInput) =>
    call('PUT', 'calendar', saved(userId, body), { body }),

  saveReporting: (userId: string, body: ReportingInput) =>
    call('PUT', 'reporting', saved(userId, body), { body }),
  saveComment: (studentId: string, id: string, body: CommentInput) =>
    call('PUT', `${student(studentId)}/comments/${id}`, saved(id, body), { body }),
  deleteComment: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/comments/${id}`, deleted(id)),
  saveReview: (studentId: string, id: string, body: ReviewInput) =>
    call('PUT', `${student(studentId)}/reviews/${id}`, saved(id, body), { body }),
  issueReport: (studentId: string, id: string, body: IssueInput) =>
    call('PUT', `${student(studentId)}/reports/${id}`, DoneReply, { body, timeout: FILE_TIMEOUT }),
  withdrawReport: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/reports/${id}`, deleted(id)),
  report: (studentId: string, id: string) =>
    call('GET', `${student(studentId)}/reports/${encodeURIComponent(id)}`, ReportFileReply, {
      timeout: FILE_TIMEOUT,
    }),
  corrections: (studentId: string) =>
    call('GET', `${student(studentId)}/corrections`, CorrectionsReply, { timeout: FILE_TIMEOUT }),
  accessLog: (studentId: string, query: AccessLogQuery) =>
    call('GET', `${student(studentId)}/access-log?${queryOf(query)}`, AccessLogReply, { timeout: 30_000 }),
  logEvents: (events: DeviceEvent[]) =>
    call('PUT', 'access-events', DeviceEventsReply, { body: { events }, aside: true }),
  family: () => call('GET', 'family', FamilyReply),
  removeFamily: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/family/${id}`, deleted(id)),

  createLink: (studentId: string, id: string, body: LinkInput) =>
    call('PUT', `${student(studentId)}/links/${id}`, NewLinkReply, { body }),
  revokeLink: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/links/${id}`, deleted(id)),
  link: () => call('GET', 'link', LinkViewSchema, { withoutCookie: true }),
  saveLinkEntry: (id: string, body: LinkEntryInput) =>
    call('PUT', `link/entries/${id}`, saved(id, body.entry), { body, withoutCookie: true }),

  invite: (id: string, body: InviteInput) =>
    call('PUT', `invites/${id}`, InviteReply, { body, timeout: MAIL_TIMEOUT }),
  cancelInvite: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/invites/${id}`, deleted(id)),
  acceptInvite: (body: AcceptInviteInput) => call('POST', 'invites/accept', StudentsReply, { body }),
  removeMember: (studentId: string, id: string) =>
    call('DELETE', `${student(studentId)}/members/${id}`, deleted(id)),
  offerHandover: (body: HandoverInput) => call('PUT', 'handovers', StudentsReply, { body }),
  acceptHandover: (studentIds: string[]) =>
    call('PUT', 'handovers/accept', StudentsReply, { body: { studentIds } }),
  endHandover: (studentId: string) => call('DELETE', `${student(studentId)}/handover`, deleted(studentId)),
};
