import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { ERROR_STATUSES, type ErrorReply } from '@iep/domain';
import { outageOf, refusalReasonOf } from '../db/errors';
import { logFailure } from '../log';
import { isReason, Refusal, refusal } from './refusals';

export type ReplyHeaders = Record<string, string>;

// Written out, since header middleware takes the Node adapter off its fast path.
const API_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; base-uri 'none'; object-src 'none'; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};
const JSON_HEADERS = { ...API_HEADERS, 'Content-Type': 'application/json; charset=utf-8' };

const WORTH_COMPRESSING = 8192;
const compress = promisify(gzip);

export const emptyReply = (status: 204 | 303 | 304, headers: ReplyHeaders): Response =>
  new Response(null, { status, headers: { ...API_HEADERS, ...headers } });

export async function jsonReply(json: string, headers: ReplyHeaders, acceptEncoding = ''): Promise<Response> {
  if (json.length < WORTH_COMPRESSING || !/\bgzip\b(?!;q=0(?!\.\d*[1-9]))/.test(acceptEncoding)) {
    return new Response(json, { headers: { ...JSON_HEADERS, ...headers } });
  }
  return new Response(await compress(json, { level: constants.Z_BEST_SPEED }), {
    headers: { ...JSON_HEADERS, ...headers, 'Content-Encoding': 'gzip' },
  });
}

export function refusalFor(error: unknown, during: string): Refusal {
  if (error instanceof Refusal) return error;
  const reason = refusalReasonOf(error);
  if (isReason(reason)) return refusal(reason);
  logFailure(during, error);
  return refusal(outageOf(error) ?? 'internal');
}

export function errorReply({ code, message, details }: Refusal): Response {
  const body: ErrorReply = { error: { code, message, field: details.field } };
  return new Response(JSON.stringify(body), {
    status: ERROR_STATUSES[code],
    headers: {
      ...JSON_HEADERS,
      ...(details.retryAfterSeconds !== undefined && { 'Retry-After': String(details.retryAfterSeconds) }),
    },
  });
}
