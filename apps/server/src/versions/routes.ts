import { PLATFORMS, VersionReply } from '@iep/domain';
import type { Queries } from '../db/database';
import { invalid } from '../http/refusals';
import { route } from '../http/route';
import { versionOf } from './app-versions';

const CHOICES = `Use one of ${PLATFORMS.join(', ')}.`;

export const versionRoutes = (owner: Queries) => [
  route({
    method: 'get',
    path: '/api/version',
    summary: 'Read the latest version of the app, and the oldest that may be used',
    query: { platform: `Required. ${CHOICES}` },
    reply: VersionReply,
    handle({ http }) {
      const platform = PLATFORMS.find((name) => name === http.req.query('platform'));
      if (!platform) throw invalid({ field: 'platform', message: CHOICES });
      return versionOf(owner, platform);
    },
  }),
];
