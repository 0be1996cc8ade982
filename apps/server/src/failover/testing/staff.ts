import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { trialsScore } from '@iep/domain';
import { TestDevice } from '@iep/sync/testing';
import { expect, onTestFinished } from 'vitest';
import { addStudent } from '../../sync-tests/testing/school';
import { anEmail } from '../../testing/api-client';
import { eventually } from './replicated';

const TEACHERS = 6;
const PAUSE_MS = 30;
const POLL_MS = 250;
/** A device that is this far behind waits, so that a slow machine is not buried. */
const MOST_QUEUED = 25;
const MOST_CHANGES = 3000;
const LONGEST_MS = 180_000;

/** One name for a write, whether it is seen on the wire or in the database. */
export const nameOf = (id, stored) =>
  stored ? `${id} v${stored.version}: ${stored.correct}` : `${id} deleted`;

async function aTeacher(server, acknowledged) {
  const device = new TestDevice((path, request) => fetch(server.url + path, request));
  device.network = async (request, deliver) => {
    const sentAt = performance.now();
    const reply = await deliver(request);
    const [, entryId] = request.path.split('/entries/');
    if (entryId && reply.ok) {
      const name = nameOf(entryId, request.body && JSON.parse(request.body));
      acknowledged.push({ name, device, sentAt, at: performance.now() });
    }
    return reply;
  };
  const [app, email] = [await device.launch(), anEmail()];
  onTestFinished(() => app.kill());
  await app.auth.requestCode({ email });
  await app.auth.signInWithCode({ email, code: await server.codeFor(email) });
  await app.refresh();
  return { device, app, email, student: await addStudent(app, 'Sam'), entries: new Map() };
}

/** Of every five changes, three record, one edits and one deletes. `entries` keeps what the teacher meant. */
function change({ app, student, entries }, turn) {
  const own = [...entries.keys()];
  const entryId = turn % 5 < 3 ? randomUUID() : own[(turn * 7) % own.length];
  const before = entries.get(entryId);
  if (turn % 5 === 4) {
    entries.delete(entryId);
    return app.actions().deleteEntry(student.id, entryId);
  }
  const input = before
    ? { ...before, ...trialsScore((before.correct + 1) % 11, 10), version: before.version + 1 }
    : student.trials(turn % 11);
  entries.set(entryId, input);
  return app.actions().saveEntry(student.id, entryId, input);
}

/** An edit of what a failover lost is turned down. The audit finds it, as a change that was meant. */
function unlessConflict(error) {
  if (error.code !== 'conflict') throw error;
}

/** Teachers on real devices, who each record for their own student and follow a colleague's. */
export async function startRecording(server) {
  const acknowledged = [];
  const teachers = [];
  while (teachers.length < TEACHERS) teachers.push(await aTeacher(server, acknowledged));
  for (const [index, { app, student }] of teachers.entries()) {
    const colleague = teachers[(index + 1) % TEACHERS];
    const invite = { email: colleague.email, role: 'slp', studentIds: [student.id] };
    const { code } = await app.actions().invite(randomUUID(), invite);
    await colleague.app.actions().acceptInvite({ code });
  }

  let endsAt = performance.now() + LONGEST_MS;
  const isOn = () => performance.now() < endsAt;
  onTestFinished(() => void (endsAt = 0));
  async function record(teacher) {
    for (let turn = 0; turn < MOST_CHANGES && isOn(); await sleep(PAUSE_MS))
      if (teacher.app.view().sync.pendingIds.size < MOST_QUEUED)
        await change(teacher, turn++).catch(unlessConflict);
  }
  async function poll({ app }) {
    for (; isOn(); await sleep(POLL_MS)) await app.refresh();
  }
  const working = Promise.all(teachers.flatMap((teacher) => [record(teacher), poll(teacher)]));
  // Reported by `finish`.
  working.catch(() => {});

  return {
    teachers,
    acknowledged,

    /** Waits until every device has had this many writes acknowledged that it sent from now on. */
    async progress(count) {
      const since = performance.now();
      const later = (device) =>
        acknowledged.filter((write) => write.device === device && write.sentAt > since);
      await eventually(() => {
        expect(Math.min(...teachers.map(({ device }) => later(device).length))).toBeGreaterThanOrEqual(count);
      });
    },

    /** Stops recording, and lets each device send what it has left and read what it lacks. */
    async finish() {
      endsAt = 0;
      await working;
      const refreshAll = () => Promise.all(teachers.map(({ app }) => app.refresh()));
      await eventually(async () => {
        await refreshAll();
        expect(teachers.flatMap(({ app }) => [...app.view().sync.pendingIds])).toEqual([]);
      });
      await eventually(async () => {
        const startedAt = new Date().toISOString();
        await refreshAll();
        expect(teachers.every(({ app }) => app.view().sync.lastSyncedAt >= startedAt)).toBe(true);
      });
    },
  };
}
