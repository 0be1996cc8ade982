import { useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { fontFamily, typeScale, useColors } from '../theme';
import { describedBy, useControlStyles } from './Field';
import type { TimePickerProps } from './time-picker-props';

export function TimePicker({ label, value, onChange, error, messageId, focusRef }: TimePickerProps) {
  const styles = useControlStyles();
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
      <input
        ref={focusRef}
        type="time"
        aria-label={label}
        {...describedBy(messageId, error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          padding: 0,
          border: 0,
          outline: 0,
          fontFamily,
          fontSize: typeScale.body.fontSize,
          color: value ? colors.text : colors.muted,
          background: 'none',
          colorScheme,
        }}
      />
    </View>
  );
}
