import { Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { DoneScreen } from './DoneScreen';
import { InviteCode } from './InviteCode';
import type { MadeInvite } from './useInvite';

export function InviteMade({ invite, parent }: { invite: MadeInvite; parent: string }) {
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
