import { formatTimeOfDay, localTimeOf } from '@iep/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { useControlStyles } from './Field';
import type { TimePickerProps } from './time-picker-props';

export function TimePicker({ label, value, onChange, error, focusRef }: TimePickerProps) {
  const styles = useControlStyles();
  const [shown, setShown] = useState<Date | null>(null);
  const close = () => setShown(null);
  const choose = (instant: Date) => {
    close();
    onChange(localTimeOf(instant));
  };

  function open() {
    // Any day will do on which no clock changes.
    const instant = new Date(`2026-01-15T${value || '09:00'}:00`);
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        mode: 'time',
        value: instant,
        onValueChange: (_, chosen) => choose(chosen),
      });
    else setShown(instant);
  }

  return (
    <>
      <Tap
        ref={focusRef}
        aria-label={`${label}: ${value ? formatTimeOfDay(value) : 'not chosen'}`}
        onPress={open}
        style={[styles.box, error ? styles.invalid : null]}
      >
        <Text numberOfLines={1} color={value ? 'text' : 'muted'} style={{ flex: 1 }}>
          {value ? formatTimeOfDay(value) : 'Choose'}
        </Text>
        <Icon name="clock" color="muted" size={18} />
      </Tap>
      {shown && (
        <Dialog title={label} onClose={close}>
          <DateTimePicker
            testID="time-picker"
            mode="time"
            display="spinner"
            value={shown}
            onValueChange={(_, instant) => setShown(instant)}
            style={{ alignSelf: 'center' }}
          />
          <Button kind="primary" label="Done" onPress={() => choose(shown)} />
        </Dialog>
      )}
    </>
  );
}
