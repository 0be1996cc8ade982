import { describe, expect, it } from 'vitest';
import { TestDevice } from '../testing/test-device';
import { createApi } from './api';
import { routes } from './routes';

const CASELOAD = { students: [{ id: 'sam', cursor: '1' }], plannerCursor: '1' };
const refusal = (status, code, field) =>
  Response.json({ error: { code, message: 'No.', field } }, { status });
const dropped = () => Promise.reject(new TypeError('Network request failed'));

/** A server that gives these answers in turn, and the last one from then on. */
function answering(...answers) {
  const device = new TestDevice(async () => (answers.length > 1 ? answers.shift() : answers[0])());
  return { device, ...createApi(device.ports(), () => ({})) };
}

describe('replies', () => {
  it.each([
    ['a Wi-Fi sign-in page', () => new Response('<h1>Accept the terms</h1>')],
    ['JSON of another shape', () => Response.json({ ok: true })],
    ['an empty reply', () => new Response(null, { status: 204 })],
    ['a reply about another entry', () => Response.json({ id: 'other', version: 2 })],
    ['a reply about another version', () => Response.json({ id: 'entry', version: 1 })],
    ['a web filter’s 403', () => new Response('Blocked', { status: 403 })],
    ['a proxy’s 401', () => new Response('Sign in to the proxy', { status: 401 })],
    ['a 304 that nobody asked for', () => new Response(null, { status: 304 })],
  ])('takes %s as no answer', async (_name, answer) => {
    const saving = answering(answer).send(routes.saveEntry('sam', 'entry', { version: 2 }));
    await expect(saving).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('passes on a refusal with its field, and does not repeat it', async () => {
    const { send, device } = answering(() => refusal(400, 'invalid', 'firstName'));
    await expect(send(routes.account())).rejects.toMatchObject({
      code: 'invalid',
      field: 'firstName',
      message: 'No.',
    });
    expect(device.requests).toHaveLength(1);
  });

  it.each([
    [409, 'conflict'],
    [401, 'signed_out'],
    [507, 'unavailable'],
  ])('reads an unknown code with status %i as %s', async (status, code) => {
    await expect(answering(() => refusal(status, 'new_code')).send(routes.account())).rejects.toMatchObject({
      code,
    });
  });

  it('reuses an unchanged caseload, but never a sign-in page that had an ETag', async () => {
    const { send, device } = answering(
      () => Response.json(CASELOAD, { headers: { ETag: '"a"' } }),
      () => new Response('<h1>Accept the terms</h1>', { headers: { ETag: '"portal"' } }),
      () => new Response(null, { status: 304 }),
    );
    await send(routes.caseload());
    expect(await send(routes.caseload())).toEqual(CASELOAD);
    expect(device.requests.map(({ headers }) => headers['If-None-Match'])).toEqual([undefined, '"a"', '"a"']);
  });
});

describe('retries', () => {
  it('tries three more times, with growing pauses', async () => {
    const { send, device } = answering(
      dropped,
      () => refusal(503, 'unavailable'),
      dropped,
      () => Response.json(CASELOAD),
    );
    expect(await send(routes.caseload())).toEqual(CASELOAD);
    expect(device.pauses).toEqual([250, 500, 1000]);
  });

  it('repeats a call that timed out', async () => {
    const { send, device } = answering(
      () => new Promise(() => {}),
      () => Response.json(CASELOAD),
    );
    const listing = send(routes.caseload());
    await device.settled();
    device.timeOutRequests();
    expect(await listing).toEqual(CASELOAD);
  });

  it('gives up after four tries, then tries once until the server is back', async () => {
    const { send, device } = answering(dropped);
    await expect(send(routes.caseload())).rejects.toMatchObject({ code: 'unreachable' });
    expect(device.requests).toHaveLength(4);
    await expect(send(routes.caseload())).rejects.toMatchObject({ code: 'unreachable' });
    expect(device.requests).toHaveLength(5);
  });

  it('answers at once when the device has no network', async () => {
    const { send, device } = answering(dropped);
    device.hasNetwork = false;
    await expect(send(routes.caseload())).rejects.toMatchObject({ code: 'unreachable' });
    expect(device.pauses).toEqual([]);
  });

  it('never repeats a call that sends an email', async () => {
    const { send, device } = answering(dropped);
    await expect(send(routes.requestCode({ email: 'dana@school.example' }))).rejects.toThrow();
    expect(device.requests).toHaveLength(1);
  });
});

describe('Retry-After', () => {
  const later = (status, code, seconds) => () =>
    Response.json({ error: { code, message: 'Later.' } }, { status, headers: { 'Retry-After': seconds } });
  const caseload = () => Response.json(CASELOAD);

  it('sets the pause before a retry, when it is short', async () => {
    const { send, device } = answering(later(503, 'unavailable', '2'), caseload);
    expect(await send(routes.caseload())).toEqual(CASELOAD);
    expect(device.pauses).toEqual([expect.toSatisfy((pause) => pause > 250 && pause <= 2000)]);
  });

  it.each([
    [429, 'rate_limited', '600', 600_000],
    [503, 'unavailable', '600', 600_000],
    [429, 'rate_limited', '99999999', 3_600_000],
    [429, 'rate_limited', '600', -600_000],
  ])(
    'holds back a call answered %i %s for %s s, until the clock moves %i ms',
    async (status, code, seconds, moved) => {
      const { send, device } = answering(later(status, code, seconds), caseload);
      for (const offset of [0, 500_000]) {
        device.clockOffset = offset;
        await expect(send(routes.caseload())).rejects.toMatchObject({ code, message: 'Later.' });
      }
      expect(device.requests).toHaveLength(1);
      device.clockOffset = moved;
      expect(await send(routes.caseload())).toEqual(CASELOAD);
    },
  );
});
