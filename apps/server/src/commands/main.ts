import { Command } from 'commander';
import { VERSION } from '../version';
import { appVersionCommand } from './app-version';
import { backupCommand } from './backup';
import { feedbackCommand } from './feedback';
import { grantCommand } from './grant';
import { reportCommand } from './report';
import { restoreCommand } from './restore';
import { serveCommand } from './serve';
import { removeAuthenticatorCommand, signOutCommand } from './sign-in';

/** These mean a fault in the program, where the stack is what its maintainer needs. */
const FAULTS = [TypeError, ReferenceError, RangeError, SyntaxError];

const HELP = `
With no command, it serves. Each command has its own --help.

Examples:
  iep-tracker --demo
  iep-tracker report data.csv --out reports`;

/** Otherwise a misspelled command would be taken for an argument of `serve`. */
const namesNoCommand = process.argv[2]?.startsWith('-') ?? true;

const program = new Command('iep-tracker')
  .description('Record progress on IEP goals and service minutes, and turn them into reports for parents.')
  .version(VERSION)
  .addHelpText('after', HELP)
  .addCommand(serveCommand, { isDefault: namesNoCommand })
  .addCommand(reportCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(grantCommand)
  .addCommand(signOutCommand)
  .addCommand(removeAuthenticatorCommand)
  .addCommand(appVersionCommand)
  .addCommand(feedbackCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof Error) || FAULTS.some((fault) => error instanceof fault)) throw error;
  program.error(error.message);
}
