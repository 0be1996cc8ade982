import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { logRequest } from '../log';

const CHECKS = ['/api/health', '/api/ready'];

/** Names the route as it is declared. The address that was asked for could hold anything. */
export const requestLog: MiddlewareHandler = async (http, next) => {
  const startedAt = performance.now();
  await next();
  const [path, { status }] = [routePath(http), http.res];
  if (status === 200 && CHECKS.includes(path)) return;
  logRequest({
    route: `${http.req.method} ${path.replace(/:(\w+)/g, '{$1}')}`,
    status,
    ms: Math.round((performance.now() - startedAt) * 10) / 10,
  });
};
