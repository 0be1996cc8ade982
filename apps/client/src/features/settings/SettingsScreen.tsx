import { formatDate, localDateOf } from '@iep/domain';
import { useState } from 'react';
import { useAccount } from '@/data';
import { NameForm } from '@/parts/account/NameForm';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { PasswordDialog } from './PasswordDialog';
import { SignOutDialog } from './SignOutDialog';

export function SettingsScreen() {
  const { displayName, email, hasPassword, trialEndsAt } = useAccount();
  const [dialog, setDialog] = useState<'name' | 'password' | 'sign-out' | null>(null);
  const close = () => setDialog(null);
  const arrow = <Icon name="forward" color="muted" />;
  return (
    <Screen title="Settings" width="form">
      <ScreenBody width="form">
        <RowGroup>
          <ListRow
            icon="edit"
            title="Name"
            detail={displayName}
            trailing={arrow}
            onPress={() => setDialog('name')}
          />
          <ListRow icon="mail" title="Email" detail={email} />
          <ListRow
            icon="password"
            title={hasPassword ? 'Change password' : 'Set a password'}
            trailing={arrow}
            onPress={() => setDialog('password')}
          />
          <ListRow
            icon="clock"
            title="Free trial"
            detail={`Until ${formatDate(localDateOf(new Date(trialEndsAt)))}`}
          />
        </RowGroup>
        <RowGroup>
          <ListRow icon="signOut" title="Sign out" onPress={() => setDialog('sign-out')} />
        </RowGroup>
      </ScreenBody>
      {dialog === 'name' && (
        <Dialog title="Change name" onClose={close}>
          <NameForm saveLabel="Save name" onSaved={close} />
        </Dialog>
      )}
      {dialog === 'password' && <PasswordDialog onClose={close} />}
      {dialog === 'sign-out' && <SignOutDialog onClose={close} />}
    </Screen>
  );
}
