import type { Device } from '../device';
import { isAboutDrafts } from '../drafts';
import { createObservable, type Observable } from '../observable';
import { createShelf } from '../store/shelf';
import { LINKS, LISTINGS } from './held';
import { createLink, OPENING, type Link } from './link';
import type { LinkState } from './state';

const INCOMPLETE = 'This link is incomplete. Scan its code again, or ask for a new one.';
const NOT_STORED = 'This device couldn’t store the link. Free up some space, then open it again.';
/** What a header can carry. */
const SECRET = /^[!-~]{1,200}$/;

const ignore = () => undefined;

/** The recording links opened on this device. They have nothing to do with who is signed in. */
export function createLinks(device: Device) {
  const listings = createShelf(device, LINKS, LISTINGS);
  const states = new Map<string, ReturnType<typeof createObservable<LinkState>>>();
  const links = new Map<string, Link>();
  let isClosed = false;

  function stateOf(secret: string) {
    const state = states.get(secret) ?? createObservable(OPENING);
    states.set(secret, state);
    return state;
  }

  function linkFor(id: string, secret: string) {
    const link = links.get(id) ?? createLink(device, id, secret, stateOf(secret).set);
    links.set(id, link);
    if (isClosed) link.close();
    return link;
  }

  const withListings = <Result>(work: () => Promise<Result>) =>
    device.lock(LINKS, async () => listings.reread(await listings.allKeys()).then(work));

  const open = (secret: string) =>
    withListings(async () => {
      const [listed] = [...listings.items].find(([, listing]) => listing.secret === secret) ?? [];
      const id = listed ?? device.newId();
      if (!listed) await listings.commit([[id, { secret, status: null }]]);
      return linkFor(id, secret);
    });

  const stopListening = device.tabs.listen((change) => {
    if (isAboutDrafts(change)) return;
    for (const { id, reload } of links.values())
      if (change.vault.endsWith(id) || listings.keysIn(change).includes(id)) reload().catch(ignore);
  });

  return {
    stateOf: stateOf as (secret: string) => Observable<LinkState>,
    /** Opens the link if need be, sends its entries and asks what it now shows. Never rejects. */
    async refresh(secret: string) {
      const fail = (message: string) => stateOf(secret).set({ status: 'failed', message });
      if (!SECRET.test(secret)) return fail(INCOMPLETE);
      await open(secret).then(
        (link) => link.refresh(),
        () => fail(NOT_STORED),
      );
    },
    /** Sends what waits under any link, on screen or not, and purges those that expired. Never rejects. */
    async catchUp() {
      const listed = await withListings(async () => [...listings.items]).catch(() => []);
      for (const [id, { secret }] of listed) {
        const isNew = !links.has(id);
        const link = linkFor(id, secret);
        if (isNew) await link.reload().catch(ignore);
        await link.catchUp();
      }
    },
    close() {
      isClosed = true;
      stopListening();
      for (const link of links.values()) link.close();
    },
  };
}
