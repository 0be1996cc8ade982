import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';

describeServer('students', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const iepDates = (sam, dates) => ({ iep: { ...sam.form.iep, ...dates } });

  test('the first save creates the student, the owner’s membership and the IEP', async () => {
    const sam = await aStudent();
    expect((await sam.read()).plan).toMatchObject({
      role: 'owner',
      student: {
        id: sam.id,
        firstName: 'Sam',
        lastInitial: 'K',
        grade: '3',
        note: sam.form.note,
        version: 1,
      },
      members: [{ userId: sam.owner.id, role: 'owner', leftAt: null }],
      ieps: [{ ...sam.form.iep, status: 'active', archivedAt: null, datesAssumed: false }],
    });
  });

  test('the same new student sent five times at once is added once', async () => {
    const { owner, form } = await aStudent();
    const [id, body] = [randomUUID(), { ...form, iep: { ...form.iep, id: randomUUID() } }];
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => owner.put(`/students/${id}`, body)));
    expect(replies.map((reply) => reply.body)).toEqual(Array(5).fill({ id, version: 1 }));
    expect((await owner.get('/caseload')).body.students).toHaveLength(2);
  });

  test('an edit changes the student, the note and the IEP’s dates together', async () => {
    const sam = await aStudent();
    expect(await sam.edit({ firstName: 'Zoë', note: '', ...iepDates(sam, { endDate: '2025-06-30' }) })).toBe(
      '200',
    );
    expect((await sam.read()).plan).toMatchObject({
      student: { firstName: 'Zoë', note: null, version: 2 },
      ieps: [{ endDate: '2025-06-30' }],
    });
  });

  test('repeats change nothing, even after a lapse, and rival edits are conflicts', async () => {
    const sam = await aStudent();
    await sam.edit({ grade: '4' });
    await sam.edit({ version: 3, grade: '5' });
    const before = await sam.read();
    for (const version of [1, 2, 3, 5]) expect(await sam.edit({ version, grade: '9' })).toBe('409 conflict');
    await server.lapse(sam.owner);
    expect([await sam.edit({ version: 1 }), await sam.edit({ grade: '4' })]).toEqual(['200', '200']);
    expect(await sam.read()).toEqual(before);
  });

  test('bad input is refused on its field', async () => {
    const sam = await aStudent();
    expect(await sam.edit({ firstName: ' ' })).toBe('400 invalid firstName');
    expect(await sam.edit(iepDates(sam, { endDate: '2024-09-01' }))).toBe('400 invalid iep.endDate');
  });

  test.each([
    [{ startDate: '2025-02-01' }, { endDate: '2025-02-01' }, 'iep.endDate'],
    [{ dueDate: '2025-02-01' }, { startDate: '2025-02-01' }, 'iep.startDate'],
    [
      { objectives: [{ id: randomUUID(), text: 'A', dueDate: '2025-02-01' }] },
      { startDate: '2025-03-01' },
      'iep.startDate',
    ],
  ])('with a goal of %j, the IEP cannot shrink to %j', async (goalDates, dates, field) => {
    const sam = await aStudent();
    expect(await sam.editGoal(goalDates)).toBe('200');
    const before = await sam.read();
    expect(await sam.edit({ firstName: 'Max', ...iepDates(sam, dates) })).toBe(`400 invalid ${field}`);
    expect(await sam.read()).toEqual(before);
  });

  test('an archived IEP keeps its dates, while the student’s name can still be corrected', async () => {
    const sam = await aStudent();
    await server.archive(sam);
    expect(await sam.edit(iepDates(sam, { endDate: '2025-06-30' }))).toBe('409 archived');
    expect(await sam.edit({ firstName: 'Samuel' })).toBe('200');
  });

  test('a contributor cannot edit the student and never sees the note', async () => {
    const sam = await aStudent();
    const therapist = await server.join(sam);
    expect(await sam.edit({}, therapist)).toBe('403 forbidden');
    const record = await sam.read(therapist);
    expect(record.plan).toMatchObject({ role: 'slp', student: { firstName: 'Sam', note: null } });
    expect(JSON.stringify(record)).not.toContain('grandmother');
  });

  test('a lapsed owner can neither add nor edit', async () => {
    const sam = await aStudent();
    await server.lapse(sam.owner);
    expect(await sam.edit({})).toBe('402 lapsed');
    expect(await sam.editGoal({})).toBe('402 lapsed');
    const another = { ...sam.form, ...iepDates(sam, { id: randomUUID() }) };
    expect((await sam.owner.put(`/students/${randomUUID()}`, another)).outcome).toBe('402 lapsed');
  });
});
