import { MEASURES, type TallyGoal } from '@iep/domain';
import { memo } from 'react';
import { areSingleKeysAllowed } from '@/platform/keyboard';
import { Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { CONTROLS } from './controls/ScoreControl';

type MoreKeys = ([string, string] | false)[];

/** The keys that work now, where there is likely to be a keyboard. */
export function KeyLegend({ goal, more }: { goal: TallyGoal | undefined; more: MoreKeys }) {
  if (!useLayout().wide || !areSingleKeysAllowed()) return null;
  return <Keys measure={goal?.measure} tracksPrompts={goal?.tracksPrompts} more={more} />;
}

type KeysProps = Partial<Pick<TallyGoal, 'measure' | 'tracksPrompts'>> & { more: MoreKeys };

const Keys = memo(function Keys({ measure, tracksPrompts, more }: KeysProps) {
  const styles = useStyles();
  const kind = measure && MEASURES[measure].kind;
  const takesLevels = tracksPrompts && (kind === 'trials' || kind === 'task_analysis');
  const keys = [
    ...(kind ? CONTROLS[kind].keys : []),
    takesLevels && ['1–6', 'With help'],
    ['Z', 'Undo'],
    ...more,
    ['Ctrl+Enter', 'Save'],
  ];
  return (
    <Row wrap role="group" aria-label="Keys" style={styles.keys}>
      {keys.map((pair) => pair && <Key key={pair[0]} name={pair[0]} action={pair[1]} />)}
    </Row>
  );
});

const Key = memo(function Key({ name, action }: { name?: string; action?: string }) {
  return (
    <Row gap="xs">
      <Text variant="label" style={useStyles().key}>
        {name}
      </Text>
      <Text variant="small" color="muted">
        {action}
      </Text>
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  keys: { columnGap: space.lg },
  key: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: space.xs,
    backgroundColor: colors.surface,
    paddingHorizontal: 6,
  },
}));
