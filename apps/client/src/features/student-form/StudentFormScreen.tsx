import {
  activeIep,
  canEditStudent,
  gradeLabel,
  GRADES,
  StudentInput,
  studentName,
  type StudentRecord,
} from '@iep/domain';
import { newId, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { IepDateFields } from '@/parts/IepDateFields';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { withRecord } from '@/parts/withRecord';
import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Card, Column, Row } from '@/ui/layout';
import { useGoBack } from '@/ui/useLeaving';
import { useToast } from '@/ui/Toast';
import { MoreOptions } from './MoreOptions';
import { NamesakeNotice } from './NamesakeNotice';
import { studentValues } from './student-values';

const GRADE_OPTIONS = GRADES.map((grade) => ({
  value: grade,
  label: grade === 'UG' ? gradeLabel(grade) : grade,
}));

function StudentForm({ record }: { record?: StudentRecord }) {
  const { saveStudent } = useActions();
  const toast = useToast();
  const parent = record ? paths.student(record.student.id) : paths.caseload;
  const goBack = useGoBack(parent);
  const state = useDraftedForm({
    schema: StudentInput,
    blank: () => studentValues(record),
    draftKey: `student:${record?.student.id ?? 'new'}`,
    studentId: record?.student.id,
    save: (input, { id }) => saveStudent(id, input),
    onSaved(input) {
      toast({ message: `${record ? 'Saved' : 'Added'} ${studentName(input)}` });
      goBack();
    },
  });
  const { control } = state;

  const rivalry = {
    isNew: !record,
    discardMine: state.discardDraft,
    keepMine: () =>
      state.saveChanges((values) => (record ? values : { ...values, iep: { ...values.iep, id: newId() } })),
  };

  return (
    <FormScreen
      title={record ? 'Edit student' : 'Add student'}
      parent={parent}
      state={state}
      saveLabel="Save student"
      rivalry={rivalry}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <Column style={{ flex: 2 }}>
            <TextField
              control={control}
              name="firstName"
              label="First name"
              autoCapitalize="words"
              autoCorrect={false}
            />
          </Column>
          <Column grow>
            <TextField
              control={control}
              name="lastInitial"
              label="Last initial"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Column>
        </Row>
        <NamesakeNotice control={control} />
        <ChoiceField control={control} name="grade" label="Grade" size="key" options={GRADE_OPTIONS} />
        {(!record || activeIep(record)) && (
          <IepDateFields control={control} start="iep.startDate" end="iep.endDate" />
        )}
        <TextField control={control} name="school" label="School" optional autoCapitalize="words" />
      </Card>
      <MoreOptions control={control} />
    </FormScreen>
  );
}

export const NewStudentScreen = behindPaywall(() => <StudentForm />);

export const EditStudentScreen = behindPaywall(
  withRecord(({ record }) =>
    canEditStudent(record) ? (
      <StudentForm record={record} />
    ) : (
      <DeadEnd title="Read-only" message="Only the case manager can edit this student." />
    ),
  ),
);
