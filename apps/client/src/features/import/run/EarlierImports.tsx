import { countOf, type ImportSummary } from '@iep/domain';
import { useState } from 'react';
import useSWR from 'swr';
import { useAccount, useActions } from '@/data';
import { joinDetails } from '@/parts/student-labels';
import { formatTime } from '@/parts/sync-labels';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Badge, Notice } from '@/ui/status';
import { Heading } from '../Heading';
import { UndoDialog } from './UndoDialog';

const describeAdded = ({ students, goals, entries }: ImportSummary) =>
  joinDetails(
    students > 0 && countOf(students, 'student'),
    goals > 0 && countOf(goals, 'goal'),
    entries > 0 && countOf(entries, 'entry', 'entries'),
  );

export function EarlierImports() {
  const { listImports } = useActions();
  const { data, error, mutate } = useSWR(['imports', useAccount().id], () => listImports(), {
    dedupingInterval: 0,
  });
  const [undoing, setUndoing] = useState<string | null>(null);

  function close() {
    setUndoing(null);
    mutate();
  }

  if (!data && error) {
    return (
      <Notice icon="offline" message="Earlier imports could not be loaded.">
        <Button label="Try again" onPress={() => mutate()} />
      </Notice>
    );
  }
  if (!data?.length) return null;
  return (
    <>
      <Heading>Earlier imports</Heading>
      <RowGroup>
        {data.map((each) => (
          <ListRow
            key={each.id}
            title={formatTime(each.importedAt)}
            detail={joinDetails(each.label, describeAdded(each))}
            trailing={
              each.isUndone ? (
                <Badge tone="neutral" icon="undo" label="Undone" />
              ) : (
                each.studentIds.length > 0 && (
                  <Button
                    kind="soft"
                    label="Undo"
                    aria-label={`Undo the import of ${formatTime(each.importedAt)}`}
                    onPress={() => setUndoing(each.id)}
                  />
                )
              )
            }
          />
        ))}
      </RowGroup>
      {undoing && <UndoDialog importId={undoing} onClose={close} />}
    </>
  );
}
