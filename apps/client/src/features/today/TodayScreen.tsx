import { formatMonthDay, formatWeekday, type CalendarDate } from '@iep/domain';
import { useCaseload } from '@/data';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Screen, ScreenBody, useGutter } from '@/ui/Screen';
import { WholeScreenState } from '@/ui/status';
import { space, useLayout } from '@/ui/theme';
import { NeedsList } from './NeedsList';
import { Schedule } from './Schedule';

function TodayBody({ today }: { today: CalendarDate }) {
  const { status, records } = useCaseload();
  const { twoPanes } = useLayout();
  const gutter = useGutter();
  if (status !== 'ready') return <RecordsUnavailable status={status} />;
  if (records.length === 0) {
    return (
      <WholeScreenState
        icon="today"
        title="Nothing to plan yet"
        message="Once you have students, your sessions and what needs you show here."
      >
        <Button kind="primary" icon="add" label="Add student" href={paths.newStudent} />
      </WholeScreenState>
    );
  }
  const schedule = <Schedule today={today} />;
  if (!twoPanes) return <NeedsList today={today}>{schedule}</NeedsList>;
  return (
    <Row grow gap="none" align="stretch" style={[gutter, { paddingHorizontal: 0 }]}>
      <Column grow>
        <ScreenBody>{schedule}</ScreenBody>
      </Column>
      <Column grow>
        <NeedsList today={today} />
      </Column>
    </Row>
  );
}

export function TodayScreen() {
  const today = useToday();
  const { wide } = useLayout();
  const hasStudents = useCaseload().records.length > 0;
  const actions = hasStudents && (
    <>
      <Button
        label="Pick students"
        icon={wide ? 'caseload' : undefined}
        href={paths.pickStudents}
        style={!wide && { paddingHorizontal: space.md }}
      />
      <Button label="New group" icon="add" iconOnly={!wide} href={paths.newGroup} />
    </>
  );
  return (
    <Screen title="Today" subtitle={`${formatWeekday(today)}, ${formatMonthDay(today)}`} actions={actions}>
      <TodayBody today={today} />
    </Screen>
  );
}
