import { countOf, Email, formatDate, type CalendarDate } from '@iep/domain';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { parseDate } from './date-option';
import { inStore, storeCommand } from './store-command';

function parseGrantee(typed: string): string {
  const grantee = typed.trim().toLowerCase().replace(/^@/, '');
  if (v.is(Email, grantee.includes('@') ? grantee : `name@${grantee}`)) return grantee;
  throw new InvalidArgumentError('Use an address like name@school.org, or a domain like school.org.');
}

const HELP = `
A grant replaces the trial and any earlier grant, also for accounts that do not
exist yet. An address's own grant overrides its domain's, and a domain does not
include its subdomains. A past date ends the license now. Time that someone
bought is kept.

Examples:
  iep-tracker grant school.org --until 2028-06-30
  iep-tracker grant former.aide@school.org --until 2020-01-01`;

export const grantCommand = storeCommand('grant', HELP)
  .description('give a license to an email address or a whole domain, or end one')
  .argument('<address-or-domain>', 'such as name@school.org or school.org', parseGrantee)
  .requiredOption('--until <date>', 'the last day, as YYYY-MM-DD, in this computer’s time zone', parseDate)
  .action(async (grantee: string, { until }: { until: CalendarDate }) => {
    const end = new Date(`${until}T23:59:59.999`);
    const { accounts } = await inStore('grant', { grantee, endsAt: end.toISOString() });
    const who = grantee.includes('@') ? grantee : `Everyone at ${grantee}`;
    const what =
      end > new Date() ? `has a license through ${formatDate(until)}` : 'now has no license or trial';
    console.log(`${who} ${what} (${countOf(accounts, 'account')} so far).`);
  });
