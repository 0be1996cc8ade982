import {
  BreakSchema,
  countOf,
  countSchoolDays,
  formatDateRange,
  formatSchoolYear,
  schoolYearOf,
  usHolidays,
  type SchoolBreak,
} from '@iep/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { Choices } from '@/ui/form/Choices';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { breakKey, withCalendar, type CalendarProps } from './withCalendar';

const ChosenHolidays = v.object({ chosen: v.array(BreakSchema) });

function Holidays({ breaks, change }: CalendarProps) {
  const toast = useToast();
  const goBack = useGoBack(paths.calendar);
  const thisYear = schoolYearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const state = useDraftedForm({
    schema: ChosenHolidays,
    draftKey: 'holidays',
    blank: () => ({ chosen: [] as SchoolBreak[] }),
    async save({ chosen }) {
      if (chosen.length === 0) throw new Error('Choose at least one holiday.');
      await change({ add: chosen });
    },
    onSaved({ chosen }) {
      toast({ message: `Added ${countOf(chosen.length, 'holiday')}` });
      goBack();
    },
  });
  const chosen = useWatch({ control: state.control, name: 'chosen' });
  const offered = usHolidays(year).filter((holiday) => countSchoolDays(holiday, breaks) > 0);
  const isAmong = (holidays: SchoolBreak[], holiday: SchoolBreak) =>
    holidays.map(breakKey).includes(breakKey(holiday));
  const hasAll = offered.every((holiday) => isAmong(chosen, holiday));

  function check(holidays: SchoolBreak[], checked: boolean) {
    const others = chosen.filter((holiday) => !isAmong(holidays, holiday));
    state.form.setValue('chosen', checked ? [...others, ...holidays] : others);
    state.setFailure(null);
  }

  return (
    <FormScreen
      title="US holidays"
      parent={paths.calendar}
      state={state}
      saveLabel={chosen.length > 0 ? `Add ${countOf(chosen.length, 'holiday')}` : 'Add holidays'}
    >
      <Choices
        label="School year"
        size="key"
        options={[thisYear - 1, thisYear, thisYear + 1].map((each) => ({
          value: String(each),
          label: formatSchoolYear(each),
        }))}
        value={String(year)}
        onChange={(each) => setYear(Number(each))}
      />
      <Card gap="xs">
        {offered.length === 0 ? (
          <Text color="muted">Your calendar already covers all of this year’s holidays.</Text>
        ) : (
          <Row>
            <Text color="muted" style={{ flex: 1 }}>
              Which is your school closed for?
            </Text>
            <Button
              kind="plain"
              label={hasAll ? 'Select none' : 'Select all'}
              onPress={() => check(offered, !hasAll)}
            />
          </Row>
        )}
        <Column gap="none">
          {offered.map((holiday) => (
            <Checkbox
              key={holiday.from}
              label={holiday.name}
              detail={formatDateRange(holiday)}
              checked={isAmong(chosen, holiday)}
              onChange={(checked) => check([holiday], checked)}
            />
          ))}
        </Column>
      </Card>
    </FormScreen>
  );
}

export const HolidaysScreen = behindPaywall(withCalendar(Holidays));
