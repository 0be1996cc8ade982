import { countOf } from '@iep/domain';
import { useState } from 'react';
import { useSyncStatus } from '@/data';
import { reportReplacedBy, useIssuing } from '@/parts/issuing';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { messageOf } from '@/ui/Toast';
import { issuableOf } from '../work/review-state';
import { BatchProgress } from './BatchProgress';
import type { ConfirmedReport } from './caseload-files';
import { Contradictions } from './Contradictions';
import { useBatch } from '@/forms/useBatch';

interface IssueAllDialogProps {
  /** Confirmed and not yet issued, as things stand now. */
  waiting: ConfirmedReport[];
  onClose: () => void;
}

export function IssueAllDialog({ waiting, onClose }: IssueAllDialogProps) {
  const issue = useIssuing();
  const isOffline = useSyncStatus().state === 'offline';
  const [total, setTotal] = useState(waiting.length);
  const { batch, start, cancel } = useBatch(async ({ signal, onProgress }) => {
    setTotal(waiting.length);
    let issued = 0;
    const failures: string[] = [];
    for (const { name, record, review } of waiting) {
      if (signal.aborted) break;
      await issue(record.student.id, issuableOf(review)).then(
        () => issued++,
        (error: unknown) => failures.push(`${name}: ${messageOf(error)}`),
      );
      onProgress(issued + failures.length);
    }
    return { issued, failures };
  });
  const reports = countOf(waiting.length, 'report');
  const replacing = waiting.filter(({ record, review }) =>
    reportReplacedBy(record, issuableOf(review)),
  ).length;
  const isRunning = batch !== null && 'done' in batch;

  return (
    <Dialog title={batch ? 'Issue reports' : `Issue ${reports}?`} onClose={isRunning ? cancel : onClose}>
      {!batch && (
        <>
          <Text>
            Each is kept exactly as you confirmed it. The student’s team, and any family you have invited,
            will see it. You can withdraw a report later.
          </Text>
          <Contradictions reports={waiting} />
          {replacing > 0 && (
            <Notice
              message={`${countOf(replacing, 'report replaces', 'reports replace')} an earlier one for the same dates.`}
            />
          )}
          {isOffline && <Notice icon="offline" message="Issuing needs a connection." />}
          <Button kind="primary" guarded label={`Issue ${reports}`} onPress={start} />
        </>
      )}
      {isRunning && <BatchProgress doing="Issuing" {...batch} total={total} onCancel={cancel} />}
      {batch && 'result' in batch && (
        <>
          <Text role="status">{`Issued ${batch.result.issued} of ${countOf(total, 'report')}.`}</Text>
          {batch.result.failures.map((failure) => (
            <Notice key={failure} tone="danger" message={failure} />
          ))}
          {waiting.length > 0 && <Button guarded label={`Issue the remaining ${reports}`} onPress={start} />}
          <Button kind="primary" label="Done" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}
