import { formatDate, formatValue } from '@iep/domain';
import { WORDS } from '../words';
import { aimLineOf, extentOf, type Chart, type ChartPoint } from './chart-data';

/** The chart in words, for someone who cannot see it. */
export function describeChart({ aim, points }: Chart): string {
  const words = WORDS.chart;
  const level = (value: number) => formatValue(aim, value);
  const dated = ({ date, value }: Pick<ChartPoint, 'date' | 'value'>) =>
    words.point(level(value), formatDate(date));
  const [first, last] = [points[0], points.at(-1)];
  const { lowest, highest } = extentOf(points.map(({ value }) => value));
  const aimLine = aimLineOf(aim);

  const sentences = [];
  if (!first || !last) sentences.push(`${words.empty}.`);
  else if (first === last) sentences.push(words.oneScore(dated(first)));
  else sentences.push(words.scores(points.length, dated(first), dated(last)));
  if (points.length > 2) sentences.push(words.spread(level(lowest), level(highest)));

  if (aimLine) sentences.push(words.aim(dated(aimLine[0]), dated(aimLine[1])));
  if (!aimLine && aim.baseline !== null) sentences.push(`${WORDS.baseline} ${level(aim.baseline)}.`);
  if (!aimLine && aim.target !== null) sentences.push(`${WORDS.target} ${level(aim.target)}.`);
  if (aim.direction === 'decrease') sentences.push(`${WORDS.lowerIsBetter}.`);
  return sentences.join(' ');
}
