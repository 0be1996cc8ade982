import {
  canRecord,
  countOf,
  formatRecentDate,
  isCalendarDate,
  LARGEST_GROUP,
  type StudentRecord,
} from '@iep/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useCaseload, useDrafts, usePlanner, useViewed } from '@/data';
import { DeadEnd } from '@/parts/DeadEnd';
import { groupName } from '@/parts/group-labels';

import { newLessonKey } from '@/parts/lesson/kept-lessons';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { joinDetails } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import { Screen } from '@/ui/Screen';
import { GroupFields } from './GroupFields';
import { LessonScreen } from './LessonScreen';
import { OldLessonDialog } from './OldLessonDialog';

import { useNewLesson } from './useNewLesson';

const UNNAMED = 'Group lesson';

interface GroupProps {
  name: string;
  studentIds: string[];

  path: string;
  usualMinutes?: number | null;
}

function GroupLesson({ name, path, usualMinutes, records }: GroupProps & { records: StudentRecord[] }) {
  const today = useToday();
  const parent = paths.today;
  const { state, saving, recordOf } = useNewLesson({
    path,
    parent,
    name: name === UNNAMED ? 'the group' : name,
    records,
    caseload: useCaseload().records,
    drawsScoresApart: true,
  });
  const { attendees, sessionDate } = state.lesson;
  useViewed(records.map(({ student }) => student.id));
  if (attendees.length === 0) {
    const message =
      'This group has been deleted, or its students are archived or no longer on your caseload.';
    return <DeadEnd parent={parent} title="Nobody to record for" message={message} />;
  }
  return (
    <LessonScreen
      title={name}
      subtitle={joinDetails(
        countOf(attendees.length, 'student'),
        isCalendarDate(sessionDate) && formatRecentDate(sessionDate, today),
      )}
      parent={parent}
      state={state}
      saving={saving}
      saveLabel="Save for everyone"
      usualMinutes={usualMinutes}
      width="page"
    >
      <GroupFields state={state} recordOf={recordOf} />
      <OldLessonDialog state={state} recordOf={recordOf} />
    </LessonScreen>
  );
}

function Attending(props: GroupProps) {
  const caseload = useCaseload().records;
  const listed = props.studentIds.join();
  const records = useMemo(
    () =>
      listed
        .split(',')
        .flatMap((id) => caseload.filter((record) => record.student.id === id && canRecord(record))),
    [caseload, listed],
  );
  const drafts = useDrafts();
  // A lesson under way opens whatever has become of its group, so that it can be saved or discarded.
  const [isUnderWay] = useState(() => drafts.get(newLessonKey(props.path)) !== undefined);
  const [first] = records;
  if (first && props.studentIds.length === 1 && !isUnderWay)
    return <Redirect href={paths.record(first.student.id)} />;
  return <GroupLesson key={props.path} {...props} records={records} />;
}

function Waiting({ status }: { status: 'loading' | 'unavailable' | 'locked' }) {
  return (
    <Screen title="Group" parent={paths.today}>
      <RecordsUnavailable status={status} />
    </Screen>
  );
}

export const RecordGroupScreen = behindPaywall(function RecordGroup() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { status, records } = useCaseload();
  const planner = usePlanner();
  if (status !== 'ready' || !planner) return <Waiting status={status === 'ready' ? 'unavailable' : status} />;
  const group = planner.groups.find(({ id }) => id === groupId);

  return (
    <Attending
      name={group ? groupName(group, records) : UNNAMED}
      studentIds={group?.studentIds ?? []}
      path={paths.recordGroup(groupId)}
      usualMinutes={group?.minutes}
    />
  );
});

export const RecordTogetherScreen = behindPaywall(function RecordTogether() {
  const { students = '' } = useLocalSearchParams<{ students?: string }>();
  const { status } = useCaseload();
  if (status !== 'ready') return <Waiting status={status} />;
  const studentIds = [...new Set(students.split(','))].slice(0, LARGEST_GROUP);
  return <Attending name={UNNAMED} studentIds={studentIds} path={paths.recordTogether(studentIds)} />;
});
