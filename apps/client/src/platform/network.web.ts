export const hasNetwork = () => navigator.onLine;

export function watchNetwork(listener: () => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, listener, { signal: watching.signal });
  return () => watching.abort();
}
