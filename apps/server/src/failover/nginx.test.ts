import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { IMPORT_MEGABYTES } from '@iep/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MEGABYTE } from '../http/body';
import { findNginx, startNginx } from './testing/nginx';

const nginxProgram = findNginx();

/** nginx in front of two listeners that note what reaches them. They drop any request for /dropped. */
async function aProxy() {
  const received = [];
  const ports = await Promise.all(
    [1, 2].map(async () => {
      const listener = createServer(async (request, response) => {
        const { method, url, headers, socket } = request;
        received.push({ method, url, headers, socket, bytes: (await buffer(request)).length });
        if (url.startsWith('/dropped')) socket.destroy();
        else response.end();
      }).listen(0, '127.0.0.1');
      onTestFinished(() => void listener.close());
      await once(listener, 'listening');
      return listener.address().port;
    }),
  );
  const nginx = await startNginx(nginxProgram, ports);
  onTestFinished(nginx.stop);
  received.length = 0;
  return { nginx, received };
}

describe.skipIf(!nginxProgram)('deploy/nginx.conf', () => {
  test('names the real client, reuses connections, and logs no query', async () => {
    const { nginx, received } = await aProxy();
    for (let count = 0; count < 6; count++) {
      const reply = await fetch(`${nginx.url}/?code=secret`, { headers: { 'X-Forwarded-For': '127.9.9.9' } });
      expect(reply.headers.get('Strict-Transport-Security')).toBe('max-age=31536000; includeSubDomains');
    }
    expect(received.map(({ headers }) => headers['x-forwarded-for'])).toEqual(Array(6).fill('127.0.0.1'));
    expect(new Set(received.map(({ socket }) => socket)).size).toBe(2);
    expect(await nginx.log('access')).toMatch(/GET \/ 200/);
    expect(await nginx.log('access')).not.toMatch(/secret/);
  });

  test('logs no invite’s code, and no query of a request that fails', async () => {
    const { nginx } = await aProxy();
    for (const path of ['/invite/secret', '/family/invite/secret', '/dropped?code=secret'])
      await fetch(nginx.url + path);
    await expect
      .poll(() => nginx.log('access'), { timeout: 20_000 })
      .toMatch(/GET \/invite\/ 200.*GET \/family\/invite\/ 200.*GET \/dropped 502/s);
    expect((await nginx.log('access')) + (await nginx.log('error'))).not.toMatch(/secret/);
  });

  test('passes the largest body, and nothing larger', async () => {
    const { nginx, received } = await aProxy();
    const most = IMPORT_MEGABYTES * MEGABYTE;
    const statusOf = async (bytes) =>
      (await fetch(nginx.url, { method: 'PUT', body: Buffer.alloc(bytes) })).status;
    expect([await statusOf(most), await statusOf(16 * 2 ** 20 + 1)]).toEqual([200, 413]);
    expect(received.map(({ bytes }) => bytes)).toEqual([most]);
  });

  test('does not repeat a POST', async () => {
    const { nginx, received } = await aProxy();
    expect((await fetch(`${nginx.url}/dropped`, { method: 'POST', body: '{}' })).status).toBe(502);
    expect(received).toHaveLength(1);
  });
});
