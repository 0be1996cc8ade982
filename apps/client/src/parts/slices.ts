import { useEffect, useMemo, useState } from 'react';

/** Short enough for a tap to be answered within a frame. */
const SLICE_MILLISECONDS = 8;

/** Adds to `results` for one slice, and says whether every item has one. */
function workOneSlice<Item, Result>(items: Item[], work: (item: Item) => Result, results: Result[]): boolean {
  const until = performance.now() + SLICE_MILLISECONDS;
  while (results.length < items.length && performance.now() < until)
    results.push(work(items[results.length] as Item));
  return results.length === items.length;
}

/** Maps a list a slice at a time, between other work, until the returned function is called. */
export function inSlices<Item, Result>(
  items: Item[],
  work: (item: Item) => Result,
  onDone?: (results: Result[]) => void,
): () => void {
  const results: Result[] = [];
  let timeout = setTimeout(function next() {
    if (workOneSlice(items, work, results)) onDone?.(results);
    else timeout = setTimeout(next);
  });
  return () => clearTimeout(timeout);
}

/**
 * For work that is remembered, and so usually done within the first draw. Otherwise the last results stand,
 * or null, while it goes on in slices.
 */
export function useSliced<Item, Result>(items: Item[], work: (item: Item) => Result): Result[] | null {
  const atOnce = useMemo(() => {
    const results: Result[] = [];
    return workOneSlice(items, work, results) ? results : null;
  }, [items, work]);
  const [last, setLast] = useState(atOnce);
  if (atOnce && atOnce !== last) setLast(atOnce);
  useEffect(() => (atOnce ? undefined : inSlices(items, work, setLast)), [atOnce, items, work]);
  return atOnce ?? last;
}
