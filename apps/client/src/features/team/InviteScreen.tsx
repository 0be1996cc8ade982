import {
  activeIep,
  canEditStudent,
  INVITED_ROLES,
  InviteInput,
  ROLE_LABELS,
  type InviteReply,
} from '@iep/domain';
import { useRef, useState } from 'react';
import { newId, useActions, useCaseload } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';

import { ChoiceField } from '@/ui/form/Choices';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { DoneScreen } from './DoneScreen';
import { InviteCode } from './InviteCode';
import { StudentChecklist } from './StudentChecklist';

const ROLE_OPTIONS = INVITED_ROLES.map((role) => ({
  value: role,
  label: role === 'other' ? 'Other' : ROLE_LABELS[role],
}));

function InviteMade({ invite, parent }: { invite: InviteReply & { email: string }; parent: string }) {
  return (
    <DoneScreen title={invite.emailed ? 'Invite sent' : 'Invite ready'} parent={parent}>
      <Card>
        <Text>
          {invite.emailed
            ? 'We emailed the code and a link. You can also pass them on yourself.'
            : 'No email went out, so please pass the code on yourself.'}{' '}
          The message names no student.
        </Text>
        <InviteCode invite={invite} />
      </Card>
    </DoneScreen>
  );
}

function InviteForm({ record }: RecordProps) {
  const { invite } = useActions();
  const { records } = useCaseload();
  const name = useStudentLabel(record.student);
  const [made, setMade] = useState<(InviteReply & { email: string }) | null>(null);
  // Sending the same form again after a lost reply must not email a second code.
  const ids = useRef(new Map<string, string>());
  const state = useSchemaForm({
    schema: InviteInput,
    initial: { email: '', role: '', studentIds: [record.student.id] },
    async save(input) {
      const key = JSON.stringify(input);
      const id = ids.current.get(key) ?? newId();
      ids.current.set(key, id);
      setMade({ ...(await invite(id, input)), email: input.email });
    },
  });
  const parent = paths.team(record.student.id);
  if (made) return <InviteMade invite={made} parent={parent} />;
  return (
    <FormScreen
      title="Invite to the team"
      subtitle={name}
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
          hint="Team members see goals and entries, and record their own. They can’t change goals."
        />
      </Card>
      <StudentChecklist
        control={state.control}
        name="studentIds"
        records={records.filter(
          (each) => canEditStudent(each) && (activeIep(each) ?? each.student.id === record.student.id),
        )}
      />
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
