import { Command } from 'commander';
import type { InputOf, TaskName } from '../operator/tasks';

const STORE_HELP = `
It finds the records as the server does, by DATA_DIR or DATABASE_URL, and works
whether or not the server is running.`;

/** A command that works in the server's store. */
export const storeCommand = (name: string, help: string) =>
  new Command(name).addHelpText('after', `${STORE_HELP}\n${help}`);

export const namedStore = async () => (await import('../settings')).readStoreSettings(process.env);

/** Loads the database's code only now, so that no other command waits for it. */
export const inStore = async <Name extends TaskName>(name: Name, input: InputOf<Name>) =>
  (await import('../operator/run-task')).runTask(await namedStore(), name, input);
