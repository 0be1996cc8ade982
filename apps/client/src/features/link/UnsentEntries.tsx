import { countOf, formatDate, formatOutcome } from '@iep/domain';
import { useState } from 'react';
import type { OpenLink } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { joinDetails } from '@/parts/student-labels';
import { copyText } from '@/platform/share-text';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { space } from '@/ui/theme';
import { useAttempt } from '@/ui/Toast';

/** What this device still holds. An entry that was refused stays until its recorder lets it go. */
export function UnsentEntries({ link }: { link: OpenLink }) {
  const attempt = useAttempt();
  const [discarding, setDiscarding] = useState<string | null>(null);
  const { pendingCount, isOnline, refused, status } = link;
  return (
    <>
      {pendingCount > 0 && (!isOnline || status !== 'ready') && (
        <Notice
          icon="pending"
          tone="caution"
          message={`${countOf(pendingCount, 'entry is', 'entries are')} waiting on this device. Open this link again with a connection to send ${pendingCount === 1 ? 'it' : 'them'}.`}
        />
      )}
      {refused.map(({ entryId, goalTitle, unit, entry, reason }) => {
        const line = joinDetails(
          goalTitle,
          formatDate(entry.sessionDate),
          formatOutcome(entry, unit),
          entry.note,
        );
        return (
          <Notice
            key={entryId}
            tone="caution"
            message={`Not sent: ${line}${status === 'ended' ? '' : `. ${reason}`}`}
          >
            <Row wrap style={{ paddingVertical: space.sm }}>
              {status !== 'ended' && (
                <Button label="Try again" onPress={() => attempt(link.retry(entryId))} />
              )}
              <Button label="Copy" onPress={() => attempt(copyText(line), 'Copied')} />
              <Button label="Discard" onPress={() => setDiscarding(entryId)} />
            </Row>
          </Notice>
        );
      })}
      {discarding && (
        <ConfirmDialog
          danger
          title="Discard this entry?"
          message="It is only on this device, and can’t be brought back."
          confirmLabel="Discard for good"
          onConfirm={() => link.discard(discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </>
  );
}
