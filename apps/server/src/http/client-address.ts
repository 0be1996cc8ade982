import { isIP } from 'node:net';
import type { Settings } from '../settings';
import type { HttpContext } from './route';

/** This server speaks no TLS, so an https address means a proxy, which adds the client to the header. */
export function clientOf(http: HttpContext, { publicUrl }: Settings): string {
  const forwarded = http.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
  if (publicUrl?.protocol === 'https:' && isIP(forwarded)) return forwarded;
  return http.env.incoming.socket.remoteAddress ?? '';
}
