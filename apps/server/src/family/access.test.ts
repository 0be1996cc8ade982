import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { fill, NOT_FOUND, operationsOf, routesAbout } from '../testing/operations';
import { addParent, childrenOf, issue, MARCH } from '../testing/reports';
import { addStudent } from '../testing/students';
import { caseloadOf } from '../testing/teams';
import { fillRecord } from '../testing/whole-record';

describeServer('what a parent can reach', (server) => {
  let sam, walk, ended, standing, classmatesReport;
  const people = {};

  beforeAll(async () => {
    sam = await addStudent(await server.signIn());
    walk = await routesAbout(server, sam);
    ended = [await issue(sam), await issue(sam)];
    standing = [await issue(sam, { supersedesId: ended[0].id }), walk.report];
    await ended[1].remove();
    classmatesReport = await issue(await addStudent(sam.owner));

    people.parent = await addParent(sam, await server.signIn());
    people.teacher = await addParent(sam, await server.signIn());
    await fillRecord(server, await addStudent(people.teacher));
    people['former teammate'] = await addParent(sam, await server.join(sam));
    await server.revoke(people['former teammate']);
    people.teammate = await addParent(sam, await server.join(sam));
    people.colleague = await server.join(sam);
  });

  /** How many rows of each table this person can read that name Sam or Sam's owner. */
  async function rowsReadBy(person) {
    const tables = await server.sql`
      select table_name from information_schema.tables where table_schema = 'app' and table_name <> 'links'`;
    const count = async (query) => (await server.sqlAs(person)`${query}`).length;
    // Requests cannot read a whole row of links.
    const counts = { links: await count(sql`select id from app.links where student_id = ${sam.id}`) };
    for (const { tableName } of tables) {
      counts[tableName] = await count(sql`
        select 1 as one from ${sql.table(`app.${tableName}`)} held where held::text ~ ${`${sam.id}|${sam.owner.id}`}`);
    }
    return Object.fromEntries(Object.entries(counts).filter(([, rows]) => rows > 0));
  }

  test.each(['parent', 'teacher', 'former teammate', 'teammate'])(
    'a %s is listed the name and the standing reports',
    async (who) => {
      expect(await childrenOf(people[who])).toEqual([
        {
          studentId: sam.id,
          name: 'Sam K.',
          reports: standing.map(({ id }) => ({
            id,
            ...MARCH,
            language: 'en',
            issuedAt: expect.any(String),
            issuedBy: 'Case manager',
          })),
        },
      ]);
    },
  );

  describe.each(['parent', 'teacher', 'former teammate'])('a %s', (who) => {
    test('opens the standing reports, and is a stranger to every other route about the child', async () => {
      const [person, before] = [people[who], await sam.read()];
      for (const { name, method, path, body, realId } of walk.routes) {
        for (const version of [1, 2]) {
          const reply = await person.request(method, fill(path, realId), body && { ...body, version });
          if (name === 'GET /students/{id}/reports/{reportId}')
            expect(reply.body.pdf).toBe(walk.report.form.pdf);
          else expect(reply.body, name).toEqual(NOT_FOUND);
        }
      }
      for (const path of [
        ...ended.map((report) => report.path),
        classmatesReport.path,
        `${sam.path}/reports/${classmatesReport.id}`,
      ])
        expect((await person.get(path)).body).toEqual(NOT_FOUND);

      const body = {
        version: 1,
        studentIds: [sam.id],
        email: 'a@school.example',
        role: 'family',
        toUserId: person.id,
      };
      for (const { method, path, requestBody } of await operationsOf(server)) {
        if (!requestBody?.content['application/json'].schema.properties?.studentIds) continue;
        expect(
          (
            await person.request(
              method,
              fill(path, () => randomUUID()),
              body,
            )
          ).body,
          path,
        ).toEqual(NOT_FOUND);
      }
      expect(await caseloadOf(person)).not.toContain(sam.id);
      expect(await sam.read()).toEqual(before);
    });

    test('reads only those reports in plain SQL, and no function tells more', async () => {
      expect(await rowsReadBy(people[who])).toEqual({ reports: 2, report_files: 2 });
      const [{ plan }] = await server.sqlAs(people[who])`select app.plan(${sam.id}, 'owner')::text as plan`;
      const told = Object.entries(JSON.parse(plan)).filter(([, part]) => part && part.length !== 0);
      expect(Object.fromEntries(told)).toEqual({
        role: 'owner',
        reporting: { periods: [], statusLabels: {} },
        reports: standing.map(({ id }) => expect.objectContaining({ id })),
      });
    });

    test('changes nothing in plain SQL', async () => {
      const before = await sam.read();
      const writable = await server.sqlAs(people[who])`
        select table_name, min(column_name::text) as column_name from information_schema.column_privileges
        where table_schema = 'app' and grantee = current_user and privilege_type = 'UPDATE' group by 1`;
      expect(writable.length).toBeGreaterThanOrEqual(8);
      for (const { tableName, columnName } of writable) {
        const [table, column] = [sql.table(`app.${tableName}`), sql.ref(columnName)];
        const student = sql.ref(tableName === 'students' ? 'id' : 'student_id');
        expect(
          await server.sqlAs(
            people[who],
          )`update ${table} set ${column} = ${column} where ${student} = ${sam.id} returning 1`,
        ).toEqual([]);
      }
      expect(await sam.read()).toEqual(before);
    });
  });

  test('a parent who is on the team reads what any teammate does, and no more', async () => {
    expect(await rowsReadBy(people.teammate)).toEqual(await rowsReadBy(people.colleague));
    const seen = await sam.read(people.teammate);
    expect(seen).toEqual(await sam.read(people.colleague));
    expect(seen.plan).toMatchObject({ family: [], reviews: [] });
    for (const { name, method, path, body, realId } of walk.routes.filter(({ name }) =>
      /(PUT|DELETE).*(reviews|reports|family)/.test(name),
    ))
      expect((await people.teammate.request(method, fill(path, realId), body)).outcome, name).toBe(
        '403 forbidden',
      );
    expect(await childrenOf(people.colleague)).toEqual([]);
  });
});
