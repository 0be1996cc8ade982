import { changedTables } from './contents';
import { marksIn } from './marks';
import type { Row } from './matrix';
import { cellOf, requestFor } from './requests';
import type { Caller, School } from './school';

/** Sends each row's request to the same database. A refusal that changes or tells anything says so in its cell. */
export async function walkRoutes(school: School, rows: Row[], caller: Caller) {
  const { contents } = school;
  const opening = await contents.read();
  const cells: Record<string, string> = {};
  const told = new Set<string>();
  for (const row of rows) {
    const { template, send, wasArranged } = await requestFor(school, row, caller);
    const before = wasArranged ? await contents.read() : opening;
    const { outcome, body, headers } = await send();
    const after = await contents.read();
    const marks = marksIn(JSON.stringify([body, ...headers]), school);
    const cell = cellOf(outcome, template);
    const faults = [
      ...changedTables(before, after).map((table) => `changed ${table}`),
      ...marks.map((mark) => `told ${mark}`),
    ];
    cells[row.name] = cell === 'yes' ? cell : [cell, ...faults].join(', ');
    for (const mark of marks) told.add(mark);
    await contents.restore(opening, after);
  }
  return { cells, told };
}
