import { randomUUID } from 'node:crypto';
import { linkView } from '@iep/domain';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addLink } from '../testing/links';
import { addService } from '../testing/services';
import { addStudent } from '../testing/students';

const STEPS = ['Sam wets his hands', 'Use soap', 'The student wets his hands'];

describeServer('recording through a link', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  async function addGoal(sam) {
    const id = randomUUID();
    await sam.owner.put(`${sam.path}/goals/${id}`, { ...sam.goalForm, text: 'Another goal', objectives: [] });
    return id;
  }

  test('it shows what the owner previews: initials and the chosen goals, without the name', async () => {
    const sam = await aStudent();
    const goal = { text: 'Sam will wash up', instructions: 'Stand behind Sam K. at the sink' };
    await sam.editGoal({ ...goal, measure: 'task_analysis', steps: STEPS });
    await addGoal(sam);
    const { body, headers } = await (await addLink(server, sam)).holder.get('/link');
    const { plan } = await sam.read();
    expect(body).toEqual(linkView(plan.student, plan.goals, plan.links[0]));
    expect(body).toMatchObject({ initials: 'S. K.', goals: [{ title: 'The student will wash up' }] });
    for (const hidden of ['Sam', sam.id, 'Room 12', 'Another goal'])
      expect(JSON.stringify(body)).not.toContain(hidden);
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  test('an entry reaches the team once under the recorder’s name, and the owner can only void it', async () => {
    const sam = await aStudent();
    const [link, aide] = [await addLink(server, sam), await server.join(sam)];
    const { cursor } = await sam.read(aide);
    const entry = link.anEntry({ marks: '+++++++---', promptLevel: 'verbal', note: 'Tired' });
    for (const { body } of await Promise.all([1, 2, 3].map(() => entry.put())))
      expect(body).toEqual({ id: entry.id, version: 1 });
    const author = { authorId: null, authorRole: 'other', authorLabel: 'Ms. Ortiz', linkId: link.id };
    expect(await sam.read(aide, cursor)).toMatchObject({
      plan: null,
      entries: [{ ...entry.body, ...author }],
    });

    expect([
      (await sam.owner.put(entry.teamPath, { ...entry.body, version: 2 })).outcome,
      (await sam.owner.delete(entry.teamPath)).outcome,
      (await sam.owner.put(`${entry.teamPath}/void`, { reason: 'Wrong child' })).outcome,
      await link.anEntry({ correct: 9, value: 90 }, entry.id).send(),
    ]).toEqual(['403 forbidden', '403 forbidden', '200', '200']);
    expect((await sam.read()).entries).toMatchObject([{ correct: 7, voidReason: 'Wrong child' }]);
  });

  test('steps are stored under the goal’s own names, and one renamed since as it was shown', async () => {
    const sam = await aStudent();
    await sam.editGoal({ measure: 'task_analysis', steps: STEPS });
    const link = await addLink(server, sam);
    const [{ steps }] = (await link.holder.get('/link')).body.goals;
    expect(steps).toEqual([STEPS[2], STEPS[1], STEPS[2]]);
    const score = { measure: 'task_analysis', steps, marks: '+++', correct: 3, attempts: 3, value: 100 };
    const [first, late] = [link.anEntry(score), link.anEntry({ ...score, sessionDate: '2025-03-11' })];
    await first.send();
    await sam.editGoal({
      version: 3,
      measure: 'task_analysis',
      steps: ['Lather', STEPS[0]],
      status: 'mastered',
    });
    await late.send();
    expect((await sam.read()).entries).toMatchObject([
      { steps: STEPS },
      { steps: [STEPS[0], STEPS[1], STEPS[0]] },
    ]);
    await link.revoke();
    expect([await first.send(), await link.anEntry(score).send()]).toEqual(['200', '401 link_ended']);
  });

  test('any other goal, IEP or taken id gets one and the same refusal', async () => {
    const [sam, max] = [await aStudent(), await aStudent()];
    const [link, sibling] = [await addLink(server, sam), await addLink(server, sam)];
    const [ours, theirs, siblings] = [await sam.addEntry(), await max.addEntry(), sibling.anEntry()];
    await siblings.send();
    const attempts = [
      ...[await addGoal(sam), max.goalId, randomUUID()].map((goalId) => link.anEntry({ goalId })),
      link.anEntry({ iepId: max.iepId }),
      link.anEntry({ iepId: max.iepId, goalId: max.goalId }),
      ...[ours, theirs, siblings].map(({ id }) => link.anEntry({}, id)),
    ];
    const before = [await sam.read(), await max.read()];
    for (const attempt of attempts)
      expect((await attempt.put()).body.error).toEqual({
        code: 'not_found',
        message: 'This link can’t add this entry.',
      });
    expect([await sam.read(), await max.read()]).toEqual(before);
  });

  test('it takes only a sound score or a note', async () => {
    const sam = await aStudent();
    const [link, service] = [await addLink(server, sam), await addService(sam)];
    const send = (fields) => link.anEntry(fields).send();
    for (const fields of [
      { version: 2 },
      { sdiMinutes: 5 },
      { serviceId: service.id },
      { objectiveId: sam.objectiveId },
    ])
      expect(await send(fields)).toBe('400 invalid entry');
    expect(await send({ sessionDate: '2099-01-01' })).toBe('400 future_date sessionDate');
    await sam.editGoal({ measure: 'percent' });
    expect(await send({})).toBe('400 invalid measure');
    await sam.owner.delete(sam.goalPath);
    expect([await send({}), (await link.holder.get('/link')).body.goals]).toEqual(['404 not_found', []]);
    expect((await sam.read()).entries).toEqual([]);
  });

  test('it adds at most 500 entries in 24 hours, not counting repeats', async () => {
    const sam = await aStudent();
    const link = await addLink(server, sam);
    await server.sql`
      insert into app.entries (id, student_id, iep_id, session_id, session_date, recorded_at, author_role, link_id, created_at)
      select gen_random_uuid(), ${sam.id}, ${sam.iepId}, gen_random_uuid(), '2025-03-10', now(), 'other', ${link.id},
        now() - interval '22 hours'
      from generate_series(1, 499)`;
    const [last, extra] = [link.anEntry(), link.anEntry()];
    expect([await last.send(), await last.send()]).toEqual(['200', '200']);
    const { outcome, body, headers } = await extra.put();
    expect([outcome, body.error.message]).toEqual([
      '429 rate_limited',
      'A link can add 500 entries a day. Try again in 2 hours.',
    ]);
    expect(Math.ceil(Number(headers.get('Retry-After')) / 3600)).toBe(2);
    expect(await (await addLink(server, sam)).anEntry().send()).toBe('200');
    await server.sql`update app.entries set created_at = created_at - interval '2 hours' where link_id = ${link.id}`;
    expect(await extra.send()).toBe('200');
  });
});
