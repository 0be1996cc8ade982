import { canEditStudent, formatDateRange, LANGUAGE_LABELS, type IssuedReport } from '@iep/domain';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import type { RecordProps } from '@/parts/withRecord';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { describeIssue, periodName, StandingBadge } from './report-labels';
import { ReportMenu } from './ReportMenu';

export function ReportRow({ record, report }: RecordProps & { report: IssuedReport }) {
  const styles = useStyles();
  const studentId = record.student.id;
  const stands = report.status === 'issued';
  const hasMenu = stands && canEditStudent(record);
  return (
    <Row gap="none" style={hasMenu && { paddingRight: space.lg }}>
      <Tap href={paths.issuedReport(studentId, report.id)} style={styles.link}>
        <Column grow gap="none" align="flex-start">
          <Text variant={stands ? 'strong' : 'body'} color={stands ? 'text' : 'muted'}>
            {formatDateRange(report)}
          </Text>
          <Text variant="small" color="muted">
            {joinDetails(
              periodName(record, report),
              LANGUAGE_LABELS[report.language],
              report.supersedesId && 'Corrected',
            )}
          </Text>
          <Text variant="small" color="muted" style={!stands && { marginBottom: space.xs }}>
            {describeIssue(report)}
          </Text>
          <StandingBadge report={report} />
        </Column>
        {!hasMenu && <Icon name="forward" color="muted" />}
      </Tap>
      {hasMenu && <ReportMenu studentId={studentId} report={report} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
}));
