import type { Name } from '../cells/names';
import { groupBy, type Group } from '../grouping';
import { quote, readEach, refuse } from '../problems';
import { areExported, byKey } from './keys';
import type { Line } from './lines';
import { contradict, type Stated } from './stated';

export type NamedLine = Line & { name: Stated<Name> };

const isSameName = (a: Line | undefined, b: Line | undefined) =>
  a?.name && a.name.value.key === b?.name?.value.key;

/** Gives rows with no student the one above, unless the rows above show that this sheet repeats its names. */
function withNames(lines: Line[]): NamedLine[] {
  const namesById = groupBy(
    lines.filter((line) => line.name && line.externalId),
    (line) => line.externalId?.value,
  );
  let previous: NamedLine | undefined;
  return readEach(lines.entries(), ([index, line]) => {
    const [above, higher] = [lines[index - 1], lines[index - 2]];
    const namesRepeat =
      isSameName(above, higher) && (!above?.goal || above.goal.value === higher?.goal?.value);
    const inherited = namesRepeat ? undefined : previous;
    const source = line.name ? line : line.externalId ? namesById.get(line.externalId.value)?.[0] : inherited;
    const name = source?.name ?? refuse(line.cell('student'), 'Write which student this row is about.');
    previous = { ...line, name, externalId: source?.externalId ?? null };
    return previous;
  });
}

/** An ID is often typed once, so a name that has just one gives it to all of its rows. */
function withIds(lines: NamedLine[]): NamedLine[] {
  const idsByName = new Map<string, Map<string, Stated<string>>>();
  for (const { name, externalId } of lines) {
    const ids = idsByName.get(name.value.key) ?? new Map<string, Stated<string>>();
    if (externalId) idsByName.set(name.value.key, ids.set(externalId.value, externalId));
  }
  return readEach(lines, (line) => {
    const ids = line.externalId ? undefined : idsByName.get(line.name.value.key);
    if (!ids) return line;
    const [externalId = null, another] = ids.values();
    if (another)
      refuse(line.cell('externalId'), 'Several students have this name. Write this one’s District ID.');
    return { ...line, externalId };
  });
}

/** The student's longest name, of which all the others must be short forms. */
export function fullestName(lines: Group<NamedLine>): Stated<Name> {
  let fullest = lines[0].name;
  for (const { name } of lines) {
    const { key, shortKeys } = name.value;
    if (shortKeys.includes(fullest.value.key)) fullest = name;
    else if (key !== fullest.value.key && !fullest.value.shortKeys.includes(key)) {
      contradict(name, fullest, 'Both have one District ID. Correct the name or the ID.');
    }
  }
  return fullest;
}

/** "Sam K." beside "Sam Kim" may be one child or two, and either guess would put wrong numbers in a report. */
function checkShortNames(students: Group<NamedLine>[]): void {
  const byName = groupBy(students, (lines) => fullestName(lines).value.key);
  const withoutId = new Map(
    students.filter(([line]) => !line.externalId).map(([line]) => [line.name.value.key, line]),
  );
  readEach(students, (lines) => {
    const { value, cell } = fullestName(lines);
    for (const key of value.shortKeys) {
      const short = lines[0].externalId ? withoutId.get(key) : byName.get(key)?.[0][0];
      if (!short) continue;
      refuse(
        short.name.cell,
        `This may be the same student as ${quote(cell.text)} in row ${cell.row}. ` +
          'Write the name the same way in both, or write both in full if these are two students.',
      );
    }
  });
}

/** Each student's rows, in the sheet's order. */
export function studentsOf(lines: Line[]): Group<NamedLine>[] {
  if (areExported(lines)) return byKey(withNames(lines), 'studentKey');
  const identify = ({ externalId, name }: NamedLine) =>
    externalId ? `id ${externalId.value}` : `name ${name.value.key}`;
  const students = [...groupBy(withIds(withNames(lines)), identify).values()];
  checkShortNames(students);
  return students;
}
