import { createHash } from 'node:crypto';
import { Id } from '@iep/domain';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { SessionCookie } from '../auth/session-cookie';
import { callerOf, linkOf } from '../auth/tokens';
import { asLink, asUser, type Work } from '../db/as-user';
import type { Database } from '../db/database';
import { readBody } from './body';
import { refusal } from './refusals';
import { emptyReply, errorReply, jsonReply, type ReplyHeaders } from './replies';
import { idNamesOf, isForLinks, isPublic, type HttpContext, type Route } from './route';

function readId(text: string | undefined): string {
  const id = v.safeParse(Id, text);
  if (!id.success) throw refusal('not_found');
  return id.output;
}

function send(route: Route, http: HttpContext, result: unknown, headers: ReplyHeaders) {
  if (result === null || !route.reply) return emptyReply(204, headers);
  // Parsing drops whatever the schema does not name.
  const json = JSON.stringify(v.parse(route.reply, result));
  if (route.etag) {
    headers.ETag = `"${createHash('sha256').update(json).digest('base64url')}"`;
    if (http.req.header('If-None-Match')?.includes(headers.ETag)) return emptyReply(304, headers);
  }
  return jsonReply(json, headers, http.req.header('Accept-Encoding'));
}

export function serveRoute(route: Route, database: Database, cookie: SessionCookie) {
  const idNames = idNamesOf(route.path);
  const name = `${route.method.toUpperCase()} ${route.path}`;
  const takesLink = isForLinks(route.path);

  async function answer(http: HttpContext): Promise<Response> {
    const [caller, link] = takesLink ? [null, linkOf(http)] : [callerOf(http, cookie), null];
    let needsCheck = !isPublic(http.req.path);
    if (needsCheck && !caller && !link) throw refusal(takesLink ? 'link_ended' : 'signed_out');
    const principals = {
      async asUser<Result>(work: Work<Result>) {
        needsCheck = false;
        if (!caller) throw refusal('signed_out');
        return asUser(database, caller, work);
      },
      async asLink<Result>(work: Work<Result>) {
        needsCheck = false;
        if (!link) throw refusal('link_ended');
        return asLink(database, link, work);
      },
    };
    try {
      const ids = Object.fromEntries(idNames.map((idName) => [idName, readId(http.req.param(idName))]));
      await route.largeBody?.admit({ ids, ...principals });
      const body = route.body && (await readBody(http.req, route.body, route.largeBody?.megabytes));
      const replyHeaders = {};
      const result = await route.handle({ http, ids, body, replyHeaders, ...principals });
      return await send(route, http, result, replyHeaders);
    } finally {
      // The check of credentials rides with the route's own query. A request that ended before making one, as bad
      // input does, is checked here, so that a signed-out caller learns nothing else.
      if (needsCheck && takesLink) await principals.asLink(sql`select app.link_source()`);
      else if (needsCheck) await principals.asUser(sql`select`);
    }
  }

  return (http: HttpContext) => answer(http).catch((error) => errorReply(error, name));
}
