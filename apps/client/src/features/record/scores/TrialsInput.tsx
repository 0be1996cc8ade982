import { parseNumber, scoreProblem, trialsScore } from '@iep/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/form/Field';
import { TextField } from '@/ui/form/TextField';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { step, type EntryFormApi } from '../entry-values';

const TAPS_SHOWN = 10;

export function TrialsInput({ form }: { form: EntryFormApi }) {
  const { control } = form;
  const [correct, attempts, taps] = useWatch({ control, name: ['correct', 'attempts', 'taps'] });
  const { errors } = useFormState({ control, name: 'value' });
  const score = trialsScore(parseNumber(correct) ?? NaN, parseNumber(attempts) ?? NaN);
  const isValid = scoreProblem('trials', score) === null;

  function count(mark: string | undefined, by: 1 | -1) {
    const before = form.getValues('taps');
    step(form, 'attempts', by);
    step(form, 'correct', mark === '+' ? by : 0);
    form.setValue('taps', by === 1 ? before + mark : before.slice(0, -1));
    if (form.getValues('attempts') === '0') form.setValue('attempts', '');
    if (form.getValues('attempts') === '') form.setValue('correct', '');
  }
  const forgetTaps = () => {
    form.setValue('taps', '');
    form.clearErrors('value');
  };

  return (
    <Column gap="md">
      <Row style={{ minHeight: 52 }}>
        <Column grow gap="none">
          <Text aria-live="polite" variant={isValid ? 'subtitle' : 'body'} color={isValid ? 'text' : 'muted'}>
            {isValid
              ? `${score.correct} of ${score.attempts} · ${score.value}%`
              : 'Tap for each trial, or type the totals.'}
          </Text>
          <Row gap="none">
            {[...taps.slice(-TAPS_SHOWN)].map((mark, index) => (
              <Icon
                key={index}
                name={mark === '+' ? 'check' : 'close'}
                color={mark === '+' ? 'good' : 'muted'}
                size={18}
              />
            ))}
          </Row>
        </Column>
        {taps !== '' && (
          <Button
            kind="plain"
            icon="undo"
            label="Undo"
            aria-label="Undo last trial"
            onPress={() => count(form.getValues('taps').at(-1), -1)}
          />
        )}
      </Row>
      <Row gap="md">
        <Button tally icon="close" label="Incorrect" onPress={() => count('-', 1)} style={{ flex: 1 }} />
        <Button
          tally
          kind="primary"
          icon="check"
          label="Correct"
          onPress={() => count('+', 1)}
          style={{ flex: 1 }}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <Column grow>
          <TextField
            control={control}
            name="correct"
            label="Number correct"
            inputMode="numeric"
            onChange={forgetTaps}
          />
        </Column>
        <Column grow>
          <TextField
            control={control}
            name="attempts"
            label="Attempts"
            inputMode="numeric"
            onChange={forgetTaps}
          />
        </Column>
      </Row>
      <FieldError message={errors.value?.message} />
    </Column>
  );
}
