import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The limit on macOS, which is the lowest. Past it, a path is cut short without a word. */
const LONGEST_PATH = 103;

interface Address {
  path: string;
  release?(): Promise<void>;
}

/** Windows keeps pipes outside any folder. A random name, kept in this one, cannot be taken first by others. */
async function pipeAddress(folder: string, side: 'server' | 'command'): Promise<Address> {
  const file = join(folder, 'pipe');
  if (side === 'server') await writeFile(file, `\\\\.\\pipe\\iep-tracker-${randomUUID()}`);
  return { path: await readFile(file, 'utf8') };
}

/** Where the socket in this folder is reached. A long path goes through a short link, until it is released. */
export async function socketAddress(folder: string, side: 'server' | 'command'): Promise<Address> {
  if (process.platform === 'win32') return pipeAddress(folder, side);
  const path = join(folder, 'socket');
  if (Buffer.byteLength(path) <= LONGEST_PATH) return { path };
  // Not TMPDIR, which may be as long.
  const short = await mkdtemp('/tmp/iep-socket-');
  await symlink(folder, join(short, 'to'));
  return { path: join(short, 'to', 'socket'), release: () => rm(short, { recursive: true }) };
}
