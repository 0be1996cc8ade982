import {
  GOAL_STATUS_LABELS,
  isDataOverdue,
  needsSetup,
  OUTLOOK_LABELS,
  type GoalProgress,
  type GoalStatus,
  type Outlook,
} from '@iep/domain';
import { Badge, type BadgeProps } from '@/ui/status';
import { useToday } from './useToday';

const OUTLOOK_LOOKS: Record<Outlook, Omit<BadgeProps, 'label'>> = {
  met: { icon: 'check', tone: 'good' },
  on_track: { icon: 'rising', tone: 'good' },
  behind: { icon: 'falling', tone: 'caution' },
  unclear: { icon: 'unclear', tone: 'neutral' },
  too_early: { icon: 'noData', tone: 'neutral' },
  no_data: { icon: 'noData', tone: 'neutral' },
};

export function OutlookBadge({ outlook, count }: { outlook: Outlook; count?: number }) {
  const label = OUTLOOK_LABELS[outlook];
  return <Badge {...OUTLOOK_LOOKS[outlook]} label={count ? `${count} ${label.toLowerCase()}` : label} />;
}

export const OverdueBadge = () => <Badge icon="clock" tone="caution" label="Data overdue" />;

export function RetiredBadge({ status }: { status: Exclude<GoalStatus, 'active'> }) {
  const mastered = status === 'mastered';
  return (
    <Badge
      icon={mastered ? 'check' : 'archive'}
      tone={mastered ? 'good' : 'neutral'}
      label={GOAL_STATUS_LABELS[status]}
    />
  );
}

export function GoalBadges({ progress, archived }: { progress: GoalProgress; archived: boolean }) {
  const today = useToday();
  const { goal, outlook, objectives } = progress;
  if (goal.status !== 'active') return <RetiredBadge status={goal.status} />;
  if (needsSetup(goal)) return <Badge icon="alert" tone="caution" label="Needs setup" />;
  if (archived) return outlook === 'met' && <OutlookBadge outlook="met" />;
  const objectivesOnly = outlook === 'no_data' && objectives.some(({ scores }) => scores.length > 0);
  return (
    <>
      {objectivesOnly ? (
        <Badge icon="activity" tone="neutral" label="Data on objectives" />
      ) : (
        <OutlookBadge outlook={outlook} />
      )}
      {isDataOverdue(progress, today) && <OverdueBadge />}
    </>
  );
}
