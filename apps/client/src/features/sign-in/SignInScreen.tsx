import { TRIAL_DAYS } from '@iep/domain';
import { usePathname } from 'expo-router';
import { DeletionNotice } from '@/parts/account/DeletionNotice';
import { OpenInApp } from '@/parts/OpenInApp';
import { paths } from '@/parts/paths';
import { Doorway } from '@/parts/Doorway';
import { ServerRow } from '@/parts/ServerRow';
import { SignInForm } from './SignInForm';
import { WithProviders } from './WithProviders';

export function SignInScreen() {
  const pathname = usePathname();
  const isInvited = pathname.startsWith(`${paths.join}/`);
  return (
    <Doorway
      title="Sign in"
      message={
        isInvited
          ? 'You’re invited to an IEP team. Sign in with the address that the invite was sent to.'
          : 'Record IEP progress during the lesson, and turn it into reports for parents.'
      }
      footnote={`New here? Signing in with a code creates your account and starts a free ${TRIAL_DAYS}-day trial.`}
    >
      <DeletionNotice message="Your account has been deleted." />
      {pathname === paths.connect && <OpenInApp kind="soft" />}
      <WithProviders>
        <SignInForm />
      </WithProviders>
      {isInvited && <OpenInApp />}
      <ServerRow />
    </Doorway>
  );
}
