import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { anEmail, AS_TOKEN } from '../testing/api-client';
import { newDataDir } from '../testing/engines';
import { startTestServer } from '../testing/test-server';
import { loadKeys } from './keys';

const SECRET_KEY = 'k'.repeat(32);

let server;
beforeAll(async () => (server = await startTestServer({ DATA_DIR: await newDataDir(), SECRET_KEY })));
afterAll(() => server.stop());

test('a code’s hash cannot be worked out from the database alone, and a new code ends the last', async () => {
  const email = anEmail();
  const newCode = async () => (await server.visitor.post('/auth/code', { email })) && server.codeFor(email);
  const [old, code] = [await newCode(), await newCode()];
  const [{ value }] = await server.sql`select value from private.codes`;
  expect(value).toContain((await loadKeys(server.database.owner, SECRET_KEY)).digest('codes', code));
  expect(value).not.toContain((await loadKeys(server.database.owner)).digest('codes', code));
  expect(value).not.toContain(createHash('sha256').update(code).digest('base64url'));
  const redeem = async (typed) =>
    (await server.visitor.post('/auth/sign-in/code', { email, code: typed }, AS_TOKEN)).outcome;
  expect([await redeem(old), await redeem(code)]).toEqual(['400 wrong_credentials code', '200']);
});

test('what is sealed needs the operator’s key and its own purpose, and a key may be set later', async () => {
  const [keyed, unkeyed] = [
    await loadKeys(server.database.owner, SECRET_KEY),
    await loadKeys(server.database.owner),
  ];
  const sealed = await keyed.seal('authenticators', 'seed');
  expect(await keyed.unseal('authenticators', sealed)).toBe('seed');
  await expect(unkeyed.unseal('authenticators', sealed)).rejects.toThrow();
  await expect(keyed.unseal('provider attempts', sealed)).rejects.toThrow();
  expect(await keyed.unseal('authenticators', await unkeyed.seal('authenticators', 'older'))).toBe('older');
});
