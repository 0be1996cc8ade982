import type { Device } from '../device';
import { isOutage, unreachable } from './error';
import { createWaits } from './waits';
import { readReply } from './replies';
import type { Call } from './routes';

const TIMEOUT = 10_000;
const RETRY_DELAYS = [250, 500, 1000];
/** When the server asks for a longer wait, the caller is told at once. */
const LONGEST_PAUSE = 2000;

export type Send = <Reply>(call: Call<Reply>) => Promise<Reply>;

export function createApi(
  { fetch, clock, hasNetwork }: Device,
  headersNow: () => Record<string, string>,
  willRetry?: () => void,
) {
  const lastReplies = new Map<string, { etag: string; text: string }>();
  const inFlight = new Set<AbortController>();
  const waits = createWaits(() => clock.now());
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
    if (reply.status === 304 && last) return { status: 200, ...last, retryAfter: null };
    const etag = revalidate && reply.status === 200 ? reply.headers.get('ETag') : null;
    return {
      status: reply.status,
      etag,
      retryAfter: reply.headers.get('Retry-After'),
      text: await reply.text(),
    };
  }

  async function attempt<Reply>(call: Call<Reply>): Promise<Reply> {
    if (isClosed) throw unreachable();
    const request = new AbortController();
    inFlight.add(request);
    const cancelTimeout = clock.after(call.timeout ?? TIMEOUT, () => request.abort());
    const abandoned = new Promise<never>((_, reject) => request.signal.addEventListener('abort', reject));
    const { status, etag, retryAfter, text } = await Promise.race([exchange(call, request.signal), abandoned])
      .catch(() => Promise.reject(unreachable()))
      .finally(() => {
        cancelTimeout();
        inFlight.delete(request);
      });
    try {
      const reply = readReply(call, status, text);
      waits.end(call);
      if (etag) lastReplies.set(call.path, { etag, text });
      return reply;
    } catch (error) {
      if (status === 429 || status === 503) waits.begin(call, retryAfter, error);
      else waits.end(call);
      throw error;
    }
  }

  const send: Send = async (call) => {
    const asked = waits.of(call);
    if (asked) throw asked.error;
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
        const wait = waits.of(call)?.left ?? 0;
        if (delay === undefined || wait > LONGEST_PAUSE || !isOutage(error) || isClosed || !hasNetwork()) {
          lastCallFailed = isOutage(error);
          throw error;
        }
        willRetry?.();
        await new Promise<void>((resolve) => clock.after(Math.max(delay, wait), resolve));
      }
    }
  };

  /** Abandons what is in flight, and sends nothing more. */
  function close() {
    isClosed = true;
    for (const request of inFlight) request.abort();
  }

  return { send, close, forgetWaits: waits.clear };
}
