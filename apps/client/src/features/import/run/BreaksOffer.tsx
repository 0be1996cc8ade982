import { CalendarInput, countOf, countSchoolDays, formatDateRange, type SchoolBreak } from '@iep/domain';
import * as v from 'valibot';
import { useActions, usePlanner } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { joinDetails } from '@/parts/student-labels';
import { Card, Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

/** Breaks belong to a person's calendar and not to a student, so they come in only if asked for. */
export function BreaksOffer({ found }: { found: SchoolBreak[] }) {
  const { saveCalendar } = useActions();
  const calendar = usePlanner()?.calendar;
  const toast = useToast();
  const offered: SchoolBreak[] = [];
  for (const each of found) {
    if (calendar && countSchoolDays(each, [...calendar.breaks, ...offered]) > 0) offered.push(each);
  }
  const breaks = countOf(offered.length, 'break');
  const add = useTask(async () => {
    if (!calendar) return;
    await saveCalendar(
      v.parse(CalendarInput, { version: calendar.version + 1, breaks: [...calendar.breaks, ...offered] }),
    );
    toast({ message: `Added ${breaks}` });
  });
  if (offered.length === 0) return null;
  return (
    <Card title="School breaks" gap="md">
      <Text variant="small" color="muted">
        The file has breaks that your calendar lacks. Adding them changes the scheduled minutes of all your
        students.
      </Text>
      <Column gap="xs">
        {offered.map((each, index) => (
          <Text key={index}>{joinDetails(each.name, formatDateRange(each))}</Text>
        ))}
      </Column>
      <SubmitButton state={add} kind="soft" label={`Add ${breaks} to my calendar`} />
    </Card>
  );
}
