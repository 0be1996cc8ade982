import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { vi } from 'vitest';
import { freePort } from '../../testing/postgres-cluster';

const SHIPPED = new URL('../../../../../deploy/nginx.conf', import.meta.url);
const HOW_TO_ENABLE = 'nginx was not found. Install it, or set NGINX_BIN to the program.';

/** The program, or undefined after saying why its tests are skipped. */
export function findNginx({ NGINX_BIN, PATH = '', CI = '' } = process.env): string | undefined {
  const usual = [...PATH.split(delimiter), '/usr/sbin'].map((folder) => join(folder, 'nginx'));
  const program = (NGINX_BIN ? [NGINX_BIN] : usual).find((path) => existsSync(path));
  if (program) return program;
  if (!['', '0', 'false'].includes(CI)) throw new Error(HOW_TO_ENABLE);
  // The console of a file whose tests are all skipped is not shown.
  process.stderr.write(`Skipping the tests behind nginx. ${HOW_TO_ENABLE}\n`);
}

/** The shipped configuration on loopback ports, without its TLS. */
async function siteOn(port: number, serverPorts: number[]) {
  const changes: [RegExp, string][] = [
    [/listen .*;/, `listen 127.0.0.1:${port};`],
    [/^ *ssl_.*;/gm, ''],
    [/(^ *server 127.*;\n)+/m, serverPorts.map((each) => `server 127.0.0.1:${each};\n`).join('')],
    [/access_log \S+/, 'access_log access.log'],
    [/error_log \S+/, 'error_log stderr; error_log error.log'],
  ];
  let site = await readFile(SHIPPED, 'utf8');
  for (const [pattern, replacement] of changes) {
    if (!site.match(pattern)) throw new Error(`deploy/nginx.conf has no line like ${pattern}.`);
    site = site.replace(pattern, replacement);
  }
  return site;
}

/** An nginx of the test's own, as one process that keeps all its files in a temporary folder. */
export async function startNginx(program: string, serverPorts: number[]) {
  const [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'iep-nginx-')), freePort()]);
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; events {}
    http { ${buffers.join(' ')} access_log off; ${await siteOn(port, serverPorts)} }`,
  );
  const nginx = spawn(program, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(nginx, 'exit');
  let errors = '';
  nginx.stderr.on('data', (text) => (errors += text));
  async function stop() {
    nginx.kill('SIGKILL');
    await exited;
    await rm(folder, { recursive: true });
  }

  const url = `http://127.0.0.1:${port}`;
  await vi
    .waitFor(() => fetch(`${url}/api/health`), 20_000)
    .catch(async () => {
      await stop();
      throw new Error(`nginx did not start:\n${errors}`);
    });
  const log = (name: 'access' | 'error') => readFile(join(folder, `${name}.log`), 'utf8');
  return { url, errors: () => errors, log, stop };
}
