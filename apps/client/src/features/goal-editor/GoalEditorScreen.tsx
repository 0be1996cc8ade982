import {
  activeIep,
  canEditStudent,
  GOAL_TEXT_LIMIT,
  goalDatesProblem,
  GoalInput,
  type Goal,
  type Iep,
} from '@iep/domain';
import { newId, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withGoal } from '@/parts/withGoal';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { RichTextField } from '@/ui/form/RichTextField';
import { Card } from '@/ui/layout';
import { useGoBack } from '@/ui/useLeaving';
import { useToast } from '@/ui/Toast';
import { goalValues, toGoalInput } from './goal-values';
import { GoalPreview } from './GoalPreview';
import { MeasureFields } from './MeasureFields';
import { MoreOptions } from './MoreOptions';
import { ObjectiveList } from './ObjectiveList';
import { WordingHelp } from './WordingHelp';

interface EditorProps extends RecordProps {
  goal?: Goal;
}

function GoalForm({ record, goal, iep }: EditorProps & { iep: Iep }) {
  const { saveGoal } = useActions();
  const toast = useToast();
  const studentId = record.student.id;
  const parent = goal ? paths.goal(studentId, goal.id) : paths.student(studentId);
  const goBack = useGoBack(parent);
  const entries = record.entries.filter(({ goalId }) => goalId === goal?.id);
  const recorded = entries.length > 0 ? goal : undefined;
  const state = useDraftedForm({
    schema: GoalInput,
    blank: () => goalValues(iep.id, goal),
    toInput: toGoalInput,
    check: (input, { sameUnit }) =>
      goalDatesProblem(input, iep) ??
      (recorded?.unit && input.unit !== recorded.unit && !sameUnit
        ? { field: 'unit', message: 'This goal has entries. Confirm below that it is the same unit.' }
        : null),
    draftKey: goal ? `goal:${goal.id}` : `new-goal:${iep.id}`,
    studentId,
    save: (input, { id }) => saveGoal(studentId, id, input),
    onSaved() {
      toast({ message: 'Goal saved' });
      goBack();
    },
  });
  const { form, control } = state;

  const rivalry = {
    isNew: !goal,
    discardMine: state.discardDraft,
    keepMine: () =>
      state.saveChanges((values) =>
        goal
          ? values
          : { ...values, objectives: values.objectives.map((each) => ({ ...each, id: newId() })) },
      ),
  };

  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'Add goal'}
      subtitle={useStudentLabel(record.student)}
      parent={parent}
      state={state}
      saveLabel="Save goal"
      rivalry={rivalry}
      aside={<GoalPreview record={record} control={control} />}
    >
      <Card>
        <RichTextField
          control={control}
          name="text"
          label="Goal"
          placeholder="Type or paste it from the IEP"
          limit={GOAL_TEXT_LIMIT}
          lines={4}
        />
        <WordingHelp form={form} student={record.student} recorded={recorded} />
      </Card>
      <Card>
        <MeasureFields form={form} recorded={recorded} />
      </Card>
      <ObjectiveList
        form={form}
        student={record.student}
        recordedIds={new Set(entries.map(({ objectiveId }) => objectiveId))}
      />
      <MoreOptions control={control} />
    </FormScreen>
  );
}

function GoalEditor({ record, goal }: EditorProps) {
  const iep = activeIep(record);
  if (!canEditStudent(record))
    return <DeadEnd title="Read-only" message="Only the case manager can write goals." />;
  if (!iep || (goal && goal.iepId !== iep.id))
    return <DeadEnd title="Read-only" message="This IEP is archived." />;
  return <GoalForm record={record} goal={goal} iep={iep} />;
}

export const NewGoalScreen = behindPaywall(withRecord(GoalEditor));
export const EditGoalScreen = behindPaywall(withGoal(GoalEditor));
