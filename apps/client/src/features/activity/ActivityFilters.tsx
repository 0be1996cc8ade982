import { goalTitle, isArchived, memberName, ROLE_LABELS, type Entry, type StudentRecord } from '@iep/domain';
import type { Control } from 'react-hook-form';
import { DateField } from '@/ui/form/DateField';
import { SelectField } from '@/ui/form/Select';
import { SideBySide } from '@/ui/layout';

const NO_GOAL = 'none';
const BY_LINK = 'link';

export const NO_FILTERS = { goalId: '', authorId: '', from: '', to: '' };
type Filters = typeof NO_FILTERS;

export const passes = (entry: Entry, { goalId, authorId, from, to }: Partial<Filters>): boolean =>
  (!goalId || (entry.goalId ?? NO_GOAL) === goalId) &&
  (!authorId || (entry.linkId === null ? entry.authorId : BY_LINK) === authorId) &&
  (!from || entry.sessionDate >= from) &&
  (!to || entry.sessionDate <= to);

export function ActivityFilters({ record, control }: { record: StudentRecord; control: Control<Filters> }) {
  const goals = [
    { value: '', label: 'All goals' },
    ...record.goals.map((goal) => ({
      value: goal.id,
      label: goalTitle(goal),
      detail: isArchived(record, goal.iepId) ? 'Archived IEP' : undefined,
    })),
    { value: NO_GOAL, label: 'No goal' },
  ];
  const members = [
    { value: '', label: 'Everyone' },
    ...record.members.map((member) => ({
      value: member.userId,
      label: memberName(member),
      detail: ROLE_LABELS[member.role],
    })),
    ...(record.entries.some(({ linkId }) => linkId !== null)
      ? [{ value: BY_LINK, label: 'Recording links' }]
      : []),
  ];
  return (
    <SideBySide minWidth={144}>
      <SelectField control={control} name="goalId" label="Goal" options={goals} />
      <SelectField control={control} name="authorId" label="Team member" options={members} />
      <DateField control={control} name="from" label="From" placeholder="Any date" />
      <DateField control={control} name="to" label="To" placeholder="Any date" />
    </SideBySide>
  );
}
