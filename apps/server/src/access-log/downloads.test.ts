import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addLink } from '../testing/links';
import { addParent, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { linesOf, named, pageOf } from './testing/log';

const WHOLE = 'Downloaded the whole record to a device';
const EARLIER = 'Downloaded earlier changes to a device';

describeServer('logging downloads', (server) => {
  const aStudent = async () => addStudent(await named(server, 'Dana'));
  const rowsOf = (student) =>
    server.sql`select position, times from private.access_log where student_id = ${student.id} order by 1`;
  const at = (cursor, revision) => cursor.replace(/\d+$/, revision);

  test('a whole record is logged and counted, and raises no revision', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam, 'aide');
    const { cursor } = await sam.read(aide);
    await sam.read(aide, 'unreadable');
    await sam.read(aide, at(cursor, 999));
    expect(await linesOf(sam, 'downloaded')).toEqual([`Aide: ${WHOLE}, 3 times within the hour`]);
    expect(await sam.read(aide, cursor)).toBeUndefined();

    await server.sql`update private.access_log set at = at - interval '61 minutes' where actor_id = ${aide.id}`;
    await sam.read(aide);
    expect((await linesOf(sam, 'downloaded')).slice(1)).toEqual([`Aide: ${WHOLE}`]);
  });

  test('a poll for recent changes, and saving an entry, write nothing', async () => {
    const sam = await aStudent();
    await sam.addEntry();
    const { cursor } = await sam.read();
    const before = await rowsOf(sam);
    const entry = await sam.addEntry();
    await entry.send(sam.owner, { version: 2, note: 'Tired' });
    await sam.editGoal({ target: 90 });
    expect(await sam.read(sam.owner, cursor)).toMatchObject({ entries: [{ id: entry.id }] });
    expect(await rowsOf(sam)).toEqual(before);
  });

  test('no made-up cursor fetches anything unlogged', async () => {
    const sam = await aStudent();
    for (let count = 0; count < 3; count++) await sam.addEntry();
    const spy = await server.join(sam);
    const { cursor } = (await spy.get('/caseload')).body.students[0];
    const downloads = async () =>
      (await server.sql`select sum(times) as n from private.access_log where actor_id = ${spy.id}`)[0]?.n ??
      0;
    let fetched = 0;
    for (let revision = Number(cursor.split('.')[1]) - 1; revision >= 0; revision--) {
      expect(await sam.read(spy, at(cursor, revision))).toMatchObject({ complete: false });
      expect(await downloads()).toBe(++fetched);
    }
    expect(await linesOf(sam, 'downloaded')).toEqual([
      expect.stringContaining(EARLIER),
      expect.stringContaining(WHOLE),
    ]);
  });

  test('a true cursor is logged too when it brings a whole record, old changes or many', async () => {
    const sam = await aStudent();
    const [first, second] = [await server.join(sam, 'aide'), await server.join(sam, 'slp')];
    const empty = (await sam.read()).cursor;
    await sam.addEntry();
    await sam.editGoal({ target: 90 });
    await sam.read(sam.owner, empty);

    const cursors = [(await sam.read(first)).cursor, (await sam.read(second)).cursor];
    const entry = await sam.addEntry();
    await server.sql`update app.revisions set revision = revision + 200 where student_id = ${sam.id}`;
    await sam.read(first, cursors[0]);
    await server.sql`update app.revisions set revision = revision - 200 where student_id = ${sam.id}`;
    await entry.send(sam.owner, { version: 2, note: 'Tired' });
    await server.sql`update app.history set replaced_at = now() - interval '8 days' where row_id = ${entry.id}`;
    await server.sql`alter table app.entries disable trigger revise`;
    await server.sql`update app.entries set created_at = now() - interval '9 days' where id = ${entry.id}`;
    await server.sql`alter table app.entries enable trigger revise`;
    await sam.read(second, cursors[1]);
    expect((await linesOf(sam, 'downloaded')).sort()).toEqual([
      `Aide: ${EARLIER}`,
      `Aide: ${WHOLE}`,
      `Dana: ${WHOLE}, 2 times within the hour`,
      `Speech therapist: ${EARLIER}`,
      `Speech therapist: ${WHOLE}`,
    ]);
  });

  test('reports, a link’s goals, corrections and the log itself are logged, and refusals are not', async () => {
    const sam = await aStudent();
    const report = await issue(sam);
    const parent = await addParent(sam, await named(server, 'Rosa'));
    const [aide, stranger] = [await server.join(sam, 'aide'), await server.signIn()];
    const link = await addLink(server, sam);
    for (const reader of [aide, parent, stranger]) await reader.get(report.path);
    for (const reader of [sam.owner, aide, stranger]) await reader.get(`${sam.path}/corrections`);
    await sam.read(stranger);
    expect([await link.open(), await link.open()]).toEqual(['200', '200']);
    expect((await linesOf(sam, 'downloaded')).slice(1)).toEqual([
      'Aide: Downloaded the issued report for Mar 1, 2025 – Mar 31, 2025',
      'Rosa: Downloaded the issued report for Mar 1, 2025 – Mar 31, 2025',
      'Dana: Downloaded the corrections',
      'Room 12: Downloaded the link’s goals',
    ]);
    expect((await pageOf(sam)).events.filter(({ summary }) => summary.includes('history'))).toMatchObject([
      { name: 'Dana', role: 'Case manager', kind: 'downloaded' },
    ]);
  });
});
