import { MOST_MINUTES } from './schemas/entry-input';

/**
 * The minutes to record for a timer, from two instants in milliseconds. Null means that the person must be
 * asked: the timer was left running past the limit, or the clock was set back while it ran.
 */
export function timedMinutes(startedAt: number, now: number): number | null {
  const minutes = Math.round((now - startedAt) / 60_000);
  return now < startedAt || minutes > MOST_MINUTES ? null : minutes;
}

/** "4:05", or "1:04:05" from the first hour on. */
export function formatElapsed(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const pad = (part: number) => String(part).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}
