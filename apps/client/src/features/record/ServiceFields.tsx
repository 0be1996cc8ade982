import {
  formatDate,
  formatTerm,
  MISSED_REASON_LABELS,
  servicesOf,
  servicesOn,
  sessionsToMakeUp,
  termOn,
  type Attendee,
  type StudentRecord,
} from '@iep/domain';
import { useEditing } from '@/parts/lesson/editing';
import { Checkbox } from '@/ui/form/Checkbox';
import { LabeledSelect } from '@/ui/form/Select';
import { Card, SideBySide } from '@/ui/layout';

interface Props {
  record: StudentRecord;
  attendee: Attendee;
}

/** Which service the session delivers, and which missed one it makes up. */
export function ServiceFields({
  record,
  attendee,
  serviceId,
  date,
}: Props & { serviceId: string | null; date: string }) {
  const { studentId, iepId, makesUpId, missedReason, tallies } = attendee;
  const { type } = useEditing<Attendee>({ studentId });
  const running = servicesOn(record, iepId, date);
  // An ended service may still have sessions to make up.
  const services = servicesOf(record, iepId).filter(
    (service) =>
      running.includes(service) ||
      service.id === serviceId ||
      sessionsToMakeUp(record.entries, service.id).length > 0,
  );
  if (services.length === 0) return null;

  const others = record.entries.filter(({ id }) => !tallies.some(({ entryId }) => entryId === id));
  const missed = serviceId === null || missedReason ? [] : sessionsToMakeUp(others, serviceId).reverse();
  const serviceOptions = services.map((service) => {
    const term = termOn(service, date);
    return { value: service.id, label: service.name, detail: term && formatTerm(term) };
  });
  const missedOptions = missed.map(({ entry, madeUp }) => ({
    value: entry.id,
    label: formatDate(entry.sessionDate),
    detail: `${MISSED_REASON_LABELS[entry.missedReason ?? 'other']} · ${entry.missedMinutes - madeUp} min to make up`,
  }));
  return (
    <SideBySide minWidth={150}>
      <LabeledSelect
        label="Service"
        options={[...serviceOptions, { value: '', label: 'No service' }]}
        value={serviceId ?? ''}
        onChange={(chosen) => type({ serviceId: chosen || null, makesUpId: null })}
      />
      {missed.length > 0 && (
        <LabeledSelect
          label="Makes up for"
          options={[{ value: '', label: 'Not a make-up' }, ...missedOptions]}
          value={missed.some(({ entry }) => entry.id === makesUpId) ? (makesUpId ?? '') : ''}
          onChange={(chosen) => type({ serviceId, makesUpId: chosen || null })}
        />
      )}
    </SideBySide>
  );
}

export function AccommodationFields({ record, attendee: { studentId, iepId, accommodationIds } }: Props) {
  const { tap } = useEditing<Attendee>({ studentId });
  const listed = record.accommodations.filter(
    (each) => each.iepId === iepId && (!each.retired || accommodationIds.includes(each.id)),
  );
  if (listed.length === 0) return null;
  const setGiven = (id: string, given: boolean) =>
    tap((now) => ({
      accommodationIds: [...now.accommodationIds.filter((other) => other !== id), ...(given ? [id] : [])],
    }));
  return (
    <Card title="Accommodations given" gap="none">
      {listed.map(({ id, text }) => (
        <Checkbox
          key={id}
          label={text}
          checked={accommodationIds.includes(id)}
          onChange={(given) => setGiven(id, given)}
        />
      ))}
    </Card>
  );
}
