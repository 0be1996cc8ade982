import { countOf, type SecurityReply } from '@iep/domain';
import { useState } from 'react';
import { useActions } from '@/data';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { AuthenticatorSetup } from './AuthenticatorSetup';
import { FreshDialog } from './FreshDialog';
import { RecoveryCodes } from './RecoveryCodes';
import { BEFORE_SETUP, OTHER_DEVICES } from './wording';

interface AuthenticatorRowsProps extends Pick<SecurityReply, 'authenticator'> {
  onChange: () => void;
}

export function AuthenticatorRows({ authenticator, onChange }: AuthenticatorRowsProps) {
  const { newAuthenticatorKey, newRecoveryCodes, turnOffAuthenticator } = useActions();
  const [dialog, setDialog] = useState<'setup' | 'codes' | 'off' | null>(null);
  function close() {
    setDialog(null);
    onChange();
  }
  return (
    <>
      {authenticator ? (
        <RowGroup>
          <ListRow
            icon="security"
            title="Authenticator app"
            detail="On for every sign-in"
            trailing={<Button kind="plain" label="Turn off" onPress={() => setDialog('off')} />}
          />
          <ListRow
            opens
            icon={authenticator.recoveryCodesLeft > 2 ? 'password' : 'alert'}
            title="Get new recovery codes"
            detail={`${countOf(authenticator.recoveryCodesLeft, 'code')} left`}
            onPress={() => setDialog('codes')}
          />
          <ListRow opens icon="phone" title="Move to another phone" onPress={() => setDialog('setup')} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            opens
            icon="security"
            title="Set up an authenticator app"
            detail="Keeps records safe even if someone gets your email or password"
            onPress={() => setDialog('setup')}
          />
        </RowGroup>
      )}
      {dialog === 'setup' && (
        <FreshDialog
          title="Authenticator app"
          message={BEFORE_SETUP}
          confirmLabel="Continue"
          onConfirm={newAuthenticatorKey}
          onClose={close}
        >
          {(made) => <AuthenticatorSetup made={made} onDone={close} />}
        </FreshDialog>
      )}
      {dialog === 'codes' && (
        <FreshDialog
          title="New recovery codes"
          message={`The codes that you have now will stop working. ${OTHER_DEVICES}`}
          confirmLabel="Get new codes"
          onConfirm={newRecoveryCodes}
          onClose={close}
        >
          {({ recoveryCodes }) => <RecoveryCodes codes={recoveryCodes} onDone={close} />}
        </FreshDialog>
      )}
      {dialog === 'off' && (
        <FreshDialog
          danger
          title="Turn off the authenticator app?"
          message={`Your email or your password alone will open your students’ records. ${OTHER_DEVICES}`}
          confirmLabel="Turn it off"
          onConfirm={turnOffAuthenticator}
          onClose={close}
        />
      )}
    </>
  );
}
