/** What is kept of an issued report beside its PDF: its finished words, so that later code cannot reword it. */
import {
  DIRECTION_LABELS,
  isCalendarDate,
  LANGUAGE_LABELS,
  MEASURE_NAMES,
  namesOf,
  PROMPT_LEVELS,
  REPORT_STATUS_LABELS,
} from '@iep/domain';
import * as v from 'valibot';
import type { Content } from './blocks';

const [text, flag] = [v.string(), v.boolean()];
const number = v.pipe(v.number(), v.finite());
const date = v.pipe(text, v.check(isCalendarDate));
const language = v.picklist(namesOf(LANGUAGE_LABELS));
const status = v.picklist(namesOf(REPORT_STATUS_LABELS));
const level = v.object({ date, value: number });

const chart = v.object({
  language,
  aim: v.object({
    measure: v.nullable(v.picklist(MEASURE_NAMES)),
    unit: v.nullable(text),
    direction: v.picklist(namesOf(DIRECTION_LABELS)),
    baseline: v.nullable(number),
    target: v.nullable(number),
    mastery: v.object({
      n: number,
      of: number,
      by: v.picklist(['entries', 'days']),
      mostHelp: v.nullable(v.picklist(PROMPT_LEVELS)),
    }),
    instructionChanges: v.array(v.object({ date, label: text })),
    startDate: date,
    dueDate: date,
  }),
  points: v.array(
    v.object({ ...level.entries, earlier: flag, independent: v.nullable(number), prompted: flag }),
  ),
  trend: v.nullable(v.object({ perWeek: number, from: level, to: level })),
});

const cell = v.object({
  text,
  bold: v.optional(flag),
  muted: v.optional(flag),
  detail: v.optional(text),
  mark: v.optional(status),
});

const blocks = v.array(
  v.variant('kind', [
    v.object({ kind: v.literal('heading'), level: v.picklist([1, 2, 3]), text }),
    v.object({
      kind: v.literal('paragraph'),
      spans: v.array(v.object({ text, bold: flag, italic: flag })),
      tone: v.optional(v.picklist(['muted', 'accent', 'notice'])),
      leadsIn: v.optional(flag),
    }),
    v.object({ kind: v.literal('status'), status, label: text }),
    v.object({
      kind: v.literal('table'),
      look: v.picklist(['ruled', 'plain', 'panel']),
      columns: v.array(v.object({ caption: v.optional(text), share: number, alignRight: v.optional(flag) })),
      rows: v.array(v.object({ cells: v.array(cell), note: v.optional(text) })),
      rowHeaders: v.optional(flag),
    }),
    v.object({ kind: v.literal('figure'), chart, height: number }),
  ]),
);

const Frozen = v.object({
  format: v.literal(1),
  content: v.object({
    language,
    title: text,
    preparedOn: v.optional(date),
    footer: text,
    blocks,
    key: blocks,
  }),
});

export const frozenModel = (content: Content) => ({ format: 1 as const, content });

/** Null for anything that this version cannot show. */
export function thawModel(model: unknown): Content | null {
  const result = v.safeParse(Frozen, model);
  return result.success ? result.output.content : null;
}
