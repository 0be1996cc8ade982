import { hash } from 'node:crypto';
import { Id } from '@iep/domain';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { SessionCookie } from '../auth/session-cookie';
import { appCallerOf, linkOf } from '../auth/tokens';
import { asLink, asUser, type Caller, type Work } from '../db/as-user';
import type { Database } from '../db/database';
import type { Settings } from '../settings';
import { MEGABYTE, SMALL_BODY, type Bodies } from './body';
import { clientOf } from './client-address';
import { refusal } from './refusals';
import { emptyReply, errorReply, jsonReply, refusalFor, type ReplyHeaders } from './replies';
import type { RequestRate } from './request-rate';
import { idNamesOf, isForLinks, isPublic, type HttpContext, type Route } from './route';
import { securityEvents } from './security-events';

function readId(text: string | undefined): string {
  const id = v.safeParse(Id, text);
  if (!id.success) throw refusal('not_found');
  return id.output;
}

function send(route: Route, http: HttpContext, result: unknown, headers: ReplyHeaders) {
  if (result === null || !route.reply) return emptyReply(route.redirect ? 303 : 204, headers);
  // Parsing drops whatever the schema does not name.
  const json = route.verbatim ? String(result) : JSON.stringify(v.parse(route.reply, result));
  if (route.etag) {
    headers.ETag = `"${hash('sha256', json, 'base64url')}"`;
    if (http.req.header('If-None-Match')?.includes(headers.ETag)) return emptyReply(304, headers);
  }
  return jsonReply(json, headers, http.req.header('Accept-Encoding'));
}

/** What all the routes of one server share. */
interface Serving {
  settings: Settings;
  database: Database;
  cookie: SessionCookie;
  rate: RequestRate;
  bodyOf: Bodies;
}

export function serveRoute(route: Route, { settings, database, cookie, rate, bodyOf }: Serving) {
  const idNames = idNamesOf(route.path);
  const name = `${route.method.toUpperCase()} ${route.path}`;
  const takesLink = isForLinks(route.path);

  const ifRequired = route.beforeAuthenticator ? 'note' : 'refuse';
  const withoutAuthenticator = settings.requiresAuthenticator ? ifRequired : null;

  const unknownCaller = () => refusal(takesLink ? 'link_ended' : 'signed_out');
  const isSignIn = route.path.startsWith('/api/auth/');
  const events = securityEvents(settings, route.path);
  // The usual limit is several times the largest goal that the schemas allow.
  const bytes = isPublic(route.path) ? SMALL_BODY : (route.largeBody?.megabytes ?? 1) * MEGABYTE;

  async function answer(http: HttpContext, caller: Caller | null, link: string | null): Promise<Response> {
    let needsCheck = !isPublic(http.req.path);
    const credential = needsCheck ? (caller?.tokenHash ?? link) : null;
    if (credential) await rate.admit(credential, () => clientOf(http, settings));
    else if (needsCheck) throw unknownCaller();
    else rate.admitVisitor(name, clientOf(http, settings));
    const admit = async () => {
      if (credential && !(await rate.verify(credential))) throw unknownCaller();
    };
    const reader = route.body && bodyOf(http.req);
    const principals = {
      async asUser<Result>(work: Work<Result>) {
        needsCheck = false;
        if (!caller) throw refusal('signed_out');
        return asUser(database, caller, work, withoutAuthenticator);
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
      const body = route.body && (await reader?.read(route.body, { bytes, admit }));
      const replyHeaders = {};
      const result = await route.handle({ http, ids, body, replyHeaders, ...principals });
      if (credential && !needsCheck) rate.prove(credential);
      if (isSignIn) events.answered(http, result);
      return await send(route, http, result, replyHeaders);
    } finally {
      reader?.release();
      // The check of credentials rides with the route's own query. A request that ended before making one, as bad
      // input does, is checked here, so that a signed-out caller learns nothing else.
      if (needsCheck && takesLink) await principals.asLink(sql`select app.link_source()`);
      else if (needsCheck) await principals.asUser(sql`select`);
    }
  }

  return (http: HttpContext) => {
    const [caller, link] = takesLink ? [null, linkOf(http)] : [appCallerOf(http, cookie), null];
    return answer(http, caller, link).catch((error) => {
      const refused = refusalFor(error, name);
      events.refused(http, refused, caller?.tokenHash ?? link ?? undefined);
      return errorReply(refused);
    });
  };
}
