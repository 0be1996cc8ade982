import { canEditStudent, memberName, ROLE_LABELS, studentName, type Member } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useAccount, useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { Avatar, initialsOf, joinDetails } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { MoreMenu, type MenuItem } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { useAttempt, useToast } from '@/ui/Toast';
import { useGoHome } from '@/ui/useLeaving';

export function MemberRow({ record, member }: RecordProps & { member: Member }) {
  const router = useRouter();
  const goHome = useGoHome();
  const toast = useToast();
  const attempt = useAttempt();
  const { removeMember, endHandover } = useActions();
  const [removing, setRemoving] = useState(false);
  const { student } = record;
  const name = memberName(member);
  const isMe = member.userId === useAccount().id;
  const isAsked = record.handoverTo === member.userId;

  const items: MenuItem[] = [
    isAsked
      ? { title: 'Withdraw the hand-over', icon: 'undo', onPress: () => attempt(endHandover(student.id)) }
      : {
          title: 'Make case manager',
          icon: 'handOver',
          onPress: () => router.push(paths.handover(student.id, member.userId)),
        },
    { title: 'Remove from team', icon: 'removeMember', danger: true, onPress: () => setRemoving(true) },
  ];
  const action = isMe ? (
    <Button label="Leave team" onPress={() => setRemoving(true)} />
  ) : (
    canEditStudent(record) && <MoreMenu label={`Manage ${name}`} title={name} items={items} />
  );

  async function remove() {
    await removeMember(student.id, member.userId);
    toast({ message: isMe ? 'You left the team' : `Removed ${name}` });
    if (isMe) goHome();
  }

  return (
    <>
      <ListRow
        leading={<Avatar initials={initialsOf(name)} />}
        title={isMe ? `${name} (you)` : name}
        detail={joinDetails(ROLE_LABELS[member.role], isAsked && 'asked to take over')}
        trailing={member.role !== 'owner' && action}
      />
      {removing && (
        <ConfirmDialog
          danger
          title={isMe ? 'Leave this team?' : `Remove ${name}?`}
          message={`${isMe ? 'You' : 'They'} will lose access to ${studentName(student)} right away. The entries already recorded stay.`}
          confirmLabel={isMe ? 'Leave' : 'Remove'}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
