import { formatDate, localDateOf, localNoonOf } from '@iep/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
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
    mode: 'date',
    maximumDate: latest ? localNoonOf(latest) : undefined,
  } as const;

  function open() {
    const date = localNoonOf(value || localDateOf(new Date()));
    // As a component, Android's dialog would jump back to this date each time the screen renders.
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...shared, value: date, onValueChange: (_, chosen) => choose(chosen) });
    else setShown(date);
  }

  return (
    <>
      <Tap
        ref={focusRef}
        aria-label={`${label}: ${value ? formatDate(value) : (placeholder ?? 'not chosen')}`}
        onPress={open}
        style={[styles.box, error ? styles.invalid : null]}
      >
        <DateFace value={value} placeholder={placeholder} />
      </Tap>
      {/* iOS's picker also reports turning the month, so only Done chooses. */}

      {shown && (
        <Dialog title={label} onClose={close}>
          <DateTimePicker
            {...shared}
            testID="date-picker"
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
