/** What people do with a card in Needs attention. */
import type { RefusedEntry } from '@iep/sync';
import type { SimApp } from '../world/app';
import type { Student } from '../world/school';
import type { World } from '../world/world';
import { typing } from './entries';
import { save } from './saving';
import { screenOf, type Screen } from './screen';
import { start, type Step } from './step';

const TIME_TO_READ = 1500;

/** `act` returns nothing if the card does not offer this. */
const onCard = (
  name: string,
  weight: number,
  act: (world: World, app: SimApp, screen: Screen, card: RefusedEntry) => Promise<unknown> | undefined,
): Step => ({
  name,
  weight,
  take(world, app, fire) {
    const screen = screenOf(world, app);
    const card = screen && world.dice.any(screen.view.sync.refused);
    const work = screen && card && act(world, app, screen, card);
    if (work) fire(card.entry.id);
    start(world, app, work);
  },
});

function mend(world: World, app: SimApp, { person }: Screen, card: RefusedEntry, student?: Student) {
  if (!student || card.action !== 'save') return undefined;
  const intents = [{ author: person, student, shown: card.entry }];
  return typing(world).then(async () => {
    if (await save(world, app, intents)) return;
    // A conflict warns first, and lets the next save through.
    await world.scheduler.sleep(TIME_TO_READ);
    await save(world, app, intents);
  });
}

export const ATTENTION_STEPS: Step[] = [
  onCard('retry', 20, (_world, _app, { actions }, { code, entry }) =>
    code === 'conflict' ? undefined : actions.retryRefused(entry.id),
  ),
  onCard('fix', 40, (world, app, screen, card) => {
    const student = screen.recordable.find(({ id }) => id === card.studentId);
    return mend(world, app, screen, card, student);
  }),
  onCard('move', 15, (world, app, screen, card) => {
    const others = screen.recordable.filter(({ id }) => id !== card.studentId);
    return mend(world, app, screen, card, world.dice.any(others));
  }),
  onCard('discard', 12, ({ ledger }, app, { actions }, { entry, action }) => {
    const listed =
      action === 'save'
        ? [ledger.changeIn(entry.note)]
        : ledger.changesTo(entry.id).filter((change) => !change.content && change.app.device === app.device);
    for (const change of listed) if (change) change.wasDiscarded = true;
    return actions.discardRefused(entry.id);
  }),
];
