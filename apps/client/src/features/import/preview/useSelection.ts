import type { StudentRecord } from '@iep/domain';
import type { Interpretation } from '@iep/sheets';
import type { ImportPlan } from '@iep/sheets/merge';
import { useMemo, useState } from 'react';

import type { Readers } from '../source/source';
import { foundStudentsOf, type FoundStudent } from './found-students';

export interface PlannedStudent extends ImportPlan {
  foundStudent: FoundStudent;
}

export type Selection = ReturnType<typeof useSelection>;

/** Which of the file's students come in, and as whom. Choices outlast a new reading of the file. */
export function useSelection(reading: Interpretation, records: StudentRecord[], readers: Readers) {
  const foundStudents = useMemo(
    () => foundStudentsOf(reading, records, readers),
    [reading, records, readers],
  );
  const [ticks, setTicks] = useState(new Map<string, boolean>());
  const [matches, setMatches] = useState(new Map<string, string>());
  // Holds the match that was ticked for, so that the tick does not follow to another student.
  const [sameDayTicks, setSameDayTicks] = useState(new Map<string, string | null>());

  return useMemo(() => {
    const isSelected = ({ key, startsSelected }: FoundStudent) => ticks.get(key) ?? startsSelected;
    const matchOf = ({ key, proposedMatch }: FoundStudent) => matches.get(key) ?? proposedMatch;
    const addsSameDay = (foundStudent: FoundStudent) =>
      Boolean(matchOf(foundStudent)) && sameDayTicks.get(foundStudent.key) === matchOf(foundStudent);
    const planOf = (foundStudent: FoundStudent) => {
      const match = matchOf(foundStudent);
      return match ? foundStudent.planFor(match, addsSameDay(foundStudent)) : null;
    };
    const select = (some: FoundStudent[], selected: boolean) =>
      setTicks((last) => new Map([...last, ...some.map(({ key }) => [key, selected] as const)]));
    const selected = foundStudents.filter(isSelected);
    return {
      foundStudents,
      selected,
      plans: selected.flatMap((foundStudent): PlannedStudent[] => {
        const plan = planOf(foundStudent);
        return plan ? [{ ...plan, foundStudent }] : [];
      }),
      isSelected,
      select,
      matchOf,
      planOf,
      addsSameDay,
      setAddsSameDay: (foundStudent: FoundStudent, adds: boolean) =>
        setSameDayTicks((last) => new Map(last).set(foundStudent.key, adds ? matchOf(foundStudent) : null)),
      forgetMatches() {
        setMatches(new Map());
        setSameDayTicks(new Map());
      },
      setMatch(foundStudent: FoundStudent, match: string) {
        setMatches((last) => new Map(last).set(foundStudent.key, match));
        select([foundStudent], true);
      },
    };
  }, [foundStudents, ticks, matches, sameDayTicks]);
}
