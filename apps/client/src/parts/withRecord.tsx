import type { StudentRecord } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useRecord } from '@/data';
import { Screen } from '@/ui/Screen';
import { DeadEnd } from './DeadEnd';
import { paths } from './paths';
import { RecordsUnavailable } from './RecordsUnavailable';

export interface RecordProps {
  record: StudentRecord;
}

/** Gives a screen the record of the student in its address, and stands in for it while there is none. */
export function withRecord(StudentScreen: ComponentType<RecordProps>) {
  return function WithRecord() {
    const { studentId } = useLocalSearchParams<{ studentId: string }>();
    const state = useRecord(studentId);
    if (state.status === 'ready') return <StudentScreen key={studentId} record={state.record} />;
    if (state.status === 'missing') {
      return (
        <DeadEnd
          title="Student not found"
          message="This student is not on your caseload, or you no longer have access."
        />
      );
    }
    return (
      <Screen title="Student" parent={paths.caseload}>
        <RecordsUnavailable status={state.status} />
      </Screen>
    );
  };
}
