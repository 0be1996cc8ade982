import { canEditStudent, countOf, type Plan } from '@iep/domain';
import { useState } from 'react';
import { SectionHeading } from '@/parts/SectionHeading';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Column, Row, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { ScreenBody } from '@/ui/Screen';
import { useLayout } from '@/ui/theme';
import { CommentList } from './comments/CommentList';
import { NewReportDialog } from './NewReportDialog';
import { ReportRow } from './ReportRow';

function describeReaders(plan: Plan): string {
  if (!canEditStudent(plan)) return 'Invited family can read them.';
  if (plan.family.length === 0 && plan.invites.some(({ role }) => role === 'family'))
    return 'Family can read them once they accept your invite.';
  return plan.family.length === 0
    ? 'To let a parent read them here, invite them from Team.'
    : `${countOf(plan.family.length, 'family member')} can read them, unless superseded or withdrawn.`;
}

function IssuedReports({ record }: RecordProps) {
  const { wide } = useLayout();
  const [starting, setStarting] = useState(false);
  const isOwner = canEditStudent(record);
  return (
    <Column gap="md">
      <SectionHeading title="Issued reports" about={`Kept exactly as issued. ${describeReaders(record)}`} />
      <RowGroup>
        {record.reports.map((report) => (
          <ReportRow key={report.id} record={record} report={report} />
        ))}
        {record.reports.length === 0 && (
          <ListRow
            icon="report"
            title="No reports issued yet"
            detail={
              isOwner
                ? 'Start one, and each goal’s status and narrative are drafted from the data.'
                : 'The case manager issues them.'
            }
          />
        )}
      </RowGroup>
      {isOwner && (
        <Button
          kind="soft"
          icon="add"
          label="New progress report"
          onPress={() => setStarting(true)}
          style={wide && { alignSelf: 'flex-start' }}
        />
      )}
      {starting && <NewReportDialog record={record} onClose={() => setStarting(false)} />}
    </Column>
  );
}

export const ReportsSection = withRecord(function Reports({ record }) {
  const { twoPanes } = useLayout();
  const Panes = twoPanes ? Row : Column;
  return (
    <ScreenBody>
      <Panes gap="xl" align="stretch">
        <Column style={twoPanes && { flex: 4 }}>
          <IssuedReports record={record} />
        </Column>
        <Column style={twoPanes && { flex: 5 }}>
          <CommentList record={record} />
        </Column>
      </Panes>
    </ScreenBody>
  );
});
