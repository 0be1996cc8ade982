import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type * as v from 'valibot';
import type { Work } from '../db/as-user';
import type { ReplyHeaders } from './replies';

export type HttpContext = Context<{ Bindings: HttpBindings }>;

type IdNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}` ? Name | IdNames<Rest> : never;

interface Request<Path, Body> {
  http: HttpContext;
  /** The ids in the path, known to be well formed. */
  ids: Record<IdNames<Path>, string>;
  body: Body;
  replyHeaders: ReplyHeaders;
  asUser<Result>(work: Work<Result>): Promise<Result>;
  asLink<Result>(work: Work<Result>): Promise<Result>;
}

/** One declaration serves the router, the validation of both bodies, and the OpenAPI document. */
export interface Route<Path extends string = string, Body = unknown> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: Path;
  summary: string;
  /** Optional query parameters, with what each means. */
  query?: Record<string, string>;
  body?: v.GenericSchema<unknown, Body>;
  /** Raises the limit on the body. `admit` throws to turn a caller away before any of it is read. */
  largeBody?: {
    megabytes: number;
    admit(request: Pick<Request<Path, Body>, 'ids' | 'asUser'>): Promise<void>;
  };
  reply?: v.GenericSchema;
  /** `handle` returns JSON text that Postgres wrote in the shape of `reply`, and it is sent unread. */
  verbatim?: true;
  /** When the answer is 204, which `handle` asks for by returning null. */
  empty?: string;
  /** When the answer is 303, which `handle` asks for by setting Location and returning null. */
  redirect?: string;
  /** Whether the reply carries an ETag and honors If-None-Match. */
  etag?: true;
  /** Whether it answers staff who have yet to set up a required authenticator. */
  beforeAuthenticator?: true;
  handle(request: Request<Path, Body>): unknown;
}

export const route = <Path extends string, Body = undefined>(declaration: Route<Path, Body>) =>
  declaration as unknown as Route;

const PUBLIC_PATH = /^\/api\/(health$|ready$|version$|openapi\.json$|auth\/|webhooks\/)/;
export const isPublic = (path: string): boolean => PUBLIC_PATH.test(path);

/** These take a recording link's secret and no session, and the others the reverse. */
export const isForLinks = (path: string): boolean => /^\/api\/link(\/|$)/.test(path);

export const idNamesOf = (path: string): string[] => path.match(/(?<=\{)\w+/g) ?? [];
