import { useSegments } from 'expo-router';
import type { Words } from '@/features/family/english';
import { useWords } from '@/features/family/language';
import { usePageTitle } from '@/ui/usePageTitle';
import { useIsVeiled } from '@/ui/veil/Veil';

/** By route, without its ids and groups. Not the screens' own headings, since many of those are a student's name. */
const TITLES: Partial<Record<string, string>> = {
  '': 'Caseload',
  '+not-found': 'Page not found',
  attention: 'Needs attention',
  calendar: 'School calendar',
  'calendar/edit': 'Edit break',
  'calendar/holidays': 'US holidays',
  'calendar/new': 'Add break',
  connect: 'Connect a phone',
  'delete-account': 'Delete account',
  'groups/edit': 'Edit group',
  'groups/new': 'New group',
  'groups/pick': 'Pick students',
  'groups/record': 'Group lesson',
  handover: 'Hand over students',
  help: 'Help and feedback',
  import: 'Import',
  invite: 'Join a team',
  link: 'Recording link',
  record: 'Group lesson',
  reporting: 'Periods and statuses',
  'reporting/edit': 'Edit period',
  'reporting/new': 'Add period',
  'reporting/period': 'Reporting period',
  'reporting/review': 'Review reports',
  'reporting/statuses': 'Statuses',
  'reporting/year': 'Add a school year',
  reports: 'Reports',
  security: 'Sign-in and security',
  settings: 'Settings',
  students: 'Goals',
  'students/accommodations': 'Edit accommodation',
  'students/accommodations/new': 'Add accommodations',
  'students/activity': 'Activity',
  'students/comments': 'Edit comment',
  'students/comments/new': 'Add comment',
  'students/edit': 'Edit student',
  'students/entries': 'Edit entry',
  'students/goals': 'Goal',
  'students/goals/edit': 'Edit goal',
  'students/goals/new': 'Add goal',
  'students/history': 'History',
  'students/invite': 'Invite to the team',
  'students/invite-family': 'Invite family',
  'students/issued': 'Issued report',
  'students/links/new': 'New recording link',
  'students/minutes': 'Minutes',
  'students/new': 'Add student',
  'students/next-iep': 'Start next IEP',
  'students/record': 'Record progress',
  'students/report': 'Build a report',
  'students/report/pdf': 'Progress report',
  'students/reports': 'Student’s reports',
  'students/review': 'Review report',
  'students/reviewed-report': 'Progress report',
  'students/service-log': 'Service log',
  'students/services': 'Edit service',
  'students/services/new': 'Add service',
  'students/team': 'Team',
  subscription: 'Subscription',
  today: 'Today',
};

function titleOf(segments: string[], words: Words): string | undefined {
  const [first, second] = segments;
  if (first !== 'family') return TITLES[segments.filter((segment) => !/^[([]/.test(segment)).join('/')];
  if (!second) return words.reports;
  return { account: words.account, invite: words.joinTitle }[second] ?? words.report;
}

export function RouteTitle() {
  const title = titleOf(useSegments(), useWords());
  usePageTitle(useIsVeiled() ? undefined : title);
  return null;
}
