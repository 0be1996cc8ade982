import type { OpenLink } from '@iep/sync';
import type { SimApp } from '../world/app';
import type { World } from '../world/world';
import { fillIn, noteOutcome } from './saving';
import { start, type Step } from './step';

export async function openLink({ school }: World, app: SimApp) {
  await app.client?.links.refresh(school.link.secret);
  const link = app.link();
  if (link?.view && link.recorder === null) await link.setRecorder(school.link.recorder);
}

function record(world: World, app: SimApp, link: OpenLink) {
  const { change, entryId, input } = fillIn(world, app, {
    author: 'link',
    student: world.school.link.student,
  });
  return noteOutcome(world, app, [change], link.saveEntries(input ? [{ entryId, input }] : []));
}

export const LINK_STEPS: Step[] = [
  {
    name: 'open the link',
    weight: 3,
    take(world, app, fire) {
      if (app.device.kind !== 'browser') return;
      fire();
      start(world, app, openLink(world, app));
    },
  },
  {
    name: 'record by link',
    weight: 10,
    take(world, app, fire) {
      const link = app.link();
      if (!link?.view || link.recorder === null) return;
      fire();
      start(world, app, record(world, app, link));
    },
  },
  {
    name: 'retry by link',
    weight: 40,
    take(world, app, fire) {
      const card = world.dice.any(app.link()?.refused ?? []);
      if (!card) return;
      fire(card.entryId);
      start(world, app, app.link()?.retry(card.entryId));
    },
  },
  {
    name: 'discard by link',
    weight: 40,
    take(world, app, fire) {
      const card = world.dice.any(app.link()?.refused ?? []);
      const change = world.ledger.changeIn(card?.entry.note);
      if (!card || !change) return;
      fire(card.entryId);
      change.wasDiscarded = true;
      start(world, app, app.link()?.discard(card.entryId));
    },
  },
];
