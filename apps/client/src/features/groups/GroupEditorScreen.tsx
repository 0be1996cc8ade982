import type { Group } from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCaseload, usePlanner, useSyncStatus } from '@/data';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { behindPaywall } from '@/parts/subscription';
import { Screen } from '@/ui/Screen';
import { GroupForm } from './GroupForm';

/** A group that is deleted while it is open stays in view, so that the screen can leave without a flash. */
function SavedGroupForm({ group }: { group?: Group }) {
  const [asOpened] = useState(group);
  const shown = group ?? asOpened;
  if (shown) return <GroupForm group={shown} />;
  return <DeadEnd title="Group not found" message="It may have been deleted." parent={paths.today} />;
}

export const GroupEditorScreen = behindPaywall(function GroupEditor() {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const { status } = useCaseload();
  const planner = usePlanner();
  const withoutPlanner = useSyncStatus().state === 'online' ? 'loading' : 'unavailable';
  if (status !== 'ready' || !planner) {
    return (
      <Screen title="Group" parent={paths.today}>
        <RecordsUnavailable status={status === 'ready' ? withoutPlanner : status} />
      </Screen>
    );
  }
  if (!groupId) return <GroupForm />;
  return <SavedGroupForm key={groupId} group={planner.groups.find(({ id }) => id === groupId)} />;
});
