import { countOf } from '@iep/domain';
import { auth, useSyncStatus } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { Notice } from '@/ui/status';

export function useUnsentCount(): number {
  const { pendingIds, refused, unreadableCount } = useSyncStatus();
  return pendingIds.size + refused.length + unreadableCount;
}

/** `fate` says what becomes of the entries that only this device holds. */
export function UnsentNotice({ fate }: { fate: string }) {
  const unsent = useUnsentCount();
  return (
    unsent > 0 && (
      <Notice
        tone="caution"
        message={`${countOf(unsent, 'entry has', 'entries have')} not reached the server, and ${fate}.`}
      />
    )
  );
}

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  return (
    <ConfirmDialog
      title="Sign out?"
      message="Your students’ records and your unsaved drafts will be removed from this device."
      confirmLabel="Sign out"
      onConfirm={auth.signOut}
      onClose={onClose}
    >
      <UnsentNotice fate="will wait on this device until you sign in here again" />
    </ConfirmDialog>
  );
}
