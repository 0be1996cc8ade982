import type { CalendarDate, StudentRecord } from '@iep/domain';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useAccount, useCaseload } from '@/data';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { caseloadNeeds, firstOfEachKind } from './caseload-needs';
import { NeedRow } from './NeedRow';
import { SectionTitle } from './SectionTitle';

const LISTED_OF_A_KIND = 3;

const allIsWell = (
  <RowGroup>
    <ListRow
      icon="check"
      title="Nothing needs you"
      detail="Overdue data, goals that are behind, short minutes and ending IEPs show here."
    />
  </RowGroup>
);

/** `children` scroll with the list, above it. */
export function NeedsList({ today, children }: { today: CalendarDate; children?: ReactNode }) {
  const userId = useAccount().id;
  // The sessions are drawn first, since going through a large caseload takes a moment.
  const records = useDeferredValue<StudentRecord[] | null>(useCaseload().records, null);
  const needs = useMemo(
    () => (records ? caseloadNeeds(records, userId, today) : []),
    [records, userId, today],
  );
  const [showsAll, setShowsAll] = useState(false);
  const first = firstOfEachKind(needs, LISTED_OF_A_KIND);
  const toggle = (
    <Button
      kind="plain"
      label={showsAll ? 'Show fewer' : `Show all ${needs.length}`}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <CardList
      items={showsAll ? needs : first}
      keyOf={({ key }) => key}
      renderItem={(item) => <NeedRow item={item} />}
      empty={records ? allIsWell : <Column />}
      footer={first.length < needs.length ? toggle : undefined}
      header={
        <Column gap="xl">
          {children}
          <SectionTitle>Needs you</SectionTitle>
        </Column>
      }
    />
  );
}
