import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { studentLabel } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Divider } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import type { PeriodProps } from './periods';
import { StateBadge } from './StateBadge';
import { useTally } from './tally';

interface JumpProps extends PeriodProps {
  currentId: string;
  onJump: (studentId: string) => void;
}

function JumpDialog({ range, students, currentId, onJump, onClose }: JumpProps & { onClose: () => void }) {
  const router = useRouter();
  const { records } = useCaseload();
  const { states, summary } = useTally(students, range);
  const closing = (go: () => void) => () => {
    onClose();
    go();
  };
  return (
    <Dialog flush title="Go to a student" onClose={onClose}>
      <ListRow
        opens
        icon="save"
        title="Get files and issue"
        detail={summary}
        onPress={closing(() => router.dismissTo(paths.period(range)))}
      />
      <Divider />
      {states.map(({ record: { student }, state }) => (
        <ListRow
          key={student.id}
          title={studentLabel(student, records)}
          detail={student.id === currentId ? 'Open now' : null}
          trailing={<StateBadge state={state} />}
          onPress={closing(() => onJump(student.id))}
        />
      ))}
    </Dialog>
  );
}

export function JumpButton(props: JumpProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Go to a student" icon="caseload" iconOnly onPress={() => setOpen(true)} />
      {open && <JumpDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
