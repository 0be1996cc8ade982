import { canEditStudent, InviteInput } from '@iep/domain';
import { FormScreen } from '@/forms/FormScreen';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { behindPaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { TextField } from '@/ui/form/TextField';
import { Icon } from '@/ui/Icon';
import { Card, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { InviteMade } from '../InviteMade';
import { useInvite } from '../useInvite';

function Point({ seen, children }: { seen?: boolean; children: string }) {
  return (
    <Row align="flex-start">
      <Icon name={seen ? 'check' : 'close'} color={seen ? 'good' : 'muted'} size={24} />
      <Text style={{ flex: 1 }}>{children}</Text>
    </Row>
  );
}

function InviteFamilyForm({ record }: RecordProps) {
  const name = useStudentLabel(record.student);
  const { made, send } = useInvite();
  const state = useSchemaForm({
    schema: InviteInput,
    initial: { email: '', role: 'family', studentIds: [record.student.id] },
    save: send,
  });
  const parent = paths.team(record.student.id);
  if (made) return <InviteMade invite={made} parent={parent} />;
  const standing = record.reports.filter(({ status }) => status === 'issued').length;
  return (
    <FormScreen title="Invite family" subtitle={name} parent={parent} state={state} saveLabel="Send invite">
      <Card>
        <TextField
          control={state.control}
          name="email"
          label="Parent’s or guardian’s email"
          hint={`Check it with care: whoever reads this address can read the reports of ${name}`.replace(
            /\.?$/,
            '.',
          )}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      <Card title="What they will see" gap="md">
        <Point seen>
          {`Every report that you issue for ${name}, with all that is printed in it${standing > 0 ? `, including the ${standing === 1 ? 'one' : standing} issued so far` : ''}.`}
        </Point>
        <Point>No drafts, and no withdrawn or superseded reports.</Point>
        <Point>No goals, entries, notes or comments beyond what a report prints, and no other student.</Point>
        <Text variant="small" color="muted">
          It is free for them, and you can remove them at any time.
        </Text>
      </Card>
    </FormScreen>
  );
}

export const InviteFamilyScreen = behindPaywall(
  withRecord(({ record }) =>
    canEditStudent(record) ? (
      <InviteFamilyForm record={record} />
    ) : (
      <DeadEnd title="Read-only" message="Only the case manager can invite family." />
    ),
  ),
);
