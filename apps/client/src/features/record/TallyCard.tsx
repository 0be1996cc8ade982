import { withoutTally, withSubject, type Attendee, type Goal, type Tally } from '@iep/domain';
import { subjectOf } from '@/parts/entry-labels';
import { ActiveCard } from '@/parts/lesson/ActiveCard';
import { useEditing, useProblem } from '@/parts/lesson/editing';
import { LessonField } from '@/parts/lesson/LessonField';
import { TallyScore } from '@/parts/lesson/TallyScore';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { FieldError } from '@/ui/form/Field';
import { Select } from '@/ui/form/Select';
import { Column, Row } from '@/ui/layout';
import { RichText, Text } from '@/ui/Text';
import { subjectFrom, subjectOptions, subjectValue } from './subjects';

interface TallyCardProps {
  studentId: string;
  tally: Tally;
  goals: Goal[];
  /** Its minutes unless others are typed. Undefined when it is the session's only goal. */
  share?: number;
  active: boolean;
  onUse: () => void;
}

/** One goal of a student's session. */
export function TallyCard({ studentId, tally, goals, share, active, onUse }: TallyCardProps) {
  const place = { studentId, tallyKey: tally.key };
  const { tap } = useEditing<Tally>(place);
  const attendee = useEditing<Attendee>({ studentId });
  const { error, focusRef } = useProblem(place, 'goalId');
  const goal = goals.find(({ id }) => id === tally.goalId);
  const text = (goal?.objectives.find(({ id }) => id === tally.objectiveId) ?? goal)?.text;
  const subject = subjectOf(tally, goal);
  const isOneOfSeveral = share !== undefined;
  const field = { place, part: tally };

  return (
    <ActiveCard label={subject} active={active} alone={!isOneOfSeveral} onUse={onUse}>
      <Column gap="xs">
        <Row gap="none">
          <Column grow>
            <Select
              label="Goal or objective"
              options={subjectOptions(goals, [tally])}
              value={subjectValue(tally)}
              onChange={(value) => tap((now) => withSubject(now, subjectFrom(value, goals), goals))}
              invalid={Boolean(error)}
              focusRef={focusRef}
            />
          </Column>
          {isOneOfSeveral && (
            <Button
              iconOnly
              icon="close"
              kind="plain"
              label={`Remove ${subject}`}
              onPress={() => attendee.tap((now) => withoutTally(now, tally.key))}
            />
          )}
        </Row>
        <FieldError message={error} />
        {text && <RichText markup={text} variant="small" color="muted" numberOfLines={2} />}
      </Column>
      {goal && tally.measure && (
        <TallyScore place={place} tally={tally} goal={goal} measure={tally.measure} />
      )}
      {goal?.instructions && (
        <Disclosure label="How to collect data">
          <Text>{goal.instructions}</Text>
        </Disclosure>
      )}
      {isOneOfSeveral && (
        <Row gap="md" align="flex-start">
          <Column style={{ width: 96 }}>
            <LessonField
              {...field}
              name="minutes"
              label="Minutes"
              inputMode="numeric"
              placeholder={String(share)}
            />
          </Column>
          <Column grow>
            <LessonField {...field} name="note" label="Note" optional multiline />
          </Column>
        </Row>
      )}
    </ActiveCard>
  );
}
