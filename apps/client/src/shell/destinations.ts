import { paths } from '@/parts/paths';

export const DESTINATIONS = [
  { label: 'Caseload', icon: 'caseload', href: paths.caseload, route: 'index' },
  { label: 'Today', icon: 'today', href: paths.today, route: 'today' },
  { label: 'Reports', icon: 'report', href: paths.reports, route: 'reports' },
  { label: 'Settings', icon: 'settings', href: paths.settings, route: 'settings' },
] as const;

/** In the sidebar of someone who is also a parent. */
export const FAMILY_DESTINATION = { label: 'My family', icon: 'family', href: paths.family } as const;

/** The destination that an address belongs to. */
export function destinationOf(pathname: string): string {
  if (pathname.startsWith(paths.family)) return paths.family;
  if (/^\/students\/[^/]+\/reports$/.test(pathname)) return paths.caseload;
  if (/\/(report|review)/.test(pathname)) return paths.reports;
  if (/^\/(today|groups|record)\b/.test(pathname)) return paths.today;
  if (pathname.startsWith(paths.calendar)) return paths.settings;
  return [paths.settings, paths.security, paths.subscription, paths.help, paths.deleteAccount].includes(
    pathname,
  )
    ? paths.settings
    : paths.caseload;
}
