import {
  BREAK_CAVEATS,
  BREAK_OUTCOME_LABELS,
  breakEvidence,
  countOf,
  formatDate,
  formatDateRange,
  formatValue,
  MEASURES,
  PROMPT_LABELS,
  PROMPT_LEVELS,
  stepResults,
  trialsPercent,
  upTo,
  type BreakEvidence,
  type BreakLevel,
  type Goal,
  type GoalProgress,
} from '@iep/domain';
import { useMemo, type ReactNode } from 'react';
import { Figures } from '@/parts/Figures';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import type { GoalProps } from '@/parts/withGoal';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/Text';

const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Card gap="md">
    <Text variant="label" color="muted" level={2}>
      {title}
    </Text>
    {children}
  </Card>
);

export function IndependenceCard({ progress }: { progress: GoalProgress }) {
  const { independence } = progress.summary;
  if (!independence) return null;
  const { trials, entries } = independence;
  const byEntry = PROMPT_LEVELS.flatMap((level) => {
    const count = entries[level];
    return count ? [[PROMPT_LABELS[level], countOf(count, 'entry', 'entries')]] : [];
  });
  return (
    <Section title="Independence">
      {trials && (
        <Text>
          Correct with no help {trials.independent} of {countOf(trials.attempts, 'time')} (
          {trialsPercent(trials.independent, trials.attempts)}%).
        </Text>
      )}
      {byEntry.length > 0 && <Figures figures={Object.fromEntries(byEntry)} />}
    </Section>
  );
}

export function StepsCard({ progress: { entries, goal } }: { progress: GoalProgress }) {
  const results = useMemo(() => stepResults(entries, goal.steps), [entries, goal]);
  if (goal.steps.length === 0) return null;
  const rows =
    results.length > 0 ? results : goal.steps.map((step) => ({ step, attempts: 0, done: 0, help: null }));
  return (
    <Section title="Steps">
      {rows.map(({ step, attempts, done, help }, index) => (
        <Column key={index} gap="none">
          <Text>{index < goal.steps.length ? `${index + 1}. ${step}` : `${step} (no longer a step)`}</Text>
          {attempts > 0 && (
            <Text variant="small" color="muted">
              {joinDetails(
                `Done ${done} of ${countOf(attempts, 'time')}`,
                help && `${help.independent} of ${help.attempts} with no help`,
              )}
            </Text>
          )}
        </Column>
      ))}
    </Section>
  );
}

const OUTCOME_LOOKS = {
  held: { icon: 'check', tone: 'good' },
  dipped: { icon: 'unclear', tone: 'neutral' },
  regressed: { icon: 'falling', tone: 'caution' },
  not_enough_data: { icon: 'noData', tone: 'neutral' },
} as const;

function levelOf(goal: Goal, level: BreakLevel | null): string | null {
  if (!level) return null;
  const { length } = level.dates;
  const isShare = goal.measure && MEASURES[goal.measure].valueNames;
  return isShare
    ? `Yes ${Math.round(100 * level.value)}% of ${countOf(length, 'day')}`
    : formatValue({ ...goal, unit: null }, Number(level.value.toFixed(2)));
}

function recoveryOf({ recovery }: BreakEvidence): Record<string, string> {
  if (!recovery) return {};
  const days = countOf(recovery.schoolDays, 'school day');
  return { Recovered: recovery.date ? `In ${days}, on ${formatDate(recovery.date)}` : `Not after ${days}` };
}

export function BreaksCard({ record, goal }: GoalProps) {
  const today = useToday();
  const evidence = useMemo(() => breakEvidence(record, goal, upTo(today)), [record, goal, today]);
  if (evidence.length === 0) return null;
  return (
    <Section title="Over school breaks: evidence for an extended school year">
      {evidence.map((each) => (
        <Column key={each.break.from} gap="xs">
          <Row wrap>
            <Text variant="strong">{each.break.name}</Text>
            <Text variant="small" color="muted">
              {formatDateRange(each.break)}
            </Text>
            <Badge {...OUTCOME_LOOKS[each.outcome]} label={BREAK_OUTCOME_LABELS[each.outcome]} />
          </Row>
          <Figures
            figures={{
              Before: levelOf(goal, each.before),
              After: levelOf(goal, each.after),
              ...recoveryOf(each),
            }}
          />
          {each.caveat && (
            <Text variant="small" color="muted">
              {BREAK_CAVEATS[each.caveat]}
            </Text>
          )}
        </Column>
      ))}
    </Section>
  );
}
