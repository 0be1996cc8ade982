import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test, vi } from 'vitest';
import { withToken } from '../testing/api-client';
import { describeEngines } from '../testing/engines';
import { addLink, withSecret } from '../testing/links';
import { addStudent } from '../testing/students';
import { startTestServer } from '../testing/test-server';
import { requestRate } from './request-rate';

const LIMIT = 20;
const TOO_MANY = '429 rate_limited';

async function outcomesOf(times, ask) {
  const outcomes = [];
  while (outcomes.length < times) outcomes.push((await ask()).outcome);
  return outcomes;
}

describeEngines('the limit on requests', (newStore) => {
  async function start() {
    const server = await startTestServer({ ...(await newStore()), REQUEST_LIMIT: String(LIMIT) });
    onTestFinished(server.stop);
    return server;
  }

  test('stops one sign-in, before any query, and not the next person at that address', async () => {
    const server = await start();
    const [eager, colleague] = [await server.signIn(), await server.signIn()];
    expect(await outcomesOf(LIMIT, () => eager.get('/caseload'))).toEqual(Array(LIMIT).fill('200'));
    const batch = vi.spyOn(server.database, 'batch');
    const { outcome, headers, body } = await eager.get('/caseload');
    expect([outcome, body.error.message]).toEqual([TOO_MANY, 'Too many requests. Try again in 5 minutes.']);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(240);
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(batch).not.toHaveBeenCalled();
    expect((await colleague.get('/caseload')).outcome).toBe('200');
  });

  test('stops made-up credentials, while real ones that it has never seen get through', async () => {
    const server = await start();
    const { secret } = await addLink(server, await addStudent(await server.signIn()));
    const madeUp = () => withToken(server.url, randomUUID()).get('/caseload');
    const outcomes = await outcomesOf(LIMIT + 1, madeUp);
    expect([outcomes[0], outcomes.at(-1)]).toEqual(['401 signed_out', TOO_MANY]);

    const newcomer = await server.signIn();
    const byLink = (link) => withSecret(server.url, link).get('/link');
    const batch = vi.spyOn(server.database, 'batch');
    const replies = await Promise.all([
      newcomer.get('/caseload'),
      byLink(secret),
      byLink(randomUUID()),
      ...Array.from({ length: 30 }, madeUp),
    ]);
    expect(replies.map(({ outcome }) => outcome)).toEqual(['200', '200', ...Array(31).fill(TOO_MANY)]);
    expect(batch).toHaveBeenCalledTimes(2);
  });

  test('counts each public route apart', async () => {
    const server = await start();
    const outcomes = await outcomesOf(LIMIT + 1, () => server.visitor.get('/version?platform=web'));
    expect(outcomes.slice(-2)).toEqual(['200', TOO_MANY]);
    expect((await (await server.signIn()).get('/caseload')).outcome).toBe('200');
  });
});

test('a count starts again after five minutes, and counts are forgotten before they fill the memory', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  const rate = requestRate(1, async () => false);
  const visit = (address) => () => rate.admitVisitor('GET /', address);
  visit('first')();
  vi.advanceTimersByTime(299_000);
  expect(visit('first')).toThrow('Try again in 1 minute.');
  vi.advanceTimersByTime(1000);
  expect(visit('first')).not.toThrow();
  expect(visit('first')).toThrow();
  for (let address = 0; address < 50_000; address++) visit(String(address))();
  expect(visit('first')).not.toThrow();
});
