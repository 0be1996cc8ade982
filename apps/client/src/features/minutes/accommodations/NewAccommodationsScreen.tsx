import { AccommodationInput, countOf, fieldRules, Fields, searchKey } from '@iep/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { newId, useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { orNull } from '@/forms/typed-values';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { Checkbox } from '@/ui/form/Checkbox';
import { TextField } from '@/ui/form/TextField';
import { Card, Column } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { withActiveIep, type IepProps } from '../withActiveIep';

const COMMON = [
  'Extended time',
  'Frequent breaks',
  'Directions read aloud',
  'Directions repeated or reworded',
  'Checks for understanding',
  'Preferential seating',
  'Small-group setting',
  'Visual schedule',
  'Graphic organizer',
  'Shortened assignments',
  'Text-to-speech',
  'Speech-to-text or a scribe',
  'Calculator',
];

const NewAccommodations = v.pipe(
  Fields({ text: v.nullable(AccommodationInput.entries.text), checked: v.array(v.string()) }),
  fieldRules(({ text, checked }) => [
    text === null &&
      checked.length === 0 && { field: 'text', message: 'Describe an accommodation, or choose some below.' },
  ]),
);

function NewAccommodationsForm({ record, iep }: IepProps) {
  const { saveAccommodation } = useActions();
  const toast = useToast();
  const studentId = record.student.id;
  const goBack = useGoBack(paths.minutes(studentId));
  const listedAs = (text: string) =>
    record.accommodations.find((each) => each.iepId === iep.id && searchKey(each.text) === searchKey(text));
  const [offered] = useState(() => COMMON.filter((text) => !listedAs(text)));

  const state = useDraftedForm({
    schema: NewAccommodations,
    draftKey: `new-accommodations:${iep.id}`,
    studentId,
    // Each has its id from the start, so that a save which stopped halfway can be repeated.
    blank: () => ({
      id: newId(),
      text: '',
      checked: [] as string[],
      commonIds: Object.fromEntries(COMMON.map((text) => [text, newId()])),
    }),
    toInput: (values) => ({ ...values, text: orNull(values.text.trim()) }),
    check({ text }, { id }) {
      const twin = text === null ? undefined : listedAs(text);
      return twin && twin.id !== id ? { field: 'text', message: 'This is already on the IEP.' } : null;
    },
    async save({ text, checked }, { id, commonIds }) {
      const add = (newOne: string, wording: string) =>
        saveAccommodation(studentId, newOne, { version: 1, iepId: iep.id, text: wording, retired: false });
      for (const [wording, commonId] of Object.entries(commonIds)) {
        const isTyped = searchKey(wording) === searchKey(text ?? '');
        if (checked.includes(wording) && !isTyped && !listedAs(wording)) await add(commonId, wording);
      }
      if (text !== null) await add(id, text);
    },
    onSaved({ text, checked }) {
      toast({ message: `Added ${countOf(checked.length + (text === null ? 0 : 1), 'accommodation')}` });
      goBack();
    },
  });
  const { form, control } = state;
  const checked = useWatch({ control, name: 'checked' });

  function check(text: string, isChecked: boolean) {
    form.setValue('checked', isChecked ? [...checked, text] : checked.filter((each) => each !== text));
    form.clearErrors('text');
  }

  return (
    <FormScreen
      title="Add accommodations"
      subtitle={useStudentLabel(record.student)}
      parent={paths.minutes(studentId)}
      state={state}
      saveLabel="Save accommodations"
      rivalry={{ isNew: true, discardMine: state.discardDraft, keepMine: () => state.saveChanges() }}
    >
      <Card>
        <TextField control={control} name="text" label="Accommodation" placeholder="As the IEP words it" />
      </Card>
      {offered.length > 0 && (
        <Card title="Common accommodations" gap="xs">
          <Column gap="none">
            {offered.map((text) => (
              <Checkbox
                key={text}
                label={text}
                checked={checked.includes(text)}
                onChange={(isChecked) => check(text, isChecked)}
              />
            ))}
          </Column>
        </Card>
      )}
    </FormScreen>
  );
}

export const NewAccommodationsScreen = withActiveIep(NewAccommodationsForm);
