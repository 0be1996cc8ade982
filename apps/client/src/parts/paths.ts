import type { DateRange } from '@iep/domain';

/** The app's addresses. They hold ids and never names. */
const student = (studentId: string) => `/students/${studentId}`;
const goal = (studentId: string, goalId: string) => `${student(studentId)}/goals/${goalId}`;

export const paths = {
  caseload: '/',
  today: '/today',
  newGroup: '/groups/new',
  pickStudents: '/groups/pick',
  editGroup: (groupId: string) => `/groups/${groupId}/edit`,
  link: '/link',
  recordGroup: (groupId: string) => `/groups/${groupId}/record`,
  /** Students picked for one lesson, with no saved group. */
  recordTogether: (studentIds: string[]) => `/record?students=${studentIds.join(',')}`,
  calendar: '/calendar',
  newBreak: '/calendar/new',
  /** Breaks have no ids, so one goes by its place in the calendar. */
  editBreak: (place: number) => `/calendar/edit?place=${place}`,
  holidays: '/calendar/holidays',
  reports: '/reports',
  reporting: '/reporting',
  newPeriod: '/reporting/new',
  newYearOfPeriods: '/reporting/year',
  /** A period goes by its dates. */
  editPeriod: ({ from, to }: DateRange) => `/reporting/edit?from=${from}&to=${to}`,
  statusNames: '/reporting/statuses',
  period: ({ from, to }: DateRange) => `/reporting/period?from=${from}&to=${to}`,
  reviewCaseload: ({ from, to }: DateRange, studentId?: string) =>
    `/reporting/review?from=${from}&to=${to}${studentId ? `&student=${studentId}` : ''}`,
  reviewedPdf: (studentId: string, { from, to }: DateRange) =>
    `${student(studentId)}/reviewed-report?from=${from}&to=${to}`,
  settings: '/settings',
  security: '/security',
  connect: '/connect',
  attention: '/attention',
  subscription: '/subscription',
  import: '/import',
  help: '/help',
  deleteAccount: '/delete-account',
  join: '/invite',
  handover: (studentId?: string, userId?: string) =>
    `/handover${studentId ? `?studentId=${studentId}&userId=${userId}` : ''}`,
  newStudent: '/students/new',
  student,
  editStudent: (studentId: string) => `${student(studentId)}/edit`,
  activity: (studentId: string) => `${student(studentId)}/activity`,
  minutes: (studentId: string, range?: DateRange) =>
    `${student(studentId)}/minutes${range ? `?from=${range.from}&to=${range.to}` : ''}`,
  serviceLog: (studentId: string, { from, to }: DateRange) =>
    `${student(studentId)}/service-log?from=${from}&to=${to}`,
  newService: (studentId: string) => `${student(studentId)}/services/new`,
  editService: (studentId: string, serviceId: string) => `${student(studentId)}/services/${serviceId}`,
  newAccommodations: (studentId: string) => `${student(studentId)}/accommodations/new`,
  editAccommodation: (studentId: string, accommodationId: string) =>
    `${student(studentId)}/accommodations/${accommodationId}`,
  newLink: (studentId: string) => `${student(studentId)}/links/new`,
  team: (studentId: string) => `${student(studentId)}/team`,
  history: (studentId: string) => `${student(studentId)}/history`,
  invite: (studentId: string) => `${student(studentId)}/invite`,
  nextIep: (studentId: string) => `${student(studentId)}/next-iep`,
  goal,
  newGoal: (studentId: string) => goal(studentId, 'new'),
  editGoal: (studentId: string, goalId: string) => `${goal(studentId, goalId)}/edit`,
  record: (studentId: string, goalId?: string) =>
    `${student(studentId)}/record${goalId ? `?goalId=${goalId}` : ''}`,
  makeUp: (studentId: string, missedEntryId: string) =>
    `${student(studentId)}/record?makesUp=${missedEntryId}`,
  entry: (studentId: string, entryId: string) => `${student(studentId)}/entries/${entryId}`,
  report: (studentId: string) => `${student(studentId)}/report`,
  review: (studentId: string, { from, to }: DateRange) =>
    `${student(studentId)}/review?from=${from}&to=${to}`,
  issuedReports: (studentId: string) => `${student(studentId)}/reports`,
  issuedReport: (studentId: string, reportId: string) => `${student(studentId)}/issued/${reportId}`,
  newComment: (studentId: string, goalId: string, period?: DateRange) =>
    `${student(studentId)}/comments/new?goalId=${goalId}${period ? `&from=${period.from}&to=${period.to}` : ''}`,
  editComment: (studentId: string, commentId: string) => `${student(studentId)}/comments/${commentId}`,
  inviteFamily: (studentId: string) => `${student(studentId)}/invite-family`,
  family: '/family',
  familyJoin: '/family/invite',
  familyAccount: '/family/account',
  familyReport: (studentId: string, reportId: string) => `/family/${studentId}/${reportId}`,
  reportPdf: (studentId: string) => `${student(studentId)}/report/pdf`,
};
