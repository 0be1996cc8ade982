import { stepped, type Tally } from '@iep/domain';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { useCardKeys } from '../card';
import { useEditing } from '../editing';
import { LessonError, LessonField } from '../LessonField';
import { ScoreSummary } from '../ScoreSummary';
import { FILL, TIGHT, type ControlProps } from './control';
import { StopwatchButton } from './StopwatchButton';

export function CountControl({ place, tally, size }: ControlProps) {
  const { tap } = useEditing<Tally>(place);
  const add = (by: number) => () => tap(({ value }) => ({ value: stepped(value, by) }));
  useCardKeys({ c: add(1), x: add(-1), 0: add(-Infinity) });
  const height = size === 'tight' && TIGHT;
  const buttons = (
    <Row gap={size === 'full' ? 'md' : 'sm'}>
      <Button
        tally
        label="0"
        aria-label="Set the count to zero"
        onPress={add(-Infinity)}
        style={[FILL, height]}
      />
      {size !== 'tight' && <Button tally label="−1" aria-label="Subtract 1" onPress={add(-1)} style={FILL} />}
      <Button
        tally
        kind="primary"
        label="+1"
        aria-label="Add 1"
        onPress={add(1)}
        style={[{ flex: height ? 1 : 2 }, height]}
      />
    </Row>
  );
  if (size !== 'full') return buttons;
  return (
    <>
      <ScoreSummary tally={tally} unit={null} placeholder="Tap each time. Tap 0 if it never happened." />
      {buttons}
      <LessonField
        place={place}
        part={tally}
        name="value"
        label="Count"
        inputMode="numeric"
        placeholder="Not counted"
        suffix="times"
      />
    </>
  );
}

export function RateControl(props: ControlProps) {
  const { place, tally, size } = props;
  const { tap } = useEditing<Tally>(place);
  const add = () => tap(({ count }) => ({ count: stepped(count, 1) }));
  useCardKeys({ c: add });
  const buttons = (
    <Row gap={size === 'full' ? 'md' : 'sm'}>
      <StopwatchButton {...props} label={tally.observedMinutes === '' ? 'Start' : 'Resume'} style={FILL} />
      <Button tally kind="primary" label="+1" aria-label="Add 1" onPress={add} style={FILL} />
    </Row>
  );
  if (size !== 'full') return buttons;
  const box = { place, part: tally };
  return (
    <>
      <ScoreSummary tally={tally} unit={null} placeholder="Start the stopwatch, then tap each time." />
      {buttons}
      <Row gap="md" align="flex-start">
        <Column grow>
          <LessonField {...box} name="count" label="Count" inputMode="numeric" suffix="times" />
        </Column>
        <Column grow>
          <LessonField
            {...box}
            name="observedMinutes"
            label="Minutes watched"
            inputMode="decimal"
            resets={{ watchStartedAt: null }}
          />
        </Column>
      </Row>
      <LessonError place={place} fields={['value']} />
    </>
  );
}
