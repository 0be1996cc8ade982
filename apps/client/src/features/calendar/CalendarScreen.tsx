import {
  countOf,
  countSchoolDays,
  formatMonthDay,
  formatSchoolYear,
  formatWeekday,
  schoolYearOf,
  type SchoolBreak,
} from '@iep/domain';
import { paths } from '@/parts/paths';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Column, Row, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { EmptyState } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/theme';
import { withCalendar, type CalendarProps } from './withCalendar';

const PURPOSE =
  'On these days no data is due and no service minutes are scheduled, for any student you manage. Add the summer too, where an IEP runs through it.';

/** The heading above says which year. */
function describe(days: SchoolBreak): string {
  const first = formatMonthDay(days.from);
  return days.from === days.to
    ? `${formatWeekday(days.from)}, ${first}`
    : `${first} – ${formatMonthDay(days.to)} · ${countOf(countSchoolDays(days, []), 'weekday')}`;
}

function YearOfBreaks({ breaks, year }: { breaks: SchoolBreak[]; year: number }) {
  return (
    <RowGroup>
      {breaks.map(
        (each, place) =>
          schoolYearOf(each.from) === year && (
            <ListRow key={place} title={each.name} detail={describe(each)} href={paths.editBreak(place)} />
          ),
      )}
    </RowGroup>
  );
}

function Calendar({ breaks }: CalendarProps) {
  const { wide } = useLayout();
  const thisYear = schoolYearOf(useToday());
  const years = [...new Set(breaks.map(({ from }) => schoolYearOf(from)))];
  const pastLast = [
    ...years.filter((year) => year >= thisYear),
    ...years.filter((year) => year < thisYear).reverse(),
  ];
  const grow = !wide && { flexGrow: 1 };
  const buttons = (
    <Row wrap>
      <Button label="US holidays" icon="calendar" href={paths.holidays} style={grow} />
      <Button kind="primary" label="Add break" icon="add" href={paths.newBreak} style={grow} />
    </Row>
  );
  return (
    <Screen
      title="School calendar"
      parent={paths.settings}
      width="form"
      actions={wide && buttons}
      footer={!wide && buttons}
    >
      <ScreenBody width="form">
        {breaks.length === 0 ? (
          <EmptyState
            icon="calendar"
            title="No breaks yet"
            message={`Add your school’s breaks and days off. ${PURPOSE}`}
          />
        ) : (
          <Text color="muted">{PURPOSE}</Text>
        )}
        {pastLast.map((year) => (
          <Column key={year} gap="sm">
            <Text variant="label" color="muted" level={2}>{`${formatSchoolYear(year)} school year`}</Text>
            <YearOfBreaks breaks={breaks} year={year} />
          </Column>
        ))}
      </ScreenBody>
    </Screen>
  );
}

export const CalendarScreen = withCalendar(Calendar);
