import { Stack, usePathname, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ScreenVeil } from '@/features/lock/LockGate';
import { useFamilySpace } from '@/parts/family-space';
import { paths } from '@/parts/paths';
import { useLayout } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';
import { destinationOf } from './destinations';
import { FamilyBanner } from './FamilyBanner';
import { FamilyGuard } from './FamilyGuard';
import { FiguresAhead } from './FiguresAhead';
import { RouteTitle } from './RouteTitle';
import { Sidebar } from './Sidebar';
import { SubscriptionBanner } from './SubscriptionBanner';
import { SyncBanners } from './SyncBanners';
import { LessonBanner } from './LessonBanner';

interface WorkspaceProps {
  justSignedIn: boolean;
  /** The address of the family invite that is open, or was at the last sign-out. */
  openInvite: string | null;
  onInviteChange: (address: string | null) => void;
}

/** Everything that a signed-in person sees. */
export function Workspace({ justSignedIn, openInvite, onInviteChange }: WorkspaceProps) {
  const router = useRouter();
  const pathname = usePathname();
  // The address outlives a sign-out, and would greet the next person with the last one's way out.
  const [startsAfresh] = useState(
    justSignedIn && (destinationOf(pathname) === paths.settings || pathname === paths.familyAccount),
  );
  useEffect(() => {
    if (startsAfresh) router.dismissTo(paths.caseload);
  }, [startsAfresh, router]);
  const [resumedInvite] = useState(openInvite);
  useEffect(() => {
    if (resumedInvite) router.replace(resumedInvite);
  }, [resumedInvite, router]);
  const isAtInvite = pathname.startsWith(paths.familyJoin);
  useEffect(() => onInviteChange(isAtInvite ? pathname : null), [isAtInvite, pathname, onInviteChange]);
  const { wide } = useLayout();
  const isStaff = !useFamilySpace().isFamilyOnly && !isAtInvite;
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      <RouteTitle />
      {wide && isStaff && <Sidebar />}
      <View role="main" style={{ flex: 1 }}>
        <ToastProvider>
          {isStaff && (
            <View {...{ lang: 'en' }}>
              <FiguresAhead />
              <SyncBanners />
              <LessonBanner />
              <FamilyBanner />
              <SubscriptionBanner />
            </View>
          )}
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => (
              <ScreenVeil routeName={route.name}>
                <FamilyGuard route={route}>{children}</FamilyGuard>
              </ScreenVeil>
            )}
          />
        </ToastProvider>
      </View>
    </View>
  );
}
