import { GOAL_STATUS_LABELS, serviceRange, servicesOf, type Entry, type StudentRecord } from '@iep/domain';
import { guardText } from '../cells/guarded-text';
import { writeAccommodation, writeLines, writeTerms } from '../cells/lists';
import type { Row } from './goal-cells';

const numbered = (ids: string[]) => new Map([...new Set(ids)].map((id, index) => [id, index + 1]));

/** A row for each service and accommodation of one IEP, and the cells that tie an entry to them. */
export function serviceRowsOf(record: StudentRecord, iepId: string) {
  const entries = record.entries.filter((entry) => entry.iepId === iepId);
  const sessionKeys = numbered(entries.map(({ sessionId }) => sessionId));
  const missed = new Map(
    entries
      .filter(({ missedReason }) => missedReason !== null)
      .map(({ id, sessionDate }, index) => [id, { key: index + 1, sessionDate }]),
  );
  const services = servicesOf(record, iepId).map((service, index) => ({
    service,
    cells: { service: guardText(service.name), serviceKey: index + 1 },
  }));
  const accommodations = record.accommodations
    .filter((accommodation) => accommodation.iepId === iepId)
    .map(({ id, text, retired }, place) => ({ id, retired, line: writeAccommodation(text, place) }));

  const rows: Row[] = [
    ...services.map(({ service, cells }) => ({
      ...cells,
      schedule: writeTerms(service.terms),
      serviceEnd: serviceRange(record, service).to,
    })),
    ...accommodations.map(({ line, retired }) => ({
      accommodations: writeLines([line]),
      status: GOAL_STATUS_LABELS[retired ? 'discontinued' : 'active'],
    })),
  ];

  function cellsOf({ id, sessionId, serviceId, makesUpId, missedMinutes, accommodationIds }: Entry): Row {
    const madeUp = missed.get(makesUpId ?? '');
    const given = accommodations.filter((accommodation) => accommodationIds.includes(accommodation.id));
    return {
      ...services.find(({ service }) => service.id === serviceId)?.cells,
      missedMinutes: missed.has(id) ? missedMinutes : null,
      makesUp: madeUp?.sessionDate,
      accommodations: writeLines(given.map(({ line }) => line)),
      sessionKey: sessionKeys.get(sessionId),
      missedKey: (missed.get(id) ?? madeUp)?.key,
    };
  }
  return { rows, cellsOf };
}
