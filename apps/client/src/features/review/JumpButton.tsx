import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { studentLabel } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { OptionList } from '@/ui/form/Select';
import { ListRow } from '@/ui/ListRow';
import type { PeriodProps } from './periods';
import { stateLabel } from './StateBadge';
import { reviewState } from './work/review-state';
import { useUnsavedLookup } from './work/unsaved';

interface JumpButtonProps extends PeriodProps {
  currentId: string;
  onJump: (studentId: string) => void;
}

export function JumpButton({ range, students, currentId, onJump }: JumpButtonProps) {
  const router = useRouter();
  const { records } = useCaseload();
  const unsavedOf = useUnsavedLookup();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Go to a student" icon="caseload" iconOnly onPress={() => setOpen(true)} />
      {open && (
        <OptionList
          label="Go to a student"
          options={students.map((record) => ({
            value: record.student.id,
            label: studentLabel(record.student, records),
            detail: stateLabel(reviewState(record, range, unsavedOf(record, range))),
          }))}
          value={currentId}
          onChange={onJump}
          onClose={() => setOpen(false)}
        >
          <ListRow
            opens
            icon="save"
            title="Finish: get files and issue"
            onPress={() => {
              setOpen(false);
              router.dismissTo(paths.period(range));
            }}
          />
        </OptionList>
      )}
    </>
  );
}
