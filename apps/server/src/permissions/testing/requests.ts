import { expect } from 'vitest';
import type { TestServer } from '../../testing/test-server';
import { readMatrix, type Row } from './matrix';
import { SAMPLES } from './samples';
import type { Caller, School } from './school';

export const ROUTES = readMatrix('routes.md');

export const ABOUT_THE_STUDENT = ROUTES.filter(
  ({ subject, expected }) => expected.Stranger === '404' && !subject.includes('/account/'),
);

export const NOT_FOUND = { error: { code: 'not_found', message: 'You no longer have access' } };

/** From the document that the server serves, so that no route can be left out. */
export async function operationsOf(server: Pick<TestServer, 'visitor'>) {
  const { paths } = (await server.visitor.get('/openapi.json')).body;
  return Object.keys(paths).flatMap((fullPath) =>
    Object.keys(paths[fullPath]).map((key) => {
      const [method, path] = [key.toUpperCase(), fullPath.replace('/api', '')];
      return { ...paths[fullPath][key], method, path, name: `${method} ${path}` };
    }),
  );
}

export const fill = (path: string, idFor: (name: string) => unknown) =>
  path.replace(/\{(\w+)\}/g, (_, name) =>
    String(idFor(name) ?? expect.unreachable(`No id for ${name} in ${path}`)),
  );

export async function requestFor(school: School, { subject, name }: Row, { client, person }: Caller) {
  const [method, template] = subject.split(' ');
  const making = SAMPLES[name]?.(school, person ?? school.sam.owner) ?? {};
  const { body, query = '', ...given } = await making;
  const ids = { ...school.sam.ids, ...given };
  return {
    ...{ template, ids, body },
    /** Whether making it may have changed the database. */
    wasArranged: making instanceof Promise,
    send: (sentIds: object = ids, sentBody = body) =>
      client.request(method, fill(template, (idName) => sentIds[idName]) + query, sentBody),
  };
}

const CODES = { 400: 'invalid code', 402: 'lapsed', 403: 'forbidden', 404: 'not_found' };

/** An outcome as routes.md writes it. One that the page has no word for stays as it is, and so matches no cell. */
export function cellOf(outcome: string, template: string): string {
  const status = Number.parseInt(outcome);
  if (status < 400) return 'yes';
  const code = { ...CODES, 401: /^\/link(\/|$)/.test(template) ? 'link_ended' : 'signed_out' }[status];
  return outcome === `${status} ${code}` ? String(status) : outcome;
}
