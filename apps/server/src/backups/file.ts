/**
 * A backup is gzipped lines of JSON: a header, then each table followed by batches of its rows in Postgres's
 * text form, then a SHA-256 of all that.
 */
import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as pipe, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as v from 'valibot';
import { syncPath } from '../db/sync-to-disk';

const NAME = 'iep-tracker backup';
const VERSION = 1;
const OPENING = JSON.stringify({ format: NAME }).slice(0, -1);

const Header = v.object({
  madeAt: v.pipe(v.string(), v.isoTimestamp()),
  migrations: v.array(v.string()),
  sequences: v.array(v.tuple([v.string(), v.string()])),
});
export type Header = v.InferOutput<typeof Header>;

const Part = v.union([v.array(v.string()), v.object({ table: v.string(), columns: v.array(v.string()) })]);
export type Part = v.InferOutput<typeof Part>;

export const UNFINISHED = '.unfinished';

async function* linesFor(header: Header, parts: AsyncIterable<Part>) {
  const hash = createHash('sha256');
  const counted = (value: object) => {
    const line = `${JSON.stringify(value)}\n`;
    hash.update(line);
    return line;
  };
  yield counted({ format: NAME, version: VERSION, ...header });
  for await (const part of parts) yield counted(part);
  yield `${JSON.stringify({ sha256: hash.digest('hex') })}\n`;
}

/** The file gets its name only once it is whole and on the disk. */
export async function writeBackupFile(file: string, header: Header, parts: AsyncIterable<Part>) {
  const draft = `${file}.${randomUUID().slice(0, 8)}${UNFINISHED}`;
  try {
    await pipeline(
      Readable.from(linesFor(header, parts), { highWaterMark: 1 }),
      createGzip({ level: 3, chunkSize: 256 * 1024 }),
      createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true }),
    );
    await rename(draft, file);
    syncPath(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}

export const cannotRestore = (file: string, cause: string) =>
  new Error(`${file} ${cause}. Nothing was changed.`);
const FOREIGN = 'is not a backup made by IEP Tracker';
const CUT_SHORT = 'is cut short, as by a copy that did not finish';
const ALTERED = 'has been damaged or altered since it was made';
export const NEWER = 'was made by a newer IEP Tracker. Update this one to restore it';

function causeOf({ code, message }: NodeJS.ErrnoException): string {
  if (code === 'ENOENT') return 'does not exist';
  if (!code?.startsWith('Z_')) return `cannot be read: ${message}`;
  if (message === 'incorrect header check') return FOREIGN;
  return code === 'Z_BUF_ERROR' ? CUT_SHORT : ALTERED;
}

/** Not readline, which reads a thousand lines ahead of its reader, and a line can hold a PDF. */
async function* linesOf(file: string) {
  const text = pipe(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8');
  let isOurs = false;
  let rest = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      isOurs ||= chunk.startsWith(OPENING);
      if (!isOurs) break;
      const lines = chunk.split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop() ?? '';
      yield* lines;
    }
  } catch (error) {
    throw cannotRestore(file, causeOf(error as NodeJS.ErrnoException));
  }
  if (!isOurs) throw cannotRestore(file, FOREIGN);
}

/** Calls `take` with each part in turn. Rejects, at the latest after the last part, if the file is not whole. */
export async function readBackupFile(file: string, take?: (part: Part) => Promise<void>): Promise<Header> {
  const parse = <Value>(schema: v.GenericSchema<unknown, Value>, line: string) => {
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), line);
    if (!parsed.success) throw cannotRestore(file, ALTERED);
    return parsed.output;
  };
  const hash = createHash('sha256');
  let header: Header | undefined;
  let checksum: string | undefined;
  for await (const line of linesOf(file)) {
    if (checksum !== undefined) throw cannotRestore(file, ALTERED);
    if (line.startsWith('{"sha256"')) {
      checksum = parse(v.object({ sha256: v.string() }), line).sha256;
      continue;
    }
    hash.update(line).update('\n');
    if (header) await take?.(parse(Part, line));
    else if (parse(v.object({ version: v.number() }), line).version > VERSION)
      throw cannotRestore(file, NEWER);
    else header = parse(Header, line);
  }
  if (!header || checksum === undefined) throw cannotRestore(file, CUT_SHORT);
  if (checksum !== hash.digest('hex')) throw cannotRestore(file, ALTERED);
  return header;
}
