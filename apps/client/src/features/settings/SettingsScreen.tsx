import { countOf } from '@iep/domain';
import { useState } from 'react';
import { APP_VERSION, useAccount, useActions, useCaseload, useSyncStatus } from '@/data';
import { NameForm } from '@/parts/account/NameForm';
import { describeEntitlement } from '@/parts/entitlement-labels';
import { ExportButtons } from '@/parts/ExportButtons';
import { LockSettings } from '@/parts/lock/LockSettings';
import { paths } from '@/parts/paths';
import { ServerRow } from '@/parts/ServerRow';
import { formatTime, useIsCurrent, useSyncSummary } from '@/parts/sync-labels';

import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { ShortcutSwitch } from '@/ui/ShortcutSwitch';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';

import { ProveAddress } from '@/parts/account/ProveAddress';
import { SignOutDialog } from '@/parts/account/SignOutDialog';

function SyncRow() {
  const { label, icon } = useSyncSummary();
  const { lastSyncedAt } = useSyncStatus();
  const sync = useTask(useActions().refresh);
  return (
    <ListRow
      icon={icon}
      title={label}
      detail={lastSyncedAt && `Last synced ${formatTime(lastSyncedAt)}`}
      trailing={<Button kind="plain" label="Sync now" busy={sync.busy} onPress={sync.submit} />}
    />
  );
}

function ExportDialog({ onClose }: { onClose: () => void }) {
  const { status, records } = useCaseload();
  const isCurrent = useIsCurrent();
  return (
    <Dialog title="Export everything" onClose={onClose}>
      <Text>
        The goals and entries of {countOf(records.length, 'student')}, archived IEPs included. CSV opens in a
        spreadsheet, and JSON holds every detail. The file is not encrypted, so keep it somewhere safe.
      </Text>
      {!isCurrent && (
        <Notice
          tone="caution"
          message="This device is not up to date, so the file holds only what is here."
        />
      )}
      {status === 'ready' && <ExportButtons records={records} />}
    </Dialog>
  );
}

export function SettingsScreen() {
  const account = useAccount();
  const [dialog, setDialog] = useState<'name' | 'export' | 'sign-out' | null>(null);
  const close = () => setDialog(null);
  return (
    <Screen title="Settings" width="form">
      <ScreenBody width="form">
        <RowGroup>
          <ListRow icon="mail" title="Email" detail={account.email} />
          <ListRow
            opens
            icon="edit"
            title="Name"
            detail={account.displayName}
            onPress={() => setDialog('name')}
          />
          <ListRow
            icon="security"
            title="Sign-in and security"
            detail="Password, authenticator app and devices"
            href={paths.security}
          />
          <ListRow
            icon="subscription"
            title="Subscription"
            detail={describeEntitlement(account)}
            href={paths.subscription}
          />
        </RowGroup>
        <LockSettings signIn={<ProveAddress submitLabel="Continue" />} />
        <RowGroup>
          <SyncRow />
          <ListRow
            icon="phone"
            title="Connect a phone"
            detail="See the same records in the app and on the web"
            href={paths.connect}
          />
          <ListRow
            icon="calendar"
            title="School calendar"
            detail="Breaks and days off"
            href={paths.calendar}
          />
          <ListRow
            icon="report"
            title="Periods and statuses"
            detail="For progress reports"
            href={paths.reporting}
          />
          {account.family && <ListRow icon="family" title="My family’s reports" href={paths.family} />}
          <ListRow icon="invite" title="Join a team" href={paths.join} />
          <ListRow icon="handOver" title="Hand over students" href={paths.handover()} />
          <ListRow icon="upload" title="Import" href={paths.import} />
          <ListRow opens icon="save" title="Export everything" onPress={() => setDialog('export')} />
        </RowGroup>
        <ServerRow />
        <RowGroup>
          <ListRow icon="unclear" title="Help and feedback" href={paths.help} />
          <ListRow icon="signOut" title="Sign out" onPress={() => setDialog('sign-out')} />
          <ListRow danger icon="delete" title="Delete account" href={paths.deleteAccount} />
        </RowGroup>
        <ShortcutSwitch />
        <Text variant="small" color="muted" style={{ textAlign: 'center' }}>
          IEP Tracker {APP_VERSION}
        </Text>
      </ScreenBody>
      {dialog === 'name' && (
        <Dialog title="Change name" onClose={close}>
          <NameForm saveLabel="Save name" onSaved={close} />
        </Dialog>
      )}
      {dialog === 'export' && <ExportDialog onClose={close} />}
      {dialog === 'sign-out' && <SignOutDialog onClose={close} />}
    </Screen>
  );
}
