import type { EntryInput, LinkView } from '@iep/domain';

export interface LinkEntry {
  entryId: string;
  input: EntryInput;
}

export interface RefusedLinkEntry {
  entryId: string;
  goalTitle: string;
  unit: string | null;
  entry: EntryInput;
  reason: string;
}

export interface OpenLink {
  /** It is paused while its owner's subscription has lapsed. */
  status: 'ready' | 'ended' | 'paused';
  /** Null once it has ended, and when it was paused before this device first opened it. */
  view: LinkView | null;
  recorder: string | null;
  setRecorder(name: string): Promise<void>;
  isOnline: boolean;
  pendingCount: number;
  refused: RefusedLinkEntry[];
  /** On disk, all or nothing, before it resolves. */
  saveEntries(entries: LinkEntry[]): Promise<void>;
  retry(entryId: string): Promise<void>;
  discard(entryId: string): Promise<void>;
  /** Keeps its identity, and setting it changes no state. */
  draft: {
    get<Content>(): Content | undefined;
    set(content: unknown): void;
    remove(): void;
    subscribe(notify: () => void): () => void;
  };
}

export type LinkState =
  | { status: 'opening' }
  /** Never opened on this device, and the server is out of reach. */
  | { status: 'unreachable' }
  | { status: 'failed'; message: string }
  | OpenLink;
