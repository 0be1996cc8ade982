import { MEASURES, type MeasureKind } from '@iep/domain';
import type { ComponentType } from 'react';
import type { ControlProps } from './control';
import { CountControl, RateControl } from './CountControls';
import { IntervalControl } from './IntervalControl';
import { NumberControl } from './NumberControl';
import { RatingControl } from './RatingControl';
import { StepsControl } from './StepsControl';
import { TimeControl } from './TimeControl';
import { TrialsControl } from './TrialsControl';

type Keys = [keys: string, action: string][];

const DIGITS: Keys = [['0–9', 'Score']];
const STOPWATCH: Keys = [['S', 'Start or stop']];
const yesAndNo = (yes: string, no: string): Keys => [
  ['C', yes],
  ['X', no],
];

export const CONTROLS: Record<MeasureKind, { Control: ComponentType<ControlProps>; keys: Keys }> = {
  trials: { Control: TrialsControl, keys: yesAndNo('Correct', 'Incorrect') },
  percent: { Control: NumberControl, keys: DIGITS },
  frequency: { Control: CountControl, keys: [...yesAndNo('Add 1', 'Subtract 1'), ['0', 'Zero']] },
  number: { Control: NumberControl, keys: DIGITS },
  rating: { Control: RatingControl, keys: DIGITS },
  yes_no: { Control: RatingControl, keys: yesAndNo('Yes', 'No') },
  duration: { Control: TimeControl, keys: STOPWATCH },
  latency: { Control: TimeControl, keys: STOPWATCH },
  rate: { Control: RateControl, keys: [['C', 'Add 1'], ...STOPWATCH] },
  interval: { Control: IntervalControl, keys: [...yesAndNo('Yes', 'No'), ['S', 'Start or pause']] },
  task_analysis: { Control: StepsControl, keys: yesAndNo('Done', 'Not done') },
};

export function ScoreControl(props: ControlProps) {
  const { Control } = CONTROLS[MEASURES[props.measure].kind];
  return <Control {...props} />;
}
