/** Holds the database against the ledger, once every queue has drained. */
import { isDeepStrictEqual } from 'node:util';
import { ensure } from '../broken';
import { comesFrom, contentOf, nameOf, type Change, type Content } from '../model/ledger';
import type { SimDevice } from '../world/device';
import type { World } from '../world/world';

/** One card in Needs attention, or in a link's list of what was not sent. */
export interface Card {
  device: SimDevice;
  entryId: string;
  /** Null for a deletion. */
  content: Content | null;
}

export interface Row extends Content {
  id: string;
  studentId: string;
  authorId: string | null;
  authorLabel: string | null;
  linkId: string | null;
  voidReason: string | null;
  version: number;
  isDeleted: boolean;
}

const COLUMNS = `id, student_id as "studentId", author_id as "authorId", author_label as "authorLabel",
  link_id as "linkId", void_reason as "voidReason", version, deleted_at is not null as "isDeleted",
  session_date as "sessionDate", correct, attempts, sdi_minutes as "sdiMinutes", note`;

export const readEntries = ({ database }: World) => database.run<Row>(`select ${COLUMNS} from app.entries`);

const readEveryVersion = ({ database }: World) =>
  database.run<Row>(`select ${COLUMNS} from (
    select * from app.entries union all
    select earlier.* from app.history, jsonb_populate_record(null::app.entries, previous) earlier
    where table_name = 'entries') versions order by id, revision`);

/** Returns the id under which each change was stored. */
function checkVersions({ ledger, model, school: { link } }: World, versions: Row[]) {
  const ONCE = 'stored once, as saved, under its author';
  const storedAs = new Map<Change, string>();
  for (const [index, row] of versions.entries()) {
    const change = ledger.changeIn(row.note);
    ensure(change && change.outcome !== 'failed', ONCE, `Nobody saved "${row.note}".`);
    const { author, student, content, app } = change;
    const credit = author === 'link' ? [null, link.recorder, link.id] : [author.id, null, null];
    const stored = [row.authorId, row.authorLabel, row.linkId, row.studentId, contentOf(row)];
    ensure(isDeepStrictEqual(stored, [...credit, student.id, content]), ONCE, `${nameOf(change)} changed.`);

    // Mending a refused change may give it a new id.
    const isRightId = row.id === change.entryId || model.refused.has(change.entryId);
    const before = versions[index - 1]?.id === row.id ? versions[index - 1] : undefined;
    const isVoidOrDeletion = before?.version === row.version && before.note === row.note;
    ensure(isRightId && (isVoidOrDeletion || !storedAs.has(change)), ONCE, `${nameOf(change)} is doubled.`);
    storedAs.set(change, row.id);

    ensure(!before?.isDeleted, 'deleted stays deleted', `${row.id} came back.`);
    ensure(!row.isDeleted || ledger.mayBeDeleted(row.id), 'nothing saved is lost', `${row.id} was deleted.`);
    const replaced = !isVoidOrDeletion && ledger.changeIn(before?.note);
    if (!replaced) continue;
    const wasKnown =
      replaced.app.device === app.device
        ? replaced.mark < change.mark
        : (change.hadSeen ?? ledger.seenOn(app.device)).has(replaced.mark);
    ensure(wasKnown, 'no edit is overwritten unseen', `${nameOf(change)} replaced ${nameOf(replaced)}.`);
  }
  return storedAs;
}

export async function checkStored(world: World, cards: Card[]) {
  const { ledger, model } = world;
  const versions = await readEveryVersion(world);
  const storedAs = checkVersions(world, versions);
  const latest = new Map(versions.map((row) => [row.id, row]));

  const tookEffect = (change: Change) =>
    change.content
      ? storedAs.has(change) || (model.acknowledged.has(change) && !model.teams.has(change.student))
      : (latest.get(change.entryId)?.isDeleted ?? true) || wasNeverSent(change);
  // Deleting an entry whose creation was refused asks nothing of the server.
  const wasNeverSent = ({ entryId }: Change) =>
    model.createdAfterRefusal.has(entryId) && !model.entries.get(entryId)?.isDeleted;
  const needsAttention = ({ app, entryId, content }: Change) =>
    cards.some(
      (card) =>
        card.device === app.device &&
        isDeepStrictEqual(card.content, content) &&
        (content !== null || card.entryId === entryId),
    );
  const replaces = (later: Change, change: Change) =>
    later.mark > change.mark &&
    later.app.device === change.app.device &&
    (later.entryId === change.entryId || comesFrom(later, change));
  const isAccountedFor = (change: Change): boolean =>
    tookEffect(change) ||
    needsAttention(change) ||
    change.wasDiscarded ||
    ledger.standing().some((later) => replaces(later, change) && isAccountedFor(later));

  for (const change of ledger.standing()) {
    const invariant = change.content ? 'nothing saved is lost' : 'deleted stays deleted';
    ensure(
      change.outcome === 'asked' || isAccountedFor(change),
      invariant,
      `${nameOf(change)} is neither stored nor in Needs attention.`,
    );
    const acknowledgedAs = model.acknowledged.get(change);
    ensure(
      !acknowledgedAs || tookEffect(change) || model.createdAfterRefusal.has(acknowledgedAs),
      invariant,
      `${nameOf(change)} was acknowledged, but is not stored.`,
    );
  }
}
