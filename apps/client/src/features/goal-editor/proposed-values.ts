import {
  AREA_LABELS,
  DIRECTION_LABELS,
  formatDate,
  formatMostHelp,
  formatValue,
  impliedDirection,
  MEASURES,
  parseLevel,
  type Goal,
  type GoalReading,
  type Measure,
} from '@iep/domain';
import { asTyped } from '@/forms/typed-values';
import { keepsLevels, type GoalValues } from './goal-values';

const NO_LEVELS = { measure: null, unit: null, baseline: null, target: null, direction: null };
const isPlainShare = (measure: Measure | '' | null) => measure === 'trials' || measure === 'percent';

/** What may be proposed. `recorded` is the stored goal if it has entries, which lock its measure and unit. */
export function proposalOf(reading: GoalReading, chosen: Measure | '', recorded?: Goal): GoalReading | null {
  // Wording seldom tells trials from a percent, so a choice between them stands.
  const measure = isPlainShare(reading.measure) && chosen && isPlainShare(chosen) ? chosen : reading.measure;
  const fits = !recorded?.measure || (measure === recorded.measure && reading.unit === recorded.unit);
  const proposal = measure && fits ? { ...reading, measure } : { ...reading, ...NO_LEVELS };
  return proposal.measure || proposal.mastery ? proposal : null;
}

/** The form with the proposal in it. What the wording does not say stays as it is. */
export function withProposal(values: GoalValues, proposal: GoalReading): GoalValues {
  const { mastery } = proposal;
  const measure = proposal.measure ?? values.measure;
  // A baseline of 40% must not live on as 40 words a minute.
  const isSameScale = values.measure === '' ? keepsLevels('', measure) : values.measure === measure;
  const cleared = isSameScale ? {} : { baseline: '', target: '' };
  const kept = { ...values, ...cleared };
  const level = (name: 'baseline' | 'target') =>
    proposal[name] === null || proposal[name] === parseLevel(kept[name])
      ? kept[name]
      : asTyped(proposal[name]);
  const [baseline, target] = [level('baseline'), level('target')];
  const implied = impliedDirection({
    text: values.text,
    measure: measure || null,
    baseline: parseLevel(baseline),
    target: parseLevel(target),
  });
  const isDirectionRight =
    proposal.direction === null || proposal.direction === (values.direction || implied);
  return {
    ...values,
    measure,
    baseline,
    target,
    unit: proposal.unit ?? values.unit,
    direction: isDirectionRight
      ? values.direction
      : asTyped(proposal.direction === implied ? null : proposal.direction),
    area: proposal.area ?? values.area,
    dueDate: proposal.dueDate ?? values.dueDate,
    mastery: mastery
      ? {
          n: asTyped(mastery.n),
          of: asTyped(mastery.of),
          by: mastery.by,
          mostHelp: mastery.mostHelp ?? values.mastery.mostHelp,
        }
      : values.mastery,
    objectives: values.objectives.map((objective) => ({ ...objective, ...cleared })),
  };
}

/** "Trials · 40% to 80% · 4 of 5 entries · Reading" */
export function formatProposal(proposal: GoalReading): string {
  const { measure, baseline, target, direction, mastery, area, dueDate } = proposal;
  const levels = [baseline, target].flatMap((level, place) =>
    level === null ? [] : formatValue({ measure, unit: place === 0 ? null : proposal.unit }, level),
  );
  return [
    measure && MEASURES[measure].label,
    levels.length === 1 ? `Target ${levels.join('')}` : levels.join(' to '),
    direction === 'decrease' && DIRECTION_LABELS.decrease,
    mastery &&
      `${mastery.n} of ${mastery.of} ${mastery.by}${mastery.mostHelp ? ` ${formatMostHelp(mastery.mostHelp)}` : ''}`,
    area && AREA_LABELS[area],
    dueDate && `Due ${formatDate(dueDate)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
