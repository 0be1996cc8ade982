import { randomUUID } from 'node:crypto';
import { compareEntries, SESSION_KIND_HEADER } from '@iep/domain';
import { buildReport } from '@iep/report';
import { renderReportOnNode } from '@iep/report/node';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { spawnServer } from '../../apps/server/src/testing/spawn-server';
import { expectedFigures, printedFigures } from './printed-figures';
import { STUDIES } from './studies';

let server, token;

async function call(method, path, body?) {
  const response = await fetch(new URL(`/api${path}`, server.url), {
    method,
    headers: {
      'Content-Type': 'application/json',
      [SESSION_KIND_HEADER]: 'token',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  expect(response.ok, `${method} ${path}: ${JSON.stringify(reply)}`).toBe(true);
  return reply;
}

beforeAll(async () => {
  server = await spawnServer();
  const email = 'teacher@example.org';
  await call('POST', '/auth/code', { email });
  ({ token } = await call('POST', '/auth/sign-in/code', { email, code: await server.codeFor(email) }));
});
afterAll(() => server?.stop());

describe.each(STUDIES)('$name through the API', ({ goal, sessions, ranges }) => {
  const [student, iepId, goalId] = [`/students/${randomUUID()}`, randomUUID(), randomUUID()];
  let record;

  beforeAll(async () => {
    const iep = { id: iepId, startDate: '2026-01-01', endDate: '2026-12-31' };
    await call('PUT', student, { version: 1, firstName: 'Sam', lastInitial: 'K', grade: '3', iep });
    await call('PUT', `${student}/goals/${goalId}`, { version: 1, iepId, ...goal });
    // Newest first, since the order of arrival must not matter.
    for (const { date, value } of [...sessions].reverse()) {
      await call('PUT', `${student}/entries/${randomUUID()}`, {
        version: 1,
        iepId,
        goalId,
        sessionId: randomUUID(),
        measure: goal.measure,
        sessionDate: date,
        recordedAt: new Date().toISOString(),
        value,
      });
    }
    const { plan, entries } = await call('GET', `${student}/changes`);
    record = { ...plan, entries: entries.sort(compareEntries) };
  });

  it.each(ranges)('prints the figures of phase $phase', async (range) => {
    const options = {
      from: range.from,
      to: range.to,
      goalIds: [goalId],
      notes: null,
      fullName: null,
      includeEntryNotes: false,
      includeBreakEvidence: false,
      language: 'en',
    };
    const pdf = await renderReportOnNode(
      buildReport(record, options, { preparedOn: range.to, preparedBy: null }),
    );
    expect(await printedFigures(pdf)).toEqual(expectedFigures(goal, range));
  });
});
