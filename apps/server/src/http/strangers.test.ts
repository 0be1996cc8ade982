import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { withToken } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addLink, withSecret } from '../testing/links';
import { fill, NOT_FOUND, operationsOf, routesAbout } from '../testing/operations';
import { addStudent } from '../testing/students';
import { invite } from '../testing/teams';
import { fillRecord } from '../testing/whole-record';

describeServer('strangers', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  const operations = () => operationsOf(server);
  const operationsFor = async (scheme) =>
    (await operations()).filter(({ security }) => security.some((way) => scheme in way));

  test('only health, the version and sign-in are open', async () => {
    const open = (await operations()).filter(({ security }) => security.length === 0);
    expect(open.filter(({ path }) => !path.startsWith('/auth/')).map(({ path }) => path)).toEqual([
      '/health',
      '/version',
    ]);
  });

  test('every route for users answers 401 before it checks anything else', async () => {
    const closed = await operationsFor('bearer');
    expect(closed.length).toBeGreaterThanOrEqual(44);
    const link = await addLink(server, await aStudent());
    const ended = await server.signIn();
    await ended.post('/auth/sign-out', {});
    for (const caller of [
      server.visitor,
      withToken(server.url, 'made-up'),
      ended,
      link.holder,
      withToken(server.url, link.secret),
    ]) {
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

  test('so does every route for links', async () => {
    const forLinks = await operationsFor('link');
    expect(forLinks.map(({ path }) => path)).toEqual(['/link', '/link/entries/{entryId}']);
    const sam = await aStudent();
    const revoked = await addLink(server, sam);
    await revoked.revoke();
    for (const caller of [server.visitor, withSecret(server.url, 'made-up'), revoked.holder, sam.owner]) {
      for (const { method, path, requestBody } of forLinks) {
        for (const id of [randomUUID(), 'not-an-id']) {
          const reply = await caller.request(
            method,
            fill(path, () => id),
            requestBody && '{',
          );
          expect(reply.outcome, `${method} ${path}`).toBe('401 link_ended');
        }
      }
    }
  });

  test('every route about a student answers a stranger as if there were no such student', async () => {
    const [sam, stranger] = [await aStudent(), await server.signIn()];
    const { routes } = await routesAbout(server, sam);
    const before = await sam.read();
    for (const { name, method, path, body, realId } of routes) {
      for (const idFor of [realId, () => randomUUID(), () => 'not-an-id']) {
        for (const version of [1, 2]) {
          const reply = await stranger.request(method, fill(path, idFor), body && { ...body, version });
          expect(reply.body, name).toEqual(NOT_FOUND);
        }
      }
    }
    expect(await sam.read()).toEqual(before);
    expect((await stranger.get('/caseload')).body.students).toEqual([]);
    expect((await stranger.get('/imports')).body.imports).toEqual([]);
    expect((await stranger.get('/family')).body.children).toEqual([]);
  });

  test('so does every route that names students in its body, even beside one of the stranger’s own', async () => {
    const [sam, own] = [await aStudent(), await aStudent()];
    const aide = await server.join(own);
    const before = [await sam.read(), await own.read()];
    const naming = (await operations()).filter(
      ({ requestBody }) => requestBody?.content['application/json'].schema.properties?.studentIds,
    );
    expect(naming).toHaveLength(4);
    for (const { method, path } of naming) {
      for (const studentIds of [[sam.id], [own.id, sam.id], [own.id, randomUUID()]]) {
        const body = { version: 1, studentIds, email: 'new@school.example', role: 'aide', toUserId: aide.id };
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
    const [myParts, otherParts] = [await fillRecord(server, mine), await fillRecord(server, other)];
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
    for (const part of ['service', 'accommodation', 'link']) {
      const [{ form }, taken, fresh] = [
        myParts[part],
        `/${part}s/${otherParts[part].id}`,
        `/${part}s/${randomUUID()}`,
      ];
      outcomes.push(
        await put(taken, form),
        await put(taken, { ...form, version: 2 }),
        (await me.delete(mine.path + taken)).outcome,
        await put(fresh, { ...form, iepId: other.iepId }),
      );
    }
    outcomes.push(
      await put(`/links/${randomUUID()}`, { ...myParts.link.form, goalIds: [other.goalId] }),
      await put(`/links/${randomUUID()}`, otherParts.link.form),
      await mine.anEntry({ serviceId: otherParts.service.id }).send(me),
      await mine.anEntry({ accommodationIds: [otherParts.accommodation.id] }).send(me),
    );
    const report = { ...myParts.report.form, cursor: before[0].cursor };
    const [comment, review] = [myParts.comment.form, { ...myParts.review.form, to: '2025-04-30' }];
    for (const version of [1, 2]) {
      outcomes.push(
        await put(`/comments/${otherParts.comment.id}`, { ...comment, version }),
        await put(`/reviews/${otherParts.review.id}`, { ...review, version }),
      );
    }
    outcomes.push(
      await put(`/comments/${randomUUID()}`, otherParts.comment.form),
      await put(`/reports/${otherParts.report.id}`, { ...report, supersedesId: myParts.report.id }),
      await put(`/reports/${randomUUID()}`, { ...report, supersedesId: otherParts.report.id }),
      (await me.get(`${mine.path}/reports/${otherParts.report.id}`)).outcome,
      (await me.delete(`${mine.path}/reports/${otherParts.report.id}`)).outcome,
      (await me.delete(`${mine.path}/comments/${otherParts.comment.id}`)).outcome,
      (await me.delete(`${mine.path}/family/${otherParts.parent.id}`)).outcome,
    );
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
    expect(outcomes).toEqual(Array(48).fill('404 not_found'));
    expect([await mine.read(), await other.read()]).toEqual(before);
  });

  test('every route that takes a body refuses a missing or malformed one', async () => {
    const sam = await aStudent();
    const link = await addLink(server, sam);
    for (const { method, path, security } of (await operations()).filter(({ requestBody }) => requestBody)) {
      const person = security[0]?.link ? link.holder : sam.owner;
      for (const body of [undefined, '', '{', 'null', '7']) {
        const reply = await person.request(
          method,
          fill(path, (name) => (name === 'id' ? sam.id : randomUUID())),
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
