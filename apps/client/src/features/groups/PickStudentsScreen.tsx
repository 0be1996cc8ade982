import { countOf } from '@iep/domain';
import { useState } from 'react';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { behindPaywall } from '@/parts/subscription';
import { Button } from '@/ui/Button';
import { Screen, ScreenBody } from '@/ui/Screen';
import { useLayout } from '@/ui/theme';
import { StudentPicker } from './StudentPicker';

const STUDENTS_LISTED = 40;

export const PickStudentsScreen = behindPaywall(function PickStudents() {
  const { status } = useCaseload();
  const { wide } = useLayout();
  const [chosen, setChosen] = useState<string[]>([]);
  const start = (
    <Button
      kind="primary"
      label={
        chosen.length > 0 ? `Start with ${countOf(chosen.length, 'student')}` : 'Choose a student to start'
      }
      disabled={chosen.length === 0}
      href={paths.recordTogether(chosen)}
      move="replace"
      style={wide && { alignSelf: 'flex-end', minWidth: 200 }}
    />
  );
  return (
    <Screen
      title="Pick students"
      subtitle="For this lesson only"
      parent={paths.today}
      width="form"
      footer={start}
    >
      {status === 'ready' ? (
        <ScreenBody width="form">
          <StudentPicker chosen={chosen} onChange={setChosen} most={STUDENTS_LISTED} />
        </ScreenBody>
      ) : (
        <RecordsUnavailable status={status} />
      )}
    </Screen>
  );
});
