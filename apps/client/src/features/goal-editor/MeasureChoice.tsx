import {
  LARGEST_RUBRIC,
  MEASURE_NAMES,
  MEASURES,
  rubricMeasure,
  type Measure,
  type MeasureKind,
} from '@iep/domain';
import { useId, useState } from 'react';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/form/Choices';
import { describedBy, Field } from '@/ui/form/Field';
import { LabeledSelect } from '@/ui/form/Select';
import { useField } from '@/ui/form/useField';
import { Column, SideBySide } from '@/ui/layout';
import { keepsLevels, type GoalFormApi, type GoalValues } from './goal-values';

const LABEL = 'Measured by';
const USUAL_KINDS: MeasureKind[] = ['trials', 'percent', 'frequency', 'number', 'rating', 'yes_no'];
/** The first measure of each kind stands for it. */
const KINDS = MEASURE_NAMES.filter(
  (name) => MEASURE_NAMES.find((other) => MEASURES[other].kind === MEASURES[name].kind) === name,
);
const RATES = MEASURE_NAMES.filter((name) => MEASURES[name].kind === 'rate');
const numbered = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({
    value: String(from + index),
    label: String(from + index),
  }));

function MeasureSize({ measure, onChange }: { measure: Measure; onChange: (measure: Measure) => void }) {
  const { kind, min, max } = MEASURES[measure];
  const messageId = useId();
  if (kind === 'rate') {
    const options = RATES.map((value) => ({ value, label: MEASURES[value].label }));
    return (
      <Field label="Shown as" messageId={messageId}>
        <Choices
          label="Shown as"
          options={options}
          value={measure}
          onChange={(value) => onChange(value as Measure)}
        />
      </Field>
    );
  }
  if (kind !== 'rating') return null;
  const resize = (lowest: number, highest: number) => onChange(rubricMeasure(lowest === 0 ? 0 : 1, highest));
  return (
    <SideBySide minWidth={136}>
      <LabeledSelect
        label="Lowest rating"
        options={numbered(0, 1)}
        value={String(min)}
        onChange={(value) => resize(Number(value), max)}
      />
      <LabeledSelect
        label="Highest rating"
        options={numbered(2, LARGEST_RUBRIC)}
        value={String(max)}
        onChange={(value) => resize(min, Number(value))}
      />
    </SideBySide>
  );
}

export function MeasureChoice({ form, locked }: { form: GoalFormApi; locked: boolean }) {
  const {
    value: measure,
    setValue,
    error,
    messageId,
    focusRef,
  } = useField<Measure | '', GoalValues>({ control: form.control, name: 'measure' });
  const [wantsMore, setWantsMore] = useState(false);
  const kind = measure && MEASURES[measure].kind;
  const showsAll = wantsMore || (kind !== '' && !USUAL_KINDS.includes(kind));

  function choose(next: Measure) {
    if (!keepsLevels(measure, next)) {
      for (const prefix of [
        '',
        ...form.getValues('objectives').map((_, index) => `objectives.${index}.` as const),
      ] as const) {
        form.setValue(`${prefix}baseline`, '');
        form.setValue(`${prefix}target`, '');
      }
    }
    setValue(next);
  }
  const options = KINDS.map((first) => (MEASURES[first].kind === kind && measure ? measure : first))
    .filter((name) => (locked ? name === measure : showsAll || USUAL_KINDS.includes(MEASURES[name].kind)))
    .map((value) => ({ value, label: MEASURES[value].label, detail: MEASURES[value].example }));

  return (
    <>
      <Column gap="none">
        <Field
          label={LABEL}
          messageId={messageId}
          error={error}
          hint={locked ? 'The measure can’t change once a goal has entries.' : undefined}
        >
          <Choices
            {...describedBy(messageId, error)}
            label={LABEL}
            size="tile"
            options={options}
            value={measure}
            onChange={(value) => choose(value as Measure)}
            focusRef={focusRef}
          />
        </Field>
        {!locked && !showsAll && (
          <Button
            kind="plain"
            icon="expand"
            label="Time, rate, intervals or steps"
            onPress={() => setWantsMore(true)}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Column>
      {measure !== '' && !locked && <MeasureSize measure={measure} onChange={choose} />}
    </>
  );
}
