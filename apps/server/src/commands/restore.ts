import { Command } from 'commander';
import { describeRestore } from '../backups/describe-restore';
import { namedStore } from './store-command';

const HELP = `
It restores to DATA_DIR, or to DATABASE_URL if that is set. Stop the server
first. A restore that fails or is interrupted changes nothing.

With --replace, the data that is there is kept in DATA_DIR/backups for 30 days.
What it shows to have been deleted or revoked since the backup stays so, and
accounts keep their latest passwords. Entries saved since the backup are not
carried over. The command says how many there are.

Examples:
  iep-tracker restore 2027-03-01T080000.000Z-daily.iepbackup --replace
  DATABASE_URL=postgres://iep@db/iep iep-tracker restore ~/.local/share/iep-tracker`;

export const restoreCommand = new Command('restore')
  .description('bring back a backup, or move an embedded store into Postgres')
  .argument('<file-or-folder>', 'a backup, or the DATA_DIR of a stopped server')
  .option('--replace', 'replace the data that is there now')
  .addHelpText('after', HELP)
  .action(async (source: string, options: { replace?: true }) => {
    const { restore } = await import('../backups/restore');
    console.log(describeRestore(await restore(await namedStore(), source, options)));
  });
