import { activeIep, countOf } from '@iep/domain';
import { useState } from 'react';
import { useCaseload, useSyncStatus } from '@/data';
import { firstStepOf } from '@/parts/first-steps';
import { HandoverOffers } from '@/parts/HandoverOffers';
import { NextStep } from '@/parts/NextStep';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { joinDetails } from '@/parts/student-labels';
import { findStudents, NoStudentsMatch, StudentSearch } from '@/parts/student-search';
import { useToday } from '@/parts/useToday';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Checkbox } from '@/ui/form/Checkbox';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { EmptyState, WholeScreenState } from '@/ui/status';
import { TableCaptions } from '@/ui/table';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { CASELOAD_COLUMNS, StudentRow } from './StudentRow';

const AddButton = ({ kind }: { kind: 'primary' | 'secondary' }) => (
  <Button kind={kind} icon="add" label="Add student" href={paths.newStudent} />
);

const joinButton = <Button kind="plain" label="Join a team with a code" href={paths.join} />;

const importButton = <Button icon="upload" label="Import a spreadsheet" href={paths.import} />;

function NoMatches({ query, archived }: { query: string; archived: boolean }) {
  if (query.trim()) return <NoStudentsMatch />;
  return archived ? (
    <EmptyState
      icon="archive"
      title="No archived IEPs"
      message="A student appears here once one of their IEPs is archived."
    />
  ) : (
    <EmptyState
      icon="caseload"
      title="No active IEPs"
      message="Turn on Show archived to see your earlier students."
    />
  );
}

export function CaseloadScreen() {
  const { status, records } = useCaseload();
  const pending = useSyncStatus().pendingIds.size;
  const { wide, twoPanes } = useLayout();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [archived, setArchived] = useState(false);

  if (status !== 'ready' || records.length === 0) {
    return (
      <Screen title="Caseload">
        {status === 'ready' ? (
          <WholeScreenState
            icon="caseload"
            title="No students yet"
            message="Add a student and a goal, or bring in the spreadsheets that you already keep."
          >
            <AddButton kind="primary" />
            {importButton}
            {joinButton}
          </WholeScreenState>
        ) : (
          <RecordsUnavailable status={status} />
        )}
      </Screen>
    );
  }

  const step = firstStepOf(records);
  // Until the first entry, the main action is in that student's row.
  const leading = step?.kind === 'report' ? undefined : step?.record;
  const shown = findStudents(records, query).filter((record) =>
    archived ? record.ieps.some((iep) => iep.status === 'archived') : activeIep(record),
  );

  return (
    <Screen
      title="Caseload"
      actions={
        <>
          {wide && <Button icon="upload" label="Import" href={paths.import} />}
          <AddButton kind={leading ? 'secondary' : 'primary'} />
        </>
      }
    >
      <CardList
        items={shown}
        keyOf={(record) => record.student.id}
        renderItem={(record) => (
          <StudentRow record={record} today={today} amongArchived={archived} isNext={record === leading} />
        )}
        captions={twoPanes ? <TableCaptions columns={CASELOAD_COLUMNS} /> : null}
        footer={
          <>
            {step && !archived && query === '' && (
              <Column style={{ alignSelf: 'stretch', marginVertical: space.sm }}>
                <NextStep />
              </Column>
            )}
            {!wide && <Button kind="plain" label="Import a spreadsheet" href={paths.import} />}
            {joinButton}
          </>
        }
        empty={<NoMatches query={query} archived={archived} />}
        header={
          <Column gap="none">
            <Column>
              <HandoverOffers records={records} />
              <StudentSearch query={query} onChange={setQuery} />
            </Column>
            <Row>
              <Text aria-live="polite" variant="small" color="muted" style={{ flex: 1 }}>
                {joinDetails(
                  countOf(shown.length, 'student'),
                  pending > 0 && `${countOf(pending, 'entry', 'entries')} pending`,
                )}
              </Text>
              <Checkbox small label="Show archived" checked={archived} onChange={setArchived} />
            </Row>
          </Column>
        }
      />
    </Screen>
  );
}
