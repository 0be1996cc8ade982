import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES } from '@iep/domain';
import { sql } from 'kysely';
import { lacksPrivilege, refusalReasonOf } from '../../db/errors';
import { isReason, refusal } from '../../http/refusals';
import { CALLS } from './calls';
import { changedTables } from './contents';
import { marksIn } from './marks';
import { readMatrix, type Row } from './matrix';
import { becoming, rolledBack } from './plain-sql';
import type { Caller, School } from './school';

export const FUNCTIONS = readMatrix('functions.md');

function cellOf(error: unknown): string {
  const reason = refusalReasonOf(error);
  if (isReason(reason)) return String(ERROR_STATUSES[refusal(reason).code]);
  return lacksPrivilege(error) ? '-' : String(error);
}

/** Calls each row's function and takes the call back. */
export async function walkFunctions(school: School, rows: Row[], caller: Caller) {
  const { server, sam, contents } = school;
  const madeUp = (text: string) =>
    Object.values(sam.ids).reduce((changed, id) => changed.replaceAll(id, randomUUID()), text);

  const attempt = (call: string, arrange = 'select', watchesRows = false) =>
    rolledBack(server, async (queries) => {
      const run = async (statement: string) => (await sql.raw(statement).execute(queries)).rows;
      await run(arrange);
      const before = watchesRows && (await contents.read(queries));
      await run(becoming(caller));
      try {
        const answer = JSON.stringify(await run(`select ${call}::text as answer`));
        if (!before) return { cell: 'yes', answer };
        await run('set local role none');
        return {
          cell: changedTables(before, await contents.read(queries)).length > 0 ? 'yes' : 'blank',
          answer,
        };
      } catch (error) {
        return { cell: cellOf(error), answer: String(error) };
      }
    });

  const cells: Record<string, string> = {};
  const told = new Set<string>();
  for (const { name, subject } of rows) {
    const made = (await CALLS[name]?.(school, caller.person ?? sam.owner)) ?? [];
    const { args, arrange } = Array.isArray(made) ? { args: made, arrange: undefined } : made;
    const call = sql`${sql.raw(subject)}(${sql.join(args.map((arg) => sql.lit(arg)))})`.compile(
      server.database.owner,
    ).sql;
    const { cell, answer } = await attempt(call, arrange);
    cells[name] = cell;
    for (const mark of marksIn(answer, school)) told.add(mark);
    if (madeUp(call) === call || !['yes', '404'].includes(cell)) continue;

    const isAsForNobody = (await attempt(madeUp(call), arrange)).answer === answer;
    if (cell === '404' && !isAsForNobody) cells[name] = '404, but not as for a student who does not exist';
    if (cell === 'yes' && isAsForNobody) cells[name] = (await attempt(call, arrange, true)).cell;
  }
  return { cells, told };
}
