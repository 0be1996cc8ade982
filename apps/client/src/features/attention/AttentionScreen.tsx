import { formatDate } from '@iep/domain';
import { useState } from 'react';
import { useActions, useCaseload, useSyncStatus, type RefusedEntry } from '@/data';
import { outcomeOf } from '@/parts/entry-labels';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Card, Column, Row } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { EmptyState, Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { failureToast, useToast } from '@/ui/Toast';

function RefusedCard({ refused }: { refused: RefusedEntry }) {
  const { entry, studentId, studentName, goalTitle, unit, reason, action } = refused;
  const { retryRefused, discardRefused } = useActions();
  const toast = useToast();
  const [confirming, setConfirming] = useState(false);
  const canFix = useCaseload().records.some(({ student }) => student.id === studentId) && action === 'save';
  const attempt = (work: Promise<void>) => work.catch((error: unknown) => toast(failureToast(error)));
  return (
    <Card gap="md">
      <Column gap="none">
        <Text variant="heading" level={2}>
          {joinDetails(studentName, goalTitle)}
        </Text>
        <Text>
          {joinDetails(formatDate(entry.sessionDate), outcomeOf(entry, unit), `${entry.sdiMinutes} min`)}
        </Text>
        {entry.note !== null && <Text color="muted">{entry.note}</Text>}
      </Column>
      <Notice tone="caution" message={`${action === 'delete' ? 'Not deleted' : 'Not saved'}. ${reason}`} />
      <Row wrap>
        {canFix && <Button kind="soft" label="Fix" href={paths.entry(studentId, entry.id)} />}
        <Button label="Try again" onPress={() => attempt(retryRefused(entry.id))} />
        <Button label="Discard" onPress={() => setConfirming(true)} />
      </Row>
      {confirming && (
        <Dialog title="Discard this change?" onClose={() => setConfirming(false)}>
          <Text>It is only on this device, and can’t be brought back.</Text>
          <Button kind="danger" label="Discard for good" onPress={() => attempt(discardRefused(entry.id))} />
        </Dialog>
      )}
    </Card>
  );
}

export function AttentionScreen() {
  const { refused } = useSyncStatus();
  return (
    <Screen title="Needs attention" parent={paths.caseload} width="form">
      <ScreenBody width="form">
        {refused.length === 0 ? (
          <EmptyState
            icon="synced"
            title="Nothing needs attention"
            message="An entry that the server can’t accept would wait here, with the reason."
          />
        ) : (
          <Text color="muted">
            The server could not accept these. They count in no total, and stay here until you decide.
          </Text>
        )}
        {refused.map((each) => (
          <RefusedCard key={each.entry.id} refused={each} />
        ))}
      </ScreenBody>
    </Screen>
  );
}
