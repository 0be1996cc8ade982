import { problemOf } from '@iep/domain';
import type { HonoRequest } from 'hono';
import * as v from 'valibot';
import { invalid, Refusal } from './refusals';

export const MEGABYTE = 1024 * 1024;

async function readText(request: HonoRequest, megabytes: number): Promise<string> {
  const limit = megabytes * MEGABYTE;
  const tooLarge = () => new Refusal('too_large', `This is too large to save. The limit is ${megabytes} MB.`);
  const declared = request.header('Content-Length');
  if (Number(declared) > limit) throw tooLarge();
  if (declared) return request.text();
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of request.raw.body?.values({ preventCancel: true }) ?? []) {
    if ((size += chunk.length) > limit) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function readJson(request: HonoRequest, megabytes: number): Promise<unknown> {
  // Another site's form cannot send this type.
  if (!/^application\/json\s*(;|$)/i.test(request.header('Content-Type') ?? '')) {
    throw new Refusal('invalid', 'Send a JSON body, with Content-Type: application/json.');
  }
  try {
    return JSON.parse(await readText(request, megabytes));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', 'The body is missing or is not JSON.');
  }
}

/** The usual limit is several times the largest goal that the schemas allow. */
export async function readBody<Body>(
  request: HonoRequest,
  schema: v.GenericSchema<unknown, Body>,
  megabytes = 1,
): Promise<Body> {
  const result = v.safeParse(schema, await readJson(request, megabytes), { abortEarly: true });
  if (!result.success) throw invalid(problemOf(result.issues[0]));
  return result.output;
}
