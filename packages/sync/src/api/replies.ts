import { ERROR_STATUSES, ErrorReply, namesOf } from '@iep/domain';
import * as v from 'valibot';
import { ApiError, unreachable } from './error';
import type { Call } from './routes';

/** Anything but the expected JSON came from something other than our server, such as a Wi-Fi sign-in page. */
function parse<Reply>(schema: Call<Reply>['reply'], text: string): Reply {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    throw unreachable();
  }
}

export function readReply<Reply>(call: Call<Reply>, status: number, text: string): Reply {
  if (status < 300) return parse(call.reply, status === 204 ? 'null' : text);
  const { error } = parse(ErrorReply, text);
  // A newer server may have codes that this app lacks; the status then says what kind each is.
  const candidates = namesOf(ERROR_STATUSES).filter((code) => ERROR_STATUSES[code] === status);
  const general = status === ERROR_STATUSES.forbidden ? 'forbidden' : candidates[0];
  const code = candidates.find((known) => known === error.code) ?? general ?? 'unavailable';
  throw new ApiError(code, error.message, error.field);
}
