import { countOf } from '@iep/domain';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSyncStatus } from '@/data';
import { paths } from '@/parts/paths';
import { useSyncSummary } from '@/parts/sync-labels';
import { Dialog } from '@/ui/Dialog';
import { Banner } from './Banner';
import { SignInAsSameUser } from './Lock';

function SignInAgain({ label }: { label: string }) {
  const [open, setOpen] = useState(false);

  return (
    <>
      <Banner icon="alert" tone="caution" onPress={() => setOpen(true)}>
        {label}
      </Banner>
      {open && (
        <Dialog title="Sign in again" onClose={() => setOpen(false)}>
          <SignInAsSameUser />
        </Dialog>
      )}
    </>
  );
}

export function SyncBanners() {
  const { state, trouble, pendingIds, refused, unreadableCount } = useSyncStatus();
  const { label } = useSyncSummary();
  const pathname = usePathname();
  const stuck = refused.length + unreadableCount;
  return (
    <View aria-live="polite">
      {trouble && state !== 'expired' && (
        <Banner icon="alert" tone="caution">
          {pendingIds.size > 0
            ? `${trouble} ${countOf(pendingIds.size, 'entry is', 'entries are')} safe on this device.`
            : trouble}
        </Banner>
      )}
      {state === 'offline' && !trouble && (
        <Banner icon="offline" tone="neutral">
          {label}
        </Banner>
      )}
      {state === 'expired' && <SignInAgain label={label} />}
      {stuck > 0 && pathname !== paths.attention && (
        <Banner icon="alert" tone="danger" href={paths.attention}>
          {countOf(stuck, 'entry needs', 'entries need')} attention
        </Banner>
      )}
    </View>
  );
}
