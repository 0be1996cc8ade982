import type { Accommodation, Entry, Service } from '@iep/domain';
import { keyOf } from '../lines/keys';
import { isEntry, type Line } from '../lines/lines';
import { contradict, type Stated } from '../lines/stated';
import { refuse } from '../problems';

/** What ties an entry to its session, its service and the accommodations. An export says all of it, and a form the session. */
export type Ties = Pick<Entry, 'id' | 'sessionId' | 'serviceId' | 'makesUpId' | 'accommodationIds'>;

/** Things that one row states, and that others name by its key. */
function register<Thing>(what: string) {
  const things = new Map<string, Stated<Thing>>();
  return {
    all: () => [...things.values()].map(({ value }) => value),
    add({ value: key, cell }: Stated<string>, value: Thing) {
      const earlier = things.get(key);
      if (earlier) contradict({ value, cell }, earlier, `Give each ${what} its own number.`);
      things.set(key, { value, cell });
    },
    named: ({ value: key, cell }: Stated<string>): Thing =>
      things.get(key)?.value ?? refuse(cell, `No row of this IEP states ${what} ${key}. Put that row back.`),
  };
}

/** One IEP's services and accommodations, each of which has a row of its own. */
export function servicePlanOf(lines: Line[], iepId: string, newId: () => string) {
  const services = register<Service>('service');
  const accommodations = register<Accommodation>('accommodation');
  const missedIds = register<string>('missed session');
  const sessionIds = new Map<string, string>();
  const serviceKeyOf = (line: Line) => ({ value: keyOf(line, 'serviceKey'), cell: line.cell('serviceKey') });

  for (const line of lines) {
    if (line.missed && line.missedKey) missedIds.add(line.missedKey, newId());
    if (line.sessionKey) sessionIds.set(line.sessionKey.value, newId());
    if (line.schedule) {
      services.add(serviceKeyOf(line), {
        id: newId(),
        iepId,
        name: line.service?.value ?? refuse(line.cell('service'), 'Name the service.'),
        providerRole: null,
        terms: line.schedule.value,
        endDate: line.serviceEnd?.value ?? null,
        version: 1,
      });
    }
    if (!line.accommodations || isEntry(line)) continue;
    const retired = (line.status?.value ?? 'active') !== 'active';
    for (const { key, text } of line.accommodations.value) {
      const accommodation = { id: newId(), iepId, text, retired, version: 1 };
      accommodations.add({ value: key, cell: line.accommodations.cell }, accommodation);
    }
  }

  function tiesOf(line: Line): Ties {
    const { missed, missedKey, accommodations: given } = line;
    const missedId = missedKey && missedIds.named(missedKey);
    return {
      id: (missed && missedId) ?? newId(),
      sessionId: sessionIds.get(line.sessionKey?.value ?? '') ?? newId(),
      serviceId: line.service || line.serviceKey ? services.named(serviceKeyOf(line)).id : null,
      makesUpId: missed ? null : (missedId ?? null),
      accommodationIds:
        given?.value.map(({ key }) => accommodations.named({ value: key, cell: given.cell }).id) ?? [],
    };
  }
  return { services: services.all(), accommodations: accommodations.all(), tiesOf };
}
