import { formatDate, type CalendarDate } from '@iep/domain';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface DatePickerProps {
  label: string;
  /** Empty when no date is chosen. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  placeholder?: string;
  latest?: CalendarDate;
  error?: string;
  messageId: string;
  focusRef: (element: unknown) => void;
}

/** What a date picker shows while it is closed. */
export function DateFace({ value, placeholder = 'Choose' }: Pick<DatePickerProps, 'value' | 'placeholder'>) {
  return (
    <>
      <Text aria-hidden color={value ? 'text' : 'muted'} style={{ flex: 1 }}>
        {value ? formatDate(value) : placeholder}
      </Text>
      <Icon name="calendar" color="muted" size={18} />
    </>
  );
}
