import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withToken } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addStudent } from '../testing/students';
import { invite } from '../testing/teams';

const NOT_FOUND = { error: { code: 'not_found', message: 'You no longer have access' } };

describeServer('strangers', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  async function operations() {
    const { paths } = (await server.visitor.get('/openapi.json')).body;
    return Object.keys(paths).flatMap((path) =>
      Object.keys(paths[path]).map((method) => ({
        ...paths[path][method],
        method: method.toUpperCase(),
        path: path.replace('/api', ''),
      })),
    );
  }
  const fill = (path, idFor) => path.replace(/\{(\w+)\}/g, (_, name) => idFor(name));

  test('only health, the version and sign-in are open', async () => {
    const open = (await operations()).filter(({ security }) => security.length === 0);
    expect(open.filter(({ path }) => !path.startsWith('/auth/')).map(({ path }) => path)).toEqual([
      '/health',
      '/version',
    ]);
  });

  test('every other route answers 401 before it checks anything else', async () => {
    const closed = (await operations()).filter(({ security }) => security.length > 0);
    expect(closed.length).toBeGreaterThanOrEqual(25);
    const ended = await server.signIn();
    await ended.post('/auth/sign-out', {});
    for (const caller of [server.visitor, withToken(server.url, 'made-up'), ended]) {
      for (const { method, path, requestBody } of [...closed, { method: 'POST', path: '/unknown' }]) {
        for (const id of [randomUUID(), 'not-an-id']) {
          const reply = await caller.request(
            method,
            fill(path, () => id),
            requestBody && '{',
          );
          expect(reply.outcome, `${method} ${path}`).toBe('401 signed_out');
        }
      }
    }
  });

  test('every route about a student answers a stranger as if there were no such student', async () => {
    const [sam, stranger] = [await aStudent(), await server.signIn()];
    const entry = await sam.addEntry();
    const [aide, invited] = [await server.join(sam), await invite([sam], 'new@school.example')];
    await sam.owner.put('/handovers', { toUserId: aide.id, studentIds: [sam.id] });
    const before = await sam.read();
    const { id, goalId, iepId } = sam;
    const ids = { id, goalId, iepId, entryId: entry.id, inviteId: invited.id, userId: aide.id };
    const bodies = {
      'PUT /students/{id}': sam.form,
      'PUT /students/{id}/goals/{goalId}': sam.goalForm,
      'PUT /students/{id}/entries/{entryId}': entry.body,
      'PUT /students/{id}/entries/{entryId}/void': { reason: 'Wrong probe' },
      'PUT /students/{id}/ieps/{iepId}': { ...sam.form.iep, previousIepId: iepId, carriedGoals: [] },
      'PUT /students/{id}/ieps/{iepId}/status': { status: 'archived' },
    };
    const withIds = (await operations()).filter(({ path }) => path.startsWith('/students/'));
    expect(withIds.length).toBeGreaterThanOrEqual(14);
    for (const { method, path, requestBody } of withIds) {
      const name = `${method} ${path}`;
      expect(name in bodies, `${name} needs a body in this test`).toBe(Boolean(requestBody));
      for (const idFor of [(key) => ids[key], () => randomUUID(), () => 'not-an-id']) {
        for (const version of [1, 2]) {
          const reply = await stranger.request(
            method,
            fill(path, idFor),
            requestBody && { ...bodies[name], version },
          );
          expect(reply.body, name).toEqual(NOT_FOUND);
        }
      }
    }
    expect(await sam.read()).toEqual(before);
    expect((await stranger.get('/caseload')).body.students).toEqual([]);
  });

  test('so does every route that names students in its body, even beside one of the stranger’s own', async () => {
    const [sam, own] = [await aStudent(), await aStudent()];
    const aide = await server.join(own);
    const before = [await sam.read(), await own.read()];
    const naming = (await operations()).filter(
      ({ requestBody }) => requestBody?.content['application/json'].schema.properties?.studentIds,
    );
    expect(naming).toHaveLength(3);
    for (const { method, path } of naming) {
      for (const studentIds of [[sam.id], [own.id, sam.id], [own.id, randomUUID()]]) {
        const body = { studentIds, email: 'new@school.example', role: 'aide', toUserId: aide.id };
        const reply = await own.owner.request(
          method,
          fill(path, () => randomUUID()),
          body,
        );
        expect(reply.body, path).toEqual(NOT_FOUND);
      }
    }
    expect([await sam.read(), await own.read()]).toEqual(before);
  });

  test.each(['another team’s', 'another of my own'])('ids of %s student are 404 in mine', async (whose) => {
    const mine = await aStudent();
    const other = whose === 'another team’s' ? await aStudent() : await addStudent(mine.owner);
    const [me, myEntry, otherEntry] = [mine.owner, await mine.addEntry(), await other.addEntry()];
    const otherInvite = await invite([other], 'new@school.example');
    const before = [await mine.read(), await other.read()];
    const put = async (path, body) => (await me.put(mine.path + path, body)).outcome;

    const outcomes = [
      await mine.edit({ iep: other.form.iep }),
      await mine.editGoal({ iepId: other.iepId }),
      await mine.editGoal({ objectives: other.goalForm.objectives }),
      (await me.delete(`${mine.path}/entries/${otherEntry.id}`)).outcome,
    ];
    for (const version of [1, 2]) {
      outcomes.push(await put(`/goals/${other.goalId}`, { ...mine.goalForm, version, objectives: [] }));
      outcomes.push(await put(`/entries/${otherEntry.id}`, { ...myEntry.body, version }));
    }
    for (const field of ['iepId', 'goalId', 'objectiveId']) {
      outcomes.push(await mine.anEntry({ [field]: other[field] }).send(me));
      outcomes.push(await myEntry.send(me, { version: 2, [field]: other[field] }));
    }
    const next = { ...mine.form.iep, previousIepId: mine.iepId, carriedGoals: [] };
    outcomes.push(
      await put(`/entries/${otherEntry.id}/void`, { reason: 'Wrong probe' }),
      await put(`/ieps/${other.iepId}/status`, { status: 'archived' }),
      await put(`/ieps/${other.iepId}`, next),
      await put(`/ieps/${randomUUID()}`, { ...next, previousIepId: other.iepId }),
      await put(`/ieps/${randomUUID()}`, { ...next, carriedGoals: [{ goalId: other.goalId }] }),
      (await me.delete(`${mine.path}/goals/${other.goalId}`)).outcome,
      (await me.delete(`${mine.path}/invites/${otherInvite.id}`)).outcome,
    );
    expect(outcomes).toEqual(Array(21).fill('404 not_found'));
    expect([await mine.read(), await other.read()]).toEqual(before);
  });

  test('every route that takes a body refuses a missing or malformed one', async () => {
    const person = await server.signIn();
    for (const { method, path } of (await operations()).filter(({ requestBody }) => requestBody)) {
      for (const body of [undefined, '', '{', 'null', '7']) {
        const reply = await person.request(
          method,
          fill(path, () => randomUUID()),
          body,
        );
        expect(reply.outcome, `${method} ${path} with ${body}`).toBe('400 invalid');
      }
    }
  });

  test('the document describes bodies from their schemas', async () => {
    const { requestBody } = (await operations()).find(
      ({ method, path }) => method + path === 'PUT/students/{id}',
    );
    const { required, properties } = requestBody.content['application/json'].schema;
    expect(required).toEqual(['version', 'firstName', 'lastInitial', 'grade', 'iep']);
    expect(properties.grade.enum).toContain('PK');
  });
});
