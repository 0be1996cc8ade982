import { isWithin, ServiceInput, serviceRange, type Service } from '@iep/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { useActions } from '@/data';
import { ConfirmDialog } from '@/forms/ConfirmDialog';
import { usePaywall } from '@/parts/subscription';
import { useToday } from '@/parts/useToday';
import type { RecordProps } from '@/parts/withRecord';
import { MoreMenu, type MenuItem } from '@/ui/Dialog';

interface ServiceMenuProps extends RecordProps {
  service: Service;
  onDone: (message: string) => void;
}

/** A service with entries is ended, never deleted. */
export function ServiceMenu({ record, service, onDone }: ServiceMenuProps) {
  const { saveService, deleteService } = useActions();
  const today = useToday();
  const paid = usePaywall();
  const [asking, setAsking] = useState<'end' | 'delete' | null>(null);
  const close = () => setAsking(null);
  const studentId = record.student.id;

  const items: MenuItem[] = [];
  if (isWithin(today, serviceRange(record, service)) && service.endDate !== today)
    items.push({ title: 'End service today', icon: 'stop', onPress: paid(() => setAsking('end')) });
  if (!record.entries.some(({ serviceId }) => serviceId === service.id))
    items.push({
      title: 'Delete service',
      icon: 'delete',
      danger: true,
      onPress: paid(() => setAsking('delete')),
    });

  async function end() {
    const terms = service.terms.filter(({ from }) => from <= today);
    const ended = { ...service, terms, endDate: today, version: service.version + 1 };
    await saveService(studentId, service.id, v.parse(ServiceInput, ended));
    onDone('Service ended');
  }

  return (
    <>
      {items.length > 0 && <MoreMenu label="More" title={service.name} items={items} />}
      {asking === 'end' && (
        <ConfirmDialog
          title="End this service?"
          message="No minutes are scheduled after today. Its past stays in Minutes and in the service log."
          confirmLabel="End service"
          onConfirm={end}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          danger
          title="Delete this service?"
          message="It has no entries. Its scheduled minutes, past ones too, will be gone for good."
          confirmLabel="Delete service"
          onConfirm={() => deleteService(studentId, service.id).then(() => onDone('Service deleted'))}
          onClose={close}
        />
      )}
    </>
  );
}
