import { sql } from 'kysely';

export interface ThisSignIn {
  userId: string;
  sessionId: string;
}

const IDS = sql`json_build_object('userId', app.user_id(), 'sessionId', current_setting('app.session_id'))`;

export const THIS_SIGN_IN = sql<{ result: ThisSignIn }>`select ${IDS} as result`;

/** The same, refused unless the person has only just signed in. */
export const FRESH_SIGN_IN = sql<{ result: ThisSignIn }>`
  select ${IDS} as result from app.require_fresh_sign_in()`;
