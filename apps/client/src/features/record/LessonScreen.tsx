import { useIsFocused, type Href } from 'expo-router';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useDrafts } from '@/data';
import { SaveProblem } from '@/forms/SaveProblem';
import type { Task } from '@/forms/useTask';
import { Cues } from '@/parts/lesson/Cues';
import { LessonProvider } from '@/parts/lesson/editing';
import { UndoButton } from '@/parts/lesson/UndoButton';
import type { LessonState } from '@/parts/lesson/useLesson';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { space, useLayout } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { MinutesBar } from './MinutesBar';
import { Recorder } from './Recorder';

interface LessonScreenProps {
  title: string;
  subtitle: string;
  parent: Href;
  actions?: ReactNode;
  state: LessonState;
  saving: Task;
  saveLabel: string;
  usualMinutes?: number | null;
  isEdit?: boolean;
  width?: 'form' | 'page';
  aside?: ReactNode;
  children: ReactNode;
}

/** Undo at the top; the minutes and Save at the bottom, where no scrolling is needed to reach them. */
export function LessonScreen(props: LessonScreenProps) {
  const {
    state,
    saving,
    saveLabel,
    usualMinutes,
    isEdit,
    width = 'form',
    actions,
    aside,
    children,
    ...screen
  } = props;
  const { lesson, problem } = state;
  const { wide, twoPanes, short } = useLayout();
  const inFront = useIsFocused();
  const toast = useToast();
  const drafts = useDrafts();
  const isUnstored = useSyncExternalStore(drafts.subscribe, drafts.isFailing);
  // The last lesson's toast would lie over the minutes, with its Undo under a thumb.
  useEffect(() => toast(null), [toast]);

  const takesMinutes =
    lesson.timerStartedAt !== null || lesson.attendees.some(({ missedReason }) => !missedReason);
  const minutes = takesMinutes && (
    <MinutesBar lesson={lesson} usualMinutes={usualMinutes} withTimer={!isEdit} />
  );
  const save = (
    <Button
      kind="primary"
      label={saveLabel}
      busy={saving.busy}
      onPress={saving.submit}
      style={wide && { minWidth: 200 }}
    />
  );
  const pane = twoPanes && aside && (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.xxl }}>
      {aside}
    </ScrollView>
  );
  const footer = (
    <>
      {saving.failure && <SaveProblem failure={saving.failure} />}
      {/* Phones move the focus only to text boxes, so the cause could stay out of view. */}
      {problem && Platform.OS !== 'web' && <Notice tone="danger" message={`Not saved. ${problem.message}`} />}
      {(wide && !pane) || short ? (
        <Row gap="lg" align="flex-end" style={{ justifyContent: 'space-between' }}>
          <Column grow style={{ maxWidth: 420 }}>
            {minutes}
          </Column>
          {save}
        </Row>
      ) : (
        <>
          {minutes}
          {save}
        </>
      )}
    </>
  );
  return (
    <LessonProvider state={state}>
      {inFront && <Cues lesson={lesson} />}
      <Screen
        {...screen}
        byline={<Recorder />}
        width={width}
        footer={footer}
        aside={pane}
        actions={
          <>
            {actions}
            <UndoButton state={state} />
          </>
        }
      >
        <ScreenBody width={width}>
          {isUnstored && (
            <Notice
              tone="danger"
              message="This device can’t store your taps, so closing the app would lose them. Free up some space."
            />
          )}
          {children}
        </ScreenBody>
      </Screen>
    </LessonProvider>
  );
}
