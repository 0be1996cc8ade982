/** Logs what failed and where. Messages are left out, because Postgres and parsers quote values in them. */
export function logFailure(during: string, error: unknown): void {
  const failure = error instanceof Error ? error : new Error();
  const code = 'code' in failure ? ` ${String(failure.code)}` : '';
  const [, afterMessage = ''] = failure.message ? (failure.stack ?? '').split(failure.message).slice(-2) : [];
  const frames = afterMessage.split('\n').filter((line) => /^\s+at /.test(line));
  console.error([`${during} failed: ${failure.name}${code}`, ...frames].join('\n'));
}
