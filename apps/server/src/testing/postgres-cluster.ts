import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of Postgres's programs, or undefined if there is none. */
export function findPostgres({ POSTGRES_BIN, PATH = '' } = process.env): string | undefined {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => Number(b) - Number(a)) : [];
  const usual = [...PATH.split(delimiter), ...versions.map((version) => join(DEBIAN, version, 'bin'))];
  return (POSTGRES_BIN ? [POSTGRES_BIN] : usual).find((folder) =>
    ['initdb', 'postgres'].every((program) => existsSync(join(folder, program))),
  );
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Postgres refuses to run as root. */
function unprivilegedUser() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/**
 * A throw-away cluster on loopback. `url` signs in as its superuser. `tuning` overrides the tests' settings.
 * Given another cluster's `url`, it is that one's streaming standby.
 */
export async function startCluster(bin: string, tuning: string[] = [], primaryUrl?: string) {
  const folder = await mkdtemp(join(tmpdir(), 'iep-postgres-'));
  const [data, passwordFile] = [join(folder, 'data'), join(folder, 'password')];
  const password = primaryUrl ? new URL(primaryUrl).password : randomUUID();
  const user = unprivilegedUser();
  await writeFile(passwordFile, password);
  if (user) for (const path of [folder, passwordFile]) await chown(path, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  // PATH may hold links to only some of Postgres's programs.
  const home = dirname(realpathSync(join(bin, 'initdb')));
  const create = (program: string, ...args: string[]) =>
    promisify(execFile)(join(home, program), ['-D', data, '--no-sync', ...args], options);
  await (primaryUrl
    ? create('pg_basebackup', '-d', primaryUrl, '--write-recovery-conf', '--checkpoint=fast')
    : create('initdb', '-U', 'postgres', '-E', 'UTF8', '-A', 'scram-sha-256', '--pwfile', passwordFile));

  const port = await freePort();
  // A zone far from UTC shows up any query that depends on the database's own.
  const zone = 'timezone=Pacific/Kiritimati';
  const settings = ['max_connections=300', 'unix_socket_directories=', 'fsync=off', zone, ...tuning];
  async function launch() {
    const postgres = spawn(
      join(bin, 'postgres'),
      ['-D', data, '-h', '127.0.0.1', '-p', String(port), ...settings.flatMap((each) => ['-c', each])],
      { ...options, stdio: ['ignore', 'ignore', 'pipe'] },
    );
    const exited = once(postgres, 'exit');
    await new Promise<void>((resolve, reject) => {
      let log = '';
      postgres.stderr.on('data', (text) => (log += text).includes('ready to accept') && resolve());
      exited.then(() => reject(new Error(`Postgres did not start:\n${log}`)), reject);
    });

    return {
      pid: postgres.pid as number,
      halt(signal: NodeJS.Signals) {
        postgres.kill(signal);
        return exited;
      },
    };
  }
  let running = await launch();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    pid: () => running.pid,
    /** Keeps the data. SIGINT shuts down in good order, and SIGQUIT as in a crash. */
    halt: (signal: 'SIGINT' | 'SIGQUIT' | 'SIGKILL') => running.halt(signal),
    async resume({ asStandby = false } = {}) {
      if (asStandby) await writeFile(join(data, 'standby.signal'), '');
      running = await launch();
    },
    async stop() {
      await running.halt('SIGINT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
