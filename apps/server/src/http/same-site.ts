import type { MiddlewareHandler } from 'hono';
import { isLoopback, type Settings } from '../settings';
import { refusal } from './refusals';

/** Keeps other websites from using a browser that can reach this server. */
export function sameSiteOnly({ host, publicUrl }: Settings): MiddlewareHandler {
  const checksHost = isLoopback(host);
  return ({ req: request }, next) => {
    const named = request.header('Host')?.toLowerCase() ?? '';
    const hostname = named.replace(/:\d+$/, '');
    // Any site can point its own name at 127.0.0.1, and would then count as the same origin.
    if (checksHost && !isLoopback(hostname) && hostname !== publicUrl?.hostname) throw refusal('other_host');

    if (request.method !== 'GET' && request.method !== 'HEAD') {
      const [site, origin] = [request.header('Sec-Fetch-Site'), request.header('Origin')];
      const isOwn = site
        ? site === 'same-origin'
        : origin === undefined || origin === (publicUrl?.origin ?? `http://${named}`);
      if (!isOwn) throw refusal('other_site');
    }
    return next();
  };
}
