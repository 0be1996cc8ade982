import { DefaultTheme, Slot, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DataProvider, useSession } from '@/data';
import { FamilySignInScreen, FamilyWelcomeScreen } from '@/features/family/doorways';
import { AuthenticatorGate } from '@/features/security/AuthenticatorGate';
import { SignInScreen } from '@/features/sign-in/SignInScreen';
import { WelcomeScreen } from '@/features/sign-in/WelcomeScreen';
import { UpdatePrompt } from '@/features/update/UpdatePrompt';
import { paths } from '@/parts/paths';
import { Look } from '@/ui/Look';
import { ToastProvider } from '@/ui/Toast';
import { WholeScreenState, Loading } from '@/ui/status';
import { useColors } from '@/ui/theme';
import { Lock } from './Lock';
import { ServerGate } from './ServerGate';
import { RouteTitle } from './RouteTitle';
import { Workspace } from './Workspace';

const WithoutAccount = () => (
  <View role="main" style={{ flex: 1 }}>
    <RouteTitle />
    <ToastProvider>
      <Slot />
    </ToastProvider>
  </View>
);

function SignIn({ isForFamily }: { isForFamily: boolean }) {
  const [worksInSchool, setWorksInSchool] = useState(false);
  return isForFamily && !worksInSchool ? (
    <FamilySignInScreen onWorksInSchool={() => setWorksInSchool(true)} />
  ) : (
    <SignInScreen />
  );
}

/** Sign-in takes the place of the screens and leaves the address alone, so that a link survives it. */
function Gate() {
  const session = useSession();
  const pathname = usePathname();
  // Outlasts a sign-out, so that a parent is not left at the school's sign-in.
  const [isParent, setIsParent] = useState(false);
  if (session.status === 'signed-in' && isParent !== (session.account.family === 'only'))
    setIsParent(!isParent);
  // So does a family invite, for a parent who first signed in with the wrong address.
  const [openInvite, setOpenInvite] = useState<string | null>(null);
  const isForFamily = isParent || openInvite !== null || pathname.startsWith(paths.family);
  const [sawSignIn, setSawSignIn] = useState(false);
  if (session.status === 'signed-out' && !sawSignIn) setSawSignIn(true);
  if (pathname === paths.link) return <WithoutAccount />;
  if (session.status === 'starting') return <Loading label="Opening IEP Tracker" />;
  if (session.status === 'failed')
    return (
      <View role="main" style={{ flex: 1 }}>
        <WholeScreenState icon="alert" title="IEP Tracker can’t start" message={session.message} />
      </View>
    );
  if (session.status === 'signed-out') return <SignIn isForFamily={isForFamily} />;
  const welcome = isForFamily ? <FamilyWelcomeScreen /> : <WelcomeScreen />;
  return (
    <AuthenticatorGate key={session.account.id}>
      {session.account.displayName === null ? (
        welcome
      ) : (
        <Lock>
          <Workspace justSignedIn={sawSignIn} openInvite={openInvite} onInviteChange={setOpenInvite} />
        </Lock>
      )}
    </AuthenticatorGate>
  );
}

function Frame() {
  const { ground } = useColors();
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }}>
      <StatusBar style="auto" />
      {/* Around everything, since it measures itself against its parent and banners come and go. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: ground }}>
        <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
          <ServerGate>
            <DataProvider>
              <UpdatePrompt>
                <Gate />
              </UpdatePrompt>
            </DataProvider>
          </ServerGate>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

export const RootLayout = () => (
  <Look>
    <Frame />
  </Look>
);
