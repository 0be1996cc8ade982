import { fieldRules, GroupInput, meetingsOf, weeklyTimesOf, type Group, type WeeklyTime } from '@iep/domain';
import * as v from 'valibot';
import { newId } from '@/data';
import { asTyped } from '@/forms/typed-values';

export const blankTime = (): WeeklyTime => ({ weekdays: [], time: '' });

export const groupValues = (group?: Group) => ({
  id: group?.id ?? newId(),
  version: (group?.version ?? 0) + 1,
  name: asTyped(group?.name),
  studentIds: group?.studentIds ?? [],
  meetings: group?.meetings.length ? weeklyTimesOf(group.meetings) : [blankTime()],
  minutes: asTyped(group?.minutes),
});

export type GroupValues = ReturnType<typeof groupValues>;

/** A row that is left wholly blank is no meeting, and no mistake. */
const TypedTime = v.pipe(
  v.object({ weekdays: v.array(v.number()), time: v.string() }),
  fieldRules(({ weekdays, time }) => [
    time !== '' && weekdays.length === 0 && { field: 'weekdays', message: 'Choose at least one day.' },
    time === '' && weekdays.length > 0 && { field: 'time', message: 'Choose a time.' },
  ]),
);

/** The server's schema, with the meetings as the form holds them. */
export const TypedGroup = v.object({
  ...GroupInput.entries,
  meetings: v.pipe(v.array(TypedTime), v.transform(meetingsOf), GroupInput.entries.meetings.wrapped),
});
