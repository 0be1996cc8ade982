import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { markedScore, rateScore } from '../scores';
import { aGoal, anEntry, anId, aService, IEP_ID } from '../testing/builders';
import { EntryInput } from './entry-input';
import { problemOf } from './fields';
import { GoalInput } from './goal-input';
import { LinkEntryInput, LinkInput } from './link';
import { CalendarInput, GroupInput } from './planner';
import { AccommodationInput, ServiceInput } from './service-input';

const id = anId();
const term = (from, fields = {}) => ({ from, minutes: 30, times: 2, per: 'week', ...fields });
const entry = anEntry(aGoal(), '2026-03-02', markedScore('0+-'));
const missed = anEntry(null, '2026-03-02', { missedReason: 'student_absent', missedMinutes: 30 });
const byLink = (fields) => ({ entry: { ...entry, ...fields } });

/** A valid input, then changes to it, each with the one field that is then at fault. */
const CASES = [
  [
    'a service',
    ServiceInput,
    aService(),
    [
      [{ name: ' ' }, 'name'],
      [{ terms: [] }, 'terms'],
      [{ terms: [term('2026-03-02', { minutes: 0 })] }, 'terms.0.minutes'],
      [{ terms: [term('2026-03-02', { per: 'year' })] }, 'terms.0.per'],
      [{ terms: [term('2026-03-02'), term('2026-03-02')] }, 'terms.1.from'],
      [{ endDate: '2025-09-07' }, 'endDate'],
    ],
  ],
  [
    'an accommodation',
    AccommodationInput,
    { version: 1, iepId: IEP_ID, text: 'Extended time' },
    [[{ text: '' }, 'text']],
  ],
  [
    'a group',
    GroupInput,
    { version: 1, studentIds: [id], meetings: [{ weekday: 1, time: '09:05' }] },
    [
      [{ studentIds: [] }, 'studentIds'],
      [{ studentIds: [id, id] }, 'studentIds'],
      [{ studentIds: Array.from({ length: 13 }, anId) }, 'studentIds'],
      [{ meetings: [{ weekday: 0, time: '09:05' }] }, 'meetings.0.weekday'],
      [{ meetings: [{ weekday: 1, time: '24:00' }] }, 'meetings.0.time'],
      [{ minutes: 0 }, 'minutes'],
    ],
  ],
  [
    'a calendar',
    CalendarInput,
    { version: 1, breaks: [{ name: 'Snow day', from: '2026-03-02', to: '2026-03-02' }] },
    [[{ breaks: [{ name: 'Spring', from: '2026-03-02', to: '2026-03-01' }] }, 'breaks.0.to']],
  ],
  [
    'a link',
    LinkInput,
    { iepId: IEP_ID, label: 'Ms. Lee', goalIds: [id], days: 366 },
    [
      [{ goalIds: [] }, 'goalIds'],
      [{ days: 367 }, 'days'],
    ],
  ],
  [
    'an entry by link',
    LinkEntryInput,
    { recorder: 'Ms. Lee', entry },
    [
      [{ recorder: ' ' }, 'recorder'],
      ...[
        { version: 2 },
        { sdiMinutes: 15 },
        { serviceId: id },
        { objectiveId: id },
        { accommodationIds: [id] },
      ].map((fields) => [byLink(fields), 'entry']),
    ],
  ],
  [
    'an entry',
    EntryInput,
    entry,
    [
      [{ marks: '07-' }, 'marks'],
      [{ makesUpId: id }, 'makesUpId'],
      [{ missedMinutes: 30 }, 'missedMinutes'],
      [{ measure: 'rate', ...rateScore('rate', 1, 0.001) }, 'observedMinutes'],
    ],
  ],
  [
    'a missed session',
    EntryInput,
    missed,
    [
      [{ serviceId: id, makesUpId: id }, 'makesUpId'],
      [{ accommodationIds: [id] }, 'accommodationIds'],
    ],
  ],
  [
    'a goal',
    GoalInput,
    aGoal(),
    [
      [{ measure: 'task_analysis', steps: ['Rinse'] }, 'steps'],
      [{ measure: 'interval' }, 'intervals'],
      [{ measure: 'rating_0_3', baseline: 0, target: 4 }, 'target'],
      [{ measure: 'rating_1_31' }, 'measure'],
    ],
  ],
];

describe.each(CASES)('%s', (_, schema, valid, changes) => {
  const faultsIn = (input) => v.safeParse(schema, input).issues?.map((issue) => problemOf(issue).field) ?? [];

  it('is accepted', () => expect(faultsIn(valid)).toEqual([]));

  it.each(changes)('is refused with %j', (change, field) => {
    expect(faultsIn({ ...valid, ...change })).toEqual([field]);
  });
});

it('drops what a goal’s measure does not use, and records help where mastery limits it', () => {
  const intervals = { seconds: 30, count: 20, method: 'whole' };
  const mastery = { n: 3, of: 3, mostHelp: 'verbal' };
  expect(v.parse(GoalInput, aGoal({ steps: ['Soap', 'Rinse'], intervals, mastery }))).toMatchObject({
    steps: [],
    intervals: null,
    tracksPrompts: true,
  });
});
