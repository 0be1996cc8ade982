import { wordsIn } from '../words';
import { aimLineOf, changesOf, extentOf, type Chart, type Level } from './chart-data';
import { showsHelp } from './series';

/** The chart in words, for someone who cannot see it. */
export function describeChart(chart: Chart): string {
  const { aim, points, trend } = chart;
  const words = wordsIn(chart.language);
  const say = words.chart;
  const level = (value: number) => words.format.value(aim, value);
  const dated = ({ date, value }: Level) => say.point(level(value), words.format.longDate(date));
  const [first, last] = [points[0], points.at(-1)];
  const { lowest, highest } = extentOf(points.map(({ value }) => value));
  const aimLine = aimLineOf(aim);

  const unaided = points
    .filter(({ independent }) => independent !== null)
    .map(({ date, independent }) => ({ date, value: independent ?? 0 }));
  const ends = unaided.filter((_, index) => index === 0 || index === unaided.length - 1);
  const prompted = points.filter((point) => point.prompted).length;

  const sentences = [];
  if (!first || !last) sentences.push(`${say.empty}.`);
  else if (first === last) sentences.push(say.oneScore(dated(first)));
  else sentences.push(say.scores(points.length, dated(first), dated(last)));
  if (points.length > 2) sentences.push(say.spread(level(lowest), level(highest)));
  if (ends.length > 0) sentences.push(say.independence(ends.map(dated)));
  if (prompted > 0) sentences.push(say.promptedScores(prompted));
  sentences.push(
    ...changesOf(chart).map(({ date, label }) => say.change(words.format.longDate(date), label)),
  );
  if (trend) sentences.push(say.trendSince(aim, trend.perWeek, words.format.longDate(trend.from.date)));

  if (trend && showsHelp(chart)) sentences.push(say.trendIncludesHelp);

  if (aimLine) sentences.push(say.aim(dated(aimLine[0]), dated(aimLine[1])));
  if (!aimLine && aim.baseline !== null) sentences.push(`${words.baseline} ${level(aim.baseline)}.`);
  if (!aimLine && aim.target !== null) sentences.push(`${words.target} ${level(aim.target)}.`);
  if (aim.direction === 'decrease') sentences.push(`${words.lowerIsBetter}.`);
  return sentences.join(' ');
}
