import { MOST_ACCOMMODATIONS, MOST_SERVICES, type AccommodationInput, type ServiceInput } from '@iep/domain';
import type { Queries } from '../db/database';
import { invalid, refusal } from '../http/refusals';
import { lockIep, writeOnce } from '../students/plan-edits';

const LISTS = {
  services: { most: MOST_SERVICES, stays: 'A service stays in its IEP.' },
  accommodations: { most: MOST_ACCOMMODATIONS, stays: 'An accommodation stays in its IEP.' },
};

interface Inputs {
  services: ServiceInput;
  accommodations: AccommodationInput;
}

/** Adds or edits one of an IEP's services or accommodations. */
export async function saveListed<List extends keyof Inputs>(
  queries: Queries,
  list: List,
  { studentId, id }: { studentId: string; id: string },
  input: Inputs[List],
): Promise<void> {
  const { iepId, ...fields }: Inputs[keyof Inputs] = input;
  const table: `app.${keyof Inputs}` = `app.${list}`;
  const { plan } = await lockIep(queries, studentId, iepId);
  const listed: { id: string; iepId: string; version: number }[] = plan[list];
  const stored = listed.find((row) => row.id === id);

  await writeOnce(queries, { studentId, rowId: id, input, storedVersion: stored?.version }, async () => {
    if (stored) {
      if (stored.iepId !== iepId) throw invalid({ field: 'iepId', message: LISTS[list].stays });
      await queries.updateTable(table).set(fields).where('id', '=', id).execute();
      return;
    }
    await queries
      .insertInto(table)
      .values({ id, studentId, iepId, ...fields })
      .execute();
    // After the write, so that an archived IEP or a lapse is the reason given.
    if (listed.filter((row) => row.iepId === iepId).length >= LISTS[list].most)
      throw refusal(`too_many_${list}`);
  });
}
