import { countOf, totalMinutes, type Entry } from '@iep/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSyncStatus } from '@/data';
import { awaitsGoal } from '@/parts/first-steps';
import { paths } from '@/parts/paths';
import { usePaywall } from '@/parts/subscription';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Column, Row } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';
import { EmptyState } from '@/ui/status';
import { TableCaptions } from '@/ui/table';
import { Text } from '@/ui/Text';
import { space, touch, useLayout } from '@/ui/theme';
import { useLatest } from '@/ui/useLatest';
import { ActivityFilters, NO_FILTERS, passes } from './ActivityFilters';
import { ACTIVITY_COLUMNS, EntryRow } from './EntryRow';
import { VoidDialog } from './VoidDialog';

function Activity({ record }: RecordProps) {
  const { twoPanes, wide } = useLayout();
  const { pendingIds } = useSyncStatus();
  const { control, reset } = useForm({ defaultValues: NO_FILTERS });
  const filters = useWatch({ control });
  const [filtersOpen, setFiltersOpen] = useState(false);
  const [voiding, setVoiding] = useState<Entry | null>(null);
  const paid = usePaywall();
  const askToVoid = useLatest((chosen: Entry) => paid(() => setVoiding(chosen))());
  const isFiltered = Object.values(filters).some(Boolean);
  const entries = record.entries.filter((entry) => passes(entry, filters)).reverse();

  if (record.entries.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon="activity"
          title="No entries yet"
          message="Scores and minutes that anyone on the team records will appear here."
        >
          {awaitsGoal(record) && (
            <Button kind="primary" icon="add" label="Add goal" href={paths.newGoal(record.student.id)} />
          )}
        </EmptyState>
      </ScreenBody>
    );
  }
  return (
    <>
      {voiding && <VoidDialog record={record} entry={voiding} onClose={() => setVoiding(null)} />}
      <CardList
        items={entries}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => (
          <EntryRow record={record} entry={entry} pending={pendingIds.has(entry.id)} onVoid={askToVoid} />
        )}
        captions={twoPanes ? <TableCaptions columns={ACTIVITY_COLUMNS} /> : null}
        empty={
          <EmptyState
            icon="search"
            title="No entries match"
            message={
              filters.from && filters.to && filters.from > filters.to
                ? 'The From date is after the To date.'
                : 'Widen the dates, or clear the filters.'
            }
          />
        }
        header={
          <Column gap="xs" style={{ marginBottom: space.xs }}>
            {(wide || filtersOpen || isFiltered) && <ActivityFilters record={record} control={control} />}
            <Row style={{ minHeight: touch.target }}>
              <Text aria-live="polite" variant="label" style={{ flex: 1 }}>
                {countOf(entries.length, 'entry', 'entries')} · {countOf(totalMinutes(entries), 'SDI minute')}
              </Text>
              {isFiltered ? (
                <Button kind="plain" label="Clear filters" onPress={() => reset()} />
              ) : (
                !wide && (
                  <Button
                    kind="plain"
                    icon={filtersOpen ? 'collapse' : 'expand'}
                    label="Filter"
                    aria-expanded={filtersOpen}
                    onPress={() => setFiltersOpen(!filtersOpen)}
                  />
                )
              )}
            </Row>
          </Column>
        }
      />
    </>
  );
}

export const ActivitySection = withRecord(Activity);
