import { createHmac } from 'node:crypto';
import { symmetricDecrypt, symmetricEncrypt } from 'better-auth/crypto';
import type { Queries } from '../db/database';

export type Keys = Awaited<ReturnType<typeof loadKeys>>;

type Purpose = 'codes' | 'authenticators' | 'provider attempts';

/** A key for each purpose. With the operator's `secretKey`, a copy of the database does not hold them. */
export async function loadKeys(owner: Queries, secretKey = '') {
  const { signingSecret } = await owner
    .selectFrom('private.store')
    .select('signingSecret')
    .executeTakeFirstOrThrow();
  const mac = (key: string, text: string) => createHmac('sha256', key).update(text).digest('base64url');
  const keyFor = (purpose: Purpose, outside = secretKey) => mac(signingSecret + outside, purpose);
  return {
    signingSecret,
    digest: (purpose: Purpose, text: string) => mac(keyFor(purpose), text),
    seal: (purpose: Purpose, data: string) => symmetricEncrypt({ key: keyFor(purpose), data }),
    /** Also opens what was sealed before the operator set a key. Rejects anything else. */
    unseal: (purpose: Purpose, data: string) =>
      symmetricDecrypt({ key: keyFor(purpose), data }).catch(() =>
        symmetricDecrypt({ key: keyFor(purpose, ''), data }),
      ),
  };
}
