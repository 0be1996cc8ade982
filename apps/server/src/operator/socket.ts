/** Only one process can open the embedded store, so commands ask the server that holds it. */
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Queries } from '../db/database';
import { logFailure } from '../log';
import { socketAddress } from './socket-address';
import { perform, type Task } from './tasks';

const PATIENCE_MS = 30_000;
const BACKUP_PATIENCE_MS = 3_600_000;

const folderIn = (dataDir: string) => join(dataDir, 'server.commands');

/** For the holder of the store's lock. Null on a disk that cannot hold a socket, which need not stop it. */
export async function listenForCommands(dataDir: string, owner: Queries) {
  const folder = folderIn(dataDir);
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  const server = createServer((asked, reply) => {
    json(asked)
      .then((task) => perform(owner, task as Task))
      .then(
        (result) => reply.end(JSON.stringify({ result })),
        (error: Error) => reply.end(JSON.stringify({ error: error.message })),
      );
  });
  try {
    // A crash leaves the last socket behind. The folder's mode is what keeps other users out.
    await removeFolder();
    await mkdir(folder, { mode: 0o700 });
    const address = await socketAddress(folder, 'server');
    await once(server.listen(address.path), 'listening');
    return {
      async stop() {
        await once(server.close(), 'close');
        await address.release?.();
        await removeFolder();
      },
    };
  } catch (error) {
    logFailure('Opening the socket for commands in DATA_DIR', error);
    return null;
  }
}

async function send(socketPath: string, task: Task) {
  const timeout = task.name === 'backUpEmbedded' ? BACKUP_PATIENCE_MS : PATIENCE_MS;
  const asking = request({ socketPath, method: 'POST', agent: false, timeout });
  asking.on('timeout', () => asking.destroy(new Error('The server that holds DATA_DIR did not answer.')));
  const [reply] = await once(asking.end(JSON.stringify(task)), 'response');
  const { result, error } = (await json(reply)) as { result?: unknown; error?: string };
  if (error !== undefined) throw new Error(error);
  return { result };
}

/** Null when no server is listening. */
export async function askServer(dataDir: string, task: Task): Promise<{ result: unknown } | null> {
  try {
    const address = await socketAddress(folderIn(dataDir), 'command');
    return await send(address.path, task).finally(address.release);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    if (['ENOENT', 'ENOTDIR', 'ECONNREFUSED'].includes(code)) return null;
    if (code !== 'EACCES') throw error;
    throw new Error(`${dataDir} belongs to another user. Run this as the user who runs the server.`, {
      cause: error,
    });
  }
}

export const isServerListening = async (dataDir: string) =>
  (await askServer(dataDir, { name: 'greet', input: null })) !== null;
