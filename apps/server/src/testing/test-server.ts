import { sql } from 'kysely';
import { createSignIn } from '../auth/sign-in';
import { hashOf } from '../auth/tokens';
import { asUser } from '../db/as-user';
import type { AppOptions } from '../app';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { anEmail, apiClient, redeemCode, type Person } from './api-client';
import { startInbox } from './inbox';

/** A server inside the test's own process, whose database the test can reach as well. */
export async function startTestServer(
  env: Record<string, string>,
  options: Partial<Pick<AppOptions, 'websiteFolder' | 'suggestions' | 'timeouts'>> = {},
) {
  const inbox = await startInbox();
  const settings = readSettings({ PORT: '0', SMTP_URL: inbox.url, ...env });
  const { port, database, stop } = await startServer({ settings, websiteFolder: 'no-website', ...options });
  const url = `http://127.0.0.1:${port}`;

  // Skips the email, which would take longer than most tests do.
  const { newCode } = await createSignIn(database.owner, settings.secretKey);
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
    newCode,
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
    revoke: (person: Person) =>
      ownerSql`update app.members set left_at = now(), handover = null where user_id = ${person.id}`,
    archive: (student: { id: string }, daysAgo = 0) =>
      ownerSql`update app.ieps set archived_at = now() - make_interval(days => ${daysAgo}) where student_id = ${student.id}`,
    lapse: (person: Person, daysAgo = 0) =>
      ownerSql`update private.users set trial_ends_at = now() - make_interval(days => ${daysAgo}) where id = ${person.id}`,

    /** The tables, in any schema, in which a row holds this text. */
    async tablesHolding(text: string) {
      const tables = await ownerSql`
        select schemaname || '.' || tablename as name from pg_tables
        where schemaname !~ '^(pg_|information_schema$)' order by 1`;
      const holding = [];
      for (const name of tables.map((table) => String(table.name))) {
        const rows =
          await ownerSql`select 1 as one from ${sql.table(name)} held where strpos(held::text, ${text}) > 0`;
        if (rows.length > 0) holding.push(name);
      }
      return holding;
    },

    async stop() {
      await stop();
      await inbox.stop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
