import { canEditStudent, type CalendarDate } from '@iep/domain';
import { useState, type ReactNode } from 'react';
import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Loading, Notice } from '@/ui/status';
import { space } from '@/ui/theme';
import { NeedRow } from './NeedRow';
import { firstOfEachKind, useCaseloadNeeds } from './useCaseloadNeeds';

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
  const found = useCaseloadNeeds(today);
  const needs = found ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const first = firstOfEachKind(needs, LISTED_OF_A_KIND);
  const mayBeDaysOff = first.some(
    ({ record, need }) =>
      canEditStudent(record) &&
      record.breaks.length === 0 &&
      (need.kind === 'data_overdue' || need.kind === 'minutes_short'),
  );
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
      empty={found ? allIsWell : <Loading label="Checking your caseload" />}
      footer={first.length < needs.length ? toggle : undefined}
      header={
        <Column gap="xl">
          {children}
          <Column gap="sm" style={{ marginBottom: space.sm }}>
            <SectionHeading title="Needs you" />
            {mayBeDaysOff && (
              <Notice
                tone="accent"
                icon="calendar"
                message="Your calendar has no breaks, so days off count as missed data and minutes."
              >
                <Button kind="plain" label="Add breaks" href={paths.calendar} />
              </Notice>
            )}
          </Column>
        </Column>
      }
    />
  );
}
