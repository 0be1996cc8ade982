import { formatInviteCode } from '@iep/domain';
import { expect, test } from 'vitest';
import { anEmail } from '../testing/api-client';
import { describeServer } from '../testing/engines';
import { addParent, aReport, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { invite } from '../testing/teams';

describeServer('emails to family', (server) => {
  async function aStudent() {
    const student = await addStudent(await server.signIn());
    await student.edit({ firstName: 'Quillon' });
    return student;
  }
  const noticesTo = ({ email }) =>
    server.inbox.messages.filter(({ to, text }) => to === email && text.includes('is ready'));

  test('the invite is worded for a parent, in English and then Spanish, and names no child', async () => {
    const email = anEmail();
    const { code } = await invite([await aStudent()], email, 'family');
    const text = await server.inbox.mailFor(email);
    expect(text).toMatch(/your child’s[^]*su hijo o hija/);
    expect(text).toContain(`/family/invite/${code} `);
    expect(text).toContain(formatInviteCode(code));
    expect(text).not.toMatch(/Quillon|team/);
  });

  test('a report is announced once, to the child’s family alone, and names no child', async () => {
    const sam = await aStudent();
    const max = await addStudent(sam.owner);
    const parents = [
      await addParent(sam, await server.signIn()),
      await addParent(sam, await server.signIn()),
    ];
    const [maxsParent, aide] = [await addParent(max, await server.signIn()), await server.join(sam)];
    const report = await aReport(sam, { fileName: 'Quillon K.pdf' });
    expect(await report.save({ cursor: 'old' })).toBe('409 conflict');
    await Promise.all([report.save(), report.save()]);
    await report.save();
    // Sent last, so that a second notice about Sam has had its time to arrive.
    await issue(max);
    await expect
      .poll(() => [...parents, maxsParent, aide].map((person) => noticesTo(person).length), {
        timeout: 20_000,
      })
      .toEqual([1, 1, 1, 0]);
    const [{ text }] = noticesTo(parents[0]);
    expect(text).toContain('informe de progreso');
    expect(text).not.toMatch(new RegExp(`Quillon|${sam.id}|${parents[1].email}`));
  });
});
