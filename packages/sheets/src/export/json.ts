import type { Account, StudentRecord } from '@iep/domain';

/** Every field of every record but invite codes, since the file may be passed on. */
export const caseloadJson = (records: StudentRecord[], account: Account, now: Date): string =>
  JSON.stringify({
    format: 'iep-tracker-export',
    version: 1,
    exportedAt: now.toISOString(),
    account,
    records: records.map((record) => ({
      ...record,
      invites: record.invites.map(({ code, ...invite }) => invite),
    })),
  });
