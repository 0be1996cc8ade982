import {
  directionSign,
  formatNumber,
  isPercentage,
  levelProblem,
  MEASURES,
  SuggestionReply,
  trialsPercent,
  type SuggestionRequest,
} from '@iep/domain';
import * as v from 'valibot';
import { expect } from 'vitest';
import { suggestObjectives } from '..';

const SPOKEN_TIME = /(?=\d)(?:(\d+) hours? ?)?(?:(\d+) minutes? ?)?(?:([\d.]+) seconds?)?/g;

function statesLevel(text: string, level: number, { measure }: SuggestionRequest): boolean {
  if (measure === 'yes_no') return true;
  if (MEASURES[measure].inSeconds) {
    return [...text.matchAll(SPOKEN_TIME)].some(
      ([found, hours = 0, minutes = 0, seconds = 0]) =>
        found && Math.abs(3600 * Number(hours) + 60 * Number(minutes) + Number(seconds) - level) < 1e-6,
    );
  }
  const numbers: string[] = text.match(/\d+(?:[,.]\d+)*%?/g) ?? [];
  if (!isPercentage(measure)) return numbers.includes(formatNumber(level));
  const ratios = [...text.matchAll(/(\d+) of (\d+)/g)].map(([, part, whole]) =>
    trialsPercent(Number(part), Number(whole)),
  );
  return numbers.includes(`${formatNumber(level)}%`) || ratios.includes(level);
}

/** The suggestions for a request, checked against the rules that hold for every goal. */
export function soundObjectives(request: SuggestionRequest) {
  const objectives = suggestObjectives(request);
  const said = JSON.stringify({ request, objectives }, null, 1);
  const targets = objectives.map(({ target }) => target);
  const last = targets.at(-1) ?? NaN;
  const sign = request.direction ? directionSign(request.direction) : Math.sign(last - (targets[0] ?? NaN));
  const isOnTheWay = (level: number) =>
    request.baseline === null ||
    sign * (last - request.baseline) <= 0 ||
    sign * (level - request.baseline) > 0;
  const faults = {
    reply: !v.is(SuggestionReply, { objectives }),
    repeats: new Set(objectives.map(({ text }) => text)).size < objectives.length,
    end: request.target !== null && last !== request.target,
    backward: targets.some((level, index) => sign * (level - (targets[index - 1] ?? level)) < 0),
    behindBaseline: !targets.every(isOnTheWay),
    range: targets.some((level) => levelProblem(request.measure, level)),
    fraction: MEASURES[request.measure].wholeScores && !targets.every(Number.isInteger),
    sentence: objectives.some(({ text }) => !/^(?:[A-Z].*, the|The) student will \S.*\.$/.test(text)),
    number: objectives.some(({ text, target }) => !statesLevel(text, target, request)),
  };
  expect(
    Object.entries(faults).flatMap(([name, found]) => (found ? name : [])),
    said,
  ).toEqual([]);
  return objectives;
}
