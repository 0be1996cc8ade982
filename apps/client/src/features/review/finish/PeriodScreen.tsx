import {
  formatDate,
  formatDateOfInstant,
  formatDateRange,
  LANGUAGE_LABELS,
  studentName,
  type DateRange,
} from '@iep/domain';
import { useState } from 'react';
import { useCaseload } from '@/data';
import { standingReports } from '@/parts/issuing';
import { paths } from '@/parts/paths';
import {
  Avatar,
  gradeOf,
  initialsOf,
  joinDetails,
  studentLabel,
  useStudentLabel,
} from '@/parts/student-labels';
import { usePaywall } from '@/parts/subscription';
import { useReportContext } from '@/parts/useReportContext';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Card, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { EmptyState, Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { withPeriod, type PeriodProps } from '../periods';
import { ProgressBar } from '@/ui/ProgressBar';
import { StateBadge } from '../StateBadge';
import { useTally, type StudentState } from '../tally';
import { storedReview } from '../work/choices';
import { isConfirmed } from '../work/review-state';
import type { FileOrder } from './caseload-files';
import { FileDialog, type FileKind } from './FileDialog';
import { IssueAllDialog } from './IssueAllDialog';

function StudentRow({ record, state, range }: StudentState & { range: DateRange }) {
  const { student } = record;
  const { wide } = useLayout();
  const language = storedReview(record, range)?.language ?? 'en';
  const [issued] = standingReports(record, range);
  return (
    <ListRow
      href={paths.reviewCaseload(range, student.id)}
      leading={wide && <Avatar initials={initialsOf(studentName(student))} />}
      title={useStudentLabel(student)}
      detail={joinDetails(
        gradeOf(student),
        language !== 'en' && LANGUAGE_LABELS[language],
        issued &&
          state !== 'issued' &&
          `Another version was issued on ${formatDateOfInstant(issued.issuedAt)}`,
      )}
      trailing={<StateBadge state={state} />}
    />
  );
}

function Period({ name, range, students }: PeriodProps) {
  const { wide } = useLayout();
  const { records } = useCaseload();
  const paywall = usePaywall();
  const context = useReportContext();
  const { states, confirmed, summary, isStarted } = useTally(students, range);
  const [file, setFile] = useState<{ kind: FileKind; order: FileOrder; unconfirmed: number } | null>(null);
  const [issuing, setIssuing] = useState(false);

  const reports = states.flatMap(({ record, state }) => {
    const review = storedReview(record, range);
    return review && isConfirmed(state)
      ? [{ name: studentLabel(record.student, records), record, review, state }]
      : [];
  });
  const waiting = reports.filter(({ state }) => state === 'confirmed');
  const unconfirmed = students.length - confirmed;
  const make = (kind: FileKind) => () => setFile({ kind, order: { range, reports, context }, unconfirmed });
  const grow = !wide && { flexGrow: 1 };

  const footer = (
    <Row wrap style={{ justifyContent: 'flex-end' }}>
      <Button guarded icon="save" label="Make a ZIP" onPress={make('zip')} style={grow} />
      <Button guarded icon="print" label="Printable file" onPress={make('printable')} style={grow} />
      {waiting.length > 0 && (
        <Button
          guarded
          kind={unconfirmed > 0 ? 'secondary' : 'primary'}
          label={unconfirmed > 0 ? 'Issue confirmed' : 'Issue all'}
          onPress={paywall(() => setIssuing(true))}
          style={wide ? { minWidth: 200 } : { width: '100%' }}
        />
      )}
    </Row>
  );
  const header = (
    <Card gap="md" style={{ marginBottom: space.lg }}>
      <Text variant="heading" level={2}>
        {summary}
      </Text>
      <ProgressBar label="Confirmed" done={confirmed} total={students.length} />
      {range.to > context.preparedOn && (
        <Notice
          message={`This period runs until ${formatDate(range.to)}. A report needs confirming again if its data changes before then.`}
        />
      )}
      {unconfirmed > 0 && (
        <Row wrap gap="md">
          <Text variant="small" color="muted" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
            Only confirmed reports go into files or are issued.
          </Text>
          <Button
            kind="primary"
            label={isStarted ? 'Continue reviewing' : 'Start reviewing'}
            href={paths.reviewCaseload(range)}
            style={grow}
          />
        </Row>
      )}
    </Card>
  );
  return (
    <Screen
      title={name}
      subtitle={formatDateRange(range)}
      parent={paths.reports}
      footer={confirmed > 0 && footer}
    >
      <CardList
        items={states}
        keyOf={({ record }) => record.student.id}
        renderItem={(student) => <StudentRow {...student} range={range} />}
        header={students.length > 0 ? header : undefined}
        empty={
          <EmptyState
            icon="report"
            title="No students in this period"
            message="None of the students you manage has an IEP that covers these dates."
          />
        }
      />
      {file && <FileDialog {...file} onClose={() => setFile(null)} />}
      {issuing && <IssueAllDialog waiting={waiting} onClose={() => setIssuing(false)} />}
    </Screen>
  );
}

export const PeriodScreen = withPeriod(Period);
