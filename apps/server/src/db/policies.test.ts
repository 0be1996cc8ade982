import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { invite } from '../testing/teams';
import { fillRecord } from '../testing/whole-record';

const DENIED = /permission denied|row-level security/;

describeServer('policies, in plain SQL', (server) => {
  let sam, therapist, revoked, stranger, ownersEntry, tables;

  beforeAll(async () => {
    sam = await addStudent(await server.signIn());
    [therapist, revoked, stranger] = [await server.join(sam), await server.join(sam), await server.signIn()];
    ownersEntry = await sam.addEntry();
    await sam.addEntry(revoked);
    await server.revoke(revoked);
    await sam.editGoal({ target: 90 });
    await fillRecord(server, sam);
    await invite([sam], 'new@school.example');
    const rows = await server.sql`select tablename from pg_tables where schemaname = 'app' order by 1`;
    tables = rows.map(({ tablename }) => tablename);
  });

  const run = (person, statement) => server.sqlAs(person)`${sql.raw(statement)}`;
  async function readableBy(person) {
    const rows = await Promise.all(tables.map((table) => run(person, `select 1 as one from app.${table}`)));
    return tables.filter((_, index) => rows[index].length > 0);
  }
  const newEntry = (student) => `
    insert into app.entries (id, student_id, iep_id, session_id, session_date, recorded_at)
    values (gen_random_uuid(), '${student.id}', '${student.iepId}', gen_random_uuid(), '2025-03-01', now())`;
  const newGoal = (student, iepId = student.iepId) => `
    insert into app.goals (id, student_id, iep_id, text, direction, mastery, data_schedule)
    values (gen_random_uuid(), '${student.id}', '${iepId}', 'New', 'increase', '{}', 'weekly')`;
  const newIep = (student) => `
    insert into app.ieps (id, student_id, start_date, end_date)
    values (gen_random_uuid(), '${student.id}', '2025-09-01', '2026-08-31')`;
  const planEdits = [
    "update app.students set grade = '4'",
    "update app.student_notes set note = 'Changed'",
    "update app.ieps set end_date = '2025-08-30'",
    'update app.goals set target = 95',
    'update app.objectives set target = 95',
    "update app.services set name = 'Changed'",
    'update app.accommodations set retired = true',
  ];

  test('the owner reads every table, a contributor the shared ones, and anyone else none', async () => {
    expect(await readableBy(sam.owner)).toEqual(tables);
    expect(await readableBy(therapist)).toEqual([
      'accommodations',
      'comments',
      'entries',
      'goals',
      'ieps',
      'members',
      'objectives',
      'report_files',
      'reports',
      'revisions',
      'services',
      'students',
    ]);
    expect(await readableBy(revoked)).toEqual([]);
    expect(await readableBy(stranger)).toEqual([]);
  });

  test.each(planEdits)('only the owner can %s', async (edit) => {
    for (const person of [therapist, revoked, stranger])
      expect(await run(person, `${edit} returning 1`)).toEqual([]);
    expect(await run(sam.owner, `${edit} returning 1`)).toHaveLength(1);
  });

  test('only the owner can add to the plan', async () => {
    const additions = [
      newGoal(sam),
      newIep(sam),
      `insert into app.services (id, student_id, iep_id, name, terms)
       values (gen_random_uuid(), '${sam.id}', '${sam.iepId}', 'New', '[]')`,
      `insert into app.accommodations (id, student_id, iep_id, text)
       values (gen_random_uuid(), '${sam.id}', '${sam.iepId}', 'New')`,
      `insert into app.student_notes values ('${sam.id}', 'Mine')`,
      `insert into app.receipts values ('${sam.id}', '${sam.id}', 9, '')`,
      `insert into app.objectives (id, student_id, goal_id, position, text)
       values (gen_random_uuid(), '${sam.id}', '${sam.goalId}', 1, 'New')`,
    ];
    for (const person of [therapist, revoked, stranger]) {
      for (const addition of additions) await expect(run(person, addition)).rejects.toThrow(DENIED);
    }
  });

  test('a contributor adds entries as themself, and changes no one else’s', async () => {
    expect(await run(therapist, `${newEntry(sam)} returning author_id`)).toEqual([
      { authorId: therapist.id },
    ]);
    const editAll = 'update app.entries set version = version + 1 returning author_id';
    expect(await run(therapist, editAll)).toEqual([{ authorId: therapist.id }]);
    for (const person of [revoked, stranger]) {
      expect(await run(person, editAll)).toEqual([]);
      await expect(run(person, newEntry(sam))).rejects.toThrow('not_found');
    }
  });

  test('not even the owner can delete rows, or alter history, revisions, members, issued reports or authorship', async () => {
    const attempts = [
      ...tables.flatMap((table) => [`delete from app.${table}`, `truncate app.${table}`]),
      "update app.history set previous = '{}'",
      `insert into app.history select * from app.history`,
      'update app.revisions set revision = 0',
      "update app.members set role = 'owner'",
      `insert into app.members (student_id, user_id, role) values ('${sam.id}', '${stranger.id}', 'aide')`,
      `update app.entries set author_id = '${therapist.id}' where id = '${ownersEntry.id}'`,
      'update app.entries set void_reason = null',
      "update app.members set handover = 'asked'",
      "update app.invites set status = 'accepted'",
      'insert into app.invites select * from app.invites',
      ...['goals', 'services', 'accommodations', 'groups'].map(
        (table) => `update app.${table} set removed_at = now()`,
      ),
      'update app.entries set link_id = null',
      'update app.links set revoked_at = null',
      'insert into app.links (id) values (gen_random_uuid())',
      "update app.groups set student_ids = '{}'",
      'insert into app.groups (id) values (gen_random_uuid())',
      "update app.calendars set breaks = '[]'",
      "update app.reporting set periods = '[]'",
      "update app.comments set text = 'Changed'",
      "update app.reviews set notes = 'Changed'",
      "update app.reports set status = 'issued'",
      "update app.report_files set pdf = ''",
      `update app.family set user_id = '${stranger.id}'`,
      ...['reporting', 'comments', 'reviews', 'reports', 'report_files', 'family'].map(
        (table) => `insert into app.${table} default values`,
      ),
      'delete from private.first_joins',
      `select private.erase_student('${sam.id}')`,
      `select private.record_purchase('${sam.owner.id}', '${sam.id}', 'yearly', 12)`,
      "insert into private.grants (grantee, ends_at) values ('school.example', 'infinity')",
      "update private.users set trial_ends_at = 'infinity'",
      'select * from private.sessions',
    ];
    for (const attempt of attempts) await expect(run(sam.owner, attempt), attempt).rejects.toThrow(DENIED);
  });

  test('a lapsed owner can write nothing, and an archived IEP is read-only', async () => {
    const [lapsed, archived] = [
      await addStudent(await server.signIn()),
      await addStudent(await server.signIn()),
    ];
    await fillRecord(server, lapsed);
    await fillRecord(server, archived);
    await server.lapse(lapsed.owner);
    await server.archive(archived);
    for (const write of [...planEdits, newGoal(lapsed), newEntry(lapsed)]) {
      await expect(run(lapsed.owner, write), write).rejects.toThrow('lapsed');
    }
    for (const write of [...planEdits.slice(2), newGoal(archived), newEntry(archived)]) {
      await expect(run(archived.owner, write), write).rejects.toThrow('archived');
    }
    expect(await run(archived.owner, `${newIep(archived)} returning 1`)).toHaveLength(1);
  });

  test('a student has one active IEP, and a goal cannot belong to another student’s', async () => {
    const [first, second] = [
      await addStudent(await server.signIn()),
      await addStudent(await server.signIn()),
    ];
    await expect(run(first.owner, newIep(first))).rejects.toThrow('one_active_iep_a_student');
    await expect(run(first.owner, newGoal(first, second.iepId))).rejects.toThrow('foreign key');
  });

  test('removing an account keeps its entries under its role, and removing a student leaves nothing', async () => {
    const max = await addStudent(await server.signIn());
    const aide = await server.join(max, 'aide');
    await max.addEntry(aide, { objectiveId: max.objectiveId });
    const { cursor } = await max.read();
    await server.sql`delete from private.users where id = ${aide.id}`;
    expect((await max.read(max.owner, cursor)).entries).toMatchObject([
      { authorId: null, authorRole: 'aide' },
    ]);

    await max.addEntry(max.owner, { objectiveId: max.objectiveId });
    const { link, service } = await fillRecord(server, max);
    await max.addEntry(max.owner, { serviceId: service.id });
    await link.anEntry().send();
    await server.sql`delete from app.students where id = ${max.id}`;
    expect(await server.tablesHolding(max.id)).toEqual([]);
  });
});
