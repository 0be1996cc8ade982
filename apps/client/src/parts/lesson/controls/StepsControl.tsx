import { correctMark, INCORRECT, levelOfMark, PROMPT_LABELS, withMarks, type Tally } from '@iep/domain';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, touch, useColors } from '@/ui/theme';
import { useEditing } from '../editing';
import { ScoreSummary } from '../ScoreSummary';
import type { ControlProps } from './control';
import { MarkButtons } from './MarkButtons';
import { TypedTotals } from './TypedTotals';

function markLabel(mark: string) {
  const level = levelOfMark(mark);
  return level ? PROMPT_LABELS[level] : mark === INCORRECT ? 'Not done' : 'Done';
}

/** The buttons mark the steps in order. Pressing a step that is marked turns it over. */
export function StepsControl(props: ControlProps) {
  const { place, tally, goal, size } = props;
  const { tap } = useEditing<Tally>(place);
  const { accentSoft } = useColors();
  const steps = tally.steps ?? goal.steps;
  const next = tally.marks.length;
  const setMarks = (marksOf: (marks: string) => string) =>
    tap(({ marks }) => ({ ...withMarks(marksOf(marks).slice(0, steps.length)), steps }));
  const turnOver = (index: number) =>
    setMarks((marks) => {
      const turned =
        marks[index] === INCORRECT ? correctMark(goal.tracksPrompts ? 'independent' : null) : INCORRECT;
      return marks.slice(0, index) + turned + marks.slice(index + 1);
    });

  const nextStep = (
    <Column gap="xs">
      <Text
        aria-live="polite"
        variant={size === 'full' ? 'strong' : 'label'}
        numberOfLines={size === 'full' ? undefined : 1}
      >
        {next < steps.length
          ? `Step ${next + 1} of ${steps.length}: ${steps[next]}`
          : 'Every step is marked.'}
      </Text>
      <MarkButtons
        {...props}
        labels={{ yes: 'Done', no: 'Not done' }}
        withPrompts={goal.tracksPrompts}
        disabled={next >= steps.length}
        onMark={(mark) => setMarks((marks) => marks + mark)}
      />
    </Column>
  );
  if (size !== 'full') return nextStep;
  return (
    <>
      <ScoreSummary tally={tally} unit={null} placeholder="Mark each step, or type the totals." />
      {nextStep}
      <View>
        {steps.map((step, index) => {
          const mark = tally.marks[index];
          const content = (
            <Row style={{ minHeight: touch.target, paddingHorizontal: space.sm }}>
              <Text color={mark || index === next ? 'text' : 'muted'} style={{ flex: 1 }}>
                {index + 1}. {step}
              </Text>
              {mark && (
                <>
                  <Text variant="small" color="muted">
                    {markLabel(mark)}
                  </Text>
                  <Icon
                    name={mark === INCORRECT ? 'close' : 'check'}
                    color={mark === INCORRECT ? 'muted' : 'good'}
                  />
                </>
              )}
            </Row>
          );
          return mark ? (
            <Tap key={index} accessibilityHint="Change this mark" onPress={() => turnOver(index)}>
              {content}
            </Tap>
          ) : (
            <View
              key={index}
              style={index === next && { backgroundColor: accentSoft, borderRadius: radius.control }}
            >
              {content}
            </View>
          );
        })}
      </View>
      {next > 0 && next < steps.length && (
        <Button
          label="Mark the rest as not done"
          onPress={() => setMarks((marks) => marks.padEnd(steps.length, INCORRECT))}
        />
      )}
      <TypedTotals {...props} labels={['Steps done', 'Steps in all']} />
    </>
  );
}
