import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { addParent, issue } from '../testing/reports';
import { addStudent } from '../testing/students';
import { anEvent, linesOf, named, pageOf, sendEvents } from './testing/log';

const PRINTED = { action: 'printed', document: 'issued_report' };

describeServer('events from devices', (server) => {
  const aStudent = async () => addStudent(await named(server, 'Dana'));

  test('each is stored once, with both times, and raises no revision', async () => {
    const sam = await aStudent();
    const { cursor } = await sam.read();
    const event = anEvent(sam, { ...PRINTED, at: '2025-03-10T15:00:00.000Z' });
    const replies = await Promise.all([1, 2, 3].map(() => sendEvents(sam.owner, event, event)));
    expect(replies.map(({ body }) => body)).toEqual(Array(3).fill({ received: 2 }));
    const { events } = await pageOf(sam, 'kind=exported');
    expect(events).toMatchObject([{ at: event.at, name: 'Dana', summary: 'Printed an issued report' }]);
    expect(Date.now() - Date.parse(events[0].receivedAt)).toBeLessThan(3_600_000);
    expect(await sam.read(sam.owner, cursor)).toBeUndefined();
  });

  test('a view is logged once an hour for each person', async () => {
    const sam = await aStudent();
    const at = (time) => anEvent(sam, { at: `2025-03-10T${time}:00.000Z` });
    await sendEvents(sam.owner, at('09:00'), at('09:59'), at('10:00'));
    await sendEvents(sam.owner, at('08:30'));
    await sendEvents(await server.join(sam), at('09:05'));
    const { events } = await pageOf(sam, 'kind=viewed');
    expect(events.map(({ at }) => at.slice(11, 16))).toEqual(['09:05', '10:00', '09:00']);
  });

  test('they are taken from someone since revoked, and a stranger learns nothing', async () => {
    const sam = await aStudent();
    const [aide, stranger] = [await server.join(sam, 'aide'), await server.signIn()];
    const parent = await addParent(sam, await named(server, 'Rosa'));
    await parent.get((await issue(sam)).path);
    await parent.delete(`${sam.path}/family/${parent.id}`);
    await server.revoke(aide);
    await sendEvents(aide, anEvent(sam, { at: '2025-03-10T15:00:00.000Z' }));
    await sendEvents(aide, anEvent(sam, { at: '2099-01-01T15:00:00.000Z' }));
    await sendEvents(parent, anEvent(sam), anEvent(sam, PRINTED));
    for (const student of [sam, { id: randomUUID() }]) {
      const reply = await sendEvents(stranger, anEvent(student), anEvent(student, PRINTED));
      expect(reply).toMatchObject({ outcome: '200', body: { received: 2 } });
    }
    expect(await linesOf(sam, 'viewed')).toEqual([
      'Aide: Opened the record',
      'Aide: Opened the record, when no longer on the team',
    ]);
    expect(await linesOf(sam, 'exported')).toEqual(['Rosa: Printed an issued report']);
  });

  test('a batch holds 200, and an account adds 10,000 a day', async () => {
    const sam = await aStudent();
    const many = (count) => Array.from({ length: count }, () => anEvent(sam, PRINTED));
    expect((await sendEvents(sam.owner, ...many(201))).outcome).toBe('400 invalid events');
    expect((await sendEvents(sam.owner, ...many(200))).outcome).toBe('200');
    const key = `accessEvents:${sam.owner.id}`;
    await server.sql`update private.rate_limits set used = used + 9799 where key = ${key}`;
    expect((await sendEvents(sam.owner, ...many(1))).outcome).toBe('200');
    const refused = await sendEvents(sam.owner, ...many(1));
    expect(refused.outcome).toBe('429 rate_limited');
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(80_000);
    await server.sql`update private.rate_limits set resets_at = now() where key = ${key}`;
    expect((await sendEvents(sam.owner, ...many(1))).outcome).toBe('200');
    expect(await linesOf(sam, 'exported')).toHaveLength(202);
  });
});
