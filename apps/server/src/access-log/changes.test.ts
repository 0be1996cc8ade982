import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { anImport, sheetOf } from '../testing/imports';
import { addLink } from '../testing/links';
import { aComment } from '../testing/reports';
import { addService } from '../testing/services';
import { addStudent } from '../testing/students';
import { linesOf, named, pageOf } from './testing/log';

const ENTRY = 'entry of Mar 10, 2025: Reads 20 words aloud';

describeServer('changes in the log', (server) => {
  const aStudent = async () => addStudent(await named(server, 'Dana'));
  const changesOf = async (student) => (await pageOf(student, 'kind=changed')).events;

  test('an entry’s whole life reads in order, with what changed', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam, 'aide');
    const entry = await sam.addEntry(aide);
    await entry.send(aide, { version: 2, correct: 8, value: 80 });
    await sam.owner.put(`${entry.path}/void`, { reason: 'Wrong probe' });
    await sam.owner.delete(`${entry.path}/void`);
    await aide.delete(entry.path);
    await (await addLink(server, sam)).anEntry().send();

    expect((await linesOf(sam, 'changed')).slice(-6)).toEqual([
      `Aide: Added ${ENTRY}`,
      `Aide: Edited ${ENTRY}`,
      `Dana: Voided the score in ${ENTRY}`,
      `Dana: Removed the void from ${ENTRY}`,
      `Aide: Deleted ${ENTRY}`,
      `Ms. Ortiz, through Room 12: Added ${ENTRY}`,
    ]);
    const [, , , voided, edited, added] = await changesOf(sam);
    expect(voided).toMatchObject({ role: 'Case manager' });
    expect(edited.changes).toEqual([{ field: 'Score', before: '70% (7 of 10)', after: '80% (8 of 10)' }]);
    expect(added).toMatchObject({
      at: entry.body.recordedAt,
      changes: [{ after: '70% (7 of 10)' }, { after: '15' }],
    });
    expect(Date.now() - Date.parse(added.receivedAt)).toBeLessThan(3_600_000);
  });

  test('every part of the plan is there, as it was first written', async () => {
    const sam = await aStudent();
    await sam.editGoal({ target: 90, objectives: [] });
    await sam.edit({ grade: '4', note: 'Moved house' });
    await sam.owner.delete((await addService(sam)).path);
    const comment = aComment(sam, await server.join(sam));
    await comment.save();
    await comment.save({ version: 2, text: 'Works very hard' });
    await sam.owner.put(`${sam.path}/ieps/${sam.iepId}/status`, { status: 'archived' });

    expect(await linesOf(sam, 'changed')).toEqual([
      'Dana: Added the student’s details',
      'Dana: Added IEP of Sep 1, 2024 – Aug 31, 2025',
      'Dana: Changed the private note',
      'Dana: Added goal: Reads 20 words aloud',
      'Dana: Added objective: Reads 10 words',
      'Dana: Edited goal: Reads 20 words aloud',
      'Dana: Deleted objective: Reads 10 words',
      'Dana: Edited the student’s details',
      'Dana: Changed the private note',
      'Dana: Added service: Speech',
      'Dana: Deleted service: Speech',
      'Speech therapist: Added comment of Mar 31, 2025: Reads 20 words aloud',
      'Speech therapist: Edited comment of Mar 31, 2025: Reads 20 words aloud',
      'Dana: Edited IEP of Sep 1, 2024 – Aug 31, 2025',
    ]);
    const events = await changesOf(sam);
    expect(events.flatMap(({ changes }) => changes)).toEqual(
      expect.arrayContaining([
        { field: 'Target', before: null, after: '80%' },
        { field: 'Target', before: '80%', after: '90%' },
        { field: 'Grade', before: 'Grade 3', after: 'Grade 4' },
        { field: 'Comment', before: 'Works hard', after: 'Works very hard' },
        { field: 'Status', before: 'Active', after: 'Archived' },
      ]),
    );
    expect(JSON.stringify(events)).not.toMatch(/grandmother|Moved house/);
  });

  test('an import is one event for all its entries, and stays when it is undone', async () => {
    const sam = await aStudent();
    const sheet = await sheetOf('Counts coins,2025-03-03,4/10', 'Counts coins,2025-03-04,5/10');
    const imported = await anImport(sam.owner, sheet, sam.id);
    await imported.send();
    await imported.send();
    expect((await linesOf(sam, 'changed')).slice(5)).toEqual([
      'Dana: Added goal: Counts coins',
      'Dana: Imported 1 goal and 2 entries',
    ]);
    await imported.undo();
    expect((await linesOf(sam, 'changed')).slice(5)).toEqual([
      'Dana: Imported 1 goal and 2 entries',
      'Dana: Undid an import',
    ]);
  });

  test('pages of any size, by kind or person, hold each event once, whatever is added meanwhile', async () => {
    const sam = await aStudent();
    const aide = await server.join(sam, 'aide');
    for (const author of [aide, sam.owner, aide]) {
      const entry = await sam.addEntry(author);
      await sam.read(author);
      await entry.send(author, { version: 2, note: 'Tired' });
      await entry.send(author, { version: 3, note: 'Very tired' });
    }
    for (const filter of ['', 'kind=changed', `person=${aide.id}`, `kind=downloaded&person=${aide.id}`]) {
      for (const size of [1, 4]) {
        const { events: whole } = await pageOf(sam, filter);
        let page = await pageOf(sam, `${filter}&size=${size}`);
        const paged = [...page.events];
        await sam.addEntry();
        while (page.next) {
          page = await pageOf(sam, `${filter}&size=${size}&before=${page.next}`);
          paged.push(...page.events);
        }
        expect(paged).toEqual(whole);
      }
    }
    const { events, people } = await pageOf(sam, `person=${aide.id}`);
    expect(events.map(({ role }) => role)).toEqual(Array(7).fill('Aide'));
    expect(people).toContainEqual({ id: aide.id, name: null, role: 'Aide' });
    for (const bad of ['kind=read', 'person=me', 'before=x', 'size=0', 'size=1001']) {
      const { outcome } = await sam.owner.get(`${sam.path}/access-log?${bad}`);
      expect(outcome).toBe(`400 invalid ${bad.split('=')[0]}`);
    }
  });
});
