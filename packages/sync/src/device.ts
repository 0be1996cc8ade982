/** Everything that sync needs from the outside, so that a phone, a browser or a test can supply it. */

import type { AppPlatform } from '@iep/domain';

/** Named texts in vaults. Each vault is encrypted with a key of its own; the names are not secret. Writes to one vault come one at a time. */
export interface Storage {
  names(vault: string): Promise<string[]>;
  /** Undefined if there is no such item. Rejects if it is there but cannot be read. */
  read(vault: string, name: string): Promise<string | undefined>;
  /** All or nothing, and on disk when it resolves. Null removes an item. */
  write(vault: string, items: [name: string, text: string | null][]): Promise<void>;
  /** Removes the vault's items and its key. */
  destroy(vault: string): Promise<void>;
}

/** Runs work one at a time for each name, in the order asked, across every tab. */
export type Lock = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

export interface StoredChange {
  vault: string;
  names: string[];
}

/** Reaches the other tabs that share the storage, never the sender. */
export interface Tabs {
  tell(change: StoredChange): void;
  listen(listener: (change: StoredChange) => void): () => void;
}

/** Carries one text across a reload, when there is no time left for a write. `secret`, two ids joined, encrypts it. */
interface Parting {
  /** Keeps what `read` gives as the page goes. Returns a function that stops this. */
  watch(name: string, secret: string, read: () => string | undefined): () => void;
  /** Gives it once. Rejects if it was kept under another secret. */
  take(name: string, secret: string): Promise<string | undefined>;
}

interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(milliseconds: number, callback: () => void): () => void;
}

interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  withoutCookie?: true;
}

interface HttpReply {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** A phone's own unlock: face or finger, and the passcode where those fail. */
interface Passcode {
  isSet(): Promise<boolean>;
  ask(prompt: string): Promise<boolean>;
}

export interface Device {
  app: { platform: AppPlatform; version: string };
  storage: Storage;
  lock: Lock;
  tabs: Tabs;
  parting?: Parting;
  /** A slow hash, on a device that unlocks with a PIN. */
  hashPin?: (pin: string, salt: string) => Promise<string>;
  passcode?: Passcode;
  clock: Clock;
  newId(): string;
  /** `path` starts with /api. */
  fetch(path: string, request: HttpRequest): Promise<HttpReply>;
  /** Only a hint: a request is still tried once, since the server may be on this computer. */
  hasNetwork(): boolean;
  sessionKind: 'cookie' | 'token';
  clearSharedFiles(): Promise<void>;
}
