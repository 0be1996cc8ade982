/** When the app locks, and what a lock leaves open. Instants are in milliseconds. */
import { runningSince, timedMinutes, type Lesson } from '@iep/domain';
import * as v from 'valibot';

export const IDLE_CHOICES = [5, 15, 30, 60] as const;
export type IdleMinutes = (typeof IDLE_CHOICES)[number];
export const DEFAULT_IDLE_MINUTES: IdleMinutes = 15;

const MINUTE = 60_000;
/** How long a sign-in, or a PIN given for the purpose, lets the lock be changed. */
const PROOF_LASTS = 10 * MINUTE;
/** How long before the idle time ends a warning shows. */
const WARNING = MINUTE;
/** A clock that keeps itself right steps back by less than this. */
const CLOCK_CORRECTION = 10_000;

export const Watch = v.object({
  /** `idle` covers everything but a running lesson. Only unlocking leads back to `awake`. */
  stage: v.picklist(['awake', 'idle', 'locked']),
  /** New with each unlocking, after which earlier readings of the clock no longer count. */
  unlockId: v.string(),
  /** The last activity while awake. */
  activeAt: v.number(),
  provenAt: v.nullable(v.number()),
  /** The addresses of the lessons that are on screen, or were when the app was closed. */
  openLessons: v.array(v.string()),
});
export type Watch = v.InferOutput<typeof Watch>;

/** Also stands for a watch that is missing or unreadable. */
export const LOCKED: Watch = { stage: 'locked', unlockId: '', activeAt: 0, provenAt: null, openLessons: [] };

export const unlocked = (unlockId: string, now: number, isProof: boolean): Watch => ({
  stage: 'awake',
  unlockId,
  activeAt: now,
  provenAt: isProof ? now : null,
  openLessons: [],
});

export const withActivity = (watch: Watch, at: number): Watch =>
  watch.stage === 'awake' && at > watch.activeAt ? { ...watch, activeAt: at } : watch;

export const locked = (watch: Watch): Watch => ({ ...LOCKED, unlockId: watch.unlockId });

/** `latestSeen` is the furthest that the clock is known to have got. A clock set back can't measure idle time. */
export function watchAt(watch: Watch, idleMinutes: number, now: number, latestSeen: number): Watch {
  if (watch.stage === 'locked') return watch;
  const wasSetBack = now < Math.max(latestSeen, watch.activeAt) - CLOCK_CORRECTION;
  const idle = Math.max(0, now - watch.activeAt);
  if (wasSetBack || timedMinutes(0, idle) === null) return locked(watch);
  const hasRunOut = watch.stage === 'awake' && idle >= idleMinutes * MINUTE;
  return hasRunOut ? { ...watch, stage: 'idle', provenAt: null } : watch;
}

export const isAboutToLock = ({ stage, activeAt }: Watch, idleMinutes: number, now: number): boolean =>
  stage === 'awake' && now - activeAt >= idleMinutes * MINUTE - WARNING;

export const isProven = ({ stage, provenAt }: Watch, now: number): boolean =>
  stage === 'awake' && provenAt !== null && Math.abs(now - provenAt) < PROOF_LASTS;

/** Whether an unsaved lesson stays open through the idle time. One that was left with no timer has stopped. */
export function isRunning(lesson: Lesson, isOpen: boolean, now: number): boolean {
  const since = runningSince(lesson);
  return isOpen || (since !== null && timedMinutes(since, now) !== null);
}
