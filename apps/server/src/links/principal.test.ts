import { randomUUID } from 'node:crypto';
import { LINK_HEADER } from '@iep/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hashOf } from '../auth/tokens';
import { asColumns } from '../db/as-columns';
import { asLink } from '../db/as-user';
import { describeServer } from '../testing/engines';
import { addLink, withSecret } from '../testing/links';
import { addStudent } from '../testing/students';
import { fillRecord } from '../testing/whole-record';

describeServer('a link is a principal of its own', (server) => {
  const aStudent = async () => addStudent(await server.signIn());
  const run = (link, statement) =>
    asLink(server.database, hashOf(link.secret), async (queries) => (await statement.execute(queries)).rows);

  test('in plain SQL it stores a score and a note, and no other column', async () => {
    const sam = await aStudent();
    const { link, service, accommodation } = await fillRecord(server, sam);
    const forged = {
      ...{ sdiMinutes: 30, serviceId: service.id, accommodationIds: [accommodation.id], missedMinutes: 5 },
      ...{ objectiveId: sam.objectiveId, authorId: sam.owner.id, authorRole: 'owner', version: 9 },
    };
    const save = (through, fields) =>
      run(
        through,
        sql`select app.save_link_entry(${randomUUID()}, 'Aide', ${asColumns(link.anEntry(fields).body)})`,
      );
    await save(link, forged);
    await expect(save(link, { goalId: null })).rejects.toThrow('outside_link');
    await expect(save({ secret: 'made-up' }, {})).rejects.toThrow('link_ended');
    const { entries } = await sam.read();
    expect(entries).toMatchObject([{ value: 70 }]);
    for (const [field, value] of Object.entries(forged)) expect(entries[0][field], field).not.toEqual(value);
  });

  test('its routes ignore a session, and the others ignore its secret', async () => {
    const [sam, max] = [await aStudent(), await aStudent()];
    const link = await addLink(server, sam);
    const header = { [LINK_HEADER]: link.secret };
    expect((await sam.owner.get('/link')).outcome).toBe('401 link_ended');
    expect((await withSecret(server.url, sam.owner.token).get('/link')).outcome).toBe('401 link_ended');
    expect((await link.holder.get('/link', { Authorization: 'Bearer made-up' })).outcome).toBe('200');
    expect((await max.owner.get(`${sam.path}/changes`, header)).outcome).toBe('404 not_found');
    const entry = { recorder: 'Aide', entry: link.anEntry().body };
    await sam.owner.put(`/link/entries/${randomUUID()}`, entry, header);
    expect((await sam.read()).entries).toMatchObject([{ authorId: null, linkId: link.id }]);
  });

  test('a failure is logged without the secret', async () => {
    const link = await addLink(server, await aStudent());
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    await server.sql`alter table app.links rename to missing`;
    onTestFinished(() => server.sql`alter table app.missing rename to links`);
    expect(await link.open()).toBe('500 internal');
    const logged = log.mock.calls.join();
    expect(logged).toContain('GET /api/link failed');
    for (const hidden of [link.secret, hashOf(link.secret)]) expect(logged).not.toContain(hidden);
  });
});
