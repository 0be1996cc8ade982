import { canEditStudent, formatDateOfInstant, formatDateRange, type IssuedReport } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { DocumentViewer } from '@/parts/pdf/DocumentViewer';
import { useIssuedFile } from '@/parts/pdf/useIssuedFile';
import { unbrokenDates } from '@/parts/pdf/viewer-words';
import { useStudentLabel } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Loading, Notice, WholeScreenState } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { ReportMenu } from './ReportMenu';

type ReportProps = RecordProps & { report: IssuedReport };

function NoLongerStands({ record, report }: ReportProps) {
  const correction = record.reports.find(({ supersedesId }) => supersedesId === report.id);
  if (!correction)
    return <Notice tone="caution" message="This report was withdrawn. The family no longer sees it." />;
  return (
    <Notice
      tone="caution"
      message={`A corrected report replaced this one on ${formatDateOfInstant(correction.issuedAt)}. The family no longer sees this one.`}
    >
      <Button
        label="Open the correction"
        move="replace"
        href={paths.issuedReport(record.student.id, correction.id)}
      />
    </Notice>
  );
}

function Viewer({ record, report }: ReportProps) {
  const toast = useToast();
  const studentId = record.student.id;
  const { opened, failure, retry } = useIssuedFile(studentId, report.id);
  const screen = {
    title: useStudentLabel(record.student),
    subtitle: unbrokenDates(formatDateRange(report)),
    parent: paths.issuedReports(studentId),
  };
  const stands = report.status === 'issued';
  if (opened) {
    return (
      <DocumentViewer
        {...screen}
        {...opened}
        notice={!stands && <NoLongerStands record={record} report={report} />}
        options={stands && canEditStudent(record) && <ReportMenu studentId={studentId} report={report} />}
        subject={{ document: 'issued_report', studentIds: [studentId] }}
        onSaved={() => toast({ message: 'Report saved' })}
      />
    );
  }
  const isOffline = failure?.code === 'unreachable';
  return (
    <Screen {...screen} width="full">
      {failure ? (
        <WholeScreenState
          icon={isOffline ? 'offline' : 'alert'}
          title={isOffline ? 'Connect to open this report' : 'This report can’t be opened'}
          message={isOffline ? 'Issued reports are kept on the server, not on this device.' : failure.message}
        >
          <Button label="Try again" onPress={retry} />
        </WholeScreenState>
      ) : (
        <Loading label="Opening the report" />
      )}
    </Screen>
  );
}

export const IssuedReportScreen = withRecord(function FindReport({ record }) {
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const report = record.reports.find(({ id }) => id === reportId);
  return report ? (
    <Viewer record={record} report={report} />
  ) : (
    <DeadEnd
      parent={paths.issuedReports(record.student.id)}
      title="Report not found"
      message="It is not among this student’s issued reports."
    />
  );
});
