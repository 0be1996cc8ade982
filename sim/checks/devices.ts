/** What a device must show and hold once faults have stopped and it has refreshed. */
import { isDeepStrictEqual } from 'node:util';
import { ensure } from '../broken';
import { contentOf, markIn } from '../model/ledger';
import type { SimApp } from '../world/app';
import type { World } from '../world/world';
import { checkReport } from './reports';
import type { Card, Row } from './stored';

const EQUAL = 'devices equal the server';
const PRIVATE = 'devices hold only what their user may see';

const comparable = (entries: Omit<Row, 'studentId' | 'isDeleted'>[]) =>
  entries
    .map((entry) => {
      const { id, version, authorId, authorLabel, linkId, voidReason } = entry;
      return JSON.stringify([id, version, authorId, authorLabel, linkId, voidReason, contentOf(entry)]);
    })
    .sort();

export function checkDrained(app: SimApp) {
  const sync = app.user()?.view.sync;
  const waiting =
    (sync?.pendingIds.size ?? 0) + (sync?.unreadableCount ?? 0) + (app.link()?.pendingCount ?? 0);
  ensure(waiting === 0, 'queues drain', `${app.name} still has ${waiting} waiting.`);
}

export function checkMemory(world: World, app: SimApp, rows: Row[]) {
  const { model, school } = world;
  const link = app.link();
  if (link && model.hasLinkEnded()) ensure(!link.view, PRIVATE, `${app.name} shows a link that has ended.`);

  const user = app.user();
  if (!user) return;
  const { person, view, workspace } = user;
  const drafts = JSON.stringify(workspace.drafts.keys().map((key) => workspace.drafts.get(key)));
  ensure(view.caseload.status === 'ready', EQUAL, `The caseload on ${app.name} is ${view.caseload.status}.`);

  for (const student of school.students) {
    const record = view.caseload.records.find((each) => each.student.id === student.id);
    const where = `${student.name} on ${app.name}`;
    if (!model.studentsOf(person).includes(student)) {
      ensure(!record && view.record(student.id).status !== 'ready', PRIVATE, `${person.name} sees ${where}.`);
      ensure(!drafts.includes(student.name), PRIVATE, `${person.name} has a draft about ${where}.`);
      continue;
    }
    ensure(record, EQUAL, `${where} is missing.`);
    const shown = comparable(record.entries);
    const stored = comparable(rows.filter((row) => row.studentId === student.id && !row.isDeleted));
    const odd = [...shown, ...stored].filter((entry) => !shown.includes(entry) || !stored.includes(entry));
    ensure(isDeepStrictEqual(shown, stored), EQUAL, `${where} differs in ${odd.join(' and ')}.`);

    const team = record.members.filter(({ leftAt }) => leftAt === null).map(({ userId }) => userId);
    const trueTeam = [...(model.teams.get(student) ?? [])].map(({ id }) => id);
    ensure(isDeepStrictEqual(team.sort(), trueTeam.sort()), EQUAL, `${where} has the wrong team.`);
    const isArchived = record.ieps.every(({ status }) => status === 'archived');
    ensure(isArchived === model.archived.has(student), EQUAL, `${where} has the wrong IEP status.`);
    checkReport(world, student, record, where);
  }
}

export function cardsOn(app: SimApp): Card[] {
  const { device } = app;
  return [
    ...(app.user()?.view.sync.refused ?? []).map(({ entry, action }) => ({
      device,
      entryId: entry.id,
      content: action === 'save' ? contentOf(entry) : null,
    })),
    ...(app.link()?.refused ?? []).map(({ entryId, entry }) => ({
      device,
      entryId,
      content: contentOf(entry),
    })),
  ];
}

/** Searches every vault for names and goals, without knowing how any item is laid out. */
export function checkDisk({ school, model, ledger }: World, app: SimApp) {
  const person = app.user()?.person;
  const visible = person ? model.studentsOf(person) : [];
  const cards = cardsOn(app);

  for (const [vault, items] of app.device.disk.vaults) {
    const holder = school.people.find(({ id }) => vault.includes(id));
    for (const [name, text] of items) {
      const where = `${vault}/${name} on ${app.device.name}`;
      if (vault.startsWith('queue/')) {
        // Entries wait here for their author, and those in Needs attention keep their labels.
        const author = ledger.changes[markIn(text) - 1]?.author;
        ensure(author === (holder ?? 'link'), PRIVATE, `${where} is another's entry.`);
        const isListed = cards.some(({ entryId }) => name.includes(entryId));
        if (holder ? holder === person : app.link()) ensure(isListed, 'queues drain', `${where} is left.`);
        continue;
      }
      for (const student of school.students) {
        const isOwn = holder === person && visible.includes(student);
        const isLinked = !holder && student === school.link.student && !(app.link() && model.hasLinkEnded());
        ensure(isOwn || !text.includes(student.name), PRIVATE, `${where} names ${student.name}.`);
        ensure(isOwn || isLinked || !text.includes(student.goalText), PRIVATE, `${where} holds a goal.`);
        ensure(
          holder === student.owner || !text.includes(student.ownerNote),
          PRIVATE,
          `${where} holds a note.`,
        );
      }
    }
  }
}
