import type { FieldValues } from 'react-hook-form';
import { WEEKDAYS } from '@/parts/weekdays';
import { Field } from '@/ui/form/Field';
import { useField, type FieldName } from '@/ui/form/useField';
import { Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, touch, useLayout } from '@/ui/theme';

export function WeekdaysField<Values extends FieldValues>({
  label,
  ...name
}: FieldName<Values> & { label: string }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const { value: days, setValue, error, messageId, focusRef } = useField<number[], Values>(name);
  return (
    <Field label={label} messageId={messageId} error={error}>
      <Row wrap gap="xs" role="group" aria-label={label} aria-describedby={messageId}>
        {WEEKDAYS.map(({ day, name: fullName, short }) => {
          const chosen = days.includes(day);
          return (
            <Tap
              key={day}
              ref={day === 1 ? focusRef : undefined}
              role="checkbox"
              aria-label={fullName}
              aria-checked={chosen}
              onPress={() => setValue(chosen ? days.filter((each) => each !== day) : [...days, day].sort())}
              style={[styles.day, wide ? styles.inOneRow : styles.weekendBelow, chosen && styles.chosen]}
            >
              <Text variant={chosen ? 'strong' : 'body'} color={chosen ? 'onAccent' : 'text'}>
                {short}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    minHeight: touch.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  inOneRow: { flex: 1 },
  weekendBelow: { minWidth: '18.8%' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
