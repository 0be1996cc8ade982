import {
  minuteShares,
  MISSED_REASON_LABELS,
  parseNumber,
  usualMissedMinutes,
  withGoalAdded,
  type Attendee,
  type Lesson,
  type MissedReason,
  type StudentRecord,
} from '@iep/domain';
import { useState } from 'react';
import { newId, useAccount } from '@/data';
import { useEditing } from '@/parts/lesson/editing';
import { KeyLegend } from '@/parts/lesson/KeyLegend';
import { SessionDate } from '@/parts/lesson/SessionDate';
import { LessonField } from '@/parts/lesson/LessonField';
import { Button } from '@/ui/Button';
import { optionsOf } from '@/ui/form/Choices';
import { LabeledSelect, OptionList } from '@/ui/form/Select';
import { SideBySide } from '@/ui/layout';
import { useShortcuts } from '@/ui/useShortcut';
import { AccommodationFields, ServiceFields } from './ServiceFields';
import { OutsideIepNotice } from './OutsideIepNotice';
import { settingOf } from './setting';
import { subjectFrom, subjectOptions, subjectValue } from './subjects';
import { TallyCard } from './TallyCard';

const ATTENDANCE_OPTIONS = optionsOf({ '': 'Present', ...MISSED_REASON_LABELS });
const orNoNumber = (typed: string) => (Number.isInteger(parseNumber(typed)) ? parseNumber(typed) : null);

interface StudentFieldsProps {
  lesson: Lesson;
  attendee: Attendee;
  record: StudentRecord;
}

/** All of one student's session: a card for each goal, then attendance, service and accommodations. */
export function StudentFields({ lesson, attendee, record }: StudentFieldsProps) {
  const { studentId, tallies, missedReason, shown } = attendee;
  const { tap, type } = useEditing<Attendee>({ studentId });
  const [isAdding, setAdding] = useState(false);
  const setting = settingOf(record, attendee, lesson, useAccount().id);
  const { goals, serviceId } = setting;
  const inGroup = lesson.attendees.length > 1;
  const total = orNoNumber(attendee.ownMinutes) ?? orNoNumber(lesson.minutes) ?? 0;
  const shares = minuteShares(
    total,
    tallies.map(({ minutes }) => orNoNumber(minutes)),
  );
  const unused = subjectOptions(goals, tallies).filter(
    ({ value }) => value !== '/' && !tallies.some((tally) => subjectValue(tally) === value),
  );

  const activeAt = Math.max(
    0,
    tallies.findIndex(({ key }) => key === shown),
  );
  const move = (by: number) => () => type({ shown: tallies.at((activeAt + by) % tallies.length)?.key });
  const canAdd = !missedReason && unused.length > 0;
  useShortcuts({
    g: canAdd ? () => setAdding(true) : undefined,
    ...(tallies.length > 1 && { arrowdown: move(1), arrowup: move(-1) }),
  });

  const [first] = tallies;
  const field = { place: { studentId }, part: attendee, inputMode: 'numeric' } as const;
  return (
    <>
      {!missedReason &&
        tallies.map((tally, index) => (
          <TallyCard
            key={tally.key}
            studentId={studentId}
            tally={tally}
            goals={goals}
            share={tallies.length > 1 ? shares[index] : undefined}
            active={index === activeAt}
            onUse={() => index !== activeAt && type({ shown: tally.key })}
          />
        ))}
      <KeyLegend
        goal={missedReason ? undefined : goals.find(({ id }) => id === tallies[activeAt]?.goalId)}
        more={[
          tallies.length > 1 && ['↑ ↓', 'Goal'],
          canAdd && ['G', 'Add a goal'],
          ['M', '5 minutes'],
          ['T', 'Timer'],
        ]}
      />
      {canAdd && <Button icon="add" label="Add another goal" onPress={() => setAdding(true)} />}
      {isAdding && (
        <OptionList
          label="Add another goal"
          options={unused}
          onChange={(value) => tap((now) => withGoalAdded(now, subjectFrom(value, goals), newId()))}
          onClose={() => setAdding(false)}
        />
      )}
      <SideBySide minWidth={150}>
        {!inGroup && <SessionDate date={lesson.sessionDate} />}
        <LabeledSelect
          label="Attendance"
          options={ATTENDANCE_OPTIONS}
          value={missedReason ?? ''}
          onChange={(reason) => tap({ missedReason: (reason || null) as MissedReason | null })}
        />
        {missedReason && (
          <LessonField
            {...field}
            name="missedMinutes"
            label="Minutes missed"
            placeholder={String(usualMissedMinutes(lesson, attendee, setting))}
          />
        )}
        {!missedReason && inGroup && (
          <LessonField
            {...field}
            name="ownMinutes"
            label="Minutes present"
            placeholder={lesson.minutes || 'All'}
          />
        )}
      </SideBySide>
      {!inGroup && <OutsideIepNotice lesson={lesson} records={[record]} />}
      <ServiceFields record={record} attendee={attendee} serviceId={serviceId} date={lesson.sessionDate} />
      {!missedReason && <AccommodationFields record={record} attendee={attendee} />}
      {first && (tallies.length === 1 || missedReason) && (
        <LessonField
          place={{ studentId, tallyKey: first.key }}
          part={first}
          name="note"
          label="Note"
          optional
          lines={2}
        />
      )}
    </>
  );
}
