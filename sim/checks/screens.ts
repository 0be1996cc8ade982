import type { Client } from '@iep/sync';
import { Broken } from '../broken';
import { comesFrom, markIn, nameOf } from '../model/ledger';
import type { SimApp } from '../world/app';
import type { World } from '../world/world';

/** What must hold at every moment, also during faults. */
export function checkScreen({ ledger, model, school }: World, app: SimApp) {
  const user = app.user();
  if (!user) return;
  const { person, view } = user;

  for (const { entry, code } of view.sync.refused) {
    if (ledger.changeIn(entry.note)?.author !== person)
      throw new Broken('devices hold only what their user may see', `${app.name} lists another's entry.`);
    if (!model.refused.has(entry.id))
      throw new Broken('nothing is refused without cause', `${app.name} gave up on ${entry.id} (${code}).`);
  }

  for (const student of school.students) {
    const state = view.record(student.id);
    if (state.status !== 'ready') continue;
    const { entries, student: shown } = state.record;
    if (student.owner !== person && (shown.note !== null || !student.contributors.includes(person))) {
      const detail = `${app.name} shows ${person.name} too much of ${student.name}.`;
      throw new Broken('devices hold only what their user may see', detail);
    }
    for (const { note } of entries) ledger.seenOn(app.device).add(markIn(note));

    for (const change of ledger.changes) {
      if (change.student !== student || change.author !== person || change.outcome !== 'saved') continue;
      // Another open tab may not have heard of it yet.
      const isKnown = change.app === app || (change.savedAt ?? 0) < app.launchedAt;
      if (change.app.device !== app.device || !isKnown || model.refused.has(change.entryId)) continue;
      const entry = entries.find(({ id }) => id === change.entryId);
      // A form that was open since before a deletion can still be saved, and is shown until it is refused.
      if (!change.content && entry && markIn(entry.note) < change.mark)
        throw new Broken('deleted stays deleted', `${app.name} shows an entry after ${nameOf(change)}.`);
      if (entry ? comesFrom(change, ledger.changeIn(entry.note)) : !ledger.mayBeDeleted(change.entryId))
        throw new Broken('a screen never goes back', `${app.name} no longer shows ${nameOf(change)}.`);
    }
  }
}

/** Checks every view that the app publishes. */
export function watchScreens(world: World, app: SimApp, { session }: Client) {
  let stopWatching: (() => void) | undefined;

  function check() {
    try {
      checkScreen(world, app);
    } catch (error) {
      world.scheduler.abort(error);
    }
  }

  function follow() {
    stopWatching?.();
    stopWatching = app.user()?.workspace.view.subscribe(check);
    check();
  }
  session.subscribe(follow);
  follow();
}
