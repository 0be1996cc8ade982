import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and does what the last one given does, so that a memoized child stays as it is. */
export function useLatest<Given extends unknown[]>(
  handler: (...given: Given) => void,
): (...given: Given) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...given) => latest.current(...given), []);
}
