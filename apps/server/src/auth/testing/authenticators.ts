import { createHmac } from 'node:crypto';

/** RFC 6238, written apart from the library that the server uses. `steps` are 30 seconds from now. */
export function codeFrom(key: string, steps = 0): string {
  const bits = [...key].map((letter) =>
    'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567'.indexOf(letter).toString(2).padStart(5, '0'),
  );
  const secret = Buffer.from(
    bits
      .join('')
      .match(/.{8}/g)
      .map((byte) => parseInt(byte, 2)),
  );
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(Date.now() / 30_000) + steps, 4);
  const mac = createHmac('sha1', secret).update(counter).digest();
  return String((mac.readUInt32BE(mac[19] & 15) & 0x7fffffff) % 1e6).padStart(6, '0');
}

/** A code that no step near now has. */
export const wrongCodeFor = (key: string) =>
  ['000000', '111111', '222222'].find((code) =>
    [-1, 0, 1, 2].every((steps) => codeFrom(key, steps) !== code),
  );

/** Turns an authenticator on. Its current code is then used, and `codeFrom(key, 1)` is the next that works. */
export async function addAuthenticator(person) {
  const { key } = (await person.post('/account/authenticator/key', {})).body;
  const { recoveryCodes } = (await person.post('/account/authenticator', { code: codeFrom(key) })).body;
  return { key, recoveryCodes };
}
