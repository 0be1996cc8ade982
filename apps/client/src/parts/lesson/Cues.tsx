import { cuesPassed, sum, type Lesson } from '@iep/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import { giveCue } from '@/platform/cue';

const CHECK_EVERY = 100;

/** Gives every interval's cue, in view or not, and keeps the screen on: a sleeping phone would give none. */
export function Cues({ lesson }: { lesson: Lesson }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const running = lesson.attendees.flatMap(({ tallies }) => tallies).filter(({ cues }) => cues !== null);
  const passedAt = useEffectEvent((time: number) => sum(running.map((tally) => cuesPassed(tally, time))));
  const isRunning = running.length > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    let checkedAt = Date.now();
    const interval = setInterval(() => {
      const now = Date.now();
      if (passedAt(now) > passedAt(checkedAt)) giveCue();
      checkedAt = now;
    }, CHECK_EVERY);
    return () => clearInterval(interval);
  }, [isRunning]);
  return null;
}
