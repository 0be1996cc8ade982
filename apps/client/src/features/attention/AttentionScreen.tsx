import { countOf } from '@iep/domain';
import { useEffect } from 'react';
import { useSyncStatus } from '@/data';
import { paths } from '@/parts/paths';
import { Screen, ScreenBody } from '@/ui/Screen';
import { EmptyState, Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { RefusedCard } from './RefusedCard';

export function AttentionScreen() {
  const { refused, unreadableCount } = useSyncStatus();
  const toast = useToast();
  // "Saved" must not stand beside "Not saved".
  useEffect(() => toast(null), [toast]);
  return (
    <Screen title="Needs attention" parent={paths.caseload} width="form">
      <ScreenBody width="form">
        {unreadableCount > 0 && (
          <Notice
            tone="danger"
            message={`This device holds ${countOf(unreadableCount, 'unsent entry', 'unsent entries')} that it can’t unlock right now. It keeps trying, and restarting the device may help.`}
          />
        )}
        {refused.length > 0 && (
          <Text color="muted">
            The server could not accept these. They count in no total, and stay here until you decide.
          </Text>
        )}
        {refused.map((each) => (
          <RefusedCard key={each.entry.id} refused={each} />
        ))}
        {refused.length + unreadableCount === 0 && (
          <EmptyState
            icon="synced"
            title="Nothing needs attention"
            message="An entry that the server can’t accept would wait here, with the reason."
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
