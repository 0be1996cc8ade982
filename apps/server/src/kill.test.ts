import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { everyRow, inspect } from './backups/testing/contents';
import { signIn } from './testing/api-client';
import { describeEngines, scratchFolder } from './testing/engines';
import { runCommand, spawnServer } from './testing/spawn-server';
import { addStudent } from './testing/students';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 8;

/** Saves waiting out a dead server's lock after every kill. */
async function ageLock({ DATA_DIR = '' }) {
  const lock = join(DATA_DIR, 'server.lock');
  if (existsSync(lock)) await utimes(lock, 0, 0);
}

describeEngines(`a server that is killed ${KILLS} times during writes`, (newStore) => {
  test(
    'loses no acknowledged entry, doubles none, and restores to the same records',
    { timeout: (KILLS + 4) * 60_000 },
    async () => {
      const store = await newStore();
      const server = await spawnServer({ env: store });
      onTestFinished(server.stop);
      const teacher = await signIn(server);
      const students = [await addStudent(teacher), await addStudent(teacher)];
      const acknowledged = [];
      const tally = { acknowledged: 0, unanswered: 0, storedUnanswered: 0 };
      const storedIds = async () =>
        (await Promise.all(students.map((student) => student.read())))
          .flatMap(({ entries }) => entries.map(({ id }) => id))
          .sort();

      for (let kill = 0; kill < KILLS; kill++) {
        const unanswered = [];
        const lastBeforeKill = acknowledged.length + 5 + ((kill * 37) % 60);
        let killed;
        const writeUntilKilled = async (_, writer) => {
          for (;;) {
            const entry = students[writer % students.length].anEntry();
            const outcome = await entry.send(teacher).catch(() => null);
            if (outcome === null) return unanswered.push(entry);
            expect(outcome).toBe('200');
            tally.acknowledged++;
            if (acknowledged.push(entry.id) === lastBeforeKill) killed = server.kill('SIGKILL');
          }
        };
        await Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
        expect(await killed).toBeNull();

        if (kill > 0) await ageLock(store);
        await server.restart();
        const stored = new Set(await storedIds());
        expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
        for (const entry of unanswered) {
          expect(await entry.send(teacher)).toBe('200');
          acknowledged.push(entry.id);
          tally.unanswered++;
          if (stored.has(entry.id)) tally.storedUnanswered++;
        }
        expect(await storedIds()).toEqual([...acknowledged].sort());
      }
      if (process.env.KILLS) console.log(tally);

      const file = join(await scratchFolder(), 'after-kills.iepbackup');
      await server.command('backup', file);
      await server.kill('SIGTERM');
      const copy = { DATA_DIR: await scratchFolder(), ...(await newStore()) };
      await runCommand(copy, 'restore', file);
      const [before, after] = [await inspect(store, everyRow), await inspect(copy, everyRow)];
      expect(after['app.entries']).toHaveLength(acknowledged.length);
      // With no later store to say which sign-ins still stand, a restore ends them all.
      expect(after).toEqual({ ...before, 'private.sessions': [], 'private.codes': [] });
    },
  );
});
