import {
  hasAttendeeData,
  hasTallyData,
  MEASURES,
  shownTally,
  withGoalShown,
  type Attendee,
  type StudentRecord,
} from '@iep/domain';
import { memo, useState } from 'react';
import { newId, useAccount } from '@/data';
import { subjectOf } from '@/parts/entry-labels';
import { ActiveCard } from '@/parts/lesson/ActiveCard';
import { ScoreControl } from '@/parts/lesson/controls/ScoreControl';
import { useEditing } from '@/parts/lesson/editing';
import { LastMarks, runningScore } from '@/parts/lesson/ScoreSummary';
import { useStudentLabel } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { OptionList } from '@/ui/form/Select';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/status';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch } from '@/ui/theme';
import { useShortcuts } from '@/ui/useShortcut';
import { settingOf } from './setting';
import { subjectFrom, subjectOptions, subjectValue } from './subjects';

interface GroupRowProps {
  attendee: Attendee;
  record: StudentRecord;
  sessionDate: string;
  /** Puts two buttons beside the name, where the goal needs no more. */
  tight: boolean;
  active: boolean;
  onUse: (studentId: string) => void;
  onOpen: (studentId: string) => void;
}

export const GroupRow = memo(function GroupRow(props: GroupRowProps) {
  const { attendee, record, sessionDate, tight, active, onUse, onOpen } = props;
  const { studentId, missedReason, tallies } = attendee;
  const { tap, type } = useEditing<Attendee>({ studentId });
  const [isChoosing, setChoosing] = useState(false);
  const name = useStudentLabel(record.student);
  const { goals, service } = settingOf(record, attendee, { sessionDate }, useAccount().id);
  const tally = shownTally(attendee);
  const goal = goals.find(({ id }) => id === tally?.goalId);
  const toggleAbsent = () => tap((now) => ({ missedReason: now.missedReason ? null : 'student_absent' }));
  useShortcuts({ a: toggleAbsent, g: () => setChoosing(true), d: () => onOpen(studentId) }, active);
  if (!tally) return null;

  const kind = tally.measure && MEASURES[tally.measure].kind;
  const isOneLine = tight && (kind === 'frequency' || (kind === 'trials' && !goal?.tracksPrompts));
  const subject = subjectOf(tally, goal);
  const otherGoals = tallies.filter((other) => other !== tally && hasTallyData(other)).length;

  const control = !missedReason && goal && tally.measure && (
    <ScoreControl
      place={{ studentId, tallyKey: tally.key }}
      tally={tally}
      goal={goal}
      measure={tally.measure}
      size={isOneLine ? 'tight' : 'row'}
      active={active}
    />
  );
  const status = missedReason ? (
    <Button kind="plain" label="Mark present" onPress={toggleAbsent} />
  ) : hasAttendeeData(attendee) ? (
    <Column gap="none" align="flex-end">
      <Text aria-live="polite" variant="strong">
        {runningScore(tally, goal?.unit ?? null, isOneLine || kind !== 'trials')}
      </Text>
      {tally.marks !== '' && <LastMarks marks={tally.marks} most={isOneLine ? 3 : 5} />}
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
    <ActiveCard
      label={name}
      singledOut={active}
      onUse={() => onUse(studentId)}
      style={[CARD, (isOneLine || !control) && { paddingVertical: space.xs, paddingBottom: space.xs }]}
    >
      <Row gap="xs">
        <Tap aria-label={`${name}, goal: ${subject}`} onPress={() => setChoosing(true)} style={WHO}>
          <Text variant="strong" numberOfLines={1}>
            {name}
            {service && !hasAttendeeData(attendee) && (
              <Text variant="small" color="muted">{` · ${service.name}`}</Text>
            )}
          </Text>
          {missedReason ? (
            <Row>
              <Badge
                icon="absent"
                tone="neutral"
                label={missedReason === 'student_absent' ? 'Absent' : 'Missed'}
              />
            </Row>
          ) : (
            <Row gap="none">
              <Text variant="small" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
                {otherGoals > 0 && `${otherGoals + 1} goals · `}
                {subject}
              </Text>
              <Icon name="expand" color="muted" size={16} />
            </Row>
          )}
        </Tap>
        {status}
        {isOneLine && control ? (
          <Column style={{ width: 128, marginLeft: space.xs }}>{control}</Column>
        ) : (
          <Button
            iconOnly
            icon="more"
            kind="plain"
            label={`More for ${name}`}
            onPress={() => onOpen(studentId)}
            style={{ marginRight: -space.sm }}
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
              onOpen(studentId);
            }}
          />
          {goal?.instructions && (
            <ListRow icon="info" title="How to collect data" detail={goal.instructions} />
          )}
        </OptionList>
      )}
    </ActiveCard>
  );
});

const CARD = { gap: 0, paddingTop: 2, paddingBottom: space.sm, paddingHorizontal: space.sm, flexGrow: 1 };
const WHO = {
  flex: 1,
  minWidth: 0,
  minHeight: touch.target,
  justifyContent: 'center',
  paddingLeft: space.xs,
} as const;
