import { PLATFORMS, type AppPlatform, type VersionReply } from '@iep/domain';
import { sql } from 'kysely';
import isGreater from 'semver/functions/gt.js';
import type { Queries } from '../db/database';

export async function versionOf(owner: Queries, platform: AppPlatform): Promise<VersionReply> {
  const stored = await owner
    .selectFrom('private.appVersions')
    .select(['latest', 'minimum', 'updateUrl'])
    .where('platform', '=', platform)
    .executeTakeFirst();
  return stored ?? { latest: null, minimum: null, updateUrl: null };
}

async function changeVersion(queries: Queries, platform: AppPlatform, changes: Partial<VersionReply>) {
  const stored = await versionOf(queries, platform);
  const minimum = changes.minimum ?? stored.minimum;
  const latest = changes.latest ?? stored.latest ?? minimum;
  if (minimum && latest && isGreater(minimum, latest)) {
    throw new Error(
      `For ${platform}, the minimum (${minimum}) would be above the latest (${latest}). Nothing was changed.`,
    );
  }
  const version = { latest, minimum, updateUrl: changes.updateUrl ?? stored.updateUrl };
  await queries
    .insertInto('private.appVersions')
    .values({ platform, ...version })
    .onConflict((conflict) => conflict.column('platform').doUpdateSet(version))
    .execute();
  return { platform, ...version };
}

/** Changes one platform or all of them, and returns how they then stand. What is left out stays. */
export function changeVersions(
  owner: Queries,
  { platform, ...changes }: Partial<VersionReply> & { platform?: AppPlatform },
) {
  return owner.transaction().execute(async (queries) => {
    await sql`lock table private.app_versions in exclusive mode`.execute(queries);
    const versions = [];
    for (const each of platform ? [platform] : PLATFORMS)
      versions.push(await changeVersion(queries, each, changes));
    return versions;
  });
}
