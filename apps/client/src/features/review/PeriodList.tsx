import {
  countOf,
  daysBetween,
  formatDateRange,
  schoolYearOf,
  type ReportingPeriod,
  type StudentRecord,
} from '@iep/domain';
import { useMemo } from 'react';
import { usePlanner } from '@/data';
import { paths } from '@/parts/paths';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Card, Column, Row, RowGroup } from '@/ui/layout';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, useColors, useLayout } from '@/ui/theme';
import { studentsOfPeriod } from './periods';
import { ProgressBar } from './ProgressBar';
import { useTally } from './tally';

interface PeriodRowProps {
  period: ReportingPeriod;
  records: StudentRecord[];
  /** The period whose end is nearest, and so the one most likely wanted. */
  isDue: boolean;
}

function PeriodRow({ period, records, isDue }: PeriodRowProps) {
  const { wide } = useLayout();
  const { surface } = useColors();
  const today = useToday();
  const students = useMemo(() => studentsOfPeriod(records, period), [records, period]);
  const { confirmed, issued, summary, isStarted } = useTally(students, period);
  const isDone = confirmed === students.length;
  const action = !isStarted ? 'Start' : !isDone ? 'Continue' : issued < students.length ? 'Finish' : 'Open';
  const hasBegun = period.from <= today;
  const hasWork = students.length > 0 && (hasBegun || isStarted);
  const progress = (
    <Column gap="xs" grow={wide} style={!wide && hasWork && { marginTop: space.xs }}>
      <Text variant="small" color={hasWork ? 'text' : 'muted'}>
        {hasWork
          ? summary
          : hasBegun
            ? 'No students in this period'
            : `Not begun · ${countOf(students.length, 'student')}`}
      </Text>
      {hasWork && (
        <ProgressBar label={`Confirmed for ${period.name}`} done={confirmed} total={students.length} />
      )}
    </Column>
  );
  return (
    <Row gap="none" style={{ paddingRight: space.lg }}>
      <Tap
        href={paths.period(period)}
        style={[
          { flex: 1, padding: space.lg, backgroundColor: surface, outlineOffset: -2 },
          wide && { flexDirection: 'row', alignItems: 'center', gap: space.lg },
        ]}
      >
        <Column gap="none" grow={wide}>
          <Text variant="strong">{period.name}</Text>
          <Text variant="small" color="muted">
            {formatDateRange(period)}
          </Text>
        </Column>
        {progress}
      </Tap>
      <Column style={(wide || hasWork) && { minWidth: 104 }}>
        {hasWork && (
          <Button
            kind={isDue ? 'primary' : 'soft'}
            label={action}
            aria-label={`${action} ${period.name}`}
            href={isDone ? paths.period(period) : paths.reviewCaseload(period)}
          />
        )}
      </Column>
    </Row>
  );
}

const NoPeriods = () => (
  <Card title="Report on your whole caseload" gap="md">
    <Text color="muted">
      Save your reporting periods once. Then step through your students, with a status and a narrative drafted
      for each goal.
    </Text>
    <Row wrap>
      <Button kind="primary" icon="calendar" label="Add a school year" href={paths.newYearOfPeriods} />
      <Button label="Add one period" href={paths.newPeriod} />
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
      <Text variant="heading" level={2}>
        Whole caseload
      </Text>
      {rows(periods.filter((period) => !isPast(period)))}
      {periods.some(isPast) && (
        <Disclosure label="Earlier years">{rows(periods.filter(isPast).reverse())}</Disclosure>
      )}
    </Column>
  );
}
