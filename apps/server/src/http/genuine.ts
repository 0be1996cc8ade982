import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Queries } from '../db/database';
import { refusal } from './refusals';

const GATHER_MS = 100;
const MOST_AT_ONCE = 10_000;

/**
 * Tells whether a hash is that of a session or a link. Questions are gathered into one query, so a flood of
 * made-up credentials costs the database ten queries a second, and the real ones among them still get through.
 */
export function genuineCheck(owner: Queries): (hash: string) => Promise<boolean> {
  let gathering: { hashes: Set<string>; found: Promise<Set<string>> } | undefined;

  async function ask(hashes: Set<string>) {
    await sleep(GATHER_MS);
    gathering = undefined;
    const { rows } = await sql<{ hash: string }>`
      select hash from unnest(string_to_array(${[...hashes].join()}, ',')) hash
      where exists (select from private.sessions where token = hash)
        or exists (select from app.links where secret_hash = hash)`.execute(owner);
    return new Set(rows.map(({ hash }) => hash));
  }

  return async (hash) => {
    if (!gathering) {
      const hashes = new Set<string>();
      gathering = { hashes, found: ask(hashes) };
    }
    if (gathering.hashes.size >= MOST_AT_ONCE) throw refusal('busy');
    gathering.hashes.add(hash);
    return (await gathering.found).has(hash);
  };
}
