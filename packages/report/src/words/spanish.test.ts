import {
  AREA_LABELS,
  markedScore,
  definitionOf,
  MEASURES,
  MISSED_REASON_LABELS,
  namesOf,
  PROMPT_LEVELS,
  rateScore,
  ROLE_LABELS,
} from '@iep/domain';
import { aGoal, anEntry, anIep, anObjective, aRecord, aService, aStudent } from '@iep/domain/testing';
import { expect, test } from 'vitest';
import { describeChart } from '../chart/describe-chart';
import { reportFileName } from '../file-name';
import { renderPdfOnNode } from '../node';
import { pdfLanguage, pdfText } from '../testing/read-pdf';
import { modelOf } from '../testing/reports';
import { reviewedContent, weekDate, weeklyRecord } from '../testing/reviews';

const cycle = (list, index) => list[index % list.length];
const TYPED = 'Zzz';
const MEASURED = [
  'trials',
  'percent',
  'frequency',
  'number',
  'rating_1_4',
  'yes_no',
  'duration',
  'latency',
  'rate',
  'hourly_rate',
  'interval',
  'task_analysis',
  null,
];

function scoreOf(measure, week) {
  const { hasTrials, perMinutes, max, inSeconds } = definitionOf(measure);
  if (hasTrials)
    return { ...markedScore(`0${week % 7}-`), steps: measure === 'task_analysis' ? ['1', '2', '3'] : null };
  const score = perMinutes
    ? rateScore(measure, week, 20)
    : { value: Math.min(max, inSeconds ? 401 * week : 1 + (week % 4)) };
  return { ...score, promptLevel: cycle(PROMPT_LEVELS, week) };
}

/** Every measure, role, area and reason, with nothing typed that is a word. */
function fullRecord() {
  const service = aService({ name: TYPED });
  const goals = MEASURED.map((measure, index) =>
    aGoal({
      measure,
      text: TYPED,
      area: cycle(namesOf(AREA_LABELS), index),
      direction: cycle(['increase', 'increase', 'decrease'], index),
      status: cycle(['active', 'active', 'active', 'mastered', 'discontinued'], index),
      baseline: measure && 1,
      target: measure && Math.min(MEASURES[measure].max, 4),
      mastery: {
        n: 2,
        of: 3,
        by: cycle(['entries', 'days'], index),
        mostHelp: cycle([null, 'verbal'], index),
      },
      steps: measure === 'task_analysis' ? ['1', '2', '3', '4'] : [],
      intervals: measure === 'interval' ? { seconds: 30, count: 3, method: 'whole' } : null,
      instructionChanges: [{ date: '2025-10-20', label: TYPED }],
      objectives: index === 0 ? [anObjective({ text: TYPED })] : [],
    }),
  );
  const entries = goals.flatMap((goal) =>
    Array.from({ length: 12 }, (_, week) =>
      anEntry(goal, weekDate(week), {
        ...scoreOf(goal.measure, week),
        authorRole: cycle(namesOf(ROLE_LABELS), week),
        ...(week === 1 && { voidReason: TYPED, note: TYPED, linkId: 'link', authorLabel: TYPED }),
      }),
    ),
  );
  const missed = namesOf(MISSED_REASON_LABELS).map((missedReason, week) =>
    anEntry(null, weekDate(week), { missedReason, missedMinutes: 30, serviceId: service.id }),
  );
  return aRecord({
    student: aStudent({ firstName: TYPED, externalId: '1' }),
    members: [],
    ieps: [anIep({ datesAssumed: true })],
    goals,
    services: [service],
    breaks: [{ name: TYPED, from: '2025-10-07', to: '2025-10-17' }],
    entries: [...entries, ...missed, anEntry(null, weekDate(0), { sdiMinutes: 5 })],
  });
}

async function wordsOf(language) {
  const choices = { language, includeEntryNotes: true, includeBreakEvidence: true, notes: TYPED };
  const content = reviewedContent(fullRecord(), choices, { date: '2026-01-03', time: '09:15' });
  const descriptions = content.blocks.flatMap(({ chart }) => (chart ? describeChart(chart) : []));
  const text = [content.title, await pdfText(await renderPdfOnNode(content)), ...descriptions].join(' ');
  return new Set(text.toLowerCase().match(/\p{L}{2,}/gu));
}

test('a Spanish report shares with the English one only what was typed, and words that both languages have', async () => {
  const [english, spanish] = [await wordsOf('en'), await wordsOf('es')];
  const common = [
    'zzz',
    'iep',
    'id',
    'no',
    'total',
    'verbal',
    'visual',
    'min',
    'feb',
    'mar',
    'jun',
    'may',
    'jul',
    'sep',
    'oct',
    'nov',
  ];
  expect(english.size).toBeGreaterThan(200);
  expect([...spanish].filter((word) => english.has(word) && !common.includes(word))).toEqual([]);
}, 60_000);

test('the language tag, the file name and the time of a draft are Spanish', async () => {
  const record = weeklyRecord({}, [52.5]);
  const pdf = await renderPdfOnNode(
    reviewedContent(record, { language: 'es' }, { date: '2026-01-03', time: '21:15' }),
  );
  const text = await pdfText(pdf);
  expect(text).toContain('15 sep 2025 52.5%');
  expect(text).toContain('con datos del 3 de enero de 2026, 9:15 p. m. Faltan');
  expect(text).toContain('Reads 20 words aloud');
  expect(await pdfLanguage(pdf)).toBe('es-US');
  expect(reportFileName(modelOf(record, { language: 'es' }))).toBe(
    'Sam K informe de progreso 2026-03-01 a 2026-03-31.pdf',
  );
});
