/** A tab may have several columns that could be the score, such as WCPM and Accuracy. Each goal takes one. */
import { groupBy, isPercentage, type GoalReading, type Measure } from '@iep/domain';
import { isShare, type Mark } from '../cells/marks';
import { isPercentUnit } from '../cells/words';
import { scoreKindOf, type ScoreKind } from '../columns';
import type { Ask } from '../findings';
import type { Line } from '../lines/lines';
import type { Stated } from '../lines/stated';
import { quote, refuse } from '../problems';

/** What a goal is measured in. Null when nothing says. */
type Family = 'percent' | 'words' | 'other' | null;

const WORDS_A_MINUTE = /^(?:wc|cw|w)pm$|\bwords?\b.*(?:\bper |\ba |\/ ?)min/i;

const kindOf = ({ cell }: Stated<Mark>) => scoreKindOf(cell.column);
const scoresOf = ({ scores, score }: Line) => scores ?? (score ? [score] : []);

function familyOf(measure: Measure | null | undefined, unit: string | null | undefined): Family {
  if (unit) return WORDS_A_MINUTE.test(unit) ? 'words' : isPercentUnit(unit) ? 'percent' : 'other';
  if (!measure) return null;
  return isPercentage(measure) ? 'percent' : 'other';
}

function goalFamily(lines: Line[], wording: GoalReading): Family {
  const levels = lines.flatMap(({ target, baseline }) => [target?.value ?? [], baseline?.value ?? []].flat());
  const unit =
    lines.find((line) => line.unit)?.unit?.value ??
    levels.flatMap((mark) => (mark.kind === 'number' && mark.unit) || [])[0];
  const stated = familyOf(lines.find((line) => line.measure)?.measure?.value, unit);
  return stated ?? (levels.some(isShare) ? 'percent' : familyOf(wording.measure, wording.unit));
}

/** The kinds of column to take a row's score from, the best first. */
function kindsFor(scores: Stated<Mark>[], family: Family, ask: Ask): ScoreKind[] {
  const columns = groupBy(scores, kindOf);
  const percent = columns.get('percent');
  if (percent && columns.size === 1 && family === 'words')
    refuse(
      percent[0].cell,
      'This is a percentage, but the goal is in words a minute. Add a WCPM column, or fill in Measure.',
    );
  if (columns.size < 2) return [...columns.keys()];
  if (family === 'words' && columns.has('words')) return ['words'];
  if (family) columns.delete(family === 'percent' ? 'words' : 'percent');
  const [first, second] = [...columns].filter(([kind]) => kind !== 'percent');
  if (!first) return ['percent'];
  const [kind, marks] = first;
  if (columns.size === 1) return [kind];
  if (!second && marks.some(({ value }) => isShare(value))) return [kind, 'percent'];
  if (!second && kind === 'count' && family === 'percent') return ['percent', kind];
  if (family !== 'percent' && columns.has('score')) return ['score'];

  const headings = [...columns].map(([each, [{ cell }]]) => [each, cell.column] as const);
  return [
    ask(marks[0].cell, {
      topic: `score column of tab ${marks[0].cell.tab}`,
      text: 'Which column holds this goal’s scores?',
      message: `The score could be under ${headings.map(([, heading]) => quote(heading)).join(' or ')}. Head one of them “Score” and remove the rest, or fill in Measure.`,
      options: Object.fromEntries(headings) as Record<ScoreKind, string>,
    }),
  ];
}

/** A plain number is in the unit that its heading names. */
function withScore(line: Line, score: Stated<Mark> | undefined, family: Family): Line {
  if (score?.value.kind === 'number' && !score.value.unit) {
    const { value: mark, cell } = score;
    const kind = kindOf(score);
    if (kind === 'words' && (family === null || family === 'percent'))
      return { ...line, score: { cell, value: { ...mark, unit: /c/i.test(cell.column) ? 'wcpm' : 'wpm' } } };
    // Whether 0.8 is 80% is still to be asked.
    if (kind === 'percent' && mark.value > 0 && mark.value <= 1)
      return { ...line, score, unit: line.unit ?? { cell, value: '%' } };
    if (kind === 'percent') return { ...line, score: { cell, value: { kind, value: mark.value } } };
  }
  return score === line.score ? line : { ...line, score };
}

/** One goal's lines, each with the score that is the goal's. */
export function withOwnScores(lines: Line[], wording: GoalReading, ask: Ask): Line[] {
  const isSettled = ({ source, score, scores }: Line) =>
    source.layout !== 'entries' || !score || (!scores && kindOf(score) === 'score');
  if (lines.every(isSettled)) return lines;
  const family = goalFamily(lines, wording);
  const kinds = new Map(
    [...groupBy(lines, ({ source }) => source)].map(([source, tab]) => [
      source,
      source.layout === 'entries' ? kindsFor(tab.flatMap(scoresOf), family, ask) : [],
    ]),
  );
  return lines.map((line) => {
    if (isSettled(line)) return line;
    const [score] = (kinds.get(line.source) ?? []).flatMap((kind) =>
      scoresOf(line).filter((each) => kindOf(each) === kind),
    );
    return withScore(line, score, family);
  });
}
