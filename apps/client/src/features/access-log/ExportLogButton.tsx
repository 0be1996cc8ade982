import { localDateOf } from '@iep/domain';
import { useActions, useExport } from '@/data';
import { useTask } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { useAttempt, useToast } from '@/ui/Toast';
import type { Filters } from './useAccessLog';

/** Every event that the filters let through, not only the pages shown. */
export function ExportLogButton({ studentId, filters }: { studentId: string; filters: Filters }) {
  const { fetchWholeAccessLog } = useActions();
  const { save } = useExport({ document: 'access_log', studentIds: [studentId] });
  const [toast, attempt] = [useToast(), useAttempt()];
  const part = filters.kind || filters.person ? ' (filtered)' : '';

  async function exportLog() {
    const [events, { accessLogCsv }] = await Promise.all([
      fetchWholeAccessLog(studentId, filters),
      import('@iep/sheets/export'),
    ]);
    const name = `IEP Tracker history${part} ${localDateOf(new Date())}.csv`;
    const bytes = new TextEncoder().encode(accessLogCsv(events));
    if (await save({ name, mimeType: 'text/csv', bytes })) toast({ message: `History saved${part}` });
  }
  const task = useTask(async () => attempt(exportLog()));
  return <Button kind="soft" icon="save" label="Export CSV" busy={task.busy} onPress={task.submit} />;
}
