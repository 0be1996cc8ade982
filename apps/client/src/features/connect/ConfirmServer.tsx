import { useRouter } from 'expo-router';
import { useSession } from '@/data';
import { serverChoice, useServerChoice } from '@/data/servers/choice';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { UnsentNotice } from '@/parts/account/SignOutDialog';
import { Doorway } from '@/parts/Doorway';
import { hostOf, type ServerLink } from '@/platform/server-address';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useBackButton } from '@/platform/back-button';

export function ConfirmServer({ link, onCancel }: { link: ServerLink; onCancel: () => void }) {
  const router = useRouter();
  const current = useServerChoice().known?.current;
  const isSignedIn = useSession().status === 'signed-in';
  const leaving = isSignedIn && current !== undefined && current !== link.server && hostOf(current);
  const task = useTask(async () => {
    if (link.server !== current) return serverChoice.switchTo(link);
    serverChoice.cancel();
    if (link.path !== '/') router.navigate(link.path);
  });
  useBackButton(true, () => task.busy || onCancel());
  return (
    <Doorway
      title="Connect to this server?"
      message="It will get your sign-in and everything that you record. Connect only if this is your school’s address."
    >
      <Text variant="subtitle">{hostOf(link.server)}</Text>
      {leaving && (
        <>
          <Notice
            tone="caution"
            message={`This signs you out of ${leaving}. Its records and your unsaved drafts will be removed from this device.`}
          />
          <UnsentNotice fate={`will wait on this device until you sign in to ${leaving} again`} />
        </>
      )}
      <SubmitButton state={task} label={leaving ? 'Sign out and connect' : 'Connect'} />
      <Button kind="plain" label="Cancel" disabled={task.busy} onPress={onCancel} />
    </Doorway>
  );
}
