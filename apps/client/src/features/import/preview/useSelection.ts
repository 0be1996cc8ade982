import type { StudentRecord } from '@iep/domain';
import type { Interpretation } from '@iep/sheets';
import type { ImportPlan } from '@iep/sheets/merge';
import { useMemo, useState } from 'react';

import type { Readers } from '../source/source';
import { arrivalsOf, type Arrival } from './arrivals';

export interface PlannedArrival extends ImportPlan {
  arrival: Arrival;
}

export type Selection = ReturnType<typeof useSelection>;

/** Which of the file's students come in, and as whom. Choices outlast a new reading of the file. */
export function useSelection(reading: Interpretation, records: StudentRecord[], readers: Readers) {
  const arrivals = useMemo(() => arrivalsOf(reading, records, readers), [reading, records, readers]);
  const [ticks, setTicks] = useState(new Map<string, boolean>());
  const [matches, setMatches] = useState(new Map<string, string>());
  // Holds the match that was ticked for, so that the tick does not follow to another student.
  const [sameDayTicks, setSameDayTicks] = useState(new Map<string, string | null>());

  return useMemo(() => {
    const isSelected = ({ key, startsSelected }: Arrival) => ticks.get(key) ?? startsSelected;
    const matchOf = ({ key, proposedMatch }: Arrival) => matches.get(key) ?? proposedMatch;
    const addsSameDay = (arrival: Arrival) =>
      Boolean(matchOf(arrival)) && sameDayTicks.get(arrival.key) === matchOf(arrival);
    const planOf = (arrival: Arrival) => {
      const match = matchOf(arrival);
      return match ? arrival.planFor(match, addsSameDay(arrival)) : null;
    };
    const select = (some: Arrival[], selected: boolean) =>
      setTicks((last) => new Map([...last, ...some.map(({ key }) => [key, selected] as const)]));
    const selected = arrivals.filter(isSelected);
    return {
      arrivals,
      selected,
      plans: selected.flatMap((arrival): PlannedArrival[] => {
        const plan = planOf(arrival);
        return plan ? [{ ...plan, arrival }] : [];
      }),
      isSelected,
      select,
      matchOf,
      planOf,
      addsSameDay,
      setAddsSameDay: (arrival: Arrival, adds: boolean) =>
        setSameDayTicks((last) => new Map(last).set(arrival.key, adds ? matchOf(arrival) : null)),
      forgetMatches() {
        setMatches(new Map());
        setSameDayTicks(new Map());
      },
      setMatch(arrival: Arrival, match: string) {
        setMatches((last) => new Map(last).set(arrival.key, match));
        select([arrival], true);
      },
    };
  }, [arrivals, ticks, matches, sameDayTicks]);
}
