import { problemOf } from '@iep/domain';
import type { HonoRequest } from 'hono';
import * as v from 'valibot';
import { invalid, Refusal, refusal } from './refusals';

export const MEGABYTE = 1024 * 1024;
/** An entry fits, and so does a sign-in. Such a body is never kept waiting for room. */
export const SMALL_BODY = 16 * 1024;
/** For all the other bodies that a process holds at one time. Each takes several times its size once parsed. */
const ROOM = 20 * MEGABYTE;
/** An empty list is two bytes to send and some forty to hold. */
const BYTES_FOR_EACH_PART = 64;

interface Allowance {
  bytes: number;
  /** Throws to turn a caller away before a body that may not be small is read. */
  admit(): Promise<void>;
}

const tooLarge = (limit: number) =>
  new Refusal(
    'too_large',
    `This is too large to save. The limit is ${limit < MEGABYTE ? `${limit / 1024} KB` : `${limit / MEGABYTE} MB`}.`,
  );

function countParts(json: Buffer): number {
  let parts = 0;
  for (const opening of '[{') {
    const byte = opening.charCodeAt(0);
    for (let at = json.indexOf(byte); at >= 0; at = json.indexOf(byte, at + 1)) parts++;
  }
  return parts;
}

export type Bodies = ReturnType<typeof bodies>;

/** Reads requests' bodies within one bound on memory. An upload that sends nothing for `stallMs` is given up. */
export function bodies(stallMs: number) {
  let taken = 0;

  /** One request's reader. Its room is held until `release`, since the parsed body lives as long. */
  return (request: HonoRequest) => {
    let mine = 0;

    async function receive(limit: number): Promise<Buffer> {
      const chunks: Uint8Array[] = [];
      const reader = request.raw.body?.getReader();
      let size = 0;
      while (reader) {
        // A new promise for each chunk, since one that never settles would keep them all in memory.
        let stall: NodeJS.Timeout | undefined;
        const { value: chunk } = await new Promise<{ value?: Uint8Array }>((resolve, reject) => {
          stall = setTimeout(() => reject(refusal('upload_stalled')), stallMs);
          reader.read().then(resolve, reject);
        }).finally(() => clearTimeout(stall));
        if (!chunk) break;
        if ((size += chunk.length) > limit) throw tooLarge(limit);
        // Room is taken as bytes arrive, so that declaring a length holds none.
        if (size > SMALL_BODY) [taken, mine] = [taken - mine + size, size];
        if (mine > 0 && taken > ROOM) throw refusal('busy');
        chunks.push(chunk);
      }
      return Buffer.concat(chunks.splice(0));
    }

    async function readText({ bytes, admit }: Allowance): Promise<string> {
      const declared = Number(request.header('Content-Length') ?? NaN);
      if (declared > bytes) throw tooLarge(bytes);
      if (declared <= SMALL_BODY) return request.text().catch(() => '');
      await admit();
      if (taken + declared > ROOM) throw refusal('busy');
      const json = await receive(bytes).catch((error: unknown) => {
        throw error instanceof Refusal ? error : refusal('upload_stalled');
      });
      if (json.length > MEGABYTE && countParts(json) * BYTES_FOR_EACH_PART > bytes) {
        throw new Refusal('too_large', 'This has too many parts to save.');
      }
      return json.toString();
    }

    async function readJson(allowance: Allowance): Promise<unknown> {
      // Another site's form cannot send this type.
      if (!/^application\/json\s*(;|$)/i.test(request.header('Content-Type') ?? '')) {
        throw new Refusal('invalid', 'Send a JSON body, with Content-Type: application/json.');
      }
      const text = await readText(allowance);
      try {
        return JSON.parse(text);
      } catch {
        throw new Refusal('invalid', 'The body is missing or is not JSON.');
      }
    }

    return {
      async read<Body>(schema: v.GenericSchema<unknown, Body>, allowance: Allowance): Promise<Body> {
        const result = v.safeParse(schema, await readJson(allowance), { abortEarly: true });
        if (!result.success) throw invalid(problemOf(result.issues[0]));
        return result.output;
      },
      readText,
      release: () => void (taken -= mine),
    };
  };
}
