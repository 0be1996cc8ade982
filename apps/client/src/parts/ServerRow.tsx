import { serverChoice, useServerChoice } from '@/data/servers/choice';
import { hostOf } from '@/platform/server-address';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';

/** Names the server that a phone talks to, and any other for which it still holds entries. */
export function ServerRow() {
  const { current = '', earlier = [] } = useServerChoice().known ?? {};
  return (
    <RowGroup>
      <ListRow
        opens
        icon="school"
        title="Server"
        detail={hostOf(current)}
        onPress={() => serverChoice.ask()}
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
