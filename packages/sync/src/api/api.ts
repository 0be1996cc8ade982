import type { Device } from '../device';
import { isOutage, unreachable } from './error';
import { readReply } from './replies';
import type { Call } from './routes';

const TIMEOUT = 10_000;
const RETRY_DELAYS = [250, 500, 1000];

export type Send = <Reply>(call: Call<Reply>) => Promise<Reply>;

export function createApi(
  { fetch, clock, hasNetwork }: Device,
  headersNow: () => Record<string, string>,
  willRetry?: () => void,
) {
  const lastReplies = new Map<string, { etag: string; text: string }>();
  const inFlight = new Set<AbortController>();
  let isClosed = false;
  let lastCallFailed = false;

  async function exchange(
    { method, path, body, revalidate, withoutCookie }: Call<unknown>,
    signal: AbortSignal,
  ) {
    const last = lastReplies.get(path);
    const headers = {
      ...headersNow(),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...(last && { 'If-None-Match': last.etag }),
    };
    const reply = await fetch(path, { method, headers, body: JSON.stringify(body), signal, withoutCookie });
    if (reply.status === 304 && last) return { status: 200, ...last };
    const etag = revalidate && reply.status === 200 ? reply.headers.get('ETag') : null;
    return { status: reply.status, etag, text: await reply.text() };
  }

  async function attempt<Reply>(call: Call<Reply>): Promise<Reply> {
    if (isClosed) throw unreachable();
    const request = new AbortController();
    inFlight.add(request);
    const cancelTimeout = clock.after(call.timeout ?? TIMEOUT, () => request.abort());
    const abandoned = new Promise<never>((_, reject) => request.signal.addEventListener('abort', reject));
    const { status, etag, text } = await Promise.race([exchange(call, request.signal), abandoned])
      .catch(() => Promise.reject(unreachable()))
      .finally(() => {
        cancelTimeout();
        inFlight.delete(request);
      });
    const reply = readReply(call, status, text);
    if (etag) lastReplies.set(call.path, { etag, text });
    return reply;
  }

  const send: Send = async (call) => {
    if (call.aside) return attempt(call);
    // When the device is plainly offline, retrying would only keep a person waiting.
    const delays = call.method === 'POST' || lastCallFailed ? [] : [...RETRY_DELAYS];
    for (;;) {
      try {
        const reply = await attempt(call);
        lastCallFailed = false;
        return reply;
      } catch (error) {
        const delay = delays.shift();
        if (delay === undefined || !isOutage(error) || isClosed || !hasNetwork()) {
          lastCallFailed = isOutage(error);
          throw error;
        }
        willRetry?.();
        await new Promise<void>((resolve) => clock.after(delay, resolve));
      }
    }
  };

  /** Abandons what is in flight, and sends nothing more. */
  function close() {
    isClosed = true;
    for (const request of inFlight) request.abort();
  }

  return { send, close };
}
