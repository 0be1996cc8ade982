import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';

const FORM = { category: 'problem', message: 'The chart is small.', appVersion: '1.0.0' };

describeServer('feedback', (server) => {
  test('is stored once, up to 20 a day, and a repeat is acknowledged past the limit', async () => {
    const [person, other, id] = [await server.signIn(), await server.signIn(), randomUUID()];
    const send = async (by, feedbackId, fields = {}) =>
      (await by.put(`/feedback/${feedbackId}`, { ...FORM, ...fields })).outcome;
    expect([await send(person, id), await send(person, id, { message: 'Other' })]).toEqual([
      '200',
      '409 conflict',
    ]);
    const outcomes = await Promise.all(Array.from({ length: 21 }, () => send(person, randomUUID())));
    expect(outcomes.filter((outcome) => outcome !== '200')).toEqual(Array(2).fill('429 rate_limited'));
    expect([await send(person, id), await send(other, id, { message: 'Other' })]).toEqual(['200', '200']);
    expect(await server.sql`select id from private.feedback where user_id = ${person.id}`).toHaveLength(20);
  });
});
