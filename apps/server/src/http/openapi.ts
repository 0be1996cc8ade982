import { ACCOUNT_HEADER, ErrorReply, LINK_HEADER } from '@iep/domain';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { VERSION } from '../version';
import { idNamesOf, isForLinks, isPublic, route, type Route } from './route';

/** Rules that JSON Schema cannot express, such as those across fields, are left out. */
function jsonContent(schema: v.GenericSchema) {
  const converted = toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
  return { 'application/json': { schema: converted } };
}

const operationOf = ({ path, summary, query = {}, body, reply, empty, redirect, etag }: Route) => ({
  summary,
  security: isPublic(path)
    ? []
    : isForLinks(path)
      ? [{ link: [] }]
      : [{ bearer: [] }, { cookie: [], account: [] }],
  parameters: [
    ...idNamesOf(path).map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(query).map(([name, description]) => ({
      name,
      in: 'query',
      description,
      schema: { type: 'string' },
    })),
  ],
  requestBody: body && { required: true, content: jsonContent(body) },
  responses: {
    200: reply && { description: 'Done.', content: jsonContent(reply) },
    204: empty && { description: empty },
    303: redirect && { description: redirect },
    304: etag && { description: 'The ETag in If-None-Match is current.' },
    default: { $ref: '#/components/responses/refusal' },
  },
});

function describe(routes: Route[], cookieName: string) {
  const paths: Record<string, object> = {};
  for (const each of routes) paths[each.path] = { ...paths[each.path], [each.method]: operationOf(each) };
  return {
    openapi: '3.1.0',
    info: { title: 'IEP Tracker', version: VERSION },
    paths,
    components: {
      responses: { refusal: { description: 'Refused.', content: jsonContent(ErrorReply) } },
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer' },
        cookie: { type: 'apiKey', in: 'cookie', name: cookieName },
        account: { type: 'apiKey', in: 'header', name: ACCOUNT_HEADER },
        link: { type: 'apiKey', in: 'header', name: LINK_HEADER },
      },
    },
  };
}

export function openApiRoute(routes: Route[], cookieName: string): Route {
  let document: object | undefined;
  return route({
    method: 'get',
    path: '/api/openapi.json',
    summary: 'Describe this API',
    reply: v.unknown(),
    handle: () => (document ??= describe(routes, cookieName)),
  });
}
