/** Every call that the app makes. A new route is one more entry here. */
import {
  AccountSchema,
  CaseloadReply,
  ChangesReply,
  CodeReply,
  DeletedReply,
  SavedReply,
  SignInReply,
  type CodeRequest,
  type CodeSignIn,
  type EntryInput,
  type GoalInput,
  type PasswordReset,
  type PasswordSignIn,
  type ProfileInput,
  type StudentInput,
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
}

const call = <Reply>(
  method: Call<Reply>['method'],
  path: string,
  reply: Call<Reply>['reply'],
  options?: Pick<Call<Reply>, 'body' | 'revalidate' | 'timeout'>,
): Call<Reply> => ({ method, path: `/api/${path}`, reply, ...options });

const student = (id: string) => `students/${encodeURIComponent(id)}`;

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

export const routes = {
  requestCode: (body: CodeRequest) => call('POST', 'auth/code', CodeReply, { body, timeout: 30_000 }),
  signInWithCode: (body: CodeSignIn) => call('POST', 'auth/sign-in/code', SignInReply, { body }),
  signInWithPassword: (body: PasswordSignIn) => call('POST', 'auth/sign-in/password', SignInReply, { body }),
  setPassword: (body: PasswordReset) => call('POST', 'auth/password', SignInReply, { body }),
  signOut: () => call('POST', 'auth/sign-out', v.null(), { body: {} }),

  account: () => call('GET', 'account', AccountSchema),
  saveProfile: (body: ProfileInput) => call('PUT', 'account', AccountSchema, { body }),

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
};
