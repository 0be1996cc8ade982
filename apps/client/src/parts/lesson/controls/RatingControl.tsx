import { MEASURES, type Tally } from '@iep/domain';
import { Choices } from '@/ui/form/Choices';
import { useCardKeys } from '../card';
import { useEditing } from '../editing';
import { LessonError } from '../LessonField';
import type { ControlProps } from './control';
import { NumberControl } from './NumberControl';

const MOST_BUTTONS = 11;

function OneTapControl({ place, tally, measure }: ControlProps) {
  const { tap } = useEditing<Tally>(place);
  const { min, max, valueNames } = MEASURES[measure];
  const options = Array.from({ length: max - min + 1 }, (_, index) => ({
    value: String(min + index),
    label: valueNames?.[min + index] ?? String(min + index),
  }));
  const choose = (value: string) => () => tap({ value });
  useCardKeys(
    valueNames
      ? { x: choose('0'), c: choose('1') }
      : Object.fromEntries(options.map(({ value }) => [value, choose(value)])),
  );
  return (
    <>
      <Choices
        label="Score"
        size="tally"
        clearable
        options={options}
        value={tally.value}
        onChange={(value) => tap({ value })}
      />
      <LessonError place={place} fields={['value']} />
    </>
  );
}

/** One tap for a rating or a yes or no. A rubric too large for buttons takes the keypad. */
export function RatingControl(props: ControlProps) {
  const { min, max } = MEASURES[props.measure];
  return max - min < MOST_BUTTONS ? <OneTapControl {...props} /> : <NumberControl {...props} />;
}
