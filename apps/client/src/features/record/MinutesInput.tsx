import { useWatch } from 'react-hook-form';
import { Elapsed } from '@/parts/timers';
import { Button } from '@/ui/Button';
import { describedBy, Field } from '@/ui/form/Field';
import { TextBox } from '@/ui/form/TextBox';
import { useField } from '@/ui/form/useField';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { step, type EntryFormApi, type EntryValues } from './entry-values';
import type { MinutesTimer } from './useMinutesTimer';

const LABEL = 'SDI minutes';
const SNUG = { paddingHorizontal: 10 };

export function MinutesInput({ form, timer }: { form: EntryFormApi; timer?: MinutesTimer }) {
  const {
    value,
    setValue,
    error: refusal,
    focusRef,
    messageId,
  } = useField<string, EntryValues>({
    control: form.control,
    name: 'sdiMinutes',
  });
  const error = useWatch({ control: form.control, name: 'minutesQuestion' }) || refusal;
  const startedAt = timer?.startedAt;
  return (
    <Field label={LABEL} messageId={messageId} error={error}>
      <Row wrap>
        <Column grow style={{ minWidth: 60 }}>
          <TextBox
            aria-label={LABEL}
            {...describedBy(messageId, error)}
            ref={focusRef}
            inputMode="numeric"
            placeholder="0"
            invalid={Boolean(error)}
            value={value}
            onChangeText={(typed) => {
              form.setValue('minutesQuestion', '');
              setValue(typed);
            }}
          />
        </Column>
        {[5, 15].map((minutes) => (
          <Button
            key={minutes}
            guarded
            label={`+${minutes}`}
            aria-label={`Add ${minutes} minutes`}
            onPress={() => step(form, 'sdiMinutes', minutes)}
            style={SNUG}
          />
        ))}
        {timer &&
          (startedAt === undefined ? (
            <Button icon="timer" label="Timer" aria-label="Start timer" onPress={timer.start} style={SNUG} />
          ) : (
            <Button
              kind="soft"
              icon="stop"
              label="Stop"
              aria-label="Stop timer"
              onPress={timer.stop}
              style={SNUG}
            />
          ))}
      </Row>
      {startedAt !== undefined && (
        <Row gap="xs">
          <Icon name="timer" color="accent" size={18} />
          <Text variant="small" color="accent" style={{ flex: 1 }}>
            <Elapsed since={startedAt} /> · added when you stop or save
          </Text>
        </Row>
      )}
    </Field>
  );
}
