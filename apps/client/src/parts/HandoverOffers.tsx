import { countOf, currentMembers, ROLE_LABELS, studentName, type StudentRecord } from '@iep/domain';
import { useState } from 'react';
import { useAccount, useActions, usePlanner } from '@/data';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/form/Checkbox';
import { Card, Row } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

const ownerName = (record: StudentRecord) =>
  currentMembers(record).find(({ role }) => role === 'owner')?.displayName ?? ROLE_LABELS.owner;

function Offer({ from, records }: { from: string; records: StudentRecord[] }) {
  const { acceptHandover, endHandover, saveCalendar } = useActions();
  const toast = useToast();
  const studentIds = records.map(({ student }) => student.id);
  const calendar = usePlanner()?.calendar;
  // Scheduled minutes follow the owner's calendar, so a break that is missing here would read as not delivered.
  const missingBreaks = (records[0]?.breaks ?? []).filter((theirs) =>
    calendar?.breaks.every(({ from, to }) => from > theirs.from || to < theirs.to),
  );
  const [takesBreaks, setTakesBreaks] = useState<boolean>();
  const addsBreaks = missingBreaks.length > 0 && (takesBreaks ?? calendar?.breaks.length === 0);
  const accept = useTask(async () => {
    if (calendar && addsBreaks)
      await saveCalendar({ version: calendar.version + 1, breaks: [...calendar.breaks, ...missingBreaks] });
    await acceptHandover(studentIds);
    toast({ message: 'You are now the case manager' });
  });
  const decline = useTask(() => Promise.all(studentIds.map(endHandover)));
  const failure = accept.failure ?? decline.failure;
  return (
    <Card gap="md">
      <Text>
        {from} asks you to take over as case manager for{' '}
        <Text variant="strong">{records.map(({ student }) => studentName(student)).join(', ')}</Text>
      </Text>
      <Text variant="small" color="muted">
        Any recording links end when you take over. Make new ones on each student’s Team tab.
      </Text>
      {missingBreaks.length > 0 && (
        <Checkbox
          label={`Add ${countOf(missingBreaks.length, 'break')} from their school calendar to mine`}
          detail="Scheduled minutes, past ones too, will be counted on your calendar."
          checked={addsBreaks}
          onChange={setTakesBreaks}
        />
      )}
      {failure && <Notice tone="danger" message={failure.message} />}
      <Row>
        <Button kind="soft" label="Take over" busy={accept.busy} onPress={accept.submit} />
        <Button label="Decline" busy={decline.busy} onPress={decline.submit} />
      </Row>
    </Card>
  );
}

/** The hand-overs among these students that wait for this user's answer, one card a case manager. */
export function HandoverOffers({ records }: { records: StudentRecord[] }) {
  const me = useAccount().id;
  const offered = records.filter(({ handoverTo }) => handoverTo === me);
  return [...new Set(offered.map(ownerName))].map((from) => (
    <Offer key={from} from={from} records={offered.filter((record) => ownerName(record) === from)} />
  ));
}
