import {
  AREA_LABELS,
  countOf,
  DIRECTION_LABELS,
  formatDate,
  formatDateRange,
  formatMastery,
  formatValue,
  MEASURES,
  type Entry,
  type Goal,
} from '@iep/domain';
import type { ProposedField } from '@iep/sheets';
import { joinDetails } from '@/parts/student-labels';
import { Icon } from '@/ui/Icon';
import { Column, Divider, Row } from '@/ui/layout';
import { RichText, Text } from '@/ui/Text';

function detailsOf(goal: Goal) {
  const level = (value: number | null) => (value === null ? null : formatValue(goal, value));
  const details: [ProposedField, string, string | null][] = [
    ['measure', 'Measure', goal.measure && MEASURES[goal.measure].label],
    ['baseline', 'Baseline', level(goal.baseline)],
    ['target', 'Target', level(goal.target)],
    ['direction', 'Direction', DIRECTION_LABELS[goal.direction]],
    ['mastery', 'Mastery', formatMastery(goal.mastery)],
  ];
  if (goal.area) details.push(['area', 'Area', AREA_LABELS[goal.area]]);
  if (goal.dueDate) details.push(['dueDate', 'Due', formatDate(goal.dueDate)]);
  return details;
}

function describeEntries(entries: Entry[]): string {
  const [from, to] = [entries[0]?.sessionDate, entries.at(-1)?.sessionDate];
  if (!from || !to) return 'No entries';
  return `${countOf(entries.length, 'entry', 'entries')}, ${from === to ? formatDate(from) : formatDateRange({ from, to })}`;
}

interface FoundGoalProps {
  goal: Goal;
  /** All of the student's. */
  entries: Entry[];
  proposed: ProposedField[];
}

export function FoundGoal({ goal, entries, proposed }: FoundGoalProps) {
  return (
    <Column gap="sm">
      <Divider />
      <RichText markup={goal.text} />
      <Text variant="label">
        {joinDetails(
          describeEntries(entries.filter(({ goalId }) => goalId === goal.id)),
          goal.objectives.length > 0 && countOf(goal.objectives.length, 'objective'),
        )}
      </Text>
      <Column gap="xs">
        {detailsOf(goal).map(([field, label, value]) => (
          <Row key={field} align="flex-start">
            <Text variant="small" color="muted" style={{ minWidth: 72 }}>
              {label}
            </Text>
            <Row wrap grow gap="xs">
              <Text variant="small" color={value ? 'text' : 'muted'}>
                {value ?? 'Not set'}
              </Text>
              {proposed.includes(field) && (
                <Row gap="xs">
                  <Icon name="suggest" color="accent" size={14} />
                  <Text variant="small" color="accent">
                    from the wording
                  </Text>
                </Row>
              )}
            </Row>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
