import { groupBy } from '@iep/domain';
import type { Name } from '../cells/names';
import type { Findings } from '../findings';
import { refuse } from '../problems';
import { hasUnread, type Line } from './lines';
import type { Stated } from './stated';

export type NamedLine = Line & { name: Stated<Name> };

const isSameName = (a: Line | undefined, b: Line | undefined) =>
  a?.name && a.name.value.key === b?.name?.value.key;

/** Gives a tab's rows with no student the one above, unless the rows above show that it repeats its names. */
export function withNames(lines: Line[], findings: Findings): NamedLine[] {
  const namesById = groupBy(
    lines.filter((line) => line.name && line.externalId),
    (line) => line.externalId?.value,
  );
  let previous: Line | undefined;
  return findings.sound(lines.entries(), ([index, line]) => {
    const [above, higher] = [lines[index - 1], lines[index - 2]];
    const isUnread = hasUnread(line, ['name', 'externalId']);
    const namesRepeat =
      isSameName(above, higher) && (!above?.goal || above.goal.value === higher?.goal?.value);
    const inherited = namesRepeat ? undefined : previous;
    const source = line.name ? line : line.externalId ? namesById.get(line.externalId.value)?.[0] : inherited;
    // Whoever this row was about, the rows that continue it are not about the student before.
    previous = isUnread ? undefined : source;
    if (isUnread) return undefined;
    const name = source?.name ?? refuse(line.cell('student'), 'Write which student this row is about.');
    return source === line ? (line as NamedLine) : { ...line, name, externalId: source?.externalId };
  });
}
