import { formatDateOfInstant, ROLE_LABELS, type Invite } from '@iep/domain';
import { useState } from 'react';
import { useActions } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { joinDetails } from '@/parts/student-labels';
import { Dialog } from '@/ui/Dialog';

import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { InviteCode } from './InviteCode';

const hasExpired = ({ expiresAt }: Invite) => Date.parse(expiresAt) <= Date.now();

export function InviteRow({ studentId, invite }: { studentId: string; invite: Invite }) {
  const { cancelInvite } = useActions();
  const [open, setOpen] = useState(false);
  const cancel = useTask(() => cancelInvite(studentId, invite.id));
  const expired = hasExpired(invite);
  return (
    <>
      <ListRow
        icon={expired ? 'clock' : 'mail'}
        title={invite.email}
        detail={joinDetails(
          invite.role === 'family' ? 'Invited' : ROLE_LABELS[invite.role],
          `${expired ? 'expired' : 'expires'} ${formatDateOfInstant(invite.expiresAt)}`,
        )}
        opens
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={expired ? 'Expired invite' : 'Invite'} onClose={() => setOpen(false)}>
          {expired ? (
            <Text>This code no longer works. Invite {invite.email} again to send a new one.</Text>
          ) : (
            <InviteCode invite={invite} />
          )}
          <SubmitButton state={cancel} kind="danger" label={expired ? 'Remove invite' : 'Cancel invite'} />
        </Dialog>
      )}
    </>
  );
}
