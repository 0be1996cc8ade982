import * as crypto from 'better-auth/crypto';
import pLimit from 'p-limit';

/** Each takes 32 MB while it runs, so they take turns. */
const inTurn = pLimit(1);

export const hashPassword = (password: string): Promise<string> => inTurn(crypto.hashPassword, password);

export const verifyPassword = (attempt: { hash: string; password: string }): Promise<boolean> =>
  inTurn(crypto.verifyPassword, attempt);
