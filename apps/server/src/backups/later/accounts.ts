/** Records go back to the backup. Accounts, and all that lets someone into one, stay as they last were. */
import { sql } from 'kysely';
import type { Queries } from '../../db/database';
import { tablesOf } from '../catalog';
import { isNoted, type Step } from './step';

/** Part of the records, though it hangs from an account. */
const IMPORTS = 'private.imports';
/** Nothing in these is ever taken back, so the rows of both sides are kept. */
const ONLY_GROW = ['private.purchases', 'private.first_joins', 'private.feedback'];

export const DELETED_ACCOUNTS = sql`(select id from private.users, private.removals noted where ${isNoted('account', 'id')})`;

const DELETED_ADDRESSES = sql`(select email from private.users where id in ${DELETED_ACCOUNTS})`;

/** Leaves out an account that is newer in the backup, as after restoring one that was too old to a new server. */
const KEPT_ACCOUNTS = sql`(
  select id from private.users restored join replaced_private.users replaced using (id)
  where restored.updated_at <= replaced.updated_at
  except select user_id from private.credentials restored join replaced_private.credentials replaced using (user_id)
  where restored.password <> replaced.password and restored.updated_at > replaced.updated_at)`;

/** Found in the catalog, so that a new way to sign in is covered without a change here. */
async function accountTables(transaction: Queries) {
  const tables = await tablesOf(transaction);
  return {
    userColumns: tables.find(({ name }) => name === 'private.users')?.columns ?? [],
    tables: tables.filter(
      ({ name, columns }) =>
        name.startsWith('private.') &&
        name !== IMPORTS &&
        columns.includes('user_id') &&
        !columns.includes('student_id'),
    ),
  };
}

const listOf = (columns: string[], prefix = '') => sql.raw(columns.map((name) => prefix + name).join(', '));

export async function accountSteps(transaction: Queries): Promise<Step[]> {
  const { userColumns, tables } = await accountTables(transaction);
  return [
    {
      names: ['ended sign-in', 'ended sign-ins'],
      query: sql`select id from private.sessions s where private.has_access(s)
        except select id from replaced_private.sessions where state = 'live'`,
    },
    {
      names: ['changed password', 'changed passwords'],
      query: sql`select user_id, password from private.credentials where password is not null and user_id in ${KEPT_ACCOUNTS}
        except select user_id, password from replaced_private.credentials`,
    },
    {
      names: ['changed authenticator', 'changed authenticators'],
      query: sql`select from private.authenticators restored full join replaced_private.authenticators replaced using (user_id)
        where restored.secret is distinct from replaced.secret and user_id in ${KEPT_ACCOUNTS}`,
    },
    {
      query: sql`create temporary table kept_accounts on commit drop as ${KEPT_ACCOUNTS}
        union (select id from replaced_private.users except select id from private.users)`,
    },
    { query: sql`delete from private.sessions where state <> 'revoked'` },
    {
      query: sql`insert into private.sessions select * from replaced_private.sessions where user_id is null
        on conflict do nothing`,
    },
    { query: sql`delete from app.invites where email in ${DELETED_ADDRESSES}` },
    { query: sql`update private.access_log set address = null where address in ${DELETED_ADDRESSES}` },
    {
      query: sql`delete from private.rate_limits where substr(key, strpos(key, ':') + 1) in ${DELETED_ADDRESSES}`,
    },
    // Its address may have a new account by now, and this one stays until its students have been handed over.
    { query: sql`update private.users set email = id where id in ${DELETED_ACCOUNTS}` },
    {
      query: sql`insert into private.users (${listOf(userColumns)})
        select ${listOf(userColumns)} from replaced_private.users replaced where id in (select id from kept_accounts)
          and not exists (select from private.users where email = replaced.email and id <> replaced.id)
        on conflict (id) do update set (${listOf(userColumns)}) = (${listOf(userColumns, 'excluded.')})`,
    },
    // Stripe moves the end of a purchase, and its later word stands.
    {
      query: sql`delete from private.purchases where user_id in (select id from kept_accounts)
        and (user_id, id) in (select user_id, purchase_id from replaced_private.stripe_customers)`,
    },
    ...tables
      .filter(({ name }) => !ONLY_GROW.includes(name))
      .map(({ name }) => ({
        query: sql`delete from ${sql.raw(name)} where user_id in (select id from kept_accounts)`,
      })),
    ...tables.map(({ name, columns }) => ({
      query: sql`insert into ${sql.raw(name)} (${listOf(columns)}) overriding system value
        select ${listOf(columns)} from ${sql.raw(`replaced_${name}`)}
        where user_id in (select id from private.users)
          and (${sql.lit(ONLY_GROW.includes(name))} or user_id in (select id from kept_accounts)) on conflict do nothing`,
    })),
    {
      names: ['license given or ended', 'licenses given or ended'],
      query: sql`insert into private.grants (grantee, granted_at, ends_at)
        select grantee, granted_at, ends_at from replaced_private.grants
        except select grantee, granted_at, ends_at from private.grants returning 1`,
    },
    {
      query: sql`delete from private.app_versions where platform in (select platform from replaced_private.app_versions)`,
    },
    {
      query: sql`insert into private.app_versions (platform, latest, minimum, update_url)
        select platform, latest, minimum, update_url from replaced_private.app_versions`,
    },
  ];
}
