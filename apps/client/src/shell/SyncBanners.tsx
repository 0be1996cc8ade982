import { countOf } from '@iep/domain';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccount, useSyncStatus } from '@/data';
import { SignInForm } from '@/features/sign-in/SignInForm';
import { paths } from '@/parts/paths';
import { Dialog } from '@/ui/Dialog';
import { Banner } from './Banner';

function SignInAgain({ waiting }: { waiting: string }) {
  const [open, setOpen] = useState(false);
  const { email } = useAccount();
  return (
    <>
      <Banner icon="alert" tone="caution" onPress={() => setOpen(true)}>
        Sign in again to sync{waiting}
      </Banner>
      {open && (
        <Dialog title="Sign in again" onClose={() => setOpen(false)}>
          <SignInForm email={email} />
        </Dialog>
      )}
    </>
  );
}

export function SyncBanners() {
  const { state, pendingIds, refused } = useSyncStatus();
  const pathname = usePathname();
  const waiting = pendingIds.size > 0 ? ` · ${countOf(pendingIds.size, 'entry', 'entries')} waiting` : '';
  return (
    <View aria-live="polite">
      {state === 'offline' && (
        <Banner icon="offline" tone="neutral">
          Offline{waiting || ' · you can still record'}
        </Banner>
      )}
      {state === 'expired' && <SignInAgain waiting={waiting} />}
      {refused.length > 0 && pathname !== paths.attention && (
        <Banner icon="alert" tone="danger" href={paths.attention}>
          {countOf(refused.length, 'entry needs', 'entries need')} attention
        </Banner>
      )}
    </View>
  );
}
