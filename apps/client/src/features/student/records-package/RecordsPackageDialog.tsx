import { countOf } from '@iep/domain';
import { useState } from 'react';
import { useActions, useMadeFile, useSyncStatus } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useBatch } from '@/forms/useBatch';
import { useTask } from '@/forms/useTask';
import { useStudentLabel } from '@/parts/student-labels';

import { useReportContext } from '@/parts/useReportContext';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Checkbox } from '@/ui/form/Checkbox';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { makePackage } from './make-package';

type Made = Awaited<ReturnType<typeof makePackage>>;

const HOLDS = [
  'Each IEP’s goals, with every entry, note and comment',
  'Each IEP’s service log',
  'Corrections: every edit, deletion and void',
  'Every issued report, as it was issued',
  'The data, for a spreadsheet or another account',
];

function Ready({
  file,
  count,
  isImportable,
  studentId,
  onClose,
}: Made & { studentId: string; onClose: () => void }) {
  const files = useMadeFile({ document: 'records_package', studentIds: [studentId] });
  const toast = useToast();
  const share = useTask(() => files.share(file));
  const save = useTask(async () => {
    if (!(await files.save(file))) return;
    toast({ message: 'Records package saved' });
    onClose();
  });
  return (
    <>
      <Text role="status">{`Ready: ${count} files in one ZIP. It is not encrypted, so send it the way your district sends student records.`}</Text>
      {!isImportable && (
        <Notice
          tone="caution"
          message="This package is complete, but too large to import. Another account can import the Entries.csv in it."
        />
      )}
      {files.canShare && <SubmitButton state={share} kind="secondary" icon="share" label="Share" />}
      <SubmitButton state={save} icon="save" label="Save ZIP" />
    </>
  );
}

/** Why a package made now could miss something. */
function useObstacle({ record }: RecordProps): string | null {
  const { state, pendingIds } = useSyncStatus();
  const pending = record.entries.filter(({ id }) => pendingIds.has(id)).length;
  if (state !== 'online')
    return 'A package needs a connection, since corrections and issued reports are not kept on this device.';
  return pending > 0
    ? `${countOf(pending, 'entry has', 'entries have')} not been sent yet. A package needs them all.`
    : null;
}

export function RecordsPackageDialog({ record, onClose }: RecordProps & { onClose: () => void }) {
  const { student } = record;
  const name = useStudentLabel(student);
  const actions = useActions();
  const obstacle = useObstacle({ record });
  const { preparedOn, preparedBy } = useReportContext();
  const [withNote, setWithNote] = useState(false);
  const { batch, start } = useBatch((controls) =>
    makePackage(actions, { studentId: student.id, withNote, context: { preparedOn, preparedBy } }, controls),
  );
  return (
    <Dialog title="Records package" onClose={onClose}>
      {batch && 'result' in batch ? (
        <Ready {...batch.result} studentId={student.id} onClose={onClose} />
      ) : batch && 'done' in batch ? (
        <>
          <Column gap="sm">
            <Text>{`Gathering the records of ${name}`}</Text>
            <ProgressBar label="Making the package" done={batch.done} total={100} />
          </Column>
          <Button label="Cancel" guarded onPress={onClose} />
        </>
      ) : (
        <>
          <Text>{`One ZIP of everything about ${name}, for a parent’s request or a move to another school.`}</Text>
          <Column gap="xs">
            {HOLDS.map((line) => (
              <Text key={line} variant="small">{`• ${line}`}</Text>
            ))}
          </Column>
          <Text variant="small" color="muted">
            Notes go out as they were typed, deleted ones too. Check them for other children’s names before
            you send it.
          </Text>
          {student.note ? (
            <Checkbox label="Include my private note" checked={withNote} onChange={setWithNote} />
          ) : null}
          {obstacle ? (
            <Notice tone="caution" icon="offline" message={obstacle} />
          ) : (
            batch && <Notice tone="danger" message={batch.problem} />
          )}
          <Button label="Make package" kind="primary" disabled={obstacle !== null} onPress={start} />
        </>
      )}
    </Dialog>
  );
}
