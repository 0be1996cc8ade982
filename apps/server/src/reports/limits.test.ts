import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { LARGEST_REPORT_BYTES, MOST_REPORTS } from '@iep/domain';
import { expect, test } from 'vitest';
import { MEGABYTE } from '../http/body';
import { describeServer } from '../testing/engines';
import { aPdf, aReport, issue } from '../testing/reports';
import { addStudent } from '../testing/students';

describeServer('limits on issued reports', (server) => {
  const aStudent = async () => addStudent(await server.signIn());

  /** The status that answers a request whose body never comes. */
  async function announce(path, token, megabytes) {
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Content-Length': megabytes * MEGABYTE,
    };
    const sending = request(`${server.url}/api${path}`, { method: 'PUT', headers });
    sending.flushHeaders();
    const [reply] = await once(sending, 'response');
    sending.destroy();
    return reply.statusCode;
  }

  test('the largest comes back byte for byte, and a larger or damaged one is refused', async () => {
    const sam = await aStudent();
    const report = await aReport(sam, { pdf: aPdf(randomBytes(LARGEST_REPORT_BYTES - '%PDF-1.7\n'.length)) });
    for (const pdf of [aPdf(Buffer.alloc(LARGEST_REPORT_BYTES)), 'JVBERi0*&^%', 'SGVsbG8='])
      expect(await report.save({ pdf })).toBe('400 invalid pdf');
    expect(await report.save()).toBe('200');
    expect((await sam.owner.get(report.path)).body.pdf === report.form.pdf).toBe(true);
    expect(JSON.stringify(await sam.read()).length).toBeLessThan(5000);
  });

  test('anyone but the owner is answered before the body is read, and so is a body past the limit', async () => {
    const sam = await aStudent();
    const [{ path }, aide, stranger] = [await aReport(sam), await server.join(sam), await server.signIn()];
    expect([
      await announce(path, 'made-up', 10),
      await announce(path, stranger.token, 10),
      await announce(path, aide.token, 10),
      await announce(path, sam.owner.token, 17),
    ]).toEqual([401, 404, 403, 413]);
  });

  test('a student has a limited number', async () => {
    const sam = await aStudent();
    await server.sql`
      insert into app.reports (id, student_id, "from", "to", language, issued_by)
      select gen_random_uuid(), ${sam.id}, '2020-01-01', '2020-03-31', 'en', 'Dana'
      from generate_series(2, ${MOST_REPORTS}::int)`;
    const last = await issue(sam);
    expect([await (await aReport(sam)).save(), await last.save()]).toEqual(['400 invalid', '200']);
  });
});
