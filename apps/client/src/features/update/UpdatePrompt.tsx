import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { APP_VERSION, useUpdate } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { ServerRow } from '@/parts/ServerRow';
import { useBackButton } from '@/platform/back-button';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/layout';
import { WholeScreenState } from '@/ui/status';
import { Text } from '@/ui/Text';

/** A required update takes the app's place; an optional one lies over it until it is dismissed. */
export function UpdatePrompt({ children }: { children: ReactNode }) {
  const { kind, latest, canUpdate, update, dismiss } = useUpdate();
  const task = useTask(update);
  useBackButton(kind === 'required');
  const how =
    Platform.OS === 'web'
      ? ' If this comes back after updating, tell whoever runs this server: it does not have the new version yet.'
      : canUpdate
        ? ''
        : ' Get it from where you installed the app.';
  const blocker = kind === 'required' && (
    <Column grow role="main">
      <WholeScreenState
        icon="update"
        title="Update required"
        message={`Version ${APP_VERSION} can no longer be used.${how} Your unsent entries are safe, and are still being sent.`}
      >
        <SubmitButton state={task} label={canUpdate ? 'Update now' : 'Check again'} />
        <Column style={{ width: '100%', maxWidth: 420 }}>
          <ServerRow />
        </Column>
      </WholeScreenState>
    </Column>
  );
  return (
    <>
      {blocker}
      {/* Hidden and not removed, so that the open page and its address are there afterward. */}
      <Column grow gap="none" style={blocker && { display: 'none' }}>
        {children}
      </Column>
      {kind === 'optional' && (
        <Dialog title="Update available" onClose={dismiss}>
          <Text>
            Version {latest} is ready, and you have {APP_VERSION}.{how} Your entries and drafts are kept.
          </Text>
          {canUpdate && <SubmitButton state={task} label="Update now" />}
          <Button kind="plain" label="Not now" onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}
