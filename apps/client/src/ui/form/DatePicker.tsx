import { formatDate, localDateOf, localNoonOf } from '@iep/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Tap } from '../Tap';
import { useColors } from '../theme';
import { DateFace, type DatePickerProps } from './DateFace';
import { useControlStyles } from './Field';

export function DatePicker({
  label,
  value,
  onChange,
  placeholder,
  latest,
  error,
  focusRef,
}: DatePickerProps) {
  const styles = useControlStyles();
  const { accent } = useColors();
  const [shown, setShown] = useState<Date | null>(null);
  const close = () => setShown(null);
  const choose = (date: Date) => {
    close();
    onChange(localDateOf(date));
  };
  const shared = {
    testID: 'date-picker',
    mode: 'date',
    maximumDate: latest ? localNoonOf(latest) : undefined,
  } as const;
  return (
    <>
      <Tap
        ref={focusRef}
        aria-label={`${label}: ${value ? formatDate(value) : (placeholder ?? 'not chosen')}`}
        onPress={() => setShown(localNoonOf(value || localDateOf(new Date())))}
        style={[styles.box, error ? styles.invalid : null]}
      >
        <DateFace value={value} placeholder={placeholder} />
      </Tap>
      {/* Android's picker is a dialog of its own. iOS's is a view, which also reports turning the month. */}
      {shown && Platform.OS === 'android' && (
        <DateTimePicker
          {...shared}
          value={shown}
          onValueChange={(_, date) => choose(date)}
          onDismiss={close}
        />
      )}
      {shown && Platform.OS === 'ios' && (
        <Dialog title={label} onClose={close}>
          <DateTimePicker
            {...shared}
            display="inline"
            accentColor={accent}
            value={shown}
            onValueChange={(_, date) => setShown(date)}
          />
          <Button kind="primary" label="Done" onPress={() => choose(shown)} />
        </Dialog>
      )}
    </>
  );
}
