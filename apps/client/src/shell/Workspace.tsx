import { Stack } from 'expo-router';
import { View } from 'react-native';
import { useLayout } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';
import { Sidebar } from './Sidebar';
import { SubscriptionBanner } from './SubscriptionBanner';
import { SyncBanners } from './SyncBanners';
import { TimerBanners } from './TimerBanners';

/** Everything that a signed-in person sees. */
export function Workspace() {
  const { wide } = useLayout();
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {wide && <Sidebar />}
      <View role="main" style={{ flex: 1 }}>
        <ToastProvider>
          <SyncBanners />
          <TimerBanners />
          <SubscriptionBanner />
          <Stack screenOptions={{ headerShown: false }} />
        </ToastProvider>
      </View>
    </View>
  );
}
