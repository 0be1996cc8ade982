import { countOf } from '@iep/domain';
import { useEffect, useEffectEvent } from 'react';
import { useMadeFile } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import type { OutputFile } from '@/platform/files';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { BatchProgress } from './BatchProgress';
import { Contradictions } from './Contradictions';
import { makePrintable, makeZip, type FileOrder } from './caseload-files';
import { useBatch } from '@/forms/useBatch';

const KINDS = {
  zip: { title: 'ZIP of reports', make: makeZip, holds: 'with one PDF for each student', save: 'Save ZIP' },
  printable: {
    title: 'Printable file',
    make: makePrintable,
    holds: 'each starting on a new page',
    save: 'Save PDF',
  },
};
export type FileKind = keyof typeof KINDS;

interface FileDialogProps {
  kind: FileKind;
  /** As things stood when the file was asked for. */
  order: FileOrder;
  unconfirmed: number;
  onClose: () => void;
}

function ReadyFile({ kind, order, unconfirmed, onClose, file }: FileDialogProps & { file: OutputFile }) {
  const toast = useToast();
  const { holds, save: saveLabel } = KINDS[kind];
  const studentIds = order.reports.map(({ record }) => record.student.id);
  const files = useMadeFile({ document: 'reports', studentIds });
  const print = useTask(() => files.print(file));
  const share = useTask(() => files.share(file));
  const save = useTask(async () => {
    if (!(await files.save(file))) return;
    toast({ message: 'File saved' });
    onClose();
  });
  return (
    <>
      <Text role="status">{`Ready: ${countOf(order.reports.length, 'report')}, ${holds}. The file is not encrypted, so keep it somewhere safe.`}</Text>
      {unconfirmed > 0 && (
        <Notice
          tone="caution"
          message={`${countOf(unconfirmed, 'student is', 'students are')} not confirmed, and left out.`}
        />
      )}
      <Contradictions reports={order.reports} />
      {order.context.draftAsOf && (
        <Notice
          icon="offline"
          message="This device is not up to date, so each report is marked as a draft."
        />
      )}
      {kind === 'printable' && <SubmitButton state={print} kind="secondary" icon="print" label="Print" />}
      {files.canShare && <SubmitButton state={share} kind="secondary" icon="share" label="Share" />}
      <SubmitButton state={save} icon="save" label={saveLabel} />
    </>
  );
}

export function FileDialog(props: FileDialogProps) {
  const { kind, order, onClose } = props;
  const { title, make } = KINDS[kind];
  const { batch, start } = useBatch((controls) => make(order, controls));
  const onOpen = useEffectEvent(start);
  useEffect(() => void onOpen(), []);
  return (
    <Dialog title={title} onClose={onClose}>
      {batch && 'done' in batch && (
        <BatchProgress doing="Making" {...batch} total={order.reports.length} onCancel={onClose} />
      )}
      {batch && 'result' in batch && <ReadyFile {...props} file={batch.result} />}
      {batch && 'problem' in batch && (
        <>
          <Notice tone="danger" message={batch.problem} />
          <Button label="Try again" onPress={start} />
        </>
      )}
    </Dialog>
  );
}
