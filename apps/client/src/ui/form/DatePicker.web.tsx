import { isCalendarDate } from '@iep/domain';
import { useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { fontFamily, radius, space, typeScale, useColors } from '../theme';
import { DateFace, type DatePickerProps } from './DateFace';
import { describedBy, useControlStyles } from './Field';

/** The browser's own date input lies unseen over the readable date, and shows itself once a key is pressed. */
export function DatePicker({
  label,
  value,
  onChange,
  placeholder,
  latest,
  error,
  messageId,
  focusRef,
}: DatePickerProps) {
  const styles = useControlStyles();
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [focus, setFocus] = useState<'none' | 'focused' | 'typing'>('none');
  return (
    <View style={[styles.box, focus !== 'none' && styles.focused, error ? styles.invalid : null]}>
      <DateFace value={isCalendarDate(value) ? value : ''} placeholder={placeholder} />
      <input
        ref={focusRef}
        type="date"
        aria-label={label}
        {...describedBy(messageId, error)}
        value={value}
        max={latest ?? '2099-12-31'}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocus('focused')}
        onKeyUp={() => setFocus('typing')}
        onBlur={() => setFocus('none')}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          padding: `0 ${space.md}px`,
          border: 0,
          borderRadius: radius.control,
          outline: 0,
          opacity: focus === 'typing' ? 1 : 0,
          cursor: 'pointer',
          fontFamily,
          fontSize: typeScale.body.fontSize,
          color: colors.text,
          background: colors.surface,
          colorScheme,
        }}
      />
    </View>
  );
}
