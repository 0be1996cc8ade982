import type { Device } from '@iep/sync';
import { fromByteArray } from 'base64-js';
import { clearSharedFiles } from './files';

/** Stored PINs depend on this. */
const ITERATIONS = 600_000;

const bytesOf = (text: string) => new TextEncoder().encode(text);

export const unlocking: Pick<Device, 'hashPin' | 'passcode'> = {
  async hashPin(pin, salt) {
    const key = await crypto.subtle.importKey('raw', bytesOf(pin), 'PBKDF2', false, ['deriveBits']);
    const method = { name: 'PBKDF2', hash: 'SHA-256', salt: bytesOf(salt), iterations: ITERATIONS };
    return fromByteArray(new Uint8Array(await crypto.subtle.deriveBits(method, key, 256)));
  },
};

/** A page has no say in how its tab is pictured. */
export async function hideInAppSwitcher(): Promise<void> {}

/** Not a moving pointer, which a bumped desk gives too. */
export function watchInput(listener: () => void): () => void {
  const watching = new AbortController();
  for (const type of ['pointerdown', 'keydown', 'wheel'])
    addEventListener(type, listener, { capture: true, passive: true, signal: watching.signal });
  return () => watching.abort();
}

/** The last PDF that was printed is still in the page. */
export const clearAwayForLock = (): void => void clearSharedFiles();
