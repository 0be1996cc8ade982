import {
  daysBetween,
  formatDateRange,
  schoolYearOf,
  type ReportingPeriod,
  type StudentRecord,
} from '@iep/domain';
import { useCallback, useMemo } from 'react';
import { usePlanner } from '@/data';
import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import { useSliced } from '@/parts/slices';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Card, Column, Row, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { studentsOfPeriod } from './periods';
import { ProgressBar } from '@/ui/ProgressBar';
import { useTally } from './tally';
import { reviewState } from './work/review-state';

interface PeriodRowProps {
  period: ReportingPeriod;
  records: StudentRecord[];
  /** The period whose end is nearest, and so the one most likely wanted. */
  isDue: boolean;
}

function TalliedRow({
  period,
  students,
  isDue,
}: Omit<PeriodRowProps, 'records'> & { students: StudentRecord[] }) {
  const { wide } = useLayout();

  const today = useToday();

  const { confirmed, issued, summary, isStarted } = useTally(students, period);
  const isDone = confirmed === students.length;
  const action = !isStarted ? 'Start' : !isDone ? 'Continue' : issued < students.length ? 'Finish' : 'Open';
  const hasBegun = period.from <= today;
  const hasWork = students.length > 0 && (hasBegun || isStarted);
  const progress = hasWork ? (
    <Column gap="xs" grow={wide}>
      <Text variant="small">{summary}</Text>
      <ProgressBar label={`Confirmed for ${period.name}`} done={confirmed} total={students.length} />
    </Column>
  ) : (
    <Text variant="small" color="muted">
      {hasBegun ? 'No students' : 'Not begun'}
    </Text>
  );
  return (
    <Column gap="none">
      <Row gap="lg" style={{ paddingRight: space.lg, paddingVertical: space.xs }}>
        <Column grow style={!wide && { marginRight: -space.xl }}>
          <ListRow
            title={period.name}
            detail={formatDateRange(period)}
            href={paths.period(period)}
            opens={false}
          />
        </Column>
        {(wide || !hasWork) && progress}
        {hasWork && (
          <Button
            kind={isDue ? 'primary' : 'soft'}
            label={action}
            aria-label={`${action} ${period.name}`}
            href={isDone ? paths.period(period) : paths.reviewCaseload(period)}
            style={{ width: wide ? 112 : undefined }}
          />
        )}
      </Row>
      {!wide && hasWork && <Column style={{ padding: space.lg, paddingTop: 0 }}>{progress}</Column>}
    </Column>
  );
}

/** A confirmed report is drafted again to see that it still holds, which takes a while for a large caseload. */
function PeriodRow({ period, records, isDue }: PeriodRowProps) {
  const students = useMemo(() => studentsOfPeriod(records, period), [records, period]);
  const checked = useSliced(
    students,
    useCallback((record: StudentRecord) => reviewState(record, period), [period]),
  );
  if (checked) return <TalliedRow period={period} students={students} isDue={isDue} />;
  return (
    <ListRow
      title={period.name}
      detail={formatDateRange(period)}
      href={paths.period(period)}
      trailing={
        <Text variant="small" color="muted">
          Counting…
        </Text>
      }
    />
  );
}

const NoPeriods = () => (
  <Card title="Report on your whole caseload" gap="md">
    <Text color="muted">
      Save your reporting periods once. Then step through your students, with a status and a narrative drafted
      for each goal.
    </Text>
    <Row wrap>
      <Button kind="soft" label="Add a school year" href={paths.newYearOfPeriods} />
      <Button kind="plain" label="Add one period" href={paths.newPeriod} />
    </Row>
  </Card>
);

export function PeriodList({ records }: { records: StudentRecord[] }) {
  const today = useToday();
  const periods = usePlanner()?.reporting.periods;
  if (!periods) return null;
  if (periods.length === 0) return <NoPeriods />;

  const distance = ({ to }: ReportingPeriod) => Math.abs(daysBetween(today, to));
  const [due] = periods.filter(({ from }) => from <= today).sort((a, b) => distance(a) - distance(b));
  const isPast = (period: ReportingPeriod) => period !== due && schoolYearOf(period.to) < schoolYearOf(today);
  const rows = (shown: ReportingPeriod[]) => (
    <RowGroup>
      {shown.map((period) => (
        <PeriodRow
          key={`${period.from}/${period.to}`}
          period={period}
          records={records}
          isDue={period === due}
        />
      ))}
    </RowGroup>
  );
  return (
    <Column gap="sm">
      <SectionHeading title="Whole caseload" />
      {rows(periods.filter((period) => !isPast(period)))}
      {periods.some(isPast) && (
        <Disclosure label="Earlier years">{rows(periods.filter(isPast).reverse())}</Disclosure>
      )}
    </Column>
  );
}
