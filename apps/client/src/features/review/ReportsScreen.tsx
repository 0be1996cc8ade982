import {
  activeIep,
  canEditStudent,
  countOf,
  currentIep,
  goalsOf,
  studentName,
  type StudentRecord,
} from '@iep/domain';
import { memo, useState } from 'react';
import { useCaseload } from '@/data';
import { NextStep } from '@/parts/NextStep';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { SectionHeading } from '@/parts/SectionHeading';
import { Avatar, gradeOf, initialsOf, joinDetails, useStudentLabel } from '@/parts/student-labels';
import { findStudents, NoStudentsMatch, StudentSearch } from '@/parts/student-search';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { WholeScreenState } from '@/ui/status';
import { space, useLayout } from '@/ui/theme';
import { PeriodList } from './PeriodList';

const StudentChoice = memo(function StudentChoice({ record }: { record: StudentRecord }) {
  const { student } = record;
  const iepId = currentIep(record)?.id ?? '';
  const entries = record.entries.filter((entry) => entry.iepId === iepId);
  return (
    <ListRow
      href={paths.report(student.id)}
      leading={<Avatar initials={initialsOf(studentName(student))} />}
      title={useStudentLabel(student)}
      detail={joinDetails(
        gradeOf(student),
        countOf(goalsOf(record, iepId).length, 'goal'),
        countOf(entries.length, 'entry', 'entries'),
        !activeIep(record) && 'Archived',
      )}
    />
  );
});

export function ReportsScreen() {
  const { status, records } = useCaseload();
  const [query, setQuery] = useState('');
  const { wide } = useLayout();
  const managesStudents = records.some(canEditStudent);
  return (
    <Screen
      title="Reports"
      actions={
        managesStudents && (
          <Button icon="settings" label="Periods and statuses" iconOnly={!wide} href={paths.reporting} />
        )
      }
    >
      {status !== 'ready' ? (
        <RecordsUnavailable status={status} />
      ) : records.length === 0 ? (
        <WholeScreenState
          icon="report"
          title="Nothing to report yet"
          message="Once you have recorded progress for a student, their report takes two taps."
        >
          <Button kind="primary" icon="add" label="Add student" href={paths.newStudent} />
        </WholeScreenState>
      ) : (
        <CardList
          items={findStudents(records, query)}
          keyOf={(record) => record.student.id}
          renderItem={(record) => <StudentChoice record={record} />}
          empty={<NoStudentsMatch />}
          header={
            <Column style={{ marginBottom: space.lg }}>
              <NextStep when={({ kind }) => kind !== 'report'} />
              {managesStudents && <PeriodList records={records} />}
              <SectionHeading
                title="One student"
                about={
                  managesStudents
                    ? 'Choose a student to report on.'
                    : 'Choose a student to report on. To comment for a reporting period, open the student from your caseload, then Reports.'
                }
              />
              <StudentSearch query={query} onChange={setQuery} />
            </Column>
          }
        />
      )}
    </Screen>
  );
}
