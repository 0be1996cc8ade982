import { MEASURES, type TallyGoal } from '@iep/domain';
import { Platform } from 'react-native';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, useColors, useLayout } from '@/ui/theme';
import { CONTROLS } from './controls/ScoreControl';

/** The keys that work now, where there is likely to be a keyboard. */
export function KeyLegend({
  goal,
  more,
}: {
  goal: TallyGoal | undefined;
  more: ([string, string] | false)[];
}) {
  const { line, surface } = useColors();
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
  const keyLook = {
    borderWidth: 1,
    borderColor: line,
    borderRadius: space.xs,
    backgroundColor: surface,
    paddingHorizontal: 6,
  };
  return (
    <Row wrap role="group" aria-label="Keys" style={{ columnGap: space.lg }}>
      {keys.map(
        (pair) =>
          pair && (
            <Row key={pair[0]} gap="xs">
              <Text variant="label" style={keyLook}>
                {pair[0]}
              </Text>
              <Text variant="small" color="muted">
                {pair[1]}
              </Text>
            </Row>
          ),
      )}
    </Row>
  );
}
