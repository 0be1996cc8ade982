import { canRecord, formatDate, formatOutcome, studentName } from '@iep/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActions, useCaseload, type RefusedEntry } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { paths } from '@/parts/paths';
import { gradeOf, joinDetails } from '@/parts/student-labels';
import { findStudents } from '@/parts/student-search';
import { copyText } from '@/platform/share-text';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/Toast';

export function RefusedCard({ refused }: { refused: RefusedEntry }) {
  const { entry, studentId, goalTitle, unit, reason, code, action } = refused;
  const router = useRouter();
  const attempt = useAttempt();
  const { retryRefused, discardRefused } = useActions();
  const [dialog, setDialog] = useState<'move' | 'discard' | null>(null);
  const close = () => setDialog(null);

  const { records } = useCaseload();
  const recordable = action === 'save' ? findStudents(records.filter(canRecord), '') : [];
  const others = recordable.map(({ student }) => student).filter(({ id }) => id !== studentId);
  const heading = joinDetails(refused.studentName, goalTitle);
  const figures = joinDetails(
    formatDate(entry.sessionDate),
    formatOutcome(entry, unit),
    entry.sdiMinutes > 0 && `${entry.sdiMinutes} min`,
  );
  const openFor = (id: string) => {
    close();
    router.push(paths.entry(id, entry.id));
  };

  return (
    <Card gap="md">
      <Column gap="none">
        <Text variant="heading" level={2}>
          {heading}
        </Text>
        <Text>{figures}</Text>
        {entry.note !== null && <Text color="muted">{entry.note}</Text>}
      </Column>
      <Notice tone="caution" message={`${action === 'delete' ? 'Not deleted' : 'Not saved'}: ${reason}`} />
      {code === 'not_found' && action === 'save' && (
        <Text variant="small" color="muted">
          Copy it for the case manager, or try again if they invite you back.
        </Text>
      )}
      <Row wrap>
        {others.length < recordable.length && (
          <Button kind="soft" label="Fix" onPress={() => openFor(studentId)} />
        )}
        {/* Sending the same edit again would meet the same conflict. */}
        {code !== 'conflict' && <Button label="Try again" onPress={() => attempt(retryRefused(entry.id))} />}
        {others.length > 0 && <Button label="Move" onPress={() => setDialog('move')} />}
        <Button
          label="Copy"
          onPress={() => attempt(copyText(joinDetails(heading, figures, entry.note)), 'Copied')}
        />
        <Button label="Discard" onPress={() => setDialog('discard')} />
      </Row>
      {dialog === 'move' && (
        <Dialog flush title="Move to which student?" onClose={close}>
          {others.map((student) => (
            <ListRow
              key={student.id}
              title={studentName(student)}
              detail={joinDetails(gradeOf(student), student.school, student.externalId)}
              onPress={() => openFor(student.id)}
            />
          ))}
        </Dialog>
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          danger
          title="Discard this change?"
          message="It is only on this device, and can’t be brought back."
          confirmLabel="Discard for good"
          onConfirm={() => discardRefused(entry.id)}
          onClose={close}
        />
      )}
    </Card>
  );
}
