import { removeAuthenticator, signOutDevices } from '../auth/operator-tasks';
import { backUpEmbedded } from '../backups/write-backup';
import { grant } from '../billing/grants';
import type { Queries } from '../db/database';
import { listFeedback } from '../feedback/list-feedback';
import { changeVersions } from '../versions/app-versions';

/** Only shows that a server is there. */
const greet = async () => null;

/** What the operator's commands do in a store. Inputs and results are JSON, since they may cross a socket. */
const TASKS = {
  grant,
  removeAuthenticator,
  signOutDevices,
  listFeedback,
  changeVersions,
  backUpEmbedded,
  greet,
};

export type TaskName = keyof typeof TASKS;
export type InputOf<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type ResultOf<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export interface Task {
  name: TaskName;
  input: unknown;
}

export async function perform(owner: Queries, { name, input }: Task): Promise<unknown> {
  if (!Object.hasOwn(TASKS, name))
    throw new Error('The running server is too old for this command. Restart it.');
  return TASKS[name](owner, input as never);
}
