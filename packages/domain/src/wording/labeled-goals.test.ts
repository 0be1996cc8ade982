import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readGoalWording } from '../index';

function misread(file) {
  const rows = readFileSync(new URL(`testing/${file}`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  expect(rows).toHaveLength(100);
  return rows.flatMap((row) => {
    const text = row.split(' | ').at(-1);
    const { target, direction, mastery } = readGoalWording(text);
    const rule = mastery && `${mastery.n}/${mastery.of}${mastery.by === 'days' ? ' days' : ''}`;
    const read = [target, direction, rule].map((part) => part ?? '-').join(' | ');
    return row === `${read} | ${text}` ? [] : `${read} instead of ${row}`;
  });
}

test.each(['goals-1.txt'])('reads the target, direction and mastery of the goals in %s', (file) => {
  expect(misread(file)).toEqual([]);
});
