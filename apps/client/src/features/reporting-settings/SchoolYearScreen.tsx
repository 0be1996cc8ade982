import { addMonths, countOf, isCalendarDate, schoolYearOf } from '@iep/domain';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { today } from '@/parts/useToday';
import { Choices } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { evenEnds, periodsOf, SchoolYearForm, TERM_OPTIONS, termName } from './school-year';
import { withReporting, type ReportingProps } from './withReporting';

function SchoolYear({ reporting, changePeriods }: ReportingProps) {
  const toast = useToast();
  const goBack = useGoBack(paths.reporting);

  /** This year or, once it has its periods or is over, the next. */
  function usualYear() {
    const thisYear = schoolYearOf(addMonths(today(), 1));
    const isSaved = reporting.periods.filter(({ to }) => schoolYearOf(to) === thisYear).length > 1;
    const year = isSaved ? thisYear + 1 : thisYear;
    return { from: `${year}-08-24`, to: `${year + 1}-06-10` };
  }

  const state = useDraftedForm({
    schema: SchoolYearForm,
    draftKey: 'period:year',
    blank: () => ({ from: usualYear().from, ends: evenEnds(usualYear(), 4) }),
    save: (year) => changePeriods({ add: periodsOf(year) }),
    onSaved({ ends }) {
      toast({ message: `Added ${countOf(ends.length, 'period')}` });
      goBack();
    },
  });
  const { form, control } = state;
  const [from, ends] = useWatch({ control, name: ['from', 'ends'] });

  function divideInto(count: string) {
    const to = ends.at(-1) ?? '';
    const year = isCalendarDate(from) && isCalendarDate(to) && from < to ? { from, to } : usualYear();
    form.reset({ from: year.from, ends: evenEnds(year, Number(count)) });
  }

  return (
    <FormScreen
      title="Add a school year"
      parent={paths.reporting}
      state={state}
      saveLabel={`Add ${countOf(ends.length, 'period')}`}
    >
      <Card>
        <Choices
          label="Kind of period"
          size="key"
          options={TERM_OPTIONS}
          value={String(ends.length)}
          onChange={divideInto}
        />
        <Text variant="small" color="muted">
          These dates are a guess, so set them to your district’s. Each period starts the day after the last
          one ends.
        </Text>
        <DateField control={control} name="from" label="First day of school" />
        {ends.map((_, index) => (
          <DateField
            key={index}
            control={control}
            name={`ends.${index}`}
            label={`${termName(ends.length, index)} ends`}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export const SchoolYearScreen = behindPaywall(withReporting(SchoolYear));
