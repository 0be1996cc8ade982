import { BreakInput, formatDateRange, isCalendarDate, type SchoolBreak } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { FormScreen } from '@/forms/FormScreen';
import { asTyped } from '@/forms/typed-values';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/form/Choices';
import { DateField } from '@/ui/form/DateField';
import { TextField } from '@/ui/form/TextField';
import { Card, SideBySide } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { breakKey, withCalendar, type CalendarProps } from './withCalendar';

const UNNAMED = 'No school';
const COMMON_NAMES = [
  'Fall break',
  'Winter break',
  'Spring break',
  'Summer break',
  'Staff day',
  'Snow day',
].map((name) => ({ value: name, label: name }));

function BreakForm({ change, stored }: CalendarProps & { stored?: SchoolBreak }) {
  const toast = useToast();
  const today = useToday();
  const goBack = useGoBack(paths.calendar);
  const [removing, setRemoving] = useState(false);

  function leave(message: string) {
    toast({ message });
    goBack();
  }

  const state = useDraftedForm({
    schema: BreakInput,
    draftKey: `break:${stored ? breakKey(stored) : 'new'}`,
    blank: () => ({
      name: asTyped(stored?.name),
      from: asTyped(stored?.from),
      to: stored && stored.to > stored.from ? stored.to : '',
    }),
    toInput: ({ name, from, to }) => ({
      name: name.trim() || UNNAMED,
      from,
      to: to || (isCalendarDate(from) ? from : today),
    }),
    save: (input) => change({ add: [input], remove: stored }),
    onSaved: () => leave('Break saved'),
  });
  const { form, control } = state;
  const [name, from] = useWatch({ control, name: ['name', 'from'] });

  async function remove() {
    await change({ remove: stored });
    state.discardDraft();
    leave('Break removed');
  }

  return (
    <FormScreen
      title={stored ? 'Edit break' : 'Add break'}
      parent={paths.calendar}
      actions={stored && <Button label="Remove" onPress={() => setRemoving(true)} />}
      state={state}
      saveLabel="Save break"
    >
      <Card>
        <SideBySide minWidth={220}>
          <DateField control={control} name="from" label="First day" />
          <DateField control={control} name="to" label="Last day" optional placeholder="Just one day" />
        </SideBySide>
        <TextField control={control} name="name" label="Name" optional placeholder={UNNAMED} />
        <Choices
          label="Common names"
          options={COMMON_NAMES}
          value={name}
          onChange={(common) => form.setValue('name', common)}
        />
      </Card>
      {[from, stored?.from].some((date) => date && date < today) && (
        <Notice message="Changing past days recounts their scheduled minutes, for every student you manage." />
      )}
      {removing && stored && (
        <ConfirmDialog
          danger
          title={`Remove ${stored.name}?`}
          message={`Service minutes will be scheduled for ${formatDateRange(stored)} again, for every student you manage.`}
          confirmLabel="Remove break"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormScreen>
  );
}

function EditBreak(calendar: CalendarProps) {
  const { place } = useLocalSearchParams<{ place: string }>();
  // Held from the start, since saving can move it to another place.
  const [stored] = useState(calendar.breaks[Number(place)]);
  return stored ? (
    <BreakForm {...calendar} stored={stored} />
  ) : (
    <DeadEnd parent={paths.calendar} title="Break not found" message="It is no longer in your calendar." />
  );
}

export const NewBreakScreen = behindPaywall(withCalendar(BreakForm));
export const EditBreakScreen = behindPaywall(withCalendar(EditBreak));
