import { useState } from 'react';
import { serverChoice, useServerChoice } from '@/data/servers/choice';
import { Doorway } from '@/parts/Doorway';
import { useBackButton } from '@/platform/back-button';
import { hostOf, readServerLink, type ServerLink } from '@/platform/server-address';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/status';
import { AddressForm } from './AddressForm';
import { ConfirmServer } from './ConfirmServer';

function linkIn(text: string): ServerLink | null {
  try {
    return readServerLink(text);
  } catch {
    return null;
  }
}

/** Where a phone is pointed at a server. `opened` is the link or QR code that brought the user here. */
export function ConnectScreen({ opened }: { opened?: string }) {
  const { current, earlier = [] } = useServerChoice().known ?? {};
  const [given, setGiven] = useState(opened);
  const link = given === undefined ? undefined : linkIn(given);

  function stepBack() {
    setGiven(undefined);
    if (opened !== undefined || !link) serverChoice.cancel();
  }
  useBackButton(!link, current ? stepBack : undefined);

  if (link) return <ConfirmServer link={link} onCancel={stepBack} />;
  return (
    <Doorway
      title="Connect to your school"
      message="Your school keeps its records on its own server. Type its address, or scan its QR code with this phone’s camera."
    >
      {link === null && (
        <Notice tone="danger" message="That link doesn’t hold the https address of a server." />
      )}
      <AddressForm onFound={setGiven} />
      {earlier.length > 0 && (
        <RowGroup>
          {earlier.map(({ server, hasUnsent }) => (
            <ListRow
              opens
              key={server}
              icon={hasUnsent ? 'pending' : 'history'}
              title={hostOf(server)}
              detail={hasUnsent ? 'Unsent entries are waiting for it' : 'Used before'}
              onPress={() => setGiven(server)}
            />
          ))}
        </RowGroup>
      )}
      {current && (
        <Button kind="plain" label={`Stay with ${hostOf(current)}`} onPress={serverChoice.cancel} />
      )}
    </Doorway>
  );
}
