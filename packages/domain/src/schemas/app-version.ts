import * as v from 'valibot';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type AppPlatform = (typeof PLATFORMS)[number];

/** All null until the operator has set a version for the platform. */
export const VersionReply = v.object({
  latest: v.nullable(v.string()),
  minimum: v.nullable(v.string()),
  /** Where a phone gets the update. */
  updateUrl: v.nullable(v.string()),
});
export type VersionReply = v.InferOutput<typeof VersionReply>;
