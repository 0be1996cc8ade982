import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { aPdf, aReport } from '../testing/reports';
import { addStudent } from '../testing/students';

describeServer('quotas', (server) => {
  let most;
  const messageOf = async (reply) => (await reply).body.error?.message;

  beforeAll(async () => {
    [most] = await server.sql`
      select private.most('students') as students, private.most('ieps') as ieps, private.most('goals') as goals,
        private.most('entries') as entries, private.most('report_bytes') / 1024 / 1024 as megabytes`;
    for (const thing in most) most[thing] = most[thing].toLocaleString('en-US');
    // Lowered, since reaching the real ones takes minutes.
    await server.sql`
      create or replace function private.most(thing text) returns bigint language sql immutable
      return case thing when 'report_bytes' then 10000 else 2 end`;
  });

  test('bound an account’s own students, and not those whose team it is on', async () => {
    const person = await server.join(await addStudent(await server.signIn()));
    const [sam] = [await addStudent(person), await addStudent(person)];
    const another = () =>
      person.put(`/students/${randomUUID()}`, { ...sam.form, iep: { ...sam.form.iep, id: randomUUID() } });
    expect(await messageOf(another())).toContain(`at most ${most.students} students`);
    await person.delete(sam.path);
    expect((await another()).outcome).toBe('200');
  });

  test('bound a student’s goals and IEPs', async () => {
    const { owner, path, goalForm, form, iepId } = await addStudent(await server.signIn());
    const addGoal = () => owner.put(`${path}/goals/${randomUUID()}`, { ...goalForm, objectives: [] });
    expect((await addGoal()).outcome).toBe('200');
    expect(await messageOf(addGoal())).toContain(`at most ${most.goals} goals`);
    const addIep = (id, previousIepId) =>
      owner.put(`${path}/ieps/${id}`, { ...form.iep, previousIepId, carriedGoals: [] });
    const second = randomUUID();
    expect((await addIep(second, iepId)).outcome).toBe('200');
    expect(await messageOf(addIep(randomUUID(), second))).toContain(`at most ${most.ieps} IEPs`);
  });

  test('bound a student’s entries, imported or recorded, and still allow a repeat and an edit', async () => {
    const sam = await addStudent(await server.signIn());
    const { owner } = sam;
    const importPath = `/imports/${randomUUID()}${sam.path}`;
    const importing = (count) =>
      owner.put(importPath, {
        source: `file-${count}`,
        entries: Array.from({ length: count }, (_, index) => ({
          ...sam.anEntry().body,
          id: randomUUID(),
          occurrence: index + 1,
        })),
      });
    expect(await messageOf(importing(3))).toContain(`at most ${most.entries} entries`);
    expect((await importing(1)).outcome).toBe('200');
    const [saved, extra] = [await sam.addEntry(), sam.anEntry()];
    expect(await messageOf(owner.put(extra.path, extra.body))).toContain(`at most ${most.entries} entries`);
    expect([await saved.send(owner), await saved.send(owner, { version: 2, sdiMinutes: 5 })]).toEqual([
      '200',
      '200',
    ]);
    await owner.delete(importPath);
    expect(await extra.send(owner)).toBe('200');
  });

  test('bound the size of a student’s issued reports', async () => {
    const sam = await addStudent(await server.signIn());
    const pdf = aPdf('x'.repeat(6000));
    expect(await (await aReport(sam, { pdf })).save()).toBe('200');
    const { path, form } = await aReport(sam, { pdf });
    expect(await messageOf(sam.owner.put(path, form))).toContain(`at most ${most.megabytes} MB`);
  });
});
