import { countOf } from '@iep/domain';
import { namedStore, storeCommand } from './store-command';

const HELP = `
A backup holds every record and is not encrypted, so guard it as you do the
server. With no file it goes to DATA_DIR/backups, and is removed after 30 days.
One that you put elsewhere is yours to remove.

Examples:
  iep-tracker backup
  iep-tracker backup /mnt/backups/iep/
  iep-tracker backup before-the-move.iepbackup`;

export const backupCommand = storeCommand('backup', HELP)
  .description('write all the data, as of one moment, to a file')
  .argument('[file]', 'a new file, or a folder to put one in (default: DATA_DIR/backups)')
  .action(async (destination?: string) => {
    const { backUp } = await import('../backups/back-up');
    const { file, accounts, students } = await backUp(await namedStore(), destination);
    console.log(`Backed up ${countOf(accounts, 'account')} and ${countOf(students, 'student')} to ${file}`);
  });
