/** The server's log. Fields are ids, numbers and fixed words only, never what a person typed. */

export const LOG_FORMATS = ['text', 'json'] as const;
export type LogFormat = (typeof LOG_FORMATS)[number];
type Level = 'info' | 'warn' | 'error';

let format: LogFormat = 'json';
export function setLogFormat(chosen: LogFormat): void {
  format = chosen;
}

interface Fields {
  message?: string;
  stack?: string[];
  [name: string]: unknown;
}

function lineOf(event: string, level: Level, fields: Fields): string {
  const time = new Date().toISOString();
  if (format === 'json') return JSON.stringify({ event, level, time, ...fields });
  const { message = event, stack = [], ...rest } = fields;
  const pairs = Object.entries(rest)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}`)
    .filter((pair) => !/=(undefined|\{\})$/.test(pair));
  return [[time, level, message, ...pairs].join(' '), ...stack].join('\n    ');
}

/** A flood of failures must not fill the disk. Each kind of line has its own allowance, so one cannot hide another. */
const LINES_A_MINUTE = 300;
let written = new Map<string, number>();
let minuteEndsAt = 0;

function hasRoomFor(kind: string, write: (line: string) => void): boolean {
  if (performance.now() > minuteEndsAt) [written, minuteEndsAt] = [new Map(), performance.now() + 60_000];
  const count = (written.get(kind) ?? 0) + 1;
  written.set(kind, count);
  if (count === LINES_A_MINUTE + 1) {
    const message = `Too many lines of “${kind}”. The rest of this minute’s are left out.`;
    write(lineOf('lines_left_out', 'warn', { message }));
  }
  return count <= LINES_A_MINUTE;
}

/** Logs what failed and where. Messages are left out, because Postgres and parsers quote values in them. */
export function logFailure(during: string, error: unknown): void {
  const failure = error instanceof Error ? error : new Error();
  const message = `${during} failed: ${failure.name}${'code' in failure ? ` ${String(failure.code)}` : ''}`;
  if (!hasRoomFor(message, console.error)) return;
  const [, afterMessage = ''] = failure.message ? (failure.stack ?? '').split(failure.message).slice(-2) : [];
  const frames = afterMessage.split('\n').filter((line) => /^\s+at /.test(line));
  console.error(lineOf('failure', 'error', { message, stack: frames.map((frame) => frame.trim()) }));
}

export function logEvent(event: string, describe: () => Fields = () => ({}), level: Level = 'info'): void {
  if (hasRoomFor(event, console.info)) console.info(lineOf(event, level, describe()));
}

/** A write costs more than making its line, so requests' lines go out together. */
const GATHER_MS = 100;
let gathered: string[] = [];

export function flushRequestLines(): void {
  if (gathered.length > 0) console.info(gathered.join('\n'));
  gathered = [];
}

export function logRequest(fields: { route: string; status: number; ms: number }): void {
  const line = lineOf('request', fields.status < 500 ? 'info' : 'error', fields);
  if (gathered.push(line) === 1) setTimeout(flushRequestLines, GATHER_MS);
}
