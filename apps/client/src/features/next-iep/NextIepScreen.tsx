import {
  addDays,
  canEditStudent,
  currentIep,
  defaultIepEnd,
  formatValue,
  goalProgress,
  goalsOf,
  goalTitle,
  NextIepInput,
  type GoalProgress,
  type Iep,
  parseLevel,
} from '@iep/domain';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { newId, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { asTyped } from '@/forms/typed-values';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { IepDateFields } from '@/parts/IepDateFields';
import { LevelField } from '@/parts/LevelField';
import { paths } from '@/parts/paths';
import { joinDetails, useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { today } from '@/parts/useToday';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Checkbox } from '@/ui/form/Checkbox';
import { Card } from '@/ui/layout';
import { useGoBack } from '@/ui/useLeaving';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { describeCarried } from './carried-services';

/** A carried goal starts from where the student is now. */
const carried = ({ goal, summary }: GoalProgress) => ({
  goalId: goal.id,
  baseline: asTyped(summary.latest?.value ?? goal.baseline),
});

function describe({ goal, summary: { latest }, outlook }: GoalProgress): string {
  return joinDetails(
    latest ? `Latest ${formatValue(goal, latest.value)}` : 'No data',
    goal.target !== null && `target ${formatValue({ ...goal, unit: null }, goal.target)}`,
    goal.status === 'active' ? outlook === 'met' && 'met' : goal.status,
  );
}

function NextIepForm({ record, iep }: RecordProps & { iep: Iep }) {
  const { startNextIep } = useActions();
  const toast = useToast();
  const studentId = record.student.id;
  const goBack = useGoBack(paths.student(studentId));
  const [nextIepId] = useState(newId);
  const [goals] = useState(() => goalsOf(record, iep.id).map((goal) => goalProgress(record, goal)));
  const carriedServices = describeCarried(record, iep);
  const startDate = iep.status === 'active' && iep.endDate < today() ? addDays(iep.endDate, 1) : today();

  const state = useDraftedForm({
    schema: NextIepInput,
    draftKey: `next-iep:${iep.id}`,
    studentId,
    blank: () => ({
      previousIepId: iep.id,
      startDate,
      endDate: defaultIepEnd(startDate),
      carriedGoals: goals
        .filter(({ goal, outlook }) => goal.status === 'active' && outlook !== 'met')
        .map(carried),
      carryServices: carriedServices !== '',
    }),
    toInput: (values) => ({
      ...values,
      carriedGoals: values.carriedGoals.map((goal) => ({ ...goal, baseline: parseLevel(goal.baseline) })),
    }),
    save: (input) => startNextIep(studentId, nextIepId, input),
    onSaved() {
      toast({ message: 'The next IEP has started' });
      goBack();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: state.control, name: 'carriedGoals' });
  const carryServices = useWatch({ control: state.control, name: 'carryServices' });

  return (
    <FormScreen
      title="Start next IEP"
      subtitle={useStudentLabel(record.student)}
      parent={paths.student(studentId)}
      state={state}
      saveLabel="Start next IEP"
    >
      <Card>
        <Text>The current IEP is archived with all of its entries, and stays available for reports.</Text>
        <IepDateFields control={state.control} start="startDate" end="endDate" />
      </Card>
      {carriedServices !== '' && (
        <Card>
          <Checkbox
            label="Carry over services and accommodations"
            detail={carriedServices}
            checked={carryServices}
            onChange={(checked) => state.form.setValue('carryServices', checked)}
          />
        </Card>
      )}
      {goals.length > 0 && (
        <Text variant="heading" level={2}>
          Goals to carry over
        </Text>
      )}
      {goals.map((progress) => {
        const { goal } = progress;
        const index = fields.findIndex(({ goalId }) => goalId === goal.id);
        return (
          <Card key={goal.id} gap="sm">
            <Checkbox
              label={goalTitle(goal)}
              detail={describe(progress)}
              checked={index >= 0}
              onChange={(checked) =>
                checked ? append(carried(progress), { shouldFocus: false }) : remove(index)
              }
            />
            {index >= 0 && (
              <LevelField
                key={index}
                control={state.control}
                name={`carriedGoals.${index}.baseline`}
                label="New baseline"
                spokenLabel={`New baseline of ${goalTitle(goal)}`}
                optional
                measure={goal.measure}
              />
            )}
          </Card>
        );
      })}
    </FormScreen>
  );
}

function NextIep({ record }: RecordProps) {
  // Held from the start, since saving makes another IEP the current one.
  const [iep] = useState(() => currentIep(record));
  return iep && canEditStudent(record) ? (
    <NextIepForm record={record} iep={iep} />
  ) : (
    <DeadEnd title="Read-only" message="Only the case manager can start the next IEP." />
  );
}

export const NextIepScreen = behindPaywall(withRecord(NextIep));
