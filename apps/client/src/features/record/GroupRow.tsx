import {
  differInScoresAlone,
  hasAttendeeData,
  hasTallyData,
  shownTally,
  withGoalShown,
  type Attendee,
  type StudentRecord,
} from '@iep/domain';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { newId, useAccount } from '@/data';
import { subjectOf } from '@/parts/entry-labels';
import { useCardKeys } from '@/parts/lesson/card';
import { ScoreControl } from '@/parts/lesson/controls/ScoreControl';
import { useEditing, useScores } from '@/parts/lesson/editing';
import { runningScore } from '@/parts/lesson/ScoreSummary';
import { Button } from '@/ui/Button';
import { OptionList } from '@/ui/form/Select';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { space } from '@/ui/theme';
import { RowName } from './RowName';
import { RowScore } from './RowScore';
import { settingOf } from './setting';
import { subjectFrom, subjectOptions, subjectValue } from './subjects';

export interface GroupRowProps {
  name: string;
  attendee: Attendee;
  record: StudentRecord;
  sessionId: string;
  sessionDate: string;
  /** Its control is buttons that look the same whatever the score. */
  hasPlainButtons: boolean;
  /** Puts the buttons beside the name. */
  isOneLine: boolean;
  onOpen: (studentId: string) => void;
}

/** What a student's card holds. */
export const GroupRow = memo(function GroupRow(props: GroupRowProps) {
  const { name, record, sessionId, sessionDate, hasPlainButtons, isOneLine, onOpen } = props;
  const [isChoosing, setChoosing] = useState(false);
  const attendee = useScores(
    sessionId,
    props.attendee,
    hasPlainButtons && !isChoosing ? differInScoresAlone : undefined,
  );
  const { studentId, missedReason, tallies } = attendee;
  const { tap, type } = useEditing<Attendee>({ studentId });
  const { goals, service } = settingOf(record, attendee, { sessionDate }, useAccount().id);
  const tally = shownTally(attendee);
  const goal = goals.find(({ id }) => id === tally?.goalId);
  const toggleAbsent = () => tap((now) => ({ missedReason: now.missedReason ? null : 'student_absent' }));
  const choose = useCallback(() => setChoosing(true), []);
  const open = useCallback(() => onOpen(studentId), [onOpen, studentId]);
  useCardKeys({ a: toggleAbsent, g: choose, d: open });
  if (!tally) return null;

  const subject = subjectOf(tally, goal);
  const otherGoals = tallies.filter((other) => other !== tally && hasTallyData(other)).length;

  const control = !missedReason && goal && tally.measure && (
    <ScoreControl
      place={{ studentId, tallyKey: tally.key }}
      tally={tally}
      goal={goal}
      measure={tally.measure}
      size={isOneLine ? 'tight' : 'row'}
    />
  );
  const status = missedReason ? (
    <Button kind="plain" label="Mark present" onPress={toggleAbsent} />
  ) : hasAttendeeData(attendee) ? (
    <Column gap="none" align="flex-end">
      <RowScore sessionId={sessionId} attendee={attendee} unit={goal?.unit ?? null} isOneLine={isOneLine} />
    </Column>
  ) : (
    <Button
      guarded
      kind="plain"
      label="Mark absent"
      icon={isOneLine ? 'absent' : undefined}
      iconOnly={isOneLine}
      onPress={toggleAbsent}
    />
  );

  return (
    <>
      <Row gap="xs">
        <RowName
          name={name}
          serviceName={hasAttendeeData(attendee) ? undefined : service?.name}
          subject={subject}
          otherGoals={otherGoals}
          missedReason={missedReason}
          onPress={choose}
        />
        {status}
        {isOneLine && control ? (
          <Column style={{ width: 128, marginLeft: space.xs }}>{control}</Column>
        ) : (
          <Button
            iconOnly
            icon="more"
            kind="plain"
            label={`More for ${name}`}
            onPress={open}
            style={styles.more}
          />
        )}
      </Row>
      {!isOneLine && control}
      {isChoosing && (
        <OptionList
          label={name}
          options={subjectOptions(goals, tallies).map((option) => {
            const taken = tallies.find((each) => subjectValue(each) === option.value);
            return { ...option, detail: (taken && runningScore(taken, null)) ?? option.detail };
          })}
          value={subjectValue(tally)}
          onChange={(value) => type((now) => withGoalShown(now, subjectFrom(value, goals), newId()))}
          onClose={() => setChoosing(false)}
        >
          <ListRow
            opens
            icon="more"
            title="Notes, service and accommodations"
            detail={service?.name}
            onPress={() => {
              setChoosing(false);
              open();
            }}
          />
          {goal?.instructions && (
            <ListRow icon="info" title="How to collect data" detail={goal.instructions} />
          )}
        </OptionList>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  more: { marginRight: -space.sm },
});
