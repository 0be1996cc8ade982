import { sql } from 'kysely';

/** Sent as one text, which both drivers treat alike. */
export const idArray = (ids: string[]) => sql`string_to_array(${ids.join()}, ',')::uuid[]`;
