import { randomUUID } from 'node:crypto';
import { compareEntries } from '@iep/domain';
import { caseloadCsv } from '@iep/sheets/export';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { caseloads } from '../../../../packages/sheets/src/testing/caseloads';
import { describeServer } from '../testing/engines';
import { imported, recordOf, studentsIn } from '../testing/imports';
import { issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { fillRecord } from '../testing/whole-record';

const OF_THIS_COPY = /^(version|createdAt|updatedAt|authorId|authorLabel|linkId)$/;

/** A record with each id replaced by the order in which it first appears. */
function substanceOf({ student, ieps, goals, services, accommodations, entries, comments, reports }) {
  const numbers = new Map();
  const numbered = (id) => numbers.get(id) ?? numbers.set(id, numbers.size).get(id);
  const walk = (value, key = '') => {
    if (Array.isArray(value)) return value.map((item) => walk(item, key));
    if (value === null || typeof value !== 'object')
      return value && /^id$|(?<!external)Ids?$/.test(key) ? numbered(value) : value;
    const keys = Object.keys(value).filter((name) => !OF_THIS_COPY.test(name));
    return Object.fromEntries(keys.sort().map((name) => [name, walk(value[name], name)]));
  };
  const years = ieps.map(({ status, ...iep }) => iep);
  return walk([
    student,
    years,
    goals,
    services,
    accommodations,
    [...entries].sort(compareEntries),
    comments,
    reports,
  ]);
}

describeServer('importing a whole record', (server) => {
  test('loses nothing, and its export then adds nothing', async () => {
    const me = await server.signIn();
    const property = fc.asyncProperty(caseloads, async ([found]) => {
      // Or a record that reads like an earlier one would be taken for a second tab's.
      found.student.school = randomUUID();
      // The app would never have stored a service that ends before its last change.
      for (const service of found.services)
        if (service.endDate < service.terms.at(-1).from) service.endDate = null;
      const { studentId, read, undo } = await imported(me, found);
      const copy = await read();
      expect(substanceOf(copy)).toEqual(substanceOf(found));
      expect(copy.entries.every(({ authorId, authorLabel }) => authorId === me.id && authorLabel)).toBe(true);
      for (const again of [found, copy, ...(await studentsIn(caseloadCsv([copy])))]) {
        const { adds, problems } = await imported(me, again, studentId);
        expect([adds, problems]).toEqual([{ student: false, ieps: 0, goals: 0, entries: 0 }, []]);
      }
      expect(await read()).toEqual(copy);
      expect(await undo()).toMatchObject({ keptStudent: false });
    });
    await fc.assert(property, { seed: 6, numRuns: 12, endOnFailure: true });
  }, 60_000);

  test('brings a package’s reports, comments and corrections, and none of its people', async () => {
    const [sam, me] = [await addStudent(await server.signIn()), await server.signIn()];
    await sam.owner.put('/account', { displayName: 'Dana Rivera' });
    const entry = await sam.addEntry(await server.join(sam));
    await sam.owner.put(`${entry.path}/void`, { reason: 'Wrong probe' });
    const { report } = await fillRecord(server, sam);
    await issue(sam, { supersedesId: report.id });
    const next = {
      previousIepId: sam.iepId,
      startDate: '2025-09-01',
      endDate: '2026-08-31',
      carryServices: true,
    };
    await sam.owner.put(`${sam.path}/ieps/${randomUUID()}`, {
      ...next,
      carriedGoals: [{ goalId: sam.goalId }],
    });
    async function packageOf(person, id) {
      const record = await recordOf(person, id);
      const get = async (path) => (await person.get(`/students/${id}/${path}`)).body;
      const reportFiles = await Promise.all(record.reports.map((issued) => get(`reports/${issued.id}`)));
      return { ...record, ...(await get('corrections')), reportFiles };
    }
    const original = await packageOf(sam.owner, sam.id);
    expect(original).toMatchObject({
      ieps: { length: 2 },
      reports: { length: 2 },
      corrections: expect.arrayContaining([expect.anything()]),
    });

    const { studentId, undo } = await imported(me, original);
    await imported(me, { ...original, student: { ...original.student, grade: '4' } }, studentId);
    const copy = await packageOf(me, studentId);
    expect(substanceOf(copy)).toEqual(substanceOf(original));
    expect(copy).toMatchObject({
      ...{
        members: [{ userId: me.id }],
        family: [],
        links: [],
        breaks: [],
        corrections: original.corrections,
      },
      comments: [{ authorId: me.id, authorLabel: 'Dana Rivera' }],
      reportFiles: original.reportFiles.map(({ id, ...file }) => file),
    });
    expect(await undo()).toMatchObject({ keptStudent: false });
    expect(await server.tablesHolding(studentId)).toEqual(['private.deleted_students']);
  });
});
