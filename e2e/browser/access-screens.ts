const PERIOD = '?from=[from]&to=[to]';
const GOAL = /Reading fluency/;

/**
 * Every route in apps/client/src/app: its page's title, text that only the loaded screen shows, and the rest of
 * its address. Names in brackets stand for Sam K.'s records in the demo.
 */
export const STAFF_SCREENS = {
  '(tabs)/index': ['Caseload', 'Aaliyah J.'],
  '(tabs)/reports': ['Reports', /^Quarter ending/],
  '(tabs)/settings': ['Settings', 'Export everything'],
  '(tabs)/today': ['Today', /is behind on/],
  '+not-found': ['Page not found', /out of date/],
  attention: ['Needs attention', 'Nothing needs attention'],
  'calendar/edit': ['Edit break', 'First day', '?place=0'],
  'calendar/holidays': ['US holidays', 'Labor Day'],
  'calendar/index': ['School calendar', /^Winter break/],
  'calendar/new': ['Add break', 'First day'],
  connect: ['Connect a phone', 'With the app'],
  'delete-account': ['Delete account', 'Keep a copy'],
  'groups/[groupId]/edit': ['Edit group', 'Save group'],
  'groups/[groupId]/record': ['Group lesson', /^Save for/],
  'groups/new': ['New group', 'Save group'],
  'groups/pick': ['Pick students', 'For this lesson only'],
  handover: ['Hand over students', 'New case manager'],
  help: ['Help and feedback', 'Common questions'],
  import: ['Import', /Paste/],
  'invite/[code]': ['Join a team', 'Invite code'],
  'invite/index': ['Join a team', 'Invite code'],
  record: ['Group lesson', /^Save for/, '?students=[studentId],[classmateId]'],
  'reporting/edit': ['Edit period', 'Save period', PERIOD],
  'reporting/index': ['Periods and statuses', /^Quarter ending/],
  'reporting/new': ['Add period', 'Save period'],
  'reporting/period': ['Reporting period', 'Aaliyah J.', PERIOD],
  'reporting/review': ['Review reports', 'Confirm and next', PERIOD],
  'reporting/statuses': ['Statuses', 'Save statuses'],
  'reporting/year': ['Add a school year', /^Add \d periods/],
  security: ['Sign-in and security', 'This device'],
  // It passes on to the caseload.
  'sign-in': ['Caseload', 'Aaliyah J.'],
  'students/[studentId]/(sections)/activity': ['Activity', /SDI minutes$/],
  'students/[studentId]/(sections)/index': ['Goals', GOAL],
  'students/[studentId]/(sections)/minutes': ['Minutes', 'Extended time'],
  'students/[studentId]/(sections)/reports': ['Student’s reports', /^Issued .* by Dana Rivera$/],
  'students/[studentId]/(sections)/team': ['Team', 'Dana Rivera (you)'],
  'students/[studentId]/accommodations/[accommodationId]': ['Edit accommodation', /^Save/],
  'students/[studentId]/accommodations/new': ['Add accommodations', 'Common accommodations'],
  'students/[studentId]/comments/[commentId]': ['Edit comment', 'Save comment'],
  'students/[studentId]/comments/new': ['Add comment', 'Save comment', '?goalId=[goalId]'],
  'students/[studentId]/edit': ['Edit student', 'Save student'],
  'students/[studentId]/entries/[entryId]': ['Edit entry', 'Session date'],
  'students/[studentId]/goals/[goalId]/edit': ['Edit goal', 'Save goal'],
  'students/[studentId]/goals/[goalId]/index': ['Goal', 'How to collect data'],
  'students/[studentId]/goals/new': ['Add goal', 'Save goal'],
  'students/[studentId]/history': ['History', /Dana Rivera.*[AP]M|Viewed/],
  'students/[studentId]/invite': ['Invite to the team', 'Send invite'],
  'students/[studentId]/invite-family': ['Invite family', 'Send invite'],
  'students/[studentId]/issued/[reportId]': ['Issued report', /IEP progress report/],
  'students/[studentId]/links/new': ['New recording link', 'Create link'],
  'students/[studentId]/next-iep': ['Start next IEP', 'Goals to carry over'],
  'students/[studentId]/record': ['Record progress', 'Save entry', '?goalId=[goalId]'],
  'students/[studentId]/report/index': ['Build a report', 'Generate report'],
  'students/[studentId]/review': ['Review report', GOAL, PERIOD],
  'students/[studentId]/reviewed-report': ['Progress report', /IEP progress report/, PERIOD],
  'students/[studentId]/service-log': ['Service log', 'Save PDF', PERIOD],
  'students/[studentId]/services/[serviceId]': ['Edit service', 'Save service'],
  'students/[studentId]/services/new': ['Add service', 'Save service'],
  'students/new': ['Add student', 'Save student'],
  subscription: ['Subscription', /^Subscribe/],
};

export const FAMILY_SCREENS = {
  'family/[studentId]/[reportId]': ['Progress report', /IEP progress report/],
  'family/account': ['Account', 'Sign out my other devices'],
  'family/index': ['Progress reports', /^Shared .* by Dana Rivera/],
  'family/invite/[code]': ['Accept your invite', 'Invite code'],
  'family/invite/index': ['Accept your invite', 'Invite code'],
};

/** No fixed address opens these, so a test gets to each in steps. */
export const REACHED_IN_STEPS = {
  link: ['Recording link', /^Recording as/],
  'students/[studentId]/report/pdf': ['Progress report', /IEP progress report/],
};
