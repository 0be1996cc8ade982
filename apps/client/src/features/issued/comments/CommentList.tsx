import { formatDateRange, type DateRange } from '@iep/domain';
import { useMemo, useState } from 'react';
import { useAccount } from '@/data';
import { SectionHeading } from '@/parts/SectionHeading';
import { useToday } from '@/parts/useToday';
import type { RecordProps } from '@/parts/withRecord';
import { LabeledSelect } from '@/ui/form/Select';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { begunPeriods, isIssued, periodInHand } from '../periods';
import { commentSheet, isInNoPeriod } from './comment-sheet';
import { GoalComments } from './GoalComments';

const keyOf = (period?: DateRange) => (period ? `${period.from}/${period.to}` : 'none');

export function CommentList({ record }: RecordProps) {
  const today = useToday();
  const periods = begunPeriods(record, today);
  const [asked, setAsked] = useState<string | null>(null);
  const options = periods.map((each) => ({
    value: keyOf(each),
    label: each.name,
    detail: formatDateRange(each),
  }));
  if ([today, ...record.comments.map(({ date }) => date)].some((date) => isInNoPeriod(record, date)))
    options.push({ value: keyOf(), label: 'Other dates', detail: 'Outside the reporting periods' });
  const chosen = options.find(({ value }) => value === asked)?.value ?? keyOf(periodInHand(record, today));
  const period = periods.find((each) => keyOf(each) === chosen);
  const userId = useAccount().id;
  const { date, goals } = useMemo(
    () => commentSheet(record, period, userId, today),
    [record, period, userId, today],
  );
  return (
    <Column gap="md">
      <SectionHeading
        title="Team comments"
        about="Add what the numbers don’t show. A comment can be printed in the report for the family, with your name."
      />
      {periods.length > 0 && (
        <Column gap="xs">
          <LabeledSelect label="Reporting period" options={options} value={chosen} onChange={setAsked} />
          <Text variant="small" color="muted">
            {period ? formatDateRange(period) : 'These go into any report whose dates include theirs.'}
          </Text>
        </Column>
      )}
      {period && isIssued(record, period) && (
        <Notice message="This period’s report is issued. A change here reaches the family only in a corrected report." />
      )}
      <RowGroup>
        {goals.map((each) => (
          <GoalComments key={each.goal.id} record={record} {...each} date={date} period={period} />
        ))}
        {goals.length === 0 && <ListRow icon="goal" title="No goals to comment on for these dates" />}
      </RowGroup>
    </Column>
  );
}
