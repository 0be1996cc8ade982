import {
  compareEntries,
  EntrySchema,
  PackageExtrasSchema,
  PlanSchema,
  type PackageExtras,
  type StudentRecord,
} from '@iep/domain';
import * as v from 'valibot';
import type { FoundRecord } from '../interpretation';
import { quote, refuse } from '../problems';
import { flawOf } from './flaws';
import { SHARED_PARTS, shareableRecord } from './shareable';

const FORMAT = 'iep-tracker-records';
const VERSION = 1;

/** A package's, or that of the export in Settings. It is looked for as text, since the file may be cut short. */
export const FORMAT_MARK = /"format"\s*:\s*"iep-tracker-(?:records|export)"/;

/** `record` comes from `shareableRecord`. */
export function recordsJson(record: StudentRecord, extras: PackageExtras, now: Date): string {
  const parts = Object.fromEntries(SHARED_PARTS.map((part) => [part, record[part]]));
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    exportedAt: now.toISOString(),
    records: [{ ...parts, entries: record.entries, ...extras }],
  });
}

const Header = v.object({ version: v.pipe(v.number(), v.minValue(1)) });
const Body = v.object({
  records: v.array(
    v.object({
      ...v.pick(PlanSchema, SHARED_PARTS).entries,
      entries: v.array(EntrySchema),
      ...v.partial(PackageExtrasSchema).entries,
    }),
  ),
});

export const refuseDamaged = (cause: string): never =>
  refuse(null, `This records file is damaged: ${cause}. Download it again, or ask for a new copy.`);

function parsed<Schema extends v.GenericSchema>(schema: Schema, json: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  return refuseDamaged(`${quote(v.getDotPath(result.issues[0]) ?? 'records')} is missing or not valid`);
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return refuseDamaged('it was cut short or changed');
  }
}

export function readRecordsJson(text: string): FoundRecord[] {
  const json = jsonOf(text);
  if (parsed(Header, json).version > VERSION) {
    refuse(null, 'This records file is from a newer version of IEP Tracker. Update the app, then try again.');
  }
  return parsed(Body, json).records.map(({ corrections, reportFiles, ...stated }) => {
    const record = shareableRecord(stated, { withNote: true });
    const flaw = flawOf(record, reportFiles);
    if (flaw) refuseDamaged(flaw);
    record.entries.sort(compareEntries);
    return { ...record, ...(corrections && { corrections }), ...(reportFiles && { reportFiles }) };
  });
}
