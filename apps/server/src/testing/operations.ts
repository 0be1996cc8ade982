/** Walks the API by its OpenAPI document, so that a new route cannot be left out of a test. */

import { expect } from 'vitest';
import type { TestStudent } from './students';
import { invite } from './teams';
import type { TestServer } from './test-server';
import { fillRecord } from './whole-record';

export const NOT_FOUND = { error: { code: 'not_found', message: 'You no longer have access' } };

export async function operationsOf(server: TestServer) {
  const { paths } = (await server.visitor.get('/openapi.json')).body;
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => ({
      ...paths[path][method],
      method: method.toUpperCase(),
      path: path.replace('/api', ''),
    })),
  );
}

export const fill = (path: string, idFor: (name: string) => string | undefined) =>
  path.replace(/\{(\w+)\}/g, (_, name) => idFor(name) ?? expect.unreachable(`No id for ${name}`));

/** Fills a student's record, and gives every route about them with real ids and a valid body. */
export async function routesAbout(server: TestServer, student: TestStudent) {
  const { id, goalId, iepId, owner } = student;
  const entry = await student.addEntry();
  const [aide, invited] = [await server.join(student), await invite([student], 'new@school.example')];
  await owner.put('/handovers', { toUserId: aide.id, studentIds: [id] });
  const parts = await fillRecord(server, student);
  const ids: Record<string, string> = { id, goalId, iepId, entryId: entry.id, inviteId: invited.id };
  const bodies: Record<string, object> = {
    '': student.form,
    '/goals/{goalId}': student.goalForm,
    '/entries/{entryId}': entry.body,
    '/entries/{entryId}/void': { reason: 'Wrong probe' },
    '/ieps/{iepId}': { ...student.form.iep, previousIepId: iepId, carriedGoals: [] },
    '/ieps/{iepId}/status': { status: 'archived' },
  };
  ids.importId = parts.importId;
  bodies['/imports/{importId}'] = { source: 'second' };
  for (const part of ['service', 'accommodation', 'link', 'comment', 'review', 'report'] as const) {
    ids[`${part}Id`] = parts[part].id;
    bodies[`/${part}s/{${part}Id}`] = parts[part].form;
  }

  const routes = (await operationsOf(server))
    .filter(({ path }) => path.includes('/students/{id}'))
    .map(({ method, path, requestBody }) => {
      const body = requestBody && bodies[path.replace('/students/{id}', '')];
      expect(Boolean(body), `${path} needs a body in this walk`).toBe(Boolean(requestBody));
      const userId = path.includes('/family/') ? parts.parent.id : aide.id;
      const realId = (name: string) => (name === 'userId' ? userId : ids[name]);
      return { name: `${method} ${path}`, method, path, body, realId };
    });
  expect(routes.length).toBeGreaterThanOrEqual(29);
  return { routes, ...parts };
}
