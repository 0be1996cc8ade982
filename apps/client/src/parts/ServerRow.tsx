import { serverChoice, useServerChoice } from '@/data/servers/choice';
import { hostOf } from '@/platform/server-address';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';

/** Names the server that a phone talks to, and any other for which it still holds entries. */
export function ServerRow() {
  const { current = '', earlier = [] } = useServerChoice().known ?? {};
  return (
    <RowGroup>
      <ListRow
        icon="school"
        title="Server"
        detail={hostOf(current)}
        trailing={
          <Button kind="plain" label="Change" aria-label="Change server" onPress={() => serverChoice.ask()} />
        }
      />
      {earlier
        .filter(({ hasUnsent }) => hasUnsent)
        .map(({ server }) => (
          <ListRow
            opens
            key={server}
            icon="pending"
            title={`Unsent entries for ${hostOf(server)}`}
            detail="Connect to it and sign in to send them."
            onPress={() => serverChoice.ask(server)}
          />
        ))}
    </RowGroup>
  );
}
