import { MEASURES, type Tally } from '@iep/domain';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { typeScale } from '@/ui/theme';
import { useCardKeys } from '../card';
import { useEditing } from '../editing';
import { LessonField } from '../LessonField';
import type { ControlProps } from './control';

const KEYS = [...'123456789.0'];
const KEY = { flexGrow: 1, flexBasis: '30%' } as const;
const LARGE = { fontSize: typeScale.subtitle.fontSize, fontWeight: '600' } as const;

/** A keypad of our own, since the device's would cover Save. */
export function NumberControl({ place, tally, measure, goal, size }: ControlProps) {
  const { tap } = useEditing<Tally>(place);
  const press = (key: string) => () => tap(({ value }) => ({ value: value + key }));
  const erase = () => tap(({ value }) => ({ value: value.slice(0, -1) }));
  useCardKeys({ ...Object.fromEntries(KEYS.map((key) => [key, press(key)])), backspace: erase });
  const { kind, min, max } = MEASURES[measure];
  const suffix = kind === 'percent' ? '%' : kind === 'rating' ? `from ${min} to ${max}` : goal.unit;
  return (
    <>
      <LessonField
        place={place}
        part={tally}
        name="value"
        label="Score"
        inputMode="decimal"
        suffix={suffix}
        bare={size !== 'full'}
        placeholder={size === 'full' ? undefined : 'Score'}
        style={LARGE}
      />
      {size === 'full' && (
        <Row wrap role="group" aria-label="Keypad">
          {KEYS.map((key) => (
            <Button
              key={key}
              guarded
              label={key}
              aria-label={key === '.' ? 'Decimal point' : key}
              onPress={press(key)}
              style={KEY}
            />
          ))}
          <Button iconOnly icon="erase" label="Erase" onPress={erase} style={KEY} />
        </Row>
      )}
    </>
  );
}
