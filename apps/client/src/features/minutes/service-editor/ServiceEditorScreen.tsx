import { servicesOf, type Service } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useActions, useDrafts } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { today } from '@/parts/useToday';
import { Card } from '@/ui/layout';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { withActiveIep, type IepProps } from '../withActiveIep';
import { serviceForm, serviceValues, toServiceForm } from './service-values';
import { AmountFields, NameFields } from './ServiceFields';
import { ServiceMenu } from './ServiceMenu';
import { RecountWarning, TermsPreview } from './TermsPreview';

function ServiceForm({ record, iep, service }: IepProps & { service?: Service }) {
  const { saveService } = useActions();
  const drafts = useDrafts();
  const toast = useToast();
  const studentId = record.student.id;
  const goBack = useGoBack(paths.minutes(studentId));
  const draftKey = service ? `service:${service.id}` : `new-service:${iep.id}`;

  function leave(message: string) {
    toast({ message });
    goBack();
  }
  function leaveWithoutDraft(message: string) {
    drafts.remove(draftKey);
    leave(message);
  }

  const state = useDraftedForm({
    schema: serviceForm(iep),
    blank: () => serviceValues(iep, today(), service),
    toInput: toServiceForm,
    draftKey,
    studentId,
    save: (input, { id }) => saveService(studentId, id, input),
    onSaved: () => leave('Service saved'),
  });
  const { form, control } = state;
  const edit = { record, iep, control, stored: service };

  return (
    <FormScreen
      title={service ? 'Edit service' : 'Add service'}
      subtitle={useStudentLabel(record.student)}
      parent={paths.minutes(studentId)}
      actions={service && <ServiceMenu record={record} service={service} onDone={leaveWithoutDraft} />}
      state={state}
      saveLabel="Save service"
      rivalry={{ isNew: !service, discardMine: state.discardDraft, keepMine: () => state.saveChanges() }}
    >
      <Card>
        <NameFields control={control} setValue={form.setValue} isNew={!service} />
      </Card>
      <Card>
        <AmountFields control={control} warning={<RecountWarning {...edit} />} />
        <TermsPreview {...edit} />
      </Card>
    </FormScreen>
  );
}

export const NewServiceScreen = withActiveIep(ServiceForm);

export const EditServiceScreen = withActiveIep(function EditService({ record, iep }) {
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();
  const service = servicesOf(record, iep.id).find(({ id }) => id === serviceId);
  return service ? (
    <ServiceForm key={service.id} record={record} iep={iep} service={service} />
  ) : (
    <DeadEnd
      parent={paths.minutes(record.student.id)}
      title="Service not found"
      message="It is not on the student’s active IEP."
    />
  );
});
