import { formatDate, formatOutcome, type LessonEntry, type LinkView } from '@iep/domain';
import { joinDetails } from '@/parts/student-labels';
import { Card, Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The last save, for checking. It is not stored, so it goes when the page closes or the recorder changes. */
export function Receipt({ entries, goals }: { entries: LessonEntry[]; goals: LinkView['goals'] }) {
  if (entries.length === 0) return null;
  return (
    <Card title="Last saved" gap="md">
      {entries.map(({ entryId, input }) => {
        const goal = goals.find(({ id }) => id === input.goalId);
        return (
          <Column key={entryId} gap="none">
            <Text variant="strong">{formatOutcome(input, goal?.unit ?? null)}</Text>
            <Text variant="small" color="muted">
              {joinDetails(goal?.title, formatDate(input.sessionDate))}
            </Text>
          </Column>
        );
      })}
      <Text variant="small" color="muted">
        Made a mistake? Save the right score, and ask the case manager to void the wrong one.
      </Text>
    </Card>
  );
}
