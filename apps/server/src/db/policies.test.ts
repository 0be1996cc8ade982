import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { fillRecord } from '../testing/whole-record';

const DENIED = /permission denied|row-level security/;

// Who may touch which table is in the permission matrix. These are the rules finer than a table.
describeServer('rows and columns, in plain SQL', (server) => {
  let sam, therapist, revoked, stranger, ownersEntry;

  beforeAll(async () => {
    sam = await addStudent(await server.signIn());
    [therapist, revoked, stranger] = [await server.join(sam), await server.join(sam), await server.signIn()];
    ownersEntry = await sam.addEntry();
    await sam.addEntry(revoked);
    await server.revoke(revoked);
    await fillRecord(server, sam);
  });

  const run = (person, statement) => server.sqlAs(person)`${sql.raw(statement)}`;
  const newEntry = (student) => `
    insert into app.entries (id, student_id, iep_id, session_id, session_date, recorded_at)
    values (gen_random_uuid(), '${student.id}', '${student.iepId}', gen_random_uuid(), '2025-03-01', now())`;
  const newGoal = (student, iepId = student.iepId) => `
    insert into app.goals (id, student_id, iep_id, text, direction, mastery, data_schedule)
    values (gen_random_uuid(), '${student.id}', '${iepId}', 'New', 'increase', '{}', 'weekly')`;
  const newIep = (student) => `
    insert into app.ieps (id, student_id, start_date, end_date)
    values (gen_random_uuid(), '${student.id}', '2025-09-01', '2026-08-31')`;
  const iepEdits = [
    "update app.ieps set end_date = '2025-08-30'",
    'update app.goals set target = 95',
    'update app.objectives set target = 95',
    "update app.services set name = 'Changed'",
    'update app.accommodations set retired = true',
  ];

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

  test('not even the owner can touch the columns that are withheld, or call a private function', async () => {
    const attempts = [
      `update app.entries set author_id = '${therapist.id}' where id = '${ownersEntry.id}'`,
      ...['void_reason', 'link_id', 'revision'].map((column) => `update app.entries set ${column} = null`),
      ...['goals', 'services', 'accommodations'].map((table) => `update app.${table} set removed_at = now()`),
      'select secret_hash from app.links',
      `select private.erase_student('${sam.id}')`,
      `select private.record_purchase('${sam.owner.id}', '${sam.id}', 'yearly', 12)`,
    ];
    for (const attempt of attempts) await expect(run(sam.owner, attempt), attempt).rejects.toThrow(DENIED);
  });

  test('an archived IEP is read-only', async () => {
    const archived = await addStudent(await server.signIn());
    await fillRecord(server, archived);
    await server.archive(archived);
    for (const write of [...iepEdits, newGoal(archived), newEntry(archived)]) {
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
