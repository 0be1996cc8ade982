import { shownTally } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useAccount } from '@/data';
import { DeadEnd } from '@/parts/DeadEnd';

import { paths } from '@/parts/paths';
import { joinDetails, useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { DiscardButton } from '@/parts/lesson/DiscardButton';
import { GoalSoFar } from './GoalSoFar';
import { LessonScreen } from './LessonScreen';
import { OldLessonDialog } from './OldLessonDialog';
import { settingOf } from './setting';
import { StudentFields } from './StudentFields';
import { useNewLesson } from './useNewLesson';

function RecordForm({ record }: RecordProps) {
  const { goalId, makesUp } = useLocalSearchParams<{ goalId?: string; makesUp?: string }>();
  const userId = useAccount().id;
  const name = useStudentLabel(record.student);
  const parent = paths.student(record.student.id);
  const records = useMemo(() => [record], [record]);
  const { state, saving, recordOf } = useNewLesson({
    path: paths.record(record.student.id),
    parent,
    name,
    records,
    caseload: records,
    askedGoalId: goalId,
    makesUpId: makesUp,
  });
  const { lesson } = state;
  const [attendee] = lesson.attendees;
  if (!attendee)
    return <DeadEnd title="Read-only" message="This IEP is archived, so nothing can be recorded on it." />;
  const { tallies, makesUpId, missedReason } = attendee;
  const tally = shownTally(attendee);
  const { service, usualMinutes } = settingOf(record, attendee, lesson, userId);

  return (
    <LessonScreen
      title={name}
      subtitle={joinDetails(makesUpId && 'Make-up', service?.name ?? 'Record progress')}
      parent={parent}
      state={state}
      saving={saving}
      saveLabel={tallies.length > 1 && !missedReason ? `Save ${tallies.length} goals` : 'Save entry'}
      usualMinutes={usualMinutes}
      aside={<GoalSoFar record={record} goalId={tally?.goalId} objectiveId={tally?.objectiveId ?? null} />}
    >
      <StudentFields lesson={lesson} attendee={attendee} record={record} />
      <DiscardButton state={state} />
      <OldLessonDialog
        state={state}
        recordOf={recordOf}
        isForAnother={
          (makesUp ?? makesUpId) !== makesUpId ||
          !tallies.some((each) => each.goalId === (goalId ?? each.goalId))
        }
      />
    </LessonScreen>
  );
}

export const RecordScreen = behindPaywall(withRecord(RecordForm));
