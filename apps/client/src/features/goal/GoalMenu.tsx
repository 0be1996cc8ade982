import { GoalInput, goalTitle, type GoalStatus } from '@iep/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { usePaywall } from '@/parts/subscription';
import type { GoalProps } from '@/parts/withGoal';
import { MoreMenu, type MenuItem } from '@/ui/Dialog';
import { useGoBack } from '@/ui/useLeaving';
import { useToast } from '@/ui/Toast';

const RETIRES = 'No more entries can be recorded for it. Its data stays in Activity and in reports.';

const STATUS_CHANGES = {
  mastered: { label: 'Mark as mastered', icon: 'check', message: RETIRES },
  discontinued: { label: 'Discontinue', icon: 'archive', message: RETIRES },
  active: { label: 'Make active again', icon: 'undo', message: 'The team can record for it again.' },
} as const;

/** A goal with entries is retired, never deleted. */
export function GoalMenu({ record, goal }: GoalProps) {
  const { saveGoal, deleteGoal } = useActions();
  const toast = useToast();
  const paid = usePaywall();
  const studentId = record.student.id;
  const goBack = useGoBack(paths.student(studentId));
  const [asking, setAsking] = useState<GoalStatus | 'delete' | null>(null);
  const close = () => setAsking(null);

  const statuses: GoalStatus[] = goal.status === 'active' ? ['mastered', 'discontinued'] : ['active'];
  const items: MenuItem[] = statuses.map((status) => ({
    title: STATUS_CHANGES[status].label,
    icon: STATUS_CHANGES[status].icon,
    onPress: paid(() => setAsking(status)),
  }));
  if (!record.entries.some(({ goalId }) => goalId === goal.id)) {
    items.push({
      title: 'Delete goal',
      icon: 'delete',
      danger: true,
      onPress: paid(() => setAsking('delete')),
    });
  }

  const setStatus = async (status: GoalStatus) =>
    saveGoal(studentId, goal.id, v.parse(GoalInput, { ...goal, status, version: goal.version + 1 }));
  async function remove() {
    await deleteGoal(studentId, goal.id);
    toast({ message: 'Goal deleted' });
    goBack();
  }

  return (
    <>
      <MoreMenu label="More" title={goalTitle(goal)} items={items} />
      {asking === 'delete' && (
        <ConfirmDialog
          danger
          title="Delete this goal?"
          message="It has no entries. Its wording and objectives will be gone for good."
          confirmLabel="Delete goal"
          onConfirm={remove}
          onClose={close}
        />
      )}
      {asking && asking !== 'delete' && (
        <ConfirmDialog
          title={`${STATUS_CHANGES[asking].label}?`}
          message={STATUS_CHANGES[asking].message}
          confirmLabel={STATUS_CHANGES[asking].label}
          onConfirm={() => setStatus(asking)}
          onClose={close}
        />
      )}
    </>
  );
}
