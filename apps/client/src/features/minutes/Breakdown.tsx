import {
  daysBetween,
  earliest,
  formatMonth,
  formatMonthDay,
  formatNumber,
  matchMakeUps,
  monthOf,
  serviceMinutes,
  serviceRange,
  splitRange,
  weekOf,
  type DateRange,
  type Service,
  type StudentRecord,
} from '@iep/domain';
import { useMemo, useState } from 'react';
import { useToday } from '@/parts/useToday';
import type { RecordProps } from '@/parts/withRecord';
import { Choices, optionsOf } from '@/ui/form/Choices';
import { Column, Row } from '@/ui/layout';
import { themedStyles } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

const COLUMNS = [
  { figure: 'scheduled', caption: 'Scheduled', flex: 1.1 },
  { figure: 'delivered', caption: 'Delivered', flex: 1.05 },
  { figure: 'madeUp', caption: 'Made up', flex: 0.7 },
  { figure: 'notDelivered', caption: 'Not delivered', flex: 1.05 },
] as const;
const LONGEST_BY_WEEK = 62;

/** The part of the period in which the service ran or has entries. */
function activeDates(record: StudentRecord, service: Service, period: DateRange): DateRange {
  const runs = serviceRange(record, service);
  const recorded = record.entries.filter(({ serviceId }) => serviceId === service.id);
  const dates = [runs.from, runs.to, ...recorded.map(({ sessionDate }) => sessionDate)].sort();
  const first = dates[0] ?? period.from;
  return { from: first > period.from ? first : period.from, to: earliest(period.to, dates.at(-1)) };
}

export function Breakdown({
  record,
  service,
  period,
}: RecordProps & { service: Service; period: DateRange }) {
  const styles = useStyles();
  const today = useToday();
  const [asked, setAsked] = useState('');
  const step = asked || (daysBetween(period.from, period.to) > LONGEST_BY_WEEK ? 'month' : 'week');
  const byWeek = step === 'week';
  const rows = useMemo(() => {
    const makeUps = matchMakeUps(record.entries);
    return splitRange(activeDates(record, service, period), byWeek ? weekOf : monthOf).map((part) => ({
      from: part.from,
      ...serviceMinutes(record, service, part, today, makeUps),
    }));
  }, [record, service, period, byWeek, today]);
  const hasExtra = rows.length > 1 && rows.some((row) => row.delivered + row.madeUp > row.scheduled);

  return (
    <Column gap="sm" style={{ paddingBottom: space.md }}>
      <Choices
        label={`Break ${service.name} down by`}
        size="key"
        options={optionsOf({ week: 'Week', month: 'Month' })}
        value={step}
        onChange={setAsked}
      />
      <Column role="table" aria-label={`${service.name} minutes by ${step}`} gap="none">
        <Row role="row" gap="xs" align="flex-end" style={styles.row}>
          <Text role="columnheader" color="muted" style={[styles.caption, styles.dates]}>
            {byWeek ? 'From' : 'Month'}
          </Text>
          {COLUMNS.map(({ caption, flex }) => (
            <Text
              key={caption}
              role="columnheader"
              color="muted"
              style={[styles.caption, styles.figure, { flex }]}
            >
              {caption}
            </Text>
          ))}
        </Row>
        {rows.map((row) => (
          <Row key={row.from} role="row" gap="xs" style={[styles.row, styles.ruled]}>
            <Text role="rowheader" variant="small" style={styles.dates}>
              {byWeek ? formatMonthDay(row.from) : `${formatMonth(row.from)} ’${row.from.slice(2, 4)}`}
            </Text>
            {COLUMNS.map(({ figure, flex }) => (
              <Text
                key={figure}
                role="cell"
                variant={figure === 'notDelivered' && row[figure] > 0 ? 'label' : 'small'}
                style={[styles.figure, { flex }]}
              >
                {formatNumber(row[figure])}
              </Text>
            ))}
          </Row>
        ))}
      </Column>
      {hasExtra && (
        <Text variant="small" color="muted">
          Over the whole period, one {step}’s extra minutes offset another’s shortfall.
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.sm },
  ruled: { borderTopColor: colors.line, borderTopWidth: 1 },
  caption: { fontSize: 12, lineHeight: 16 },
  dates: { flex: 0.9 },
  figure: { textAlign: 'right' },
}));
