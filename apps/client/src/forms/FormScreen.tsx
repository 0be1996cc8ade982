import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSyncStatus } from '@/data';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { space, useLayout } from '@/ui/theme';
import { useShortcut } from '@/ui/useShortcut';
import type { Task } from './useTask';

interface FormState extends Task {
  draftWasRestored?: boolean;
  discardDraft?: () => void;
}

interface FormScreenProps {
  title: string;
  subtitle?: string;
  parent: Href;
  actions?: ReactNode;
  state: FormState;
  saveLabel: string;
  /** True of entries, which go through the queue. */
  savesOffline?: boolean;
  /** May change the form first, and returns false to hold the save back. */
  beforeSave?: () => boolean;
  /** Saves over what someone else saved meanwhile. */
  onOverwrite?: () => void;
  /** Shown beside the form on screens wide enough for two panes. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A form with Save at the bottom, and a failed save explained right above it. */
export function FormScreen({
  state,
  saveLabel,
  savesOffline,
  beforeSave,
  onOverwrite,
  aside,
  children,
  ...screen
}: FormScreenProps) {
  const { busy, failure, draftWasRestored, discardDraft } = state;
  const { wide, twoPanes } = useLayout();
  const isOffline = useSyncStatus().state === 'offline';
  const submit = () => beforeSave?.() !== false && state.submit();
  useShortcut('mod+enter', submit);
  const footer = (
    <>
      {failure?.code === 'conflict' && onOverwrite ? (
        <Notice
          tone="danger"
          message="This was changed somewhere else while you were editing. Your draft is still here."
        >
          <Row>
            <Button label="Use the other" onPress={discardDraft} />
            <Button label="Save mine" onPress={onOverwrite} />
          </Row>
        </Notice>
      ) : (
        failure && (
          <Notice tone="danger" message={failure.message}>
            {failure.code === 'lapsed' && <Button label="See plans" href={paths.subscription} />}
          </Notice>
        )
      )}
      <Button
        kind="primary"
        label={saveLabel}
        busy={busy}
        onPress={submit}
        style={wide && { alignSelf: 'flex-end', minWidth: 200 }}
      />
    </>
  );
  return (
    <Screen
      {...screen}
      width="form"
      footer={footer}
      aside={
        twoPanes &&
        aside && (
          <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.xxl }}>
            {aside}
          </ScrollView>
        )
      }
    >
      <ScreenBody width="form">
        {isOffline && !savesOffline && <Notice icon="offline" message="Saving this needs a connection." />}
        {draftWasRestored && (
          <Notice tone="accent" message="This is the draft you had not saved yet.">
            <Button kind="plain" label="Discard draft" onPress={discardDraft} />
          </Notice>
        )}
        {children}
      </ScreenBody>
    </Screen>
  );
}
