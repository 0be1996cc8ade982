import { groupBy, type NonEmpty } from '@iep/domain';
import type { Name } from '../cells/names';
import type { Findings } from '../findings';
import { areExported, keyOf } from '../lines/keys';
import type { NamedLine } from '../lines/named-lines';
import { contradict, type Stated } from '../lines/stated';
import { refuse } from '../problems';
import { withShortNamesJoined } from './short-names';

export interface StudentLines {
  key: string;
  name: Stated<Name>;
  externalId: string | null;
  lines: NamedLine[];
}

/** A spreadsheet drops the zeros from 007 on one tab and not on another. */
const idKey = (id: string) => `id ${id.replace(/^0+(?=\d+$)/, '')}`;

/** An ID is often typed once, so a name that has just one gives it to all of its rows. */
function identifier(lines: NamedLine[]) {
  const idsByName = new Map<string, Set<string>>();
  for (const { name, externalId } of lines) {
    const { key } = name.value;
    if (externalId)
      idsByName.set(key, (idsByName.get(key) ?? new Set<string>()).add(idKey(externalId.value)));
  }
  return (line: NamedLine): string => {
    if (line.externalId) return idKey(line.externalId.value);
    const [id, another] = idsByName.get(line.name.value.key) ?? [];
    if (another)
      refuse(line.cell('externalId'), 'Several students have this name. Write this one’s District ID.');
    return id ?? `name ${line.name.value.key}`;
  };
}

/** The student's longest name, of which all the others must be short forms. */
function fullestName(lines: NonEmpty<NamedLine>): Stated<Name> {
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

/** Each student's rows from every tab. */
export function studentsOf(lines: NamedLine[], findings: Findings): StudentLines[] {
  const isExport = areExported(lines);
  const identify = isExport ? (line: NamedLine) => `key ${keyOf(line, 'studentKey')}` : identifier(lines);
  const groups = groupBy(lines, (line) => findings.attempt(() => identify(line)));
  const students = findings.sound(groups, ([key, group]) => {
    if (key === undefined) return undefined;
    const externalId = group.find((line) => line.externalId)?.externalId?.value ?? null;
    return { key, name: fullestName(group), externalId, lines: group };
  });
  return isExport ? students : withShortNamesJoined(students, findings);
}
