import { formatDateOfInstant, type SignedInDevice } from '@iep/domain';
import { useState } from 'react';
import { useActions } from '@/data';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/status';
import { FreshDialog } from './FreshDialog';

const describe = ({ firstUsedAt, lastUsedAt, isCurrent, hasAccess }: SignedInDevice) =>
  [
    `Signed in ${formatDateOfInstant(firstUsedAt)}`,
    !isCurrent && `Last used ${formatDateOfInstant(lastUsedAt)}`,
    !hasAccess && 'Has to sign in again',
  ]
    .filter(Boolean)
    .join('\n');

export function DeviceRows({ devices, onChange }: { devices: SignedInDevice[]; onChange: () => void }) {
  const { signOutDevice, signOutOtherDevices } = useActions();
  const [leaving, setLeaving] = useState<SignedInDevice | 'all' | null>(null);
  function close() {
    setLeaving(null);
    onChange();
  }
  return (
    <>
      <RowGroup>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            icon={device.kind}
            title={device.name}
            detail={describe(device)}
            trailing={
              device.isCurrent ? (
                <Badge tone="accent" icon="check" label="This device" />
              ) : (
                <Button
                  kind="plain"
                  label="Sign out"
                  aria-label={`Sign out ${device.name}`}
                  onPress={() => setLeaving(device)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {devices.length > 2 && (
        <Button icon="signOut" label="Sign out all other devices" onPress={() => setLeaving('all')} />
      )}
      {leaving && (
        <FreshDialog
          title={leaving === 'all' ? 'Sign out all other devices?' : 'Sign out this other device?'}
          message={`${leaving === 'all' ? 'Each' : leaving.name} loses access now, and removes your students’ records and unsaved drafts when it is next online. Entries that it has not sent wait there until you sign in on it again.`}
          confirmLabel={leaving === 'all' ? 'Sign them out' : 'Sign it out'}
          onConfirm={() => (leaving === 'all' ? signOutOtherDevices() : signOutDevice(leaving.id))}
          onClose={close}
        />
      )}
    </>
  );
}
