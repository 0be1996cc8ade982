import { formatDate, formatValue } from '@iep/domain';
import { WORDS } from '../words';
import { aimLineOf, changesOf, extentOf, type Chart, type Level } from './chart-data';

/** The chart in words, for someone who cannot see it. */
export function describeChart(chart: Chart): string {
  const { aim, points, trend } = chart;
  const words = WORDS.chart;
  const level = (value: number) => formatValue(aim, value);
  const dated = ({ date, value }: Level) => words.point(level(value), formatDate(date));
  const [first, last] = [points[0], points.at(-1)];
  const { lowest, highest } = extentOf(points.map(({ value }) => value));
  const aimLine = aimLineOf(aim);

  const unaided = points.flatMap(({ date, independent }) =>
    independent === null ? [] : { date, value: independent },
  );
  const ends = unaided.filter((_, index) => index === 0 || index === unaided.length - 1);
  const prompted = points.filter((point) => point.prompted).length;

  const sentences = [];
  if (!first || !last) sentences.push(`${words.empty}.`);
  else if (first === last) sentences.push(words.oneScore(dated(first)));
  else sentences.push(words.scores(points.length, dated(first), dated(last)));
  if (points.length > 2) sentences.push(words.spread(level(lowest), level(highest)));
  if (ends.length > 0) sentences.push(words.independence(ends.map(dated)));
  if (prompted > 0) sentences.push(words.promptedScores(prompted));
  sentences.push(...changesOf(chart).map(({ date, label }) => words.change(formatDate(date), label)));
  if (trend) sentences.push(words.trendSince(aim, trend.perWeek, formatDate(trend.from.date)));

  if (aimLine) sentences.push(words.aim(dated(aimLine[0]), dated(aimLine[1])));
  if (!aimLine && aim.baseline !== null) sentences.push(`${WORDS.baseline} ${level(aim.baseline)}.`);
  if (!aimLine && aim.target !== null) sentences.push(`${WORDS.target} ${level(aim.target)}.`);
  if (aim.direction === 'decrease') sentences.push(`${WORDS.lowerIsBetter}.`);
  return sentences.join(' ');
}
