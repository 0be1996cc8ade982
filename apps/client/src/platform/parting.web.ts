import type { Device } from '@iep/sync';
import { firstLoadEnded } from './first-load.web';

/** Past this, another tab may have changed the same drafts. */
const FRESH_FOR = 60_000;

// Not the browser's own encryption, which answers too late for a page that is closing.
async function cipherOf(secret: string) {
  const [{ xchacha20poly1305 }, { managedNonce, hexToBytes, bytesToHex }] = await Promise.all([
    import('@noble/ciphers/chacha.js'),
    import('@noble/ciphers/utils.js'),
  ]);
  const cipher = managedNonce(xchacha20poly1305)(hexToBytes(secret.replaceAll('-', '')));
  return {
    seal: (text: string) => bytesToHex(cipher.encrypt(new TextEncoder().encode(text))),
    open: (sealed: string) => new TextDecoder().decode(cipher.decrypt(hexToBytes(sealed))),
  };
}

export const parting: Device['parting'] = {
  watch(name, secret, read) {
    const watching = new AbortController();
    // No screen of the first load keeps a draft.
    void firstLoadEnded
      .then(() => cipherOf(secret))
      .then(
        ({ seal }) => {
          function keep() {
            const text = read();
            if (text !== undefined) sessionStorage.setItem(name, `${Date.now()} ${seal(text)}`);
          }
          addEventListener('pagehide', keep, watching);
        },
        () => undefined,
      );
    return () => watching.abort();
  },

  async take(name, secret) {
    const [keptAt, sealed] = sessionStorage.getItem(name)?.split(' ') ?? [];
    sessionStorage.removeItem(name);
    if (!sealed || Math.abs(Date.now() - Number(keptAt)) > FRESH_FOR) return undefined;
    return (await cipherOf(secret)).open(sealed);
  },
};
