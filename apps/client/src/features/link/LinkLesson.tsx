import {
  countOf,
  formatDate,
  formatDateOfInstant,
  formatTimeOfDay,
  localTimeOf,
  withoutTally,
  type LessonEntry,
  type LinkView,
} from '@iep/domain';
import { useState } from 'react';
import { View } from 'react-native';
import type { OpenLink } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { Cues } from '@/parts/lesson/Cues';
import { DiscardButton } from '@/parts/lesson/DiscardButton';
import { LessonProvider } from '@/parts/lesson/editing';
import { KeyLegend } from '@/parts/lesson/KeyLegend';
import { LessonError } from '@/parts/lesson/LessonField';
import { RecordingAs } from '@/parts/lesson/RecordingAs';
import { runningScore } from '@/parts/lesson/ScoreSummary';
import { SessionDate } from '@/parts/lesson/SessionDate';
import { UndoButton } from '@/parts/lesson/UndoButton';
import { useActiveRow } from '@/parts/lesson/useActiveRow';
import { useLessonSave } from '@/parts/lesson/useLessonSave';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { Screen, ScreenBody } from '@/ui/Screen';
import { ShortcutSwitch } from '@/ui/ShortcutSwitch';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { LinkGoal } from './LinkGoal';
import { Receipt } from './Receipt';
import { UnsentEntries } from './UnsentEntries';
import { useFolding } from './useFolding';
import { THE_STUDENT, useLinkLesson } from './useLinkLesson';

export function LinkLesson({
  link,
  view,
  onRename,
}: {
  link: OpenLink;
  view: LinkView;
  onRename: () => void;
}) {
  const toast = useToast();
  const today = useToday();
  const state = useLinkLesson(link, view);
  const { lesson, editor } = state;
  const tallies = lesson.attendees.flatMap((attendee) => attendee.tallies);
  const [activeKey, setActiveKey] = useActiveRow(tallies.map(({ key }) => key));
  const { foldOf, foldAll } = useFolding(tallies, state.problem);
  const [saved, setSaved] = useState<LessonEntry[]>([]);
  const goalOf = (key?: number) => {
    const tally = tallies.find((each) => each.key === key);
    return view.goals.find(({ id, measure }) => id === tally?.goalId && measure === tally.measure);
  };
  const saving = useLessonSave(state, {
    emptyMessage: 'Enter a score or a note.',
    settingOf: () => ({ goals: view.goals, serviceId: null, usualMinutes: 0 }),
    save: (entries) => link.saveEntries(entries),
    onSaved(entries) {
      setSaved(entries);
      foldAll();
      toast({ message: `Saved ${countOf(entries.length, 'entry', 'entries')}. Thank you.` });
    },
  });
  const sending = link.isOnline ? link.pendingCount > 0 && 'Sending' : 'Offline';

  return (
    <LessonProvider state={state}>
      <Cues lesson={lesson} />
      <Screen
        title={view.initials}
        subtitle={sending || undefined}
        byline={<RecordingAs name={link.recorder ?? ''} onNotYou={onRename} />}
        width="form"
        actions={<UndoButton state={state} />}
        footer={<SubmitButton state={saving} label="Save" />}
      >
        <ScreenBody width="form">
          <UnsentEntries link={link} />
          {lesson.openedOn !== today && (
            <Notice
              tone="caution"
              message={`This was started on ${formatDate(lesson.openedOn)} and not saved. Save or discard it before you record today.`}
            >
              <DiscardButton state={state} />
            </Notice>
          )}
          {tallies.map((tally) => {
            const goal = goalOf(tally.key);
            const place = { studentId: THE_STUDENT, tallyKey: tally.key };
            if (!goal) {
              const message = `A goal has left this link, so its score can’t be saved: ${joinDetails(runningScore(tally, null), tally.note)}`;
              return (
                <Notice key={tally.key} tone="caution" message={message}>
                  <Button
                    label="Remove it"
                    onPress={() =>
                      editor.type({ studentId: THE_STUDENT }, (attendee) => withoutTally(attendee, tally.key))
                    }
                  />
                  <LessonError place={place} fields={['goalId']} />
                </Notice>
              );
            }
            return (
              <LinkGoal
                key={tally.key}
                goal={goal}
                tally={tally}
                active={tally.key === activeKey}
                alone={tallies.length === 1}
                onUse={() => setActiveKey(tally.key)}
                fold={foldOf(tally)}
              />
            );
          })}
          <Receipt
            entries={saved.filter(({ entryId }) => !link.refused.some((each) => each.entryId === entryId))}
            goals={view.goals}
          />
          <KeyLegend goal={goalOf(activeKey)} more={[tallies.length > 1 && ['↑ ↓', 'Goal']]} />
          <View style={{ maxWidth: 360 }}>
            <SessionDate date={lesson.sessionDate} />
          </View>
          {lesson.openedOn === today && <DiscardButton state={state} />}
          <ShortcutSwitch />
          <Text variant="small" color="muted" style={{ textAlign: 'center' }}>
            This link works until {formatDateOfInstant(view.expiresAt)}, at{' '}
            {formatTimeOfDay(localTimeOf(new Date(view.expiresAt)))}. Saved entries can’t be changed here.
          </Text>
        </ScreenBody>
      </Screen>
    </LessonProvider>
  );
}
