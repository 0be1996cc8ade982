/**
 * Keeps what `work` returns for as long as its subject lives. A record is replaced whenever it changes, so
 * nothing goes stale, and a save works out one student's figures again and nobody else's.
 */
export function remembered<Subject extends object, Asked extends unknown[], Result>(
  work: (subject: Subject, ...asked: Asked) => Result,
  keyOf: (...asked: NoInfer<Asked>) => string = (...asked) => asked.join(),
): (subject: Subject, ...asked: Asked) => Result {
  const known = new WeakMap<Subject, Map<string, Result>>();
  return (subject, ...asked) => {
    const results = known.get(subject) ?? new Map<string, Result>();
    const key = keyOf(...asked);
    if (!results.has(key)) known.set(subject, results.set(key, work(subject, ...asked)));
    return results.get(key) as Result;
  };
}
