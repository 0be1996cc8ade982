import { canEditStudent, currentIep, formatDateRange, iepRange, minutesSummary, type Iep } from '@iep/domain';
import { useMemo } from 'react';
import { paths } from '@/parts/paths';
import { useToday } from '@/parts/useToday';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Column, Row } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { AccommodationList } from './accommodations/AccommodationList';
import { GoalMinutes } from './GoalMinutes';
import { MakeUpList } from './MakeUpList';
import { PeriodChooser } from './PeriodChooser';
import { usePeriod } from './periods';
import { ServiceList } from './ServiceList';

function CalendarReminder({ record, iep }: RecordProps & { iep: Iep }) {
  const { from, to } = iepRange(iep);
  if (record.breaks.some((each) => each.from <= to && each.to >= from)) return null;
  const isOwner = canEditStudent(record);
  return (
    <Notice
      tone="accent"
      icon="calendar"
      message={`${isOwner ? 'Your' : 'The case manager’s'} calendar has no breaks during this IEP, so every weekday counts as a school day.`}
    >
      {isOwner && <Button kind="plain" label="Add breaks" href={paths.calendar} />}
    </Notice>
  );
}

function HowCounted({ record }: RecordProps) {
  return (
    <Disclosure label="How minutes are counted">
      <Text variant="small" color="muted">
        Scheduled minutes are spread evenly over school days, through today: 60 minutes a week is 12 for each
        weekday that is not a break in the case manager’s calendar. Early in a week, some read as not
        delivered until that week’s sessions are held.
      </Text>
      <Text variant="small" color="muted">
        Not delivered is what was scheduled, less what was delivered and made up. A make-up counts once,
        toward the day that was missed.
      </Text>
      {canEditStudent(record) && (
        <Button
          icon="calendar"
          label="School calendar"
          href={paths.calendar}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Disclosure>
  );
}

function Minutes({ record }: RecordProps) {
  const today = useToday();
  const { twoPanes } = useLayout();
  const period = usePeriod(record);
  const summary = useMemo(() => minutesSummary(record, period, today), [record, period, today]);
  const iep = currentIep(record);
  if (!iep) return null;
  const hasServices = record.services.length > 0;
  const hasMinutes = hasServices || record.entries.length > 0;
  const Panes = twoPanes ? Row : Column;
  return (
    <ScreenBody>
      {hasMinutes && (
        <Column gap="sm">
          <PeriodChooser
            record={record}
            period={period}
            action={
              <Button icon="print" label="Service log" href={paths.serviceLog(record.student.id, period)} />
            }
          />
          <Text variant="small" color="muted">
            {formatDateRange(period)}
          </Text>
        </Column>
      )}
      {hasServices && <CalendarReminder record={record} iep={iep} />}
      <Panes gap="xl" align="stretch">
        <Column style={twoPanes && { flex: 5 }}>
          <ServiceList record={record} iep={iep} period={period} summary={summary} />
        </Column>
        <Column gap="xl" style={twoPanes && { flex: 4 }}>
          <MakeUpList record={record} />
          {hasMinutes && <GoalMinutes record={record} summary={summary} />}
          <AccommodationList record={record} iep={iep} counts={summary.accommodations} />
          {hasServices && <HowCounted record={record} />}
        </Column>
      </Panes>
    </ScreenBody>
  );
}

export const MinutesSection = withRecord(Minutes);
