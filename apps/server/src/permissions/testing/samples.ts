import { randomUUID as newId } from 'node:crypto';
import { anEvent } from '../../access-log/testing/log';
import { addAuthenticator, codeFrom } from '../../auth/testing/authenticators';
import { anEmail, type Person } from '../../testing/api-client';
import { SPRING } from '../../testing/planners';
import { aReport, MARCH } from '../../testing/reports';
import { invite, offerHandover } from '../../testing/teams';
import { PASSWORD, type School } from './school';

/** Any other key fills the `{id}` of that name in the path, in place of the student's own. */
interface Sample {
  body?: object;
  query?: string;
  [idName: string]: unknown;
}

/** `me` is the caller, or the owner for a caller with no account. An async one may first arrange the database. */
type MakeSample = (school: School, me: Person) => Sample | Promise<Sample>;

const YEAR = { startDate: '2025-09-01', endDate: '2026-08-31' };
const NEW_STUDENT = { firstName: 'Ada', lastInitial: 'L', grade: '1' };

export const plannerVersion = ({ sam, otherTeams }: School, me: Person) =>
  [sam.owner, otherTeams.owner].includes(me) ? 2 : 1;

const anEntry = ({ sam }: School, version: number) => ({
  ...sam.entry.body,
  ...{ version, objectiveId: sam.objectiveId, serviceId: sam.service.id },
  accommodationIds: [sam.accommodation.id],
});

const nextIep = ({ sam }: School) => ({
  iepId: newId(),
  body: { ...YEAR, previousIepId: sam.iepId, carriedGoals: [{ goalId: sam.goalId }] },
});

async function withCode({ server }: School, fields: object = {}) {
  const email = anEmail();
  return { body: { email, code: await server.newCode(email), ...fields } };
}

/** A valid request for each row of routes.md that needs a body, or ids other than the student's own. */
export const SAMPLES: Record<string, MakeSample> = {
  'GET /version': () => ({ query: '?platform=web' }),
  'POST /auth/code': () => ({ body: { email: anEmail() } }),
  'POST /auth/sign-in/code': (school) => withCode(school),
  'POST /auth/sign-in/password': ({ bystander }) => ({ body: { email: bystander, password: PASSWORD } }),
  'POST /auth/password': (school) => withCode(school, { password: PASSWORD }),
  'POST /auth/password/change': ({ bystander }) => ({
    body: { email: bystander, password: PASSWORD, newPassword: PASSWORD },
  }),
  'POST /auth/sign-in/authenticator': ({ secondStep }) => ({ body: secondStep }),
  'POST /auth/provider': () => ({ body: { provider: 'google' } }),
  'POST /auth/sign-in/provider': async ({ server, google }) => {
    const { url, attempt } = (await server.visitor.post('/auth/provider', { provider: 'google' })).body;
    return { body: { attempt, answer: (await google.visit(url)).split('#')[1] } };
  },
  'POST /auth/sign-out': () => ({ body: {} }),

  'PUT /access-events answered alike, whether stored or not': ({ sam }) => ({
    body: { events: [anEvent(sam)] },
  }),
  'DELETE /account/devices/{deviceId}': async ({ server }, me) => {
    const other = await server.signIn(me.email);
    return { deviceId: (await other.get('/account/security')).body.devices[0].id };
  },
  'DELETE /account/devices/{deviceId} a colleague’s': async ({ sam }) => ({
    deviceId: (await sam.colleague.get('/account/security')).body.devices[0].id,
  }),
  'POST /account/authenticator/key': () => ({ body: {} }),
  'POST /account/authenticator': async (_, me) => ({
    body: { code: codeFrom((await me.post('/account/authenticator/key', {})).body.key) },
  }),
  'POST /account/recovery-codes': async (_, me) => {
    await addAuthenticator(me);
    return { body: {} };
  },
  'PUT /account': () => ({ body: { displayName: 'Dana' } }),
  'POST /billing/checkout without Stripe': () => ({ body: { plan: 'yearly', cents: 5900 } }),
  'PUT /billing/purchases/{purchaseId}': () => ({ purchaseId: newId(), body: { plan: 'yearly' } }),
  'PUT /feedback/{feedbackId}': () => ({
    feedbackId: newId(),
    body: { category: 'idea', message: 'Hi', appVersion: '1' },
  }),
  'PUT /calendar': (school, me) => ({ body: { version: plannerVersion(school, me), breaks: [SPRING] } }),
  'PUT /reporting': (school, me) => ({
    body: { version: plannerVersion(school, me), periods: [], statusLabels: {} },
  }),
  'POST /suggest-objectives': ({ sam }) => ({ body: { goal_text: sam.goalForm.text, measure: 'trials' } }),
  'PUT /students/{id} a new student': () => ({
    id: newId(),
    body: { version: 1, ...NEW_STUDENT, iep: { id: newId(), ...YEAR } },
  }),
  'PUT /imports/{importId}/students/{id} a new student': () => ({
    ...{ importId: newId(), id: newId() },
    body: {
      source: 'new',
      student: NEW_STUDENT,
      ieps: [{ id: newId(), ...YEAR, datesAssumed: false, archivedAt: null }],
    },
  }),

  'PUT /students/{id}': ({ sam }) => ({ body: { ...sam.form, version: 3 } }),
  'PUT /students/{id}/ieps/{iepId}': nextIep,
  'PUT /students/{id}/ieps/{iepId} after an archived one': async (school) => {
    await school.server.archive(school.sam);
    return nextIep(school);
  },
  'PUT /students/{id}/ieps/{iepId}/status archive': () => ({ body: { status: 'archived' } }),
  'PUT /students/{id}/ieps/{iepId}/status unarchive': async ({ server, sam }) => {
    await server.archive(sam);
    return { body: { status: 'active' } };
  },
  'PUT /students/{id}/goals/{goalId} new': ({ sam }) => ({
    goalId: newId(),
    body: { ...sam.goalForm, objectives: [] },
  }),
  'PUT /students/{id}/goals/{goalId}': ({ sam }) => ({ body: { ...sam.goalForm, version: 3 } }),
  'DELETE /students/{id}/goals/{goalId}': ({ sam }) => ({ goalId: sam.ids.unusedGoalId }),
  'PUT /students/{id}/services/{serviceId} new': ({ sam }) => ({
    serviceId: newId(),
    body: sam.service.form,
  }),
  'PUT /students/{id}/services/{serviceId}': ({ sam }) => ({ body: { ...sam.service.form, version: 2 } }),
  'PUT /students/{id}/accommodations/{accommodationId} new': ({ sam }) => ({
    accommodationId: newId(),
    body: sam.accommodation.form,
  }),
  'PUT /students/{id}/accommodations/{accommodationId}': ({ sam }) => ({
    body: { ...sam.accommodation.form, version: 2 },
  }),
  'PUT /imports/{importId}/students/{id}': () => ({ importId: newId(), body: { source: 'second' } }),
  'PUT /groups/{groupId} new': ({ sam }) => ({ groupId: newId(), body: sam.group.form }),

  'PUT /students/{id}/entries/{entryId} new': (school) => ({ entryId: newId(), body: anEntry(school, 1) }),
  'PUT /students/{id}/entries/{entryId} their own': (school, me) => ({
    entryId: school.writtenBy(me).entry.id,
    body: anEntry(school, 2),
  }),
  'PUT /students/{id}/entries/{entryId} a repeat of their own': ({ writtenBy }, me) => ({
    entryId: writtenBy(me).entry.id,
    body: writtenBy(me).entry.body,
  }),
  'PUT /students/{id}/entries/{entryId} a colleague’s': (school) => ({ body: anEntry(school, 2) }),
  'DELETE /students/{id}/entries/{entryId} their own': ({ writtenBy }, me) => ({
    entryId: writtenBy(me).entry.id,
  }),
  'PUT /students/{id}/entries/{entryId}/void': () => ({ body: { reason: 'Wrong probe' } }),
  'DELETE /students/{id}/entries/{entryId}/void': ({ sam }) => ({ entryId: sam.ids.voidedEntryId }),
  'PUT /students/{id}/comments/{commentId} new': ({ sam }) => ({
    commentId: newId(),
    body: sam.comment.form,
  }),
  'PUT /students/{id}/comments/{commentId} their own': ({ sam, writtenBy }, me) => ({
    commentId: writtenBy(me).comment.id,
    body: { ...sam.comment.form, version: 2 },
  }),
  'PUT /students/{id}/comments/{commentId} a colleague’s': ({ sam }) => ({
    body: { ...sam.comment.form, version: 2 },
  }),
  'DELETE /students/{id}/comments/{commentId} their own': ({ writtenBy }, me) => ({
    commentId: writtenBy(me).comment.id,
  }),

  'PUT /students/{id}/reviews/{reviewId} new': ({ sam }) => ({
    reviewId: newId(),
    body: { ...sam.review.form, to: MARCH.from },
  }),
  'PUT /students/{id}/reviews/{reviewId}': ({ sam }) => ({
    body: { ...sam.review.form, version: 2, to: MARCH.from },
  }),
  'PUT /students/{id}/reports/{reportId}': async ({ sam }) => ({
    reportId: newId(),
    body: (await aReport(sam, { supersedesId: sam.report.id })).form,
  }),
  'GET /students/{id}/reports/{reportId} superseded': ({ sam }) => ({ reportId: sam.ids.supersededId }),
  'GET /students/{id}/reports/{reportId} withdrawn': ({ sam }) => ({ reportId: sam.ids.withdrawnId }),

  'PUT /invites/{inviteId}': ({ sam }) => ({
    inviteId: newId(),
    body: { email: anEmail(), role: 'aide', studentIds: [sam.id] },
  }),
  'PUT /invites/{inviteId} as family': ({ sam }) => ({
    inviteId: newId(),
    body: { email: anEmail(), role: 'family', studentIds: [sam.id] },
  }),
  'POST /invites/accept sent to them': async ({ sam, otherTeams }, me) => {
    const { code } = await invite([me === otherTeams.owner ? sam : otherTeams], me.email);
    return { body: { code } };
  },
  'POST /invites/accept sent to someone else': ({ sam }) => ({ body: { code: sam.invited.code } }),
  'DELETE /students/{id}/members/{userId} themself': (_, me) => ({ userId: me.id }),
  'DELETE /students/{id}/family/{userId} another parent': ({ sam }) => ({ userId: sam.parent.id }),
  'DELETE /students/{id}/family/{userId} themself': (_, me) => ({ userId: me.id }),
  'PUT /handovers': ({ sam, callers }) => ({
    body: { toUserId: callers.Contributor.person?.id, studentIds: [sam.id] },
  }),
  'PUT /handovers/accept offered to them': async ({ sam }, me) => {
    await offerHandover([sam], me);
    return { body: { studentIds: [sam.id] } };
  },
  'PUT /handovers/accept offered to a colleague': ({ sam }) => ({ body: { studentIds: [sam.id] } }),
  'DELETE /students/{id}/handover offered to them': async ({ sam }, me) => {
    await offerHandover([sam], me);
    return {};
  },
  'PUT /students/{id}/links/{linkId}': ({ sam }) => ({ linkId: newId(), body: sam.link.form }),
  'PUT /link/entries/{entryId}': ({ sam }) => ({
    entryId: newId(),
    body: { recorder: 'Ms. Ortiz', entry: sam.link.anEntry().body },
  }),
};
