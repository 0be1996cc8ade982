/** A flood of failures must not fill the disk. Each kind of line has its own allowance, so one cannot hide another. */
const LINES_A_MINUTE = 300;
let written = new Map<string, number>();
let minuteEndsAt = 0;

function hasRoomFor(kind: string): boolean {
  if (performance.now() > minuteEndsAt) [written, minuteEndsAt] = [new Map(), performance.now() + 60_000];
  const count = (written.get(kind) ?? 0) + 1;
  written.set(kind, count);
  if (count === LINES_A_MINUTE + 1)
    console.error(`Too many lines of “${kind}”. The rest of this minute’s are left out.`);
  return count <= LINES_A_MINUTE;
}

/** Logs what failed and where. Messages are left out, because Postgres and parsers quote values in them. */
export function logFailure(during: string, error: unknown): void {
  const failure = error instanceof Error ? error : new Error();
  const what = `${during} failed: ${failure.name}${'code' in failure ? ` ${String(failure.code)}` : ''}`;
  if (!hasRoomFor(what)) return;
  const [, afterMessage = ''] = failure.message ? (failure.stack ?? '').split(failure.message).slice(-2) : [];
  const frames = afterMessage.split('\n').filter((line) => /^\s+at /.test(line));
  console.error([`${new Date().toISOString()} ${what}`, ...frames].join('\n'));
}

/** One line of JSON. `describe` gives ids and fixed words only, never what a person typed. */
export function logEvent(event: string, describe: () => object): void {
  if (hasRoomFor(event)) console.info(JSON.stringify({ event, at: new Date().toISOString(), ...describe() }));
}
