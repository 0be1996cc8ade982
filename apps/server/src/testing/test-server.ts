import { sql } from 'kysely';
import { createSignIn } from '../auth/sign-in';
import { hashOf } from '../auth/tokens';
import { asUser } from '../db/as-user';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { anEmail, apiClient, redeemCode, type Person } from './api-client';
import { startInbox } from './inbox';

/** A server inside the test's own process, whose database the test can reach as well. */
export async function startTestServer(env: Record<string, string>, websiteFolder = 'no-website') {
  const inbox = await startInbox();
  const settings = readSettings({ PORT: '0', SMTP_URL: inbox.url, ...env });
  const { port, database, stop } = await startServer({ settings, websiteFolder });
  const url = `http://127.0.0.1:${port}`;

  // Skips the email, which would take longer than most tests do.
  const { newCode } = await createSignIn(database.owner);
  const signIn = async (email = anEmail()) => redeemCode(url, email, await newCode(email));

  /** Plain SQL past the policies, to arrange and inspect rows. */
  const ownerSql = async (text: TemplateStringsArray, ...values: unknown[]) =>
    (await sql<Record<string, unknown>>(text, ...values).execute(database.owner)).rows;

  return {
    url,
    database,
    inbox,
    codeFor: inbox.codeFor,
    visitor: apiClient(url),
    signIn,
    sql: ownerSql,

    /** Plain SQL with no more rights than this person's requests have. */
    sqlAs:
      ({ token }: Person) =>
      (text: TemplateStringsArray, ...values: unknown[]) =>
        asUser(database, { tokenHash: hashOf(token), accountId: null }, async (queries) => {
          return (await sql<Record<string, unknown>>(text, ...values).execute(queries)).rows;
        }),

    async join(student: { id: string }, role = 'slp') {
      const person = await signIn();
      await ownerSql`insert into app.members (student_id, user_id, role) values (${student.id}, ${person.id}, ${role})`;
      return person;
    },
    revoke: (person: Person) => ownerSql`update app.members set left_at = now() where user_id = ${person.id}`,
    archive: (student: { id: string }, daysAgo = 0) =>
      ownerSql`update app.ieps set archived_at = now() - make_interval(days => ${daysAgo}) where student_id = ${student.id}`,
    lapse: (person: Person, daysAgo = 0) =>
      ownerSql`update private.users set trial_ends_at = now() - make_interval(days => ${daysAgo}) where id = ${person.id}`,

    async stop() {
      await stop();
      await inbox.stop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
