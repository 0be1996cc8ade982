import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { describeEngines, newDataDir } from '../testing/engines';
import { startTestServer } from '../testing/test-server';

const GOAL = {
  goal_text: 'Quillon will decode CVC words in a list',
  measure: 'trials',
  baseline: 40,
  target: 80,
};
const steps = (...targets) => targets.map((target) => ({ text: `Reaches ${target}%`, target }));
const ask = (person) => person.post('/suggest-objectives', GOAL);

describeEngines('suggestions', (newStore) => {
  let server;
  const source = vi.fn();
  beforeAll(
    async () =>
      (server = await startTestServer(await newStore(), { suggestions: { source, timeoutMs: 100 } })),
  );
  afterAll(() => server.stop());

  test('each user gets 20 a day, even when they ask all at once', async () => {
    source.mockImplementation(() => steps(50, 65, 80));
    const person = await server.signIn();
    const replies = await Promise.all(Array.from({ length: 23 }, () => ask(person)));
    const refused = replies.filter(({ outcome }) => outcome !== '200');
    expect(refused.map(({ outcome }) => outcome)).toEqual(Array(3).fill('429 rate_limited'));
    expect(refused[0].body.error.message).toBe('The limit is 20 a day. Try again in 24 hours.');
    expect((await ask(await server.signIn())).body).toEqual({ objectives: steps(50, 65, 80) });
    expect(await server.tablesHolding('Quillon')).toEqual([]);
  });

  test.each([
    ['fails', ({ goal_text }) => JSON.parse(goal_text)],
    ['never answers', () => new Promise(() => {})],
    ['answers in prose', ({ goal_text }) => goal_text],
    ['gives too few', () => steps(50, 80)],
    ['gives a target that is off the scale', () => steps(50, 80, 120)],
  ])('a source that %s is 503, is not counted, and logs no goal text', async (_, fault) => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const person = await server.signIn();
    source.mockImplementation(() => steps(50, 65, 80)).mockImplementationOnce(fault);
    await server.sql`insert into private.rate_limits values (${`suggestions:${person.id}`}, 19, now() + interval '1 day')`;
    const replies = [await ask(person), await ask(person), await ask(person)];
    expect(replies.map(({ outcome }) => outcome)).toEqual(['503 unavailable', '200', '429 rate_limited']);
    expect(log).toHaveBeenCalledOnce();
    expect(log.mock.calls.join()).not.toContain('Quillon');
  });
});

test('by default, suggestions come from the templates and end at the target', async () => {
  const server = await startTestServer({ DATA_DIR: await newDataDir() });
  onTestFinished(server.stop);
  expect((await ask(await server.signIn())).body.objectives.at(-1).target).toBe(80);
});
