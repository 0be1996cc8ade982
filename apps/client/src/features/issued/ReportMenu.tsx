import { formatDateRange, type IssuedReport } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { MoreMenu } from '@/ui/Dialog';
import { useToast } from '@/ui/Toast';
import { reportLabel } from './report-labels';

/** What the owner can do with a report that stands. */
export function ReportMenu({ studentId, report }: { studentId: string; report: IssuedReport }) {
  const router = useRouter();
  const toast = useToast();
  const { withdrawReport } = useActions();
  const [withdrawing, setWithdrawing] = useState(false);
  return (
    <>
      <MoreMenu
        label={`Manage ${reportLabel(report)}`}
        title={formatDateRange(report)}
        items={[
          {
            title: 'Start a corrected report',
            icon: 'edit',
            onPress: () => router.push(paths.review(studentId, report)),
          },
          { title: 'Withdraw report', icon: 'undo', danger: true, onPress: () => setWithdrawing(true) },
        ]}
      />
      {withdrawing && (
        <ConfirmDialog
          danger
          title="Withdraw this report?"
          message={`The family will no longer see ${reportLabel(report)}, though they keep any copy they saved. The team still sees it, marked as withdrawn. This can’t be undone.`}
          confirmLabel="Withdraw"
          onConfirm={() =>
            withdrawReport(studentId, report.id).then(() => toast({ message: 'Report withdrawn' }))
          }
          onClose={() => setWithdrawing(false)}
        />
      )}
    </>
  );
}
