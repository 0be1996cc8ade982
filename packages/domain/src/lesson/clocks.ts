/** A lesson's timer and its goals' stopwatches. Each stores the instant that it started, so it survives a restart. */
import { MEASURES } from '../measures';
import { parseNumber } from '../text/numbers';
import { parseLevel } from '../text/typed-levels';
import { formatElapsed, timedMinutes } from '../timer';
import { afterTyping, type Lesson } from './lesson';
import { stepped, type Tally } from './tally';

/** Why the time since `startedAt` can't be trusted, if it can't. */
export function clockDoubt(startedAt: number, now: number): string | null {
  if (timedMinutes(startedAt, now) !== null) return null;
  return now < startedAt
    ? 'The clock changed while the timer ran'
    : `The timer ran for ${formatElapsed(now - startedAt)}`;
}

/** Adds the time to the minutes, or asks how long the session really was. */
export function withTimerStopped({ timerStartedAt, minutes }: Lesson, now: number): Partial<Lesson> {
  if (timerStartedAt === null) return {};
  const doubt = clockDoubt(timerStartedAt, now);
  return {
    timerStartedAt: null,
    minutes: doubt ? minutes : stepped(minutes, timedMinutes(timerStartedAt, now) ?? 0),
    minutesQuestion: doubt && `${doubt}. How many minutes was the session?`,
  };
}

/** A duration and a rate's observed time add up. A latency is one wait, so it is replaced. */
export function withWatchStopped(tally: Tally, now: number): Partial<Tally> {
  const { watchStartedAt, measure } = tally;
  // One that can't be trusted runs on, and its control asks for the time to be typed.
  if (watchStartedAt === null || measure === null || clockDoubt(watchStartedAt, now)) return {};
  const seconds = (now - watchStartedAt) / 1000;
  const { kind } = MEASURES[measure];
  if (kind === 'rate') {
    const minutes = (parseNumber(tally.observedMinutes) || 0) + seconds / 60;
    return {
      watchStartedAt: null,
      count: tally.count || '0',
      observedMinutes: String(Number(minutes.toFixed(2))),
    };
  }
  const total = seconds + (kind === 'duration' ? parseLevel(tally.value) || 0 : 0);
  return { watchStartedAt: null, value: String(Number(total.toFixed(kind === 'latency' ? 1 : 0))) };
}

export function withClocksStopped(lesson: Lesson, now: number): Lesson {
  let stopped = afterTyping(lesson, {}, withTimerStopped(lesson, now));
  for (const { studentId, tallies } of lesson.attendees) {
    for (const tally of tallies)
      stopped = afterTyping(
        stopped,
        { studentId, tallyKey: tally.key },
        { ...withWatchStopped(tally, now), cues: null },
      );
  }
  return stopped;
}

/** How many intervals have ended. */
export const cuesPassed = ({ cues }: Tally, now: number): number =>
  cues ? Math.max(0, Math.min(cues.count, Math.floor((now - cues.startedAt) / 1000 / cues.seconds))) : 0;

/** When the timer started or, without one, a stopwatch that is running. */
export const runningSince = (lesson: Lesson): number | null =>
  lesson.timerStartedAt ??
  lesson.attendees.flatMap(({ tallies }) => tallies).find((tally) => tally.watchStartedAt !== null)
    ?.watchStartedAt ??
  null;
