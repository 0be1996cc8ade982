import {
  activeIep,
  canEditStudent,
  defaultIepEnd,
  gradeLabel,
  GRADES,
  isCalendarDate,
  StudentInput,
  studentName,
  type StudentRecord,
} from '@iep/domain';
import { useEffect } from 'react';
import { useActions, useCaseload } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { withRecord } from '@/parts/withRecord';
import { ChoiceField } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { Card, Column, Row, SideBySide } from '@/ui/layout';
import { useGoBack } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';
import { NamesakeNotice } from './NamesakeNotice';
import { studentValues } from './student-values';

const GRADE_OPTIONS = GRADES.map((grade) => ({
  value: grade,
  label: grade === 'UG' ? gradeLabel(grade) : grade,
}));

function StudentForm({ record }: { record?: StudentRecord }) {
  const { saveStudent } = useActions();
  const { records } = useCaseload();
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
  const { form, control } = state;

  // The end follows the start, a year on, until it is set by hand.
  useEffect(() => {
    let endInStep = defaultIepEnd(form.getValues('iep.startDate') || '2000-01-01');
    return form.subscribe({
      name: 'iep.startDate',
      formState: { values: true },
      callback({ values: { iep } }) {
        if (!isCalendarDate(iep.startDate)) return;
        const wasInStep = iep.endDate === endInStep;
        endInStep = defaultIepEnd(iep.startDate);
        if (wasInStep && iep.endDate !== endInStep) form.setValue('iep.endDate', endInStep);
      },
    });
  }, [form]);

  function overwrite() {
    const stored = records.find(({ student }) => student.id === form.getValues('id'));
    form.setValue('version', studentValues(stored).version);
    void state.submit();
  }

  return (
    <FormScreen
      title={record ? 'Edit student' : 'Add student'}
      parent={parent}
      state={state}
      saveLabel="Save student"
      onOverwrite={overwrite}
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
        <SideBySide minWidth={220}>
          <TextField control={control} name="school" label="School" optional autoCapitalize="words" />
          <TextField
            control={control}
            name="externalId"
            label="District ID"
            optional
            autoCapitalize="none"
            autoCorrect={false}
          />
        </SideBySide>
        {(!record || activeIep(record)) && (
          <SideBySide>
            <DateField control={control} name="iep.startDate" label="IEP starts" />
            <DateField control={control} name="iep.endDate" label="IEP ends" />
          </SideBySide>
        )}
        <TextField
          control={control}
          name="note"
          label="Note"
          optional
          hint="Only you can see this."
          lines={2}
        />
      </Card>
    </FormScreen>
  );
}

export const NewStudentScreen = () => <StudentForm />;

export const EditStudentScreen = withRecord(({ record }) =>
  canEditStudent(record) ? (
    <StudentForm record={record} />
  ) : (
    <DeadEnd title="Read-only" message="Only the case manager can edit this student." />
  ),
);
