import { inputOf, LINK_HEADER, RecorderName, type Lesson } from '@iep/domain';
import { createConnection } from '../api/connection';
import { ApiError, isOutage } from '../api/error';
import { routes } from '../api/routes';
import { coalesce } from '../coalesce';
import type { Device } from '../device';
import { drain } from '../queue/drain';
import { isPending, type EntryLog } from '../queue/log';
import { checked, createLogbook } from '../queue/logbook';
import { haveSameItems, reuse } from '../reuse';
import { draftedEntries, refusedEntry, stepFor } from './entries';
import { createHeldLink, hasEnded } from './held';
import type { LinkEntry, LinkState, OpenLink } from './state';

export const OPENING: LinkState = { status: 'opening' };
const UNREACHABLE: LinkState = { status: 'unreachable' };
const DRAFT = 'entry';

const ignore = () => undefined;

export type Link = ReturnType<typeof createLink>;

/** One recording link on this device. `show` is told its state whenever that may have changed. */
export function createLink(device: Device, id: string, secret: string, show: (state: LinkState) => void) {
  const held = createHeldLink(device, id, secret, publish);
  const { store, drafts } = held;
  const logbook = createLogbook(store);
  const connection = createConnection(device, { [LINK_HEADER]: secret }, null, publish);
  let withoutView = OPENING;
  let wasChecked = false;
  let last: { state: OpenLink; refusedLogs: EntryLog[] } | undefined;

  const pendingCount = () => [...logbook.logs.values()].filter(isPending).length + logbook.unreadable.size;
  const isPastExpiry = () => Date.parse(held.view()?.expiresAt ?? '') <= device.clock.now();

  function publish() {
    const [status, view, refusedLogs] = [held.status(), held.view(), logbook.refusedLogs()];
    // The server has the first word on an expired link, since the device's clock may be wrong.
    if (!status || (status === 'ready' && !view) || (isPastExpiry() && !wasChecked)) return show(withoutView);
    const isSame = last && haveSameItems(refusedLogs, last.refusedLogs);
    const state: OpenLink = {
      ...actions,
      status,
      view,
      recorder: held.recorder(),
      isOnline: connection.state() === 'online',
      pendingCount: pendingCount(),
      refused: last && isSame ? last.state.refused : refusedLogs.flatMap(refusedEntry),
    };
    last = { state: last ? reuse(last.state, state) : state, refusedLogs };
    show(last.state);
  }

  /** Ending a link wipes its draft, so what was tapped goes to the queue, to be accepted or listed as not sent. */
  async function saveDraft() {
    const entries = draftedEntries(actions.draft.get<Lesson>(), held.view(), device.clock.now());
    if (entries.length > 0) await actions.saveEntries(entries).catch(ignore);
  }

  async function fetchView() {
    try {
      await held.show(await connection.send(routes.link()));
      for (const entryId of logbook.refusedAs('lapsed')) await actions.retry(entryId).catch(ignore);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { code, message } = error;
      if (code === 'link_ended' || isPastExpiry()) await saveDraft().then(held.end);
      else if (code === 'lapsed') await held.pause();
      else withoutView = isOutage(error) ? UNREACHABLE : { status: 'failed', message };
    }
  }

  // One tab at a time, so that an old reply cannot bring back the view of a link that has ended.
  const check = coalesce(async () => {
    await device.lock(`view/${id}`, fetchView).catch(ignore);
    wasChecked = true;
    publish();
  });

  const sendQueue = coalesce(async () => {
    const refusals = await drain(
      store,
      logbook,
      () => null,
      (_, { entry }) =>
        connection.send(
          routes.saveLinkEntry(entry.id, { recorder: entry.authorLabel ?? '', entry: inputOf(entry) }),
        ),
    );
    if (refusals.size > 0) await check();
  });
  const sendSoon = () => void sendQueue().catch(ignore);

  const actions = {
    setRecorder: async (name: string) => void (await held.setRecorder(checked(RecorderName, name))),
    async saveEntries(entries: LinkEntry[]) {
      const view = held.view();
      if (!view) throw hasEnded();
      await logbook.change(entries.map((entry) => stepFor(entry, held.recorder(), view)));
      sendSoon();
    },
    retry: (entryId: string) => logbook.retry(entryId).then(sendSoon),
    discard: logbook.discard,
    draft: {
      get: <Content>() => drafts.forScreens.get<Content>(DRAFT),
      set(content: unknown) {
        if (held.view()) drafts.forScreens.set(DRAFT, content);
      },
      remove: () => drafts.forScreens.remove(DRAFT),
      subscribe: drafts.forScreens.subscribe,
    },
  };

  const reload = () =>
    store.locked(async () => {
      await held.reread();
      await Promise.all([logbook.load(), held.view() && drafts.load()]);
    });

  /** Never rejects. */
  async function refresh() {
    void drafts.flush();
    await reload().catch(ignore);
    await Promise.all([sendQueue().catch(ignore), check()]);
  }

  return {
    id,
    reload,
    refresh,
    /** For a link that is not on screen, which calls the server only when there is a reason to. */
    catchUp: async () => (pendingCount() > 0 || isPastExpiry() ? refresh() : undefined),
    close() {
      connection.close();
      drafts.close();
    },
  };
}
