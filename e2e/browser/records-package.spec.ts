import { pdfText } from '@iep/report/testing';
import { strFromU8, unzipSync } from 'fflate';
import { aComment, addParent } from '../../apps/server/src/testing/reports';
import { signIn } from '../../apps/server/src/testing/api-client';
import { addService } from '../../apps/server/src/testing/services';
import { addStudent } from '../../apps/server/src/testing/students';
import { pressAfterReading } from '../journeys/reviewing';
import { SAM, signUp } from '../journeys/steps';
import { expectAccessible } from './axe';
import { deskOf } from './family-steps';
import { expect, test } from './fixtures';

const range = { from: '2025-03-01', to: '2025-03-31' };

test('a package holds one student’s whole record, and imports into another account', async ({
  newPerson,
  server,
}) => {
  const [teacher, successor] = [await newPerson(), await newPerson()];
  await signUp(teacher);
  const desk = await deskOf(server, teacher);
  const [sam, classmate] = [await addStudent(desk), await addStudent(desk)];
  await classmate.edit({ firstName: 'Zelda' });
  const parent = await addParent(sam, await signIn(server));
  const service = await addService(sam);
  const edited = await sam.addEntry(desk, { serviceId: service.id });
  await edited.send(desk, { version: 2, correct: 8, value: 80, note: '=Miscounted' });
  const voided = await sam.addEntry(desk, { sessionDate: '2025-03-12' });
  await desk.put(`${voided.path}/void`, { reason: 'Wrong probe' });
  await desk.delete((await sam.addEntry(desk, { sessionDate: '2025-03-14' })).path);
  await sam.addEntry(desk, { sessionDate: '2025-09-20', note: 'After the IEP ended' });
  await aComment(sam).save();
  const first = await desk.issue({ range });
  const second = await desk.issue({ range, supersedesId: first.id, notes: 'Corrected' });

  await teacher.page.goto(sam.path);
  await teacher.press('More');
  await teacher.press('Delete student');
  await teacher.press('Make a records package');
  await teacher.setOnline(false);
  await teacher.see(/^A package needs a connection/);
  await expectAccessible(teacher);
  await teacher.setOnline(true);
  await teacher.notSee(/^A package needs a connection/);
  await teacher.press('Make package');
  const zip = await teacher.download('Save ZIP');

  const files = unzipSync(zip);
  const [iep, issued] = ['IEP 2024-09-01 to 2025-08-31', 'Issued report 2025-03-01 to 2025-03-31'];
  const texts = {};
  for (const [name, bytes] of Object.entries(files))
    texts[name] = name.endsWith('.pdf') ? await pdfText(bytes.slice()) : strFromU8(bytes);
  expect(texts).toEqual({
    'Contents.pdf': expect.stringContaining('1 goal and 3 entries'),
    [`${iep} goals and entries.pdf`]: expect.stringMatching(
      /Miscounted.*Wrong probe.*After the IEP.*Works hard/s,
    ),
    [`${iep} service log.pdf`]: expect.stringContaining('Speech'),
    'Corrections.pdf': expect.stringMatching(/Edited.*from “70% \(7 of 10\)” to “80%.*Wrong probe.*Deleted/),
    [`${issued} SUPERSEDED.pdf`]: expect.not.stringContaining('Corrected'),
    [`${issued}.pdf`]: expect.stringContaining('Corrected'),
    'Entries.csv': expect.stringContaining("'=Miscounted"),
    'Corrections.csv': expect.stringContaining("'=Miscounted"),
    'records.json': expect.stringContaining('iep-tracker-records'),
  });
  expect(second.pdf.equals(files[`${issued}.pdf`])).toBe(true);
  for (const secret of ['Zelda', classmate.id, desk.id, teacher.email, parent.email, sam.form.note])
    expect(Object.values(texts).join()).not.toContain(secret);

  await signUp(successor, 'Lee Park');
  await successor.press('Import a spreadsheet');
  const choosing = successor.page.waitForEvent('filechooser');
  await successor.press('Choose a file');
  await (await choosing).setFiles({ name: 'Sam.zip', mimeType: 'application/zip', buffer: zip });
  await pressAfterReading(successor, 'Import 1 student');
  await successor.press('Go to caseload');
  await successor.press(SAM);
  await successor.press('More');
  await successor.press('Records package');
  await successor.press('Make package');
  const again = unzipSync(await successor.download('Save ZIP'));

  for (const name of ['Corrections.csv', `${issued}.pdf`, `${issued} SUPERSEDED.pdf`])
    expect(Buffer.from(again[name]).equals(files[name]), name).toBe(true);
  const withoutIds = (csv) => strFromU8(csv).replace(/[\da-f-]{36}/g, '');
  expect(withoutIds(again['Entries.csv'])).toBe(withoutIds(files['Entries.csv']));
});
