import { useSession } from '@/data';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/status';
import { useAnnouncement } from '@/ui/useAnnouncement';

/** For the sign-in screens, which are all that is left once an account is deleted. */
export function DeletionNotice({ message }: { message: string }) {
  const session = useSession();
  const isShown = session.status === 'signed-out' && session.wasAccountDeleted === true;
  useAnnouncement(isShown && message);
  return (
    isShown && (
      <Column role="alert">
        <Notice tone="accent" icon="check" message={message} />
      </Column>
    )
  );
}
