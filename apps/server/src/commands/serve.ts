import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { StartupError } from '../startup-error';

const BUILT_WEBSITE = fileURLToPath(new URL('../../../client/dist/web', import.meta.url));
const PACKED_WEBSITE = fileURLToPath(new URL('../../../../dist/website', import.meta.url));
const BUILD_SCRIPT = fileURLToPath(new URL('../../../../scripts/build-website.js', import.meta.url));

const SETTINGS_HELP = `
Settings, as environment variables:
  PORT           the port to listen on (default: 8080; 0 picks a free one)
  HOST           the address to listen on (default: 127.0.0.1)
  DATA_DIR       the folder of the embedded database (default: your data folder)
  DATABASE_URL   a Postgres server to use instead
  SMTP_URL       the mail server (default: print sign-in codes here)
  MAIL_FROM      the address that mail is sent from
  PUBLIC_URL     the https address at which people reach this server
  SECRET_KEY     32 or more random characters that protect sign-in secrets
  LOG_FORMAT     text or json (default: json if others can reach PUBLIC_URL)
  LOG_REQUESTS   true logs a line for each request (default: true with json)
  REQUEST_LIMIT  requests in five minutes from one sign-in (default: 20000)
  REQUIRE_AUTHENTICATOR
                 true makes staff use an authenticator app
  GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET
  MICROSOFT_CLIENT_ID, MICROSOFT_CLIENT_SECRET
                 turn on sign-in with that provider
  STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET
  STRIPE_MONTHLY_PRICE, STRIPE_YEARLY_PRICE
                 together, take payment through Stripe
  IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256
                 let the phone apps open this site's links

Examples:
  iep-tracker serve --demo
  PORT=3000 DATA_DIR=./records iep-tracker serve`;

/** A checkout first brings it up to date with the source, which takes no time if it already is. */
function builtWebsite(): string {
  if (!existsSync(BUILD_SCRIPT)) return PACKED_WEBSITE;
  if (spawnSync(process.execPath, [BUILD_SCRIPT], { stdio: 'inherit' }).status !== 0)
    throw new StartupError('The website could not be built. To serve an earlier export, use --website.');
  return BUILT_WEBSITE;
}

export const serveCommand = new Command('serve')
  .description('serve the website and the API')
  .option('--demo', 'use a throw-away store that holds a fictional caseload')
  .option('--website <folder>', 'serve another export of the website')
  .addHelpText('after', SETTINGS_HELP)
  .action(async ({ demo, website }: { demo?: true; website?: string }, command: Command) => {
    // Loaded here so that the other commands start without the server.
    const { runServer } = await import('../run');
    try {
      await runServer({ isDemo: demo === true, websiteFolder: resolve(website ?? builtWebsite()) });
    } catch (error) {
      if (error instanceof StartupError) command.error(error.message);
      throw error;
    }
  });
