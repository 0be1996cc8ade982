import { MEASURES, type TallyGoal } from '@iep/domain';
import { memo } from 'react';
import { Platform } from 'react-native';
import { Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { CONTROLS } from './controls/ScoreControl';

/** The keys that work now, where there is likely to be a keyboard. */
export function KeyLegend({
  goal,
  more,
}: {
  goal: TallyGoal | undefined;
  more: ([string, string] | false)[];
}) {
  const styles = useStyles();
  if (!useLayout().wide || Platform.OS !== 'web') return null;
  const kind = goal?.measure && MEASURES[goal.measure].kind;
  const takesLevels = goal?.tracksPrompts && (kind === 'trials' || kind === 'task_analysis');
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
}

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
