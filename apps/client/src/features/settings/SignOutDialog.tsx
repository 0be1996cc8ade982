import { countOf } from '@iep/domain';
import { auth, useSyncStatus } from '@/data';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { failureToast, useToast } from '@/ui/Toast';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { pendingIds, refused } = useSyncStatus();
  const toast = useToast();
  const unsent = pendingIds.size + refused.length;
  const signOut = () =>
    auth.signOut().catch((error: unknown) => {
      onClose();
      toast(failureToast(error));
    });
  return (
    <Dialog title="Sign out?" onClose={onClose}>
      <Text>Your students’ records and your unsaved drafts will be removed from this device.</Text>
      {unsent > 0 && (
        <Notice
          tone="caution"
          message={`${countOf(unsent, 'entry has', 'entries have')} not reached the server, and will wait on this device until you sign in here again.`}
        />
      )}
      <Button kind="primary" label="Sign out" onPress={signOut} />
    </Dialog>
  );
}
