import fc from 'fast-check';
import { expect, it } from 'vitest';
import { down, failingWith, losingReplies, signInPage, working } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

const NETWORKS = {
  working,
  losingReplies,
  signInPage,
  down,
  failing: failingWith(503, 'unavailable'),
  repeating: (request, deliver) => deliver(request).then(() => deliver(request)),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'record',
      'record',
      'edit',
      'edit',
      'delete',
      'restart',
      'refresh',
      'poll',
      'replay',
      'wait',
    ),
    tab: fc.nat(1),
    pick: fc.nat(50),
    isDiskFull: fc.nat(7).map((roll) => roll === 7),
  }),
  { minLength: 10, maxLength: 30 },
);
const networks = fc.array(fc.constantFrom(...Object.keys(NETWORKS), 'working'), {
  minLength: 1,
  maxLength: 12,
});

async function run(plan, weather) {
  const { app, device, sam } = await school.aTeacher('Sam', 'cookie');
  const tabs = [app, await device.launch()];
  let sent = 0;
  device.network = (request, deliver) => NETWORKS[weather[sent++ % weather.length]](request, deliver);
  /** Every score that the user was told is saved, by entry. */
  const histories = new Map();
  const deleted = new Set();
  const live = () => [...histories.keys()].filter((id) => !deleted.has(id));
  const expected = () => Object.fromEntries(live().map((id) => [id, histories.get(id).at(-1)]));
  const shownIn = (tab) => Object.fromEntries(tab.entries(sam.id).map(({ id, correct }) => [id, correct]));

  const actions = {
    record: async (tab, pick) => histories.set(await sam.record(tabs[tab], pick % 11), [pick % 11]),
    async edit(tab, _pick, id) {
      if (!id) return;
      const history = histories.get(id);
      const correct = (history.at(-1) + 1) % 11;
      await tabs[tab].actions().saveEntry(sam.id, id, sam.trials(correct, { version: history.length + 1 }));
      history.push(correct);
    },
    delete: async (tab, _pick, id) =>
      id &&
      tabs[tab]
        .actions()
        .deleteEntry(sam.id, id)
        .then(() => deleted.add(id)),
    async restart(tab) {
      tabs[tab].kill();
      tabs[tab] = await device.launch();
    },
    refresh: async (tab) => void tabs[tab].refresh(),
    poll: async (tab) => void tabs[tab].workspace().pollStudent(sam.id),
    // A request that was stuck somewhere arrives long after it was sent.
    async replay(_tab, pick) {
      const { path, ...request } = device.requests
        .filter(({ method }) => method !== 'POST')
        .at(-1 - (pick % 4));
      await device.server(path, request);
    },
    wait: () => device.settled(),
  };

  for (const { action, tab, pick, isDiskFull } of plan) {
    device.disk.isFull = isDiskFull;
    await actions[action](tab, pick, live()[pick % live().length]).catch((error) => {
      if (!isDiskFull) throw error;
    });
    await new Promise(setImmediate);
    await expect
      .poll(() => tabs.map(shownIn), { interval: 1, timeout: 20_000 })
      .toEqual([expected(), expected()]);
  }

  await device.settled();
  Object.assign(device, { network: working }).disk.isFull = false;
  for (const tab of tabs) await tab.refresh();
  await device.settled();
  for (const tab of [...tabs, await device.launch()]) {
    expect(shownIn(tab)).toEqual(expected());
    expect(tab.view().sync).toMatchObject({ pendingIds: new Set(), refused: [] });
  }
  expect(await school.scoresOf(sam)).toEqual(Object.values(expected()).sort((a, b) => a - b));
  for (const [id, history] of histories) expect(await school.historyOf(id)).toEqual(history);
}

it(
  'shows and stores exactly what was saved, whatever the network, the disk and restarts do',
  () => fc.assert(fc.asyncProperty(steps, networks, run), { seed: 2027, numRuns: 40 }),
  240_000,
);
