import type { Goal, Student } from '@iep/domain';
import type * as Bank from '@iep/suggestions/bank';
import { useState } from 'react';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import type { GoalFormApi } from './goal-values';
import { GoalBank } from './GoalBank';
import { MissingParts } from './MissingParts';
import { Proposal } from './Proposal';

interface WordingHelpProps {
  form: GoalFormApi;
  student: Student;
  /** The stored goal, if it has entries. A template would then change what they were scores of. */
  recorded?: Goal;
}

/** What sits under the goal's text: a proposal, a note of missing parts, and the way to the goal bank. */
export function WordingHelp({ form, student, recorded }: WordingHelpProps) {
  const toast = useToast();
  const [bank, setBank] = useState<typeof Bank | null>(null);
  const opening = useTask(() =>
    import('@iep/suggestions/bank').then(setBank, () =>
      toast({ message: 'The goal bank didn’t load. Check your connection and try again.', failed: true }),
    ),
  );
  return (
    <Column gap="sm" style={{ marginVertical: -space.sm }}>
      <Proposal form={form} recorded={recorded} />
      <MissingParts control={form.control}>
        {!recorded && (
          <Button
            kind="plain"
            icon="search"
            label="Browse the goal bank"
            busy={opening.busy}
            onPress={opening.submit}
          />
        )}
      </MissingParts>
      {bank && <GoalBank bank={bank} form={form} student={student} onClose={() => setBank(null)} />}
    </Column>
  );
}
