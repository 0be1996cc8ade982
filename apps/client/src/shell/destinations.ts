import { paths } from '@/parts/paths';

export const DESTINATIONS = [
  { label: 'Caseload', icon: 'caseload', href: paths.caseload, route: 'index' },
  { label: 'Reports', icon: 'report', href: paths.reports, route: 'reports' },
  { label: 'Settings', icon: 'settings', href: paths.settings, route: 'settings' },
] as const;

/** The destination that an address belongs to. */
export function destinationOf(pathname: string): string {
  if (pathname.includes('/report')) return paths.reports;
  return [paths.settings, paths.subscription, paths.help, paths.deleteAccount].includes(pathname)
    ? paths.settings
    : paths.caseload;
}
