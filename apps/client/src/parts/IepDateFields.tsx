import { defaultIepEnd, isCalendarDate, type CalendarDate } from '@iep/domain';
import { useRef } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { DateField } from '@/ui/form/DateField';
import { useField, type FieldName } from '@/ui/form/useField';
import { SideBySide } from '@/ui/layout';

type IepDateFieldsProps<Values extends FieldValues> = Pick<FieldName<Values>, 'control'> &
  Record<'start' | 'end', Path<Values>>;

/** The end follows the start, a year on, until it is set by hand. */
export function IepDateFields<Values extends FieldValues>({
  control,
  start,
  end,
}: IepDateFieldsProps<Values>) {
  const startDate = useField<CalendarDate, Values>({ control, name: start }).value;
  const endField = useField<CalendarDate, Values>({ control, name: end });
  // Typing a date passes through blanks.
  const lastStart = useRef(startDate);

  function follow(date: CalendarDate) {
    if (!isCalendarDate(date) || date >= '9999') return;
    if (isCalendarDate(lastStart.current) && endField.value === defaultIepEnd(lastStart.current))
      endField.setValue(defaultIepEnd(date));
    lastStart.current = date;
  }

  return (
    <SideBySide>
      <DateField control={control} name={start} label="IEP starts" onChange={follow} />
      <DateField control={control} name={end} label="IEP ends" />
    </SideBySide>
  );
}
