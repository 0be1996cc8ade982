import { MEASURES, type Measure } from '@iep/domain';
import type { ComponentType } from 'react';
import { Button } from '@/ui/Button';
import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Column, Row } from '@/ui/layout';
import { typeScale } from '@/ui/theme';
import { step, type EntryFormApi } from '../entry-values';
import { TrialsInput } from './TrialsInput';

interface ScoreInputProps {
  form: EntryFormApi;
  measure: Measure;
  unit: string | null;
}

const LARGE = { fontSize: typeScale.subtitle.fontSize, fontWeight: '600' } as const;

function TypedInput({ form, measure, unit }: ScoreInputProps) {
  return (
    <TextField
      control={form.control}
      name="value"
      label="Score"
      inputMode="decimal"
      hint={unit ? `In ${unit}` : undefined}
      suffix={MEASURES[measure].hasUnit ? null : '%'}
      style={LARGE}
    />
  );
}

function CountInput({ form }: ScoreInputProps) {
  return (
    <Column gap="md">
      <TextField
        control={form.control}
        name="value"
        label="Count"
        inputMode="numeric"
        placeholder="Not counted"
        suffix="times"
        style={LARGE}
      />
      <Row gap="md">
        <Button
          tally
          label="0"
          aria-label="Set the count to zero"
          onPress={() => step(form, 'value', -Infinity)}
          style={{ flex: 1 }}
        />
        <Button
          tally
          label="−1"
          aria-label="Subtract 1"
          onPress={() => step(form, 'value', -1)}
          style={{ flex: 1 }}
        />
        <Button
          tally
          kind="soft"
          label="+1"
          aria-label="Add 1"
          onPress={() => step(form, 'value', 1)}
          style={{ flex: 2 }}
        />
      </Row>
    </Column>
  );
}

function OneTapInput({ form, measure }: ScoreInputProps) {
  const { min, max, valueNames } = MEASURES[measure];
  const options = Array.from({ length: max - min + 1 }, (_, index) => ({
    value: String(min + index),
    label: valueNames?.[min + index] ?? String(min + index),
  }));
  return (
    <ChoiceField control={form.control} name="value" label="Score" size="tally" clearable options={options} />
  );
}

const INPUTS: Record<Measure, ComponentType<ScoreInputProps>> = {
  trials: TrialsInput,
  percent: TypedInput,
  frequency: CountInput,
  number: TypedInput,
  rating_1_4: OneTapInput,
  yes_no: OneTapInput,
};

export function ScoreInput(props: ScoreInputProps) {
  const Input = INPUTS[props.measure];
  return <Input {...props} />;
}
