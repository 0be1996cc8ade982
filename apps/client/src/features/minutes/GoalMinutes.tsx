import { goalTitle, isArchived, type MinutesSummary } from '@iep/domain';
import type { RecordProps } from '@/parts/withRecord';
import { Card, Divider } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { LedgerLine } from './Ledger';
import { Section } from './Section';

export function GoalMinutes({ record, summary }: RecordProps & { summary: MinutesSummary }) {
  return (
    <Section title="Minutes by goal">
      <Card gap="sm">
        {summary.goals.map(({ goal, minutes }) => (
          <LedgerLine
            key={goal?.id ?? 'none'}
            label={goal ? goalTitle(goal) : 'No goal'}
            detail={goal && isArchived(record, goal.iepId) ? 'Archived IEP' : undefined}
            minutes={minutes}
          />
        ))}
        {summary.total > 0 ? (
          <>
            <Divider />
            <LedgerLine strong label="Total" minutes={summary.total} />
          </>
        ) : (
          <Text color="muted">No minutes were recorded in these dates.</Text>
        )}
      </Card>
    </Section>
  );
}
