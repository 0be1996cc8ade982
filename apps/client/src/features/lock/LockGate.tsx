import type { Language } from '@iep/domain';
import { useGlobalSearchParams, useIsFocused, usePathname } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLockStatus } from '@/data';
import { lessonPathAt } from '@/parts/lesson/kept-lessons';
import { LessonSavedContext } from '@/parts/lock/open-lesson';
import { LOCK_WORDS } from '@/parts/lock/words';
import { clearAwayForLock } from '@/platform/screen-lock';
import { noteActivity } from '@/ui/activity';
import { Covered } from '@/ui/veil/Covered';
import { Veil } from '@/ui/veil/Veil';
import { LockScreen, type LockScreenParts } from './LockScreen';
import { useIdleWatch } from './useIdleWatch';
import { useRunningLessons } from './useRunningLessons';

interface LockGateProps extends LockScreenParts {
  language: Language;
  /** Says when it is about to lock. */
  warning: ReactNode;
  children: ReactNode;
}

/** Covers everything inside while the app is locked, unless a running lesson is on screen. */
export function LockGate({ language, warning, children, ...parts }: LockGateProps) {
  useIdleWatch();
  const words = LOCK_WORDS[language];
  const isAwake = useLockStatus().stage === 'awake';
  const running = useRunningLessons();
  const here = lessonPathAt(usePathname(), useGlobalSearchParams());
  const isCovered = !isAwake && !running.includes(here);
  useEffect(() => {
    if (isCovered) clearAwayForLock();
  }, [isCovered]);

  const [wasLessonSaved, setLessonSaved] = useState(false);
  if (isAwake && wasLessonSaved) setLessonSaved(false);
  const noteLessonSaved = useCallback(() => setLessonSaved(true), []);

  const content = (
    <LockScreen {...parts} language={language} runningLesson={running[0]} wasLessonSaved={wasLessonSaved} />
  );
  return (
    <View style={{ flex: 1 }} onTouchStart={noteActivity}>
      <LessonSavedContext value={noteLessonSaved}>
        <Covered cover={isCovered ? { label: words.locked, content } : null} warning={warning}>
          {children}
        </Covered>
      </LessonSavedContext>
    </View>
  );
}

/** Around each screen of the stack, so that those behind a running lesson don't show, even halfway through a swipe back. */
export function ScreenVeil({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { stage } = useLockStatus();
  const mayBeRunning = useIsFocused() && stage === 'idle' && /(^|\/)record$/.test(routeName);
  return (
    <Veil lazy when={stage !== 'awake' && !mayBeRunning}>
      {children}
    </Veil>
  );
}
