import type { Account } from '@iep/domain';
import { sql } from 'kysely';

export const ACCOUNT = sql<{ result: Account }>`select app.account() as result`;
