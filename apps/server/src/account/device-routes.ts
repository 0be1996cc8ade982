import { SecurityReply } from '@iep/domain';
import { sql } from 'kysely';
import { revokeSessions } from '../auth/sessions';
import type { Queries } from '../db/database';
import { refusal } from '../http/refusals';
import { route } from '../http/route';
import { FRESH_SIGN_IN, THIS_SIGN_IN, type ThisSignIn } from './this-sign-in';

const MOST_DEVICES_LISTED = 100;

async function securityOf(owner: Queries, { userId, sessionId }: ThisSignIn) {
  const devices = await sql`
    select id, device_name as name, device_kind as kind, app.instant(created_at) as first_used_at,
      app.instant(updated_at) as last_used_at, id = ${sessionId} as is_current, private.has_access(s) as has_access
    from private.sessions s where user_id = ${userId} and state <> 'revoked' and expires_at > now()
    order by is_current desc, updated_at desc limit ${MOST_DEVICES_LISTED}`.execute(owner);
  const authenticators = await sql`
    select (select count(*) from private.recovery_codes where user_id = a.user_id) as recovery_codes_left
    from private.authenticators a where user_id = ${userId}`.execute(owner);
  return { devices: devices.rows, authenticator: authenticators.rows[0] ?? null };
}

export function deviceRoutes(owner: Queries) {
  const revokeOthers = ({ userId, sessionId }: ThisSignIn) =>
    revokeSessions(owner).where('userId', '=', userId).where('id', '!=', sessionId);
  return [
    route({
      method: 'get',
      path: '/api/account/security',
      summary: 'List your signed-in devices, and whether you have an authenticator',
      reply: SecurityReply,
      handle: async ({ asUser }) => securityOf(owner, await asUser(THIS_SIGN_IN)),
    }),
    route({
      method: 'delete',
      path: '/api/account/devices',
      summary: 'Sign out all your other devices, just after signing in',
      empty: 'Signed out.',
      async handle({ asUser }) {
        await revokeOthers(await asUser(FRESH_SIGN_IN)).execute();
        return null;
      },
    }),
    route({
      method: 'delete',
      path: '/api/account/devices/{deviceId}',
      summary: 'Sign out one of your other devices, just after signing in',
      empty: 'Signed out.',
      async handle({ asUser, ids }) {
        const others = revokeOthers(await asUser(FRESH_SIGN_IN));
        if (!(await others.where('id', '=', ids.deviceId).executeTakeFirst())) throw refusal('no_device');
        return null;
      },
    }),
  ];
}
