import { countOf, PeriodInput, type DateRange, type ReportingPeriod } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCaseload } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { FormScreen } from '@/forms/FormScreen';
import { asTyped } from '@/forms/typed-values';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { haveSameDates } from '@/parts/issuing';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { Card, SideBySide } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { withReporting, type ReportingProps } from './withReporting';

function PeriodForm({ reporting, changePeriods, stored }: ReportingProps & { stored?: ReportingPeriod }) {
  const toast = useToast();
  const goBack = useGoBack(paths.reporting);
  const [removing, setRemoving] = useState(false);
  const reviewed = useCaseload().records.filter(({ reviews }) =>
    reviews.some((review) => stored && haveSameDates(review, stored)),
  ).length;

  function leave(message: string) {
    toast({ message });
    goBack();
  }

  function clash(input: ReportingPeriod) {
    const other = reporting.periods.find((period) => haveSameDates(period, input));
    if (!other || other.name === input.name || (stored && haveSameDates(other, stored))) return null;
    return { field: 'to', message: `${other.name} already has these dates.` };
  }

  const state = useDraftedForm({
    schema: PeriodInput,
    draftKey: `period:${stored ? `${stored.from}/${stored.to}` : 'new'}`,
    blank: () => ({ name: asTyped(stored?.name), from: asTyped(stored?.from), to: asTyped(stored?.to) }),
    check: clash,
    save: (input) => changePeriods({ add: [input], remove: stored }),
    onSaved: () => leave('Period saved'),
  });
  const { control } = state;

  async function remove() {
    await changePeriods({ remove: stored });
    state.discardDraft();
    leave('Period removed');
  }

  return (
    <FormScreen
      title={stored ? 'Edit period' : 'Add period'}
      parent={paths.reporting}
      actions={stored && <Button label="Remove" onPress={() => setRemoving(true)} />}
      state={state}
      saveLabel="Save period"
    >
      <Card>
        <TextField control={control} name="name" label="Name" placeholder="Such as Quarter 2" />
        <SideBySide minWidth={220}>
          <DateField control={control} name="from" label="First day" />
          <DateField control={control} name="to" label="Last day" />
        </SideBySide>
      </Card>
      {reviewed > 0 && (
        <Notice
          tone="caution"
          message={`Your work on ${countOf(reviewed, 'student')} belongs to the saved dates. Other dates start from fresh drafts, and changing the dates back brings that work back.`}
        />
      )}
      {removing && stored && (
        <ConfirmDialog
          danger
          title={`Remove ${stored.name}?`}
          message="Issued reports stay. Your reviews come back if you add a period with the same dates."
          confirmLabel="Remove period"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormScreen>
  );
}

function EditPeriod(props: ReportingProps) {
  const dates: DateRange = useLocalSearchParams<{ from: string; to: string }>();
  // Held from the start, since saving can change its dates.
  const [stored] = useState(props.reporting.periods.find((period) => haveSameDates(period, dates)));
  return stored ? (
    <PeriodForm {...props} stored={stored} />
  ) : (
    <DeadEnd parent={paths.reporting} title="Period not found" message="It was changed or removed." />
  );
}

export const NewPeriodScreen = behindPaywall(withReporting(PeriodForm));
export const EditPeriodScreen = behindPaywall(withReporting(EditPeriod));
