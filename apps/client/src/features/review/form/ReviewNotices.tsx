import { useEntitlement, useSyncStatus } from '@/data';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { useToast } from '@/ui/Toast';
import { storedReview } from '../work/choices';
import { hasDataChanged, isConfirmed } from '../work/review-state';
import type { ReviewWork } from '../work/useReview';

export function useDiscardEdits(review: ReviewWork) {
  const toast = useToast();
  return () => toast({ message: 'Edits discarded', undo: review.discardEdits() });
}

/** In the footer, where it is seen however far down the teacher is typing. */
export function RivalNotice({ review }: { review: ReviewWork }) {
  const discard = useDiscardEdits(review);
  return (
    <Notice
      tone="danger"
      message="This review was changed somewhere else while you were editing. Your edits are still here."
    >
      <Row wrap>
        <Button label="Use the other" onPress={discard} />
        <Button label="Keep mine" onPress={review.keepMine} />
      </Row>
    </Notice>
  );
}

export function ReviewNotices({ review: { record, choices, state } }: { review: ReviewWork }) {
  const isOffline = useSyncStatus().state === 'offline';
  const isLapsed = useEntitlement() === 'lapsed';
  return (
    <>
      {isLapsed && (
        <Notice message="Editing and confirming need a subscription. You can still get the files of confirmed reports.">
          <Button kind="plain" label="See plans" href={paths.subscription} />
        </Notice>
      )}
      {isOffline && !isLapsed && !isConfirmed(state) && (
        <Notice icon="offline" message="Your edits are kept on this device. Confirming needs a connection." />
      )}
      {hasDataChanged(record, storedReview(record, choices)) && (
        <Notice
          tone="caution"
          message="The data changed after you confirmed. Look this report over, and confirm it again."
        />
      )}
    </>
  );
}
