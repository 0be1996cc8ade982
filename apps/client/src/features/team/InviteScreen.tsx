import { activeIep, canEditStudent, countOf, INVITED_ROLES, InviteInput, ROLE_LABELS } from '@iep/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useCaseload } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Disclosure } from '@/ui/Disclosure';
import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { InviteMade } from './InviteMade';
import { StudentChecklist } from './StudentChecklist';
import { useInvite } from './useInvite';

const ROLE_OPTIONS = INVITED_ROLES.filter((role) => role !== 'family').map((role) => ({
  value: role,
  label: role === 'other' ? 'Other' : ROLE_LABELS[role],
}));

function InviteForm({ record }: RecordProps) {
  const { records } = useCaseload();
  const name = useStudentLabel(record.student);
  const { made, send } = useInvite();
  const state = useSchemaForm({
    schema: InviteInput,
    initial: { email: '', role: '', studentIds: [record.student.id] },
    save: send,
  });
  const chosen = useWatch({ control: state.control, name: 'studentIds' });
  const { errors } = useFormState({ control: state.control });
  const isOnlyThisStudent = chosen.length === 1 && chosen[0] === record.student.id;
  const candidates = records.filter(
    (each) => canEditStudent(each) && (activeIep(each) ?? each.student.id === record.student.id),
  );
  const parent = paths.team(record.student.id);
  if (made) return <InviteMade invite={made} parent={parent} />;
  return (
    <FormScreen
      title="Invite to the team"
      subtitle={isOnlyThisStudent ? name : countOf(chosen.length, 'student')}
      parent={parent}
      state={state}
      saveLabel="Send invite"
    >
      <Card>
        <TextField
          control={state.control}
          name="email"
          label="Email"
          hint="They must sign in with this address."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ChoiceField
          control={state.control}
          name="role"
          label="Role"
          size="tile"
          options={ROLE_OPTIONS}
          hint="Team members see goals and entries, and record their own. They can’t change goals. For a parent, go back and choose Invite family."
        />
      </Card>
      {(candidates.length > 1 || errors.studentIds) && (
        <Disclosure label="Include more students" reveal={Boolean(errors.studentIds)}>
          <StudentChecklist control={state.control} name="studentIds" records={candidates} />
        </Disclosure>
      )}
    </FormScreen>
  );
}

export const InviteScreen = behindPaywall(
  withRecord(({ record }) =>
    canEditStudent(record) ? (
      <InviteForm record={record} />
    ) : (
      <DeadEnd title="Read-only" message="Only the case manager can invite people." />
    ),
  ),
);
