import { currentIep } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { usePaywall } from '@/parts/subscription';
import type { RecordProps } from '@/parts/withRecord';
import { MoreMenu } from '@/ui/Dialog';
import { useToast } from '@/ui/Toast';
import { RecordsPackageDialog } from './records-package/RecordsPackageDialog';
import { DeleteStudentDialog } from './DeleteStudentDialog';

const STATUS_CHANGES = {
  active: {
    to: 'archived',
    label: 'Archive IEP',
    message:
      'Its goals and entries become read-only for the whole team, and the student moves under Show archived. Reports still work, and you can unarchive it later.',
    done: 'IEP archived',
  },
  archived: {
    to: 'active',
    label: 'Unarchive IEP',
    message: 'The student returns to the caseload, and the team can record again.',
    done: 'IEP is active again',
  },
} as const;

/** What only the case manager can do with a student. */
export function StudentMenu({ record, name }: RecordProps & { name: string }) {
  const router = useRouter();
  const toast = useToast();
  const paid = usePaywall();
  const { setIepStatus } = useActions();
  const [change, setChange] = useState<(typeof STATUS_CHANGES)[keyof typeof STATUS_CHANGES] | null>(null);
  const [deleting, setDeleting] = useState(false);
  const [packaging, setPackaging] = useState(false);
  const studentId = record.student.id;
  const iep = currentIep(record);
  if (!iep) return null;
  const offered = STATUS_CHANGES[iep.status];
  return (
    <>
      <MoreMenu
        label="More"
        title={name}
        items={[
          { title: 'Edit student', icon: 'edit', onPress: () => router.push(paths.editStudent(studentId)) },
          {
            title: 'Invite to the team',
            icon: 'invite',
            onPress: () => router.push(paths.invite(studentId)),
          },
          { title: 'Start next IEP', icon: 'calendar', onPress: () => router.push(paths.nextIep(studentId)) },
          { title: 'History', icon: 'history', onPress: () => router.push(paths.history(studentId)) },
          { title: 'Records package', icon: 'save', onPress: () => setPackaging(true) },
          { title: offered.label, icon: 'archive', onPress: paid(() => setChange(offered)) },
          { title: 'Delete student', icon: 'delete', danger: true, onPress: paid(() => setDeleting(true)) },
        ]}
      />
      {change && (
        <ConfirmDialog
          title={`${change.label}?`}
          message={change.message}
          confirmLabel={change.label}
          onConfirm={() =>
            setIepStatus(studentId, iep.id, change.to).then(() => toast({ message: change.done }))
          }
          onClose={() => setChange(null)}
        />
      )}
      {packaging && <RecordsPackageDialog record={record} onClose={() => setPackaging(false)} />}
      {deleting && !packaging && (
        <DeleteStudentDialog
          record={record}
          onPackage={() => setPackaging(true)}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
