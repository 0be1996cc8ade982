import { studentName, type Plan } from '@iep/domain';
import { useState } from 'react';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import { Avatar, initialsOf } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { space, useLayout } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { InviteRow } from '../InviteRow';

function ParentRow({ record: { student }, parent }: RecordProps & { parent: Plan['family'][number] }) {
  const toast = useToast();
  const { wide } = useLayout();
  const { removeFamily } = useActions();
  const [removing, setRemoving] = useState(false);
  const name = parent.displayName ?? parent.email;
  return (
    <>
      <ListRow
        leading={<Avatar initials={initialsOf(name)} />}
        title={name}
        detail={parent.displayName && parent.email}
        trailing={
          <Button
            kind="plain"
            icon="removeMember"
            iconOnly={!wide}
            label="Remove"
            aria-label={`Remove ${name}`}
            onPress={() => setRemoving(true)}
          />
        }
      />
      {removing && (
        <ConfirmDialog
          danger
          title={`Remove ${name}?`}
          message={`They will lose access to the reports of ${studentName(student)} right away, and keep only the copies that they saved.`}
          confirmLabel="Remove"
          onConfirm={() =>
            removeFamily(student.id, parent.userId).then(() => toast({ message: `Removed ${name}` }))
          }
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}

export function FamilyList({ record }: RecordProps) {
  const { wide } = useLayout();
  const studentId = record.student.id;
  const invites = record.invites.filter(({ role }) => role === 'family');
  return (
    <Column gap="md" style={{ marginTop: space.sm }}>
      <SectionHeading
        title="Family"
        about="A parent or guardian reads this student’s issued reports and nothing else, at no charge."
      />
      {record.family.length + invites.length > 0 && (
        <RowGroup>
          {record.family.map((parent) => (
            <ParentRow key={parent.userId} record={record} parent={parent} />
          ))}
          {invites.map((invite) => (
            <InviteRow key={invite.id} studentId={studentId} invite={invite} />
          ))}
        </RowGroup>
      )}
      <Button
        kind="soft"
        icon="family"
        label="Invite family"
        href={paths.inviteFamily(studentId)}
        style={wide && { alignSelf: 'flex-start' }}
      />
    </Column>
  );
}
