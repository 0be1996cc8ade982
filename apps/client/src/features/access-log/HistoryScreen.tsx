import { canEditStudent } from '@iep/domain';
import { DeadEnd } from '@/parts/DeadEnd';
import { paths } from '@/parts/paths';
import { useStudentLabel } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loading, Notice } from '@/ui/status';
import { TableCaptions } from '@/ui/table';
import { Text } from '@/ui/Text';
import { space, useLayout } from '@/ui/theme';
import { EVENT_COLUMNS, EventRow } from './EventRow';
import { ExportLogButton } from './ExportLogButton';
import { LogFilters } from './LogFilters';
import { useAccessLog } from './useAccessLog';

type LogProps = { log: ReturnType<typeof useAccessLog> };

function NoEvents({ log: { isLoading, failure, isOffline, retry, filters, filter } }: LogProps) {
  if (isLoading) return <Loading label="Loading the history" />;
  if (failure) {
    return (
      <EmptyState
        icon={isOffline ? 'offline' : 'alert'}
        title={isOffline ? 'Connect to see the history' : 'The history can’t be shown'}
        message={isOffline ? 'It is kept on the server, not on this device.' : failure.message}
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="history"
      title="Nothing like this yet"
      message="What someone does offline appears here once their device connects."
    >
      {(filters.kind || filters.person) && <Button label="Clear filters" onPress={() => filter({})} />}
    </EmptyState>
  );
}

function Older({ log: { showOlder, isLoading, failure } }: LogProps) {
  return (
    <Column gap="sm">
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button label="Show older" busy={isLoading} onPress={showOlder} />
    </Column>
  );
}

function History({ record }: RecordProps) {
  const { twoPanes } = useLayout();
  const studentId = record.student.id;
  const log = useAccessLog(studentId);
  const { events = [], filters, people } = log;
  return (
    <Screen
      title="History"
      subtitle={useStudentLabel(record.student)}
      parent={paths.student(studentId)}
      actions={events.length > 0 && <ExportLogButton studentId={studentId} filters={filters} />}
    >
      <CardList
        items={events}
        keyOf={({ key }) => key}
        renderItem={(event) => <EventRow event={event} />}
        captions={twoPanes ? <TableCaptions columns={EVENT_COLUMNS} /> : null}
        header={
          <Column gap="md" style={{ marginBottom: space.lg }}>
            <Text variant="small" color="muted">
              Who opened, changed or passed on this record. In the app, only you can see this and nobody can
              change it.
            </Text>
            {people.length > 0 && <LogFilters filters={filters} people={people} onChange={log.filter} />}
          </Column>
        }
        empty={<NoEvents log={log} />}
        footer={log.showOlder && <Older log={log} />}
      />
    </Screen>
  );
}

export const HistoryScreen = withRecord(function OwnersHistory({ record }) {
  return canEditStudent(record) ? (
    <History record={record} />
  ) : (
    <DeadEnd
      parent={paths.student(record.student.id)}
      title="For the case manager"
      message="Only the case manager can see a student’s history."
    />
  );
});
