import type { Device } from '@iep/sync';
import { Broken } from '../broken';
import { markIn } from '../model/ledger';
import type { SimDevice } from './device';
import type { Reply, SentRequest } from './server';
import type { World } from './world';

const refusing = (status: number, code: string) => ({
  status,
  text: JSON.stringify({ error: { code, message: 'Try again later.' } }),
});

/** Answers that are not the verdict of the server's routes. */
const FALSE_REPLIES: Partial<Record<Fault, Omit<Reply, 'headers'>>> = {
  'Wi-Fi sign-in page': { status: 200, text: '<h1>Welcome to the school Wi-Fi</h1>' },
  'answer 429': refusing(429, 'rate_limited'),
  'answer 503': refusing(503, 'unavailable'),
};

export const NETWORK_FAULTS = [
  'request lost',
  'request delayed',
  'request repeated',
  'reply lost',
  'reply delayed',
  'Wi-Fi sign-in page',
  'answer 429',
  'answer 503',
] as const;
type Fault = (typeof NETWORK_FAULTS)[number];

/** One app's `fetch`. A request outlives the app that sent it, and any may overtake another. */
export function createFetch(world: World, device: SimDevice, name: string, isAlive: () => boolean) {
  const { dice, scheduler, trace, weather } = world;
  const hop = () => dice.between(5, 150);
  const longWait = () => dice.between(500, dice.oneOf(3000, 15_000, 45_000));

  async function serve(request: SentRequest, label: string) {
    if (scheduler.now() < weather.serverBackAt) return void trace.fire(name, 'server away', label);
    const reply = await world.server.answer(request);
    const code = reply.status >= 400 ? (/"code":"(\w+)"/.exec(reply.text)?.[1] ?? '') : '';
    trace.note(name, `${label} -> ${reply.status} ${code}`);
    if (reply.status >= 500) throw new Broken('nothing crashes', `The server failed on ${label}.`);
    world.model.witness(request, reply.status, code);
    return reply;
  }

  const fetch: Device['fetch'] = (path, { method, headers, body, signal, withoutCookie }) =>
    new Promise((resolve, reject) => {
      if (!isAlive()) return;
      const cookie = withoutCookie ? null : device.cookie;
      const request = { method, path, body, headers: { ...headers, ...(cookie && { Cookie: cookie }) } };
      const mark = markIn(body);
      const label = `${method} ${path.replace(/^\/api\/|\?.*/g, '')}${mark ? ` #${mark}` : ''}`;

      const arrive = (delay: number, reply?: Reply) =>
        scheduler.after(delay, () => {
          if (!isAlive() || signal.aborted) return;
          if (!reply || !device.hasNetwork) return reject(new TypeError('Network request failed'));
          for (const set of reply.headers.getSetCookie())
            device.cookie = /Max-Age=0/i.test(set) ? null : set.replace(/;.*/, '');
          resolve({ ...reply, text: async () => reply.text });
        });
      // Either the connection breaks, or it hangs until the app gives up.
      const lose = () => dice.chance(0.7) && arrive(hop());
      if (!device.hasNetwork) return arrive(1);

      const fault = dice.chance(weather.faultShare) ? dice.oneOf(...NETWORK_FAULTS) : undefined;
      if (fault) trace.fire(name, fault, label);
      const falseReply = fault && FALSE_REPLIES[fault];
      if (falseReply) {
        const wait = falseReply.status !== 200 && dice.chance(0.5);
        const headers = new Headers(wait ? { 'Retry-After': dice.oneOf('1', '5') } : {});
        return arrive(hop(), { ...falseReply, headers });
      }
      if (fault === 'request lost') return lose();
      if (fault === 'request repeated') scheduler.after(longWait(), () => serve(request, `(again) ${label}`));
      scheduler.after(fault === 'request delayed' ? longWait() : hop(), async () => {
        const reply = await serve(request, label);
        if (fault === 'reply lost') lose();
        else arrive(fault === 'reply delayed' ? longWait() : hop(), reply);
      });
    });
  return fetch;
}
