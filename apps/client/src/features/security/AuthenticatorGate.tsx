import { useState, type ReactNode } from 'react';
import { useAccount, useActions } from '@/data';
import { SignOutDialog, UnsentNotice } from '@/parts/account/SignOutDialog';
import { Doorway } from '@/parts/Doorway';
import { Button } from '@/ui/Button';
import { FreshSteps } from './FreshDialog';
import { BEFORE_SETUP } from './wording';

/** Takes the place of the screens while the server requires an authenticator that the account lacks. */
export function AuthenticatorGate({ children }: { children: ReactNode }) {
  const { email, needsAuthenticator } = useAccount();
  const { newAuthenticatorKey, refresh } = useActions();
  // The account is let in before its recovery codes have been saved.
  const [isSettingUp, setSettingUp] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  if (!needsAuthenticator && !isSettingUp) return children;

  async function start() {
    // Its QR code would weigh on everyone's first load.
    const { AuthenticatorSetup } = await import('./AuthenticatorSetup');
    const made = await newAuthenticatorKey();
    setSettingUp(true);
    return { made, AuthenticatorSetup };
  }
  const finish = () => void refresh().then(() => setSettingUp(false));
  return (
    <Doorway
      title="Set up an authenticator app"
      message="Your school requires staff to sign in with a second step, to keep students’ records safe."
      footnote={`Signed in as ${email}`}
    >
      <UnsentNotice fate="will be sent when you finish" />
      <FreshSteps message={BEFORE_SETUP} confirmLabel="Continue" onConfirm={start} onClose={finish}>
        {({ made, AuthenticatorSetup }) => <AuthenticatorSetup made={made} onDone={finish} />}
      </FreshSteps>
      <Button kind="plain" label="Sign out" onPress={() => setLeaving(true)} />
      {isLeaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </Doorway>
  );
}
