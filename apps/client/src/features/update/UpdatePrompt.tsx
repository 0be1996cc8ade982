import type { ReactNode } from 'react';
import { APP_VERSION, useUpdate } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/layout';
import { EmptyState } from '@/ui/status';
import { Text } from '@/ui/Text';

/** A required update takes the app's place; an optional one lies over it until it is dismissed. */
export function UpdatePrompt({ children }: { children: ReactNode }) {
  const { kind, latest, canUpdate, update, dismiss } = useUpdate();
  const task = useTask(update);
  const how = canUpdate ? '' : ' Get it from where you installed the app.';
  if (kind === 'required') {
    return (
      <Column grow role="main" style={{ justifyContent: 'center' }}>
        <EmptyState
          icon="update"
          title="Update required"
          message={`Version ${APP_VERSION} can no longer be used.${how} Your unsent entries are safe, and are still being sent.`}
        >
          <SubmitButton state={task} label={canUpdate ? 'Update now' : 'Check again'} />
        </EmptyState>
      </Column>
    );
  }
  return (
    <>
      {children}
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
