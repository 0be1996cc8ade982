import { expect, onTestFinished, test } from 'vitest';
import { signIn } from './testing/api-client';
import { describeEngines } from './testing/engines';
import { spawnServer } from './testing/spawn-server';
import { addStudent } from './testing/students';

describeEngines('a server that is killed during writes', (newStore) => {
  test('loses no acknowledged entry, and stores the unacknowledged ones once when they are sent again', async () => {
    const server = await spawnServer({ env: await newStore() });
    onTestFinished(server.stop);
    const sam = await addStudent(await signIn(server));
    const [acknowledged, unanswered] = [[], []];
    const storedIds = async () => (await sam.read()).entries.map(({ id }) => id).sort();

    let killed;
    async function writeUntilKilled() {
      for (;;) {
        const entry = sam.anEntry();
        const outcome = await entry.send(sam.owner).catch(() => null);
        if (outcome === null) return unanswered.push(entry);
        expect(outcome).toBe('200');
        if (acknowledged.push(entry) === 150) killed = server.kill('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: 8 }, writeUntilKilled));
    expect(await killed).toBeNull();

    await server.restart();
    expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged.map(({ id }) => id)));
    for (const entry of unanswered) expect(await entry.send(sam.owner)).toBe('200');
    expect(await storedIds()).toEqual([...acknowledged, ...unanswered].map(({ id }) => id).sort());
  });
});
