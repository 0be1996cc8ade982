import type { StudentRecord } from '@iep/domain';
import { exportCaseload, useAccount, useExport } from '@/data';
import { SubmitButton } from '@/forms/SubmitButton';
import { useTask } from '@/forms/useTask';
import { Column, SideBySide } from '@/ui/layout';

function ExportButton({ format, records }: { format: 'csv' | 'json'; records: StudentRecord[] }) {
  const account = useAccount();
  const { save } = useExport({ document: format, studentIds: records.map(({ student }) => student.id) });
  const task = useTask(async () => save(await exportCaseload(format, records, account)));
  return (
    <Column gap="sm">
      <SubmitButton state={task} kind="secondary" icon="save" label={`Export ${format.toUpperCase()}`} />
    </Column>
  );
}

export function ExportButtons({ records }: { records: StudentRecord[] }) {
  return (
    <SideBySide minWidth={176}>
      <ExportButton format="csv" records={records} />
      <ExportButton format="json" records={records} />
    </SideBySide>
  );
}
