import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { hashOf } from '../auth/tokens';
import { clusterUrl, describeOnPostgres } from '../testing/engines';
import { addLink } from '../testing/links';
import { aGroup, saveCalendar, WINTER } from '../testing/planners';
import { createDatabase } from '../testing/postgres-databases';
import { aComment, aReport } from '../testing/reports';
import { addAccommodation } from '../testing/services';
import { addStudent } from '../testing/students';
import { offerHandover } from '../testing/teams';
import { startTestServer } from '../testing/test-server';
import { asUser } from './as-user';

// The embedded store runs one transaction at a time.
describeOnPostgres('a write that arrives while another is uncommitted', () => {
  let server;
  beforeAll(async () => (server = await startTestServer({ DATABASE_URL: await createDatabase(clusterUrl) })));
  afterAll(() => server.stop());
  const aStudent = async () => addStudent(await server.signIn());
  const running = (statement) => (queries) => statement.execute(queries);

  /** Commits `work` only once `request` is waiting for it, or has finished without waiting. */
  async function during(person, work, request) {
    let outcome;
    await asUser(server.database, { tokenHash: hashOf(person.token), accountId: null }, async (queries) => {
      await work(queries);
      let isDone = false;
      outcome = request().finally(() => (isDone = true));
      const waiting = () =>
        server.sql`select 1 as one from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(async () => isDone || (await waiting()).length > 0, { timeout: 20_000 }).toBe(true);
    });
    return outcome;
  }

  test('a link that is being revoked adds nothing', async () => {
    const sam = await aStudent();
    const link = await addLink(server, sam);
    const revoking = sql`select app.revoke_link(${sam.id}, ${link.id})`;
    expect(await during(sam.owner, running(revoking), link.anEntry().send)).toBe('401 link_ended');
  });

  test('a member who is being revoked cannot put the student in a group', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam);
    const revoking = sql`select app.remove_member(${sam.id}, ${aide.id})`;
    expect(await during(sam.owner, running(revoking), aGroup(aide, [sam]).save)).toBe('404 not_found');
  });

  test('an entry cannot name an accommodation that is being deleted', async () => {
    const sam = await aStudent();
    const { id } = await addAccommodation(sam);
    const send = () => sam.anEntry({ accommodationIds: [id] }).send(sam.owner);
    const deleting = sql`select app.delete_accommodation(${sam.id}, ${id})`;
    expect(await during(sam.owner, running(deleting), send)).toBe('404 not_found accommodationIds');
  });

  test('a calendar raises the revision of a student who is being handed to its user', async () => {
    const sam = await aStudent();
    const heir = await server.join(sam);
    await offerHandover([sam], heir);
    // Notes the revision that the hand-over ends on, where a device may read the plan without the calendar.
    let cursor;
    async function accepting(queries) {
      await sql`select app.accept_handover(array[${sam.id}::uuid])`.execute(queries);
      const { rows } = await sql<{
        cursor: string;
      }>`select scope || '.' || revision as cursor from app.caseload`.execute(queries);
      cursor = rows[0].cursor;
    }
    expect(await during(heir, accepting, () => saveCalendar(heir))).toBe('200');
    expect(await sam.read(heir, cursor)).toMatchObject({ complete: false, plan: { breaks: [WINTER] } });
  });

  test('a report cannot be issued without an entry that is being added', async () => {
    const sam = await aStudent();
    const report = await aReport(sam);
    const adding = sql`
      insert into app.entries (id, student_id, iep_id, session_id, session_date, recorded_at)
      values (gen_random_uuid(), ${sam.id}, ${sam.iepId}, gen_random_uuid(), '2025-03-10', now())`;
    expect(await during(sam.owner, running(adding), report.save)).toBe('409 conflict');
  });

  test('a goal that is being deleted takes no comment', async () => {
    const sam = await aStudent();
    const deleting = sql`select app.delete_goal(${sam.id}, ${sam.goalId})`;
    expect(await during(sam.owner, running(deleting), aComment(sam).save)).toBe('404 not_found');
  });

  test('the second of two first calendars is a conflict', async () => {
    const user = await server.signIn();
    const saving = sql`select app.save_calendar('{"version": 1, "breaks": []}')`;
    expect(await during(user, running(saving), () => saveCalendar(user))).toBe('409 conflict');
  });
});
