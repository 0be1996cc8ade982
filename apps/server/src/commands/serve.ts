import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command, Option } from 'commander';
import { StartupError } from '../startup-error';

const BUILT_WEBSITE = fileURLToPath(new URL('../../../client/dist/web', import.meta.url));

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT          the port to listen on (default: 8080; 0 picks a free one)
  HOST          the address to listen on (default: 127.0.0.1)
  DATA_DIR      the folder of the embedded database (default: your data folder)
  DATABASE_URL  a Postgres server to use instead
  SMTP_URL      the mail server for sign-in codes (default: print them here)
  MAIL_FROM     the address that codes are sent from
  PUBLIC_URL    the https address at which people reach this server`;

export const serveCommand = new Command('serve')
  .description('serve the website and the API')
  .option('--demo', 'use a throw-away store that holds a fictional caseload')
  .addOption(new Option('--website <folder>', 'the exported website').default(BUILT_WEBSITE, 'the built one'))
  .addHelpText('after', SETTINGS_HELP)
  .action(async ({ demo, website }: { demo?: true; website: string }, command: Command) => {
    // Loaded here so that the other commands start without the server.
    const { runServer } = await import('../run');
    try {
      await runServer({ isDemo: demo === true, websiteFolder: resolve(website) });
    } catch (error) {
      if (error instanceof StartupError) command.error(error.message);
      throw error;
    }
  });
