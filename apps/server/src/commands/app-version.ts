import { PLATFORMS, type AppPlatform } from '@iep/domain';
import { InvalidArgumentError, Option } from 'commander';
import validVersion from 'semver/functions/valid.js';
import { inStore, storeCommand } from './store-command';

interface VersionFlags {
  platform?: AppPlatform;
  latest?: string;
  minimum?: string;
  url?: string;
}

function parseVersion(typed: string): string {
  const version = validVersion(typed);
  if (version) return version;
  throw new InvalidArgumentError('Use a semantic version, like 1.4.0.');
}

const SCHEMES = ['https', 'itms-apps', 'market'];

function parseUrl(typed: string): string {
  if (URL.canParse(typed)) {
    const { protocol, host, href } = new URL(typed);
    if (host && SCHEMES.includes(protocol.slice(0, -1))) return href;
  }
  throw new InvalidArgumentError(`Use an address that starts with one of ${SCHEMES.join('://, ')}://.`);
}

const HELP = `
With no options it lists the versions. What you leave out stays as it is. To stop
requiring an update, use --minimum 0.0.0.

Example:
  iep-tracker app-version --platform ios --latest 1.4.0 --minimum 1.2.0`;

export const appVersionCommand = storeCommand('app-version', HELP)
  .description('set or list the versions that the app is asked to update to')
  .addOption(new Option('--platform <name>', 'one platform instead of all').choices(PLATFORMS))
  .option('--latest <version>', 'older apps are offered an update', parseVersion)
  .option('--minimum <version>', 'older apps are blocked until they update', parseVersion)
  .option('--url <address>', 'where a phone gets the update', parseUrl)
  .action(async ({ url, ...flags }: VersionFlags) => {
    for (const { platform, latest, minimum, updateUrl } of await inStore('changeVersions', {
      ...flags,
      updateUrl: url,
    })) {
      const parts = [`latest ${latest ?? 'not set'}`, `minimum ${minimum ?? 'not set'}`, updateUrl];
      console.log(`${platform}: ${parts.filter(Boolean).join(', ')}`);
    }
  });
