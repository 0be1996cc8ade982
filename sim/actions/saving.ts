import { entryContent, EntryInput, inputOf, trialsScore, type Entry } from '@iep/domain';
import * as v from 'valibot';
import { checkScreen } from '../checks/screens';
import { nameOf, type Change } from '../model/ledger';
import { DAY } from '../scheduler';
import type { SimApp } from '../world/app';
import type { Student } from '../world/school';
import type { World } from '../world/world';
import { isTurnedDown } from './step';

interface Intent {
  author: Change['author'];
  student: Student;
  /** The entry on the screen, when it is not a new one. */
  shown?: Entry;
  deletes?: boolean;
}

function typedContent({ dice }: World, app: SimApp, { author, student }: Intent, mark: number) {
  const attempts = author === 'link' || dice.chance(0.85) ? dice.between(1, 20) : null;
  return {
    sessionDate: new Date(app.now() - dice.oneOf(0, 0, 1, dice.between(0, 15)) * DAY)
      .toISOString()
      .slice(0, 10),
    correct: attempts && dice.between(0, attempts),
    attempts,
    sdiMinutes: author === 'link' ? 0 : dice.between(0, 45),
    note: `${author === 'link' ? 'By link' : student.name} #${mark}`,
  };
}

/** Writes a change in the ledger, and returns it with what the app is given. */
export function fillIn(world: World, app: SimApp, intent: Intent) {
  const { ledger, dice } = world;
  const { author, student, shown } = intent;
  const mark = ledger.changes.length + 1;
  const content = intent.deletes ? null : typedContent(world, app, intent, mark);
  const [entryId, basis] = [shown?.id ?? dice.id(), ledger.changeIn(shown?.note)];
  const change: Change = { mark, entryId, student, author, app, content, basis, outcome: 'asked' };
  ledger.changes.push(change);
  world.trace.note(app.name, `${nameOf(change)} for ${student.name}${basis ? `, over #${basis.mark}` : ''}`);
  const input =
    content &&
    v.parse(EntryInput, {
      ...{ iepId: student.iepId, goalId: student.goalId, measure: 'trials', sessionId: dice.id() },
      version: shown && author !== 'link' ? shown.version + 1 : 1,
      recordedAt: shown?.recordedAt ?? new Date(app.now()).toISOString(),
      ...(content.attempts && trialsScore(content.correct ?? 0, content.attempts)),
      ...content,
    });
  return { change, studentId: student.id, entryId, input, beganWith: shown && entryContent(inputOf(shown)) };
}

/** Notes what the app said of a save. Resolves with whether it said "Saved". */
export async function noteOutcome(world: World, app: SimApp, changes: Change[], saving: Promise<unknown>) {
  const { ledger, scheduler, trace } = world;
  const marks = changes.map(({ mark }) => `#${mark}`).join(' ');
  try {
    await saving;
  } catch (error) {
    if (!isTurnedDown(error)) throw error;
    for (const change of changes) change.outcome = 'failed';
    trace.fire(app.name, 'not saved', `${marks}: ${error.message}`);
    return false;
  }
  const hadSeen = new Set(ledger.seenOn(app.device));
  for (const change of changes)
    Object.assign(change, { outcome: 'saved', savedAt: scheduler.now(), hadSeen });
  trace.fire(app.name, 'saved', marks);
  checkScreen(world, app);
  return true;
}

/** Saves as the person who is signed in, unless the screen has moved on to another. */
export async function save(world: World, app: SimApp, intents: Intent[], taps = 1) {
  const user = app.user();
  if (!user || intents.some(({ author }) => author !== user.person)) return false;
  const filled = intents.map((intent) => fillIn(world, app, intent));
  const saving = Array.from({ length: taps }, () => user.workspace.actions.changeEntries(filled));
  const changes = filled.map(({ change }) => change);
  const anyTap = Promise.any(saving).catch(({ errors }: AggregateError) => Promise.reject(errors[0]));
  return noteOutcome(world, app, changes, anyTap);
}
