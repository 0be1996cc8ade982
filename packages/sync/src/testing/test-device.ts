import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { openClient } from '../client';
import { createLocalLock } from '../local-lock';
import { TestDisk } from './disk';

/** Pauses shorter than this are backoff, and are skipped. Longer ones wait for `timeOutRequests`. */
const SHORTEST_TIMEOUT = 5000;

/** A phone, or a browser with its tabs, whose network, disk and clock a test controls. */
export class TestDevice {
  disk = new TestDisk();
  appVersion = '1.0.0';
  clockOffset = 0;
  hasNetwork = true;
  /** Stands between the app and the server: `(request, deliver) => reply`. */
  network = (request, deliver) => deliver(request);
  requests = [];
  pauses = [];
  cookie = null;
  sharedFilesCleared = 0;

  #lock = createLocalLock();
  #listeners = new Set();
  #timeouts = new Set();
  #busy = 0;

  /** `server` is `(path, init) => Response`. */
  constructor(server, sessionKind = 'token') {
    this.server = server;
    this.sessionKind = sessionKind;
  }

  #deliver = async ({ path, method, headers, body }) => {
    const reply = await this.server(path, { method, headers, body });
    for (const set of reply.headers.getSetCookie())
      this.cookie = /Max-Age=0/i.test(set) ? null : set.split(';')[0];
    return reply;
  };

  #whileBusy(work) {
    this.#busy++;
    return work.finally(() => this.#busy--);
  }

  #after = (milliseconds, callback) => {
    if (milliseconds < SHORTEST_TIMEOUT) {
      this.pauses.push(milliseconds);
      void this.#whileBusy(nextTurn().then(callback));
    } else this.#timeouts.add(callback);
    return () => this.#timeouts.delete(callback);
  };

  timeOutRequests() {
    for (const callback of [...this.#timeouts]) callback();
  }

  /** Resolves once nothing is under way. */
  async settled() {
    do await nextTurn();
    while (this.#busy > 0);
  }

  /** The ports of one running copy of the app. After `kill`, it can reach nothing. */
  ports() {
    let isAlive = true;
    const ownListeners = new Set();
    const whileAlive =
      (call) =>
      async (...args) => {
        if (!isAlive) throw new Error('The app was killed.');
        return this.#whileBusy(call(...args));
      };
    const { names, read, write, destroy } = this.disk;
    return {
      kill: () => (isAlive = false),
      app: { platform: this.sessionKind === 'cookie' ? 'web' : 'android', version: this.appVersion },
      storage: {
        names: whileAlive(names),
        read: whileAlive(read),
        write: whileAlive(write),
        destroy: whileAlive(destroy),
      },
      lock: (name, work) => this.#whileBusy(this.#lock(name, work)),
      tabs: {
        tell: (change) => {
          const others = [...this.#listeners].filter((listener) => !ownListeners.has(listener));
          for (const listener of others) void this.#whileBusy(nextTurn().then(() => listener(change)));
        },
        listen: (listener) => {
          ownListeners.add(listener);
          this.#listeners.add(listener);
          return () => this.#listeners.delete(listener);
        },
      },
      clock: { now: () => Date.now() + this.clockOffset, after: this.#after },
      newId: randomUUID,
      fetch: async (path, { method, headers, body, withoutCookie }) => {
        const request = {
          path,
          method,
          body,
          headers: { ...headers, ...(this.cookie && !withoutCookie && { Cookie: this.cookie }) },
        };
        if (isAlive) this.requests.push(request);
        if (!isAlive || !this.hasNetwork) throw new TypeError('Network request failed');
        return this.network(request, this.#deliver);
      },
      hasNetwork: () => this.hasNetwork,
      sessionKind: this.sessionKind,
      clearSharedFiles: async () => void this.sharedFilesCleared++,
    };
  }

  /** Starts the app, or opens one more tab. */
  async launch() {
    const ports = this.ports();
    const client = await openClient(ports);
    const workspace = () => client.session.get().workspace;
    return {
      ...client,
      workspace,
      actions() {
        const { actions } = workspace();
        const saveEntry = (studentId, entryId, input) =>
          actions.changeEntries([{ studentId, entryId, input }]);
        return {
          ...actions,
          saveEntry,
          deleteEntry: (studentId, entryId) => saveEntry(studentId, entryId, null),
        };
      },
      view: () => workspace().view.get(),
      entries: (studentId) => workspace().view.get().record(studentId).record.entries,
      kill() {
        ports.kill();
        client.close();
      },
    };
  }
}
