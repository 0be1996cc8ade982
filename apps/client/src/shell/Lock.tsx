import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/data';
import { ProveAddress } from '@/features/family/code-steps';
import { useKeptLanguage, useWords } from '@/features/family/language';
import { LanguageSwitch } from '@/features/family/LanguageSwitch';
import { LockGate } from '@/features/lock/LockGate';
import { SignInForm } from '@/features/sign-in/SignInForm';
import { useFamilySpace } from '@/parts/family-space';
import { LOCK_WORDS } from '@/parts/lock/words';
import { paths } from '@/parts/paths';
import { IdleWarning } from './IdleWarning';

export const SignInAsSameUser = () => <SignInForm email={useAccount().email} isEmailFixed />;

/** The lock, with the sign-in and the language of whichever side of the app it covers. */
export function Lock({ children }: { children: ReactNode }) {
  useKeptLanguage();
  const words = useWords();
  const pathname = usePathname();
  const isForFamily = useFamilySpace().isFamilyOnly || pathname.startsWith(paths.family);
  const language = isForFamily ? words.language : 'en';
  return (
    <LockGate
      language={language}
      signIn={isForFamily ? <ProveAddress submitLabel={words.signIn} /> : <SignInAsSameUser />}
      languageSwitch={isForFamily && <LanguageSwitch />}
      warning={<IdleWarning message={LOCK_WORDS[language].soon} />}
    >
      {children}
    </LockGate>
  );
}
