import { hasScore, hasTallyData, type LinkView, type Tally } from '@iep/domain';
import { ActiveCard } from '@/parts/lesson/ActiveCard';
import { LessonField } from '@/parts/lesson/LessonField';
import { runningScore } from '@/parts/lesson/ScoreSummary';
import { TallyScore } from '@/parts/lesson/TallyScore';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, touch } from '@/ui/theme';
import { THE_STUDENT } from './useLinkLesson';

interface LinkGoalProps {
  goal: LinkView['goals'][number];
  tally: Tally;
  active: boolean;
  alone: boolean;
  onUse: () => void;
  /** Given where the card can be folded down to its title and score. */
  fold?: { isOpen: boolean; onToggle: () => void };
}

const HEADER = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: touch.target + space.sm,
  margin: -space.sm,
  paddingHorizontal: space.sm,
} as const;

function summaryOf(tally: Tally, unit: string | null): string {
  if (!hasTallyData(tally)) return 'Tap to record';
  return `${runningScore(tally, unit) ?? (hasScore(tally) ? 'Started' : 'A note')} · not saved yet`;
}

export function LinkGoal({ goal, tally, fold, ...card }: LinkGoalProps) {
  const place = { studentId: THE_STUDENT, tallyKey: tally.key };
  const isOpen = fold?.isOpen ?? true;
  return (
    <ActiveCard label={goal.title} {...card}>
      <Column gap="xs">
        {fold ? (
          <Tap aria-expanded={isOpen} onPress={fold.onToggle} style={HEADER}>
            <Column grow gap="none">
              <Text variant="heading">{goal.title}</Text>
              {!isOpen && (
                <Text color={hasTallyData(tally) ? 'accent' : 'muted'}>{summaryOf(tally, goal.unit)}</Text>
              )}
            </Column>
            <Icon name={isOpen ? 'collapse' : 'expand'} color="accent" />
          </Tap>
        ) : (
          <Text variant="heading" level={2}>
            {goal.title}
          </Text>
        )}
        {isOpen && goal.instructions && <Text color="muted">{goal.instructions}</Text>}
      </Column>
      {isOpen && (
        <>
          <TallyScore place={place} tally={tally} goal={goal} measure={goal.measure} />
          <LessonField place={place} part={tally} name="note" label="Note" optional multiline />
        </>
      )}
    </ActiveCard>
  );
}
