import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { Platform, ScrollView } from 'react-native';
import { useSyncStatus } from '@/data';
import { Button } from '@/ui/Button';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { space, useLayout } from '@/ui/theme';
import { useShortcut } from '@/ui/useShortcut';
import { FirstFieldError, SaveProblem, type Rivalry } from './SaveProblem';
import type { Task } from './useTask';

interface FormState<Values extends FieldValues> extends Task {
  control?: Control<Values, unknown, unknown>;
  restored?: unknown;
  discardDraft?: () => void;
}

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  parent: Href;
  actions?: ReactNode;
  state: FormState<Values>;
  saveLabel: string;

  /** True where the button needs no server. */
  worksOffline?: boolean;
  rivalry?: Rivalry;
  /** Shown beside the form on screens wide enough for two panes. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A form with Save at the bottom, and a failed save explained right above it. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>) {
  const { state, saveLabel, worksOffline, rivalry, aside, children, ...screen } = props;
  const { control, busy, failure, restored, discardDraft } = state;
  const { wide, twoPanes } = useLayout();
  const isOffline = useSyncStatus().state === 'offline';
  const { submit } = state;
  useShortcut('enter', submit);
  useShortcut('mod+enter', submit);

  const footer = (
    <>
      {failure && <SaveProblem failure={failure} rivalry={rivalry} />}
      {control && Platform.OS !== 'web' && <FirstFieldError control={control} />}
      <Button
        kind="primary"
        label={saveLabel}
        busy={busy}
        onPress={submit}
        style={wide && { alignSelf: 'flex-end', minWidth: 200 }}
      />
    </>
  );
  const pane = twoPanes && aside && (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.xxl }}>
      {aside}
    </ScrollView>
  );
  return (
    <Screen {...screen} width="form" footer={footer} aside={pane}>
      <ScreenBody width="form">
        {isOffline && !worksOffline && <Notice icon="offline" message="Saving this needs a connection." />}
        {Boolean(restored) && (
          <Notice tone="accent" message="This is the draft you had not saved yet.">
            <Button kind="plain" label="Discard draft" onPress={discardDraft} />
          </Notice>
        )}
        {children}
      </ScreenBody>
    </Screen>
  );
}
