import { countOf } from '@iep/domain';

export const LINK_SHEET_WORDS = {
  title: 'Recording link',
  moreGoals: (count: number) => `And ${countOf(count, 'more goal')}`,
  code: 'QR code of the address below',
  expires: (date: string) => `Expires on ${date}.`,
  steps: [
    '**1. Scan the code** with a phone’s camera. You need no account.',
    '**2. Enter your name, record and save.** Once opened, it works offline.',
    '**3. Keep this page private.** Anyone who has it can add entries.',
  ],
};
