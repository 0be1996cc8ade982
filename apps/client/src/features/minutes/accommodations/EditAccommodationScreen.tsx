import { AccommodationInput, type Accommodation } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { withActiveIep } from '../withActiveIep';

function AccommodationForm({ record, accommodation }: RecordProps & { accommodation: Accommodation }) {
  const { saveAccommodation } = useActions();
  const toast = useToast();
  const studentId = record.student.id;
  const goBack = useGoBack(paths.minutes(studentId));
  const state = useDraftedForm({
    schema: AccommodationInput,
    draftKey: `accommodation:${accommodation.id}`,
    studentId,
    blank: () => ({ ...accommodation, version: accommodation.version + 1 }),
    save: (input) => saveAccommodation(studentId, accommodation.id, input),
    onSaved() {
      toast({ message: 'Accommodation saved' });
      goBack();
    },
  });
  return (
    <FormScreen
      title="Edit accommodation"
      subtitle={useStudentLabel(record.student)}
      parent={paths.minutes(studentId)}
      state={state}
      saveLabel="Save accommodation"
      rivalry={{ isNew: false, discardMine: state.discardDraft, keepMine: () => state.saveChanges() }}
    >
      <Card>
        <TextField
          control={state.control}
          name="text"
          label="Accommodation"
          hint="Past sessions show the new wording too. For a different accommodation, retire this one and add another."
        />
      </Card>
    </FormScreen>
  );
}

export const EditAccommodationScreen = withActiveIep(function EditAccommodation({ record, iep }) {
  const { accommodationId } = useLocalSearchParams<{ accommodationId: string }>();
  const accommodation = record.accommodations.find(
    ({ id, iepId }) => id === accommodationId && iepId === iep.id,
  );
  return accommodation ? (
    <AccommodationForm key={accommodation.id} record={record} accommodation={accommodation} />
  ) : (
    <DeadEnd
      parent={paths.minutes(record.student.id)}
      title="Accommodation not found"
      message="It is not on the student’s active IEP."
    />
  );
});
