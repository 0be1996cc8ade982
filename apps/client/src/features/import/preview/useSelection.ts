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

  return useMemo(() => {
    const isSelected = ({ key, startsSelected }: Arrival) => ticks.get(key) ?? startsSelected;
    const matchOf = ({ key, proposedMatch }: Arrival) => matches.get(key) ?? proposedMatch;
    const select = (some: Arrival[], selected: boolean) =>
      setTicks((last) => new Map([...last, ...some.map(({ key }) => [key, selected] as const)]));
    const selected = arrivals.filter(isSelected);
    return {
      arrivals,
      selected,
      plans: selected.flatMap((arrival): PlannedArrival[] => {
        const match = matchOf(arrival);
        return match ? [{ ...arrival.planFor(match), arrival }] : [];
      }),
      isSelected,
      select,
      matchOf,
      forgetMatches: () => setMatches(new Map()),
      setMatch(arrival: Arrival, match: string) {
        setMatches((last) => new Map(last).set(arrival.key, match));
        select([arrival], true);
      },
    };
  }, [arrivals, ticks, matches]);
}
