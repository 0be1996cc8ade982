import { Stack, usePathname, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { paths } from '@/parts/paths';
import { useLayout } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';
import { destinationOf } from './destinations';
import { Sidebar } from './Sidebar';
import { SubscriptionBanner } from './SubscriptionBanner';
import { SyncBanners } from './SyncBanners';
import { LessonBanner } from './LessonBanner';

/** Everything that a signed-in person sees. */
export function Workspace({ justSignedIn }: { justSignedIn: boolean }) {
  const router = useRouter();
  const pathname = usePathname();
  // The address outlives a sign-out, and would greet the next person with the last one's way out.
  const [startsAfresh] = useState(justSignedIn && destinationOf(pathname) === paths.settings);
  useEffect(() => {
    if (startsAfresh) router.dismissTo(paths.caseload);
  }, [startsAfresh, router]);
  const { wide } = useLayout();
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {wide && <Sidebar />}
      <View role="main" style={{ flex: 1 }}>
        <ToastProvider>
          <SyncBanners />
          <LessonBanner />
          <SubscriptionBanner />
          <Stack screenOptions={{ headerShown: false }} />
        </ToastProvider>
      </View>
    </View>
  );
}
