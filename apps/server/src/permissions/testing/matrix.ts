import { readFileSync } from 'node:fs';

export const ROLES = [
  'Owner',
  'Contributor',
  'Family',
  'Link',
  'Revoked',
  'Lapsed',
  'Stranger',
  'Signed out',
] as const;
export type Role = (typeof ROLES)[number];

export interface Row {
  /** What is in backticks: an operation, a table or a function. */
  subject: string;
  /** The subject, and the words that tell its rows apart. */
  name: string;
  expected: Record<Role, string>;
}

/** The rows of a page beside the tests, so that what a reviewer reads is what is tested. */
export function readMatrix(page: string): Row[] {
  const lines = readFileSync(new URL(`../${page}`, import.meta.url), 'utf8').split('\n');
  return lines
    .filter((line) => line.startsWith('| `'))
    .map((line) => {
      const [first = '', ...cells] = line
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim());
      if (cells.length !== ROLES.length) throw new Error(`${first} in ${page} needs a cell for each role.`);
      const expected = Object.fromEntries(ROLES.map((role, index) => [role, cells[index]]));
      return { subject: first.split('`')[1], name: first.replaceAll('`', ''), expected } as Row;
    });
}

export const columnOf = (rows: Row[], role: Role) =>
  Object.fromEntries(rows.map(({ name, expected }) => [name, expected[role]]));

/** What exists and has no row, and what has a row and does not exist. */
export function gapsBetween(rows: Row[], existing: string[]): string[] {
  const listed = rows.map(({ subject }) => subject);
  return [
    ...existing.filter((name) => !listed.includes(name)).map((name) => `${name} has no row`),
    ...listed.filter((name) => !existing.includes(name)).map((name) => `${name} does not exist`),
  ];
}
