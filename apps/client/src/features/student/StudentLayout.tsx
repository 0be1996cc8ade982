import {
  canEditStudent,
  canRecord,
  currentIep,
  formatDateRange,
  IEP_STATUS_LABELS,
  iepRange,
} from '@iep/domain';
import { Slot } from 'expo-router';
import { awaitsGoal } from '@/parts/first-steps';
import { paths } from '@/parts/paths';
import { RecordButton } from '@/parts/RecordButton';
import { gradeOf, joinDetails, useStudentLabel } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { useLayout } from '@/ui/theme';
import { SectionTabs } from './SectionTabs';
import { StudentMenu } from './StudentMenu';

function StudentFrame({ record }: RecordProps) {
  const { wide } = useLayout();
  const { student } = record;
  const name = useStudentLabel(student);
  const isTight = !wide && name.length > 12;
  const iep = currentIep(record);
  const recordButton = (
    <RecordButton
      studentId={student.id}
      kind={awaitsGoal(record) ? 'secondary' : 'primary'}
      blockedBecause={!canRecord(record) && 'This IEP is archived.'}
    />
  );
  return (
    <Screen
      title={name}
      subtitle={joinDetails(gradeOf(student), wide && student.school)}
      detail={iep && joinDetails(`IEP ${formatDateRange(iepRange(iep))}`, IEP_STATUS_LABELS[iep.status])}
      parent={paths.caseload}
      footer={!wide && recordButton}
      actions={
        <>
          <Button
            label="Report"
            aria-label="Build a report"
            icon={wide || isTight ? 'report' : undefined}
            iconOnly={isTight}
            href={paths.report(student.id)}
          />
          {canEditStudent(record) && <StudentMenu record={record} name={name} />}
          {wide && recordButton}
        </>
      }
    >
      <SectionTabs studentId={student.id} />
      <Slot />
    </Screen>
  );
}

export const StudentLayout = withRecord(StudentFrame);
