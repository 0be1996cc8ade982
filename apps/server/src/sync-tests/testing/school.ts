import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, trialsScore } from '@iep/domain';
import { TestDevice } from '@iep/sync/testing';
import { sql } from 'kysely';
import { afterAll, beforeAll } from 'vitest';
import { startServer } from '../../server';
import { startInbox } from '../../testing/inbox';
import { runCommand } from '../../testing/spawn-server';

export const TODAY = new Date().toISOString().slice(0, 10);

/** Adds a student with a trials goal, through the app. */
export async function addStudent(app, firstName) {
  const [id, iepId, goalId] = [randomUUID(), randomUUID(), randomUUID()];
  const iep = { id: iepId, startDate: addDays(TODAY, -30), endDate: addDays(TODAY, 300) };
  const input = { version: 1, firstName, lastInitial: 'K', grade: '3', iep };
  await app.actions().saveStudent(id, input);
  const goal = { version: 1, iepId, text: 'Reads **20** words *aloud*', measure: 'trials', target: 80 };
  await app.actions().saveGoal(id, goalId, goal);

  const trials = (correct, fields = {}) => ({
    ...{ version: 1, iepId, goalId, sessionId: randomUUID(), measure: 'trials', sdiMinutes: 15 },
    ...{ sessionDate: TODAY, recordedAt: new Date().toISOString(), ...trialsScore(correct, 10), ...fields },
  });
  async function record(recorder, correct, fields) {
    const entryId = randomUUID();
    await recorder.actions().saveEntry(id, entryId, trials(correct, fields));
    return entryId;
  }
  return { id, iepId, goalId, owner: app, input, trials, record };
}

/** The real server for one test file, with people and devices to use it and a look into its database. */
export function openSchool() {
  let server, inbox, dataDir;
  beforeAll(async () => {
    [inbox, dataDir] = await Promise.all([startInbox(), mkdtemp(join(tmpdir(), 'iep-test-'))]);
    const mail = { url: inbox.url, from: 'no-reply@school.example' };
    server = await startServer({
      settings: { port: 0, host: '127.0.0.1', dataDir, mail },
      websiteFolder: dataDir,
    });
  });
  afterAll(async () => {
    await Promise.all([server.stop(), inbox.stop()]);
    await rm(dataDir, { recursive: true });
  });

  const run = async (query) => (await query.execute(server.database.owner)).rows;
  const scores = async (query) => (await run(query)).map(({ correct }) => correct);
  const userWith = (email) => sql`(select id from private.users where email = ${email})`;

  async function signIn(app, email) {
    await app.auth.requestCode({ email });
    return app.auth.signInWithCode({ email, code: await inbox.codeFor(email) });
  }

  const unusedDevice = (sessionKind) =>
    new TestDevice((path, request) => fetch(server.url + path, request), sessionKind);

  async function aDevice(email, { sessionKind, refresh = true } = {}) {
    const device = unusedDevice(sessionKind);
    const app = await device.launch();
    await signIn(app, email);
    if (refresh) await app.refresh();
    return { device, app, email, userId: app.session.get().account.id };
  }

  return {
    signIn,
    aDevice,
    aBrowser: () => unusedDevice('cookie'),
    addStudent,

    /** A new account on a device of its own, with one student. */
    async aTeacher(firstName = 'Sam', sessionKind = 'token') {
      const teacher = await aDevice(`${randomUUID()}@school.example`, { sessionKind });
      return { ...teacher, sam: await addStudent(teacher.app, firstName) };
    },
    async addAide({ id, owner }, { app, email }) {
      const { code } = await owner.actions().invite(randomUUID(), { email, role: 'aide', studentIds: [id] });
      await app.actions().acceptInvite({ code });
    },
    revoke: ({ id, owner }, { userId }) => owner.actions().removeMember(id, userId),
    /** Runs a command of the operator's, such as `grant`. */
    operator: (...args) => runCommand({ DATA_DIR: dataDir }, ...args),
    endTrial: (email, daysAgo) =>
      run(
        sql`update private.users set trial_ends_at = now() - make_interval(days => ${daysAgo}) where id = ${userWith(email)}`,
      ),
    expireLink: (linkId) => run(sql`update app.links set expires_at = now() where id = ${linkId}`),
    ageSignIns: (email) =>
      run(
        sql`update private.sessions set created_at = now() - interval '1 hour' where user_id = ${userWith(email)}`,
      ),
    expireSignIns: (email) =>
      run(
        sql`update private.sessions set expires_at = now() - interval '1 second' where user_id = ${userWith(email)}`,
      ),
    /** How many trials were correct in each stored entry, lowest first. */
    scoresOf: (student) =>
      scores(
        sql`select correct from app.entries where student_id = ${student.id} and deleted_at is null order by 1`,
      ),
    /** The same for each version of one entry, oldest first. */
    historyOf: (entryId) =>
      scores(sql`select version, correct from app.entries where id = ${entryId}
        union select (previous ->> 'version')::int, (previous ->> 'correct')::int from app.history where row_id = ${entryId}
        order by version`),
  };
}
