/** Published single-case studies, which are kept beside the project because of their license. */
import { readFileSync } from 'node:fs';

const readData = (name: string) =>
  readFileSync(new URL(`../../../shared/data/series/${name}`, import.meta.url), 'utf8');

interface Expected {
  unit: string;
  direction: string;
  computed: Record<string, { n: number; mean: number; latest: number; ols_slope: number }>;
}

const MEASURES: Record<string, string> = {
  crozier2005: 'frequency',
  english1997_pete: 'frequency',
  peltier2020_asher: 'percent',
};

/** Session 1 is on January 1, 2026. */
const dateOf = (session: string) => new Date(Date.UTC(2026, 0, Number(session))).toISOString().slice(0, 10);

export const STUDIES = Object.entries<Expected>(JSON.parse(readData('expected.json'))).map(
  ([name, expected]) => {
    const sessions = readData(`${name}.csv`)
      .trim()
      .split(/\r?\n/)
      .slice(1)
      .map((line) => {
        const [, session = '', phase, value] = line.split(',');
        return { date: dateOf(session), phase, value: Number(value) };
      });
    const ranges = Object.entries(expected.computed).map(([phase, figures]) => {
      const dates = sessions
        .filter((session) => phase === 'all' || session.phase === phase)
        .map(({ date }) => date);
      return { phase, from: dates[0], to: dates.at(-1), ...figures };
    });
    const measure = MEASURES[name] ?? 'number';
    const values = sessions.map(({ value }) => value);
    const goal = {
      text: `Improves in ${expected.unit}`,
      measure,
      unit: measure === 'number' ? expected.unit.replace(/ \(.*/, '') : '',
      direction: expected.direction,
      target: expected.direction === 'increase' ? Math.max(...values) : 0,
    };
    return { name, goal, sessions, ranges };
  },
);

export type Study = (typeof STUDIES)[number];
