import { countOf, Email } from '@iep/domain';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { inStore, storeCommand } from './store-command';

function parseEmail(typed: string): string {
  const email = v.safeParse(Email, typed);
  if (email.success) return email.output;
  throw new InvalidArgumentError('Use an address like name@school.org.');
}

const REMOVE_HELP = `
For someone who has lost both their authenticator and their recovery codes.
First make sure who is asking, in person or on a call that you place. They then
sign in again on each device, and can set up a new authenticator.

Example:
  iep-tracker remove-authenticator name@school.org`;

export const removeAuthenticatorCommand = storeCommand('remove-authenticator', REMOVE_HELP)
  .description('remove an account’s authenticator app and recovery codes')
  .argument('<address>', 'such as name@school.org', parseEmail)
  .action(async (email: string) => {
    const hadOne = await inStore('removeAuthenticator', { email });
    if (hadOne === null) throw new Error(`No account has the address ${email}.`);
    console.log(`${email} ${hadOne ? 'can now sign in without an authenticator' : 'has no authenticator'}.`);
  });

const SIGN_OUT_HELP = `
Each device removes its records and drafts when it next reaches the server.
Unsent entries wait for their author. Nobody is kept from signing in again.

Examples:
  iep-tracker sign-out name@school.org
  iep-tracker sign-out --everyone`;

export const signOutCommand = storeCommand('sign-out', SIGN_OUT_HELP)
  .description('sign out every device of one account, or of all')
  .argument('[address]', 'such as name@school.org', parseEmail)
  .option('--everyone', 'sign out every account')
  .action(async (email: string | undefined, { everyone }: { everyone?: true }) => {
    if (Boolean(email) === Boolean(everyone)) throw new Error('Give either an address or --everyone.');
    const devices = await inStore('signOutDevices', { email });
    if (devices === null) throw new Error(`No account has the address ${email}.`);
    console.log(`Signed out ${countOf(devices, 'device')}.`);
  });
