import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { accessLogRoutes } from './access-log/routes';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { sessionCookie } from './auth/session-cookie';
import type { Billing } from './billing/billing';
import { billingRoutes } from './billing/routes';
import { caseloadRoutes } from './caseload/routes';
import { correctionsRoute } from './corrections/routes';
import type { Database } from './db/database';
import { entryRoutes } from './entries/routes';
import { familyRoutes } from './family/routes';
import { feedbackRoutes } from './feedback/routes';
import { goalRoutes } from './goals/routes';
import { requestLog } from './health/request-log';
import { healthRoutes } from './health/routes';
import { bodies } from './http/body';
import { genuineCheck } from './http/genuine';
import { openApiRoute } from './http/openapi';
import { refusal } from './http/refusals';
import { errorReply, refusalFor } from './http/replies';
import { REQUEST_LIMIT, requestRate } from './http/request-rate';
import { route } from './http/route';
import { sameSiteOnly } from './http/same-site';
import { securityEvents } from './http/security-events';
import { serveRoute } from './http/serve-route';
import { TIMEOUTS, type Timeouts } from './http/timeouts';
import { iepRoutes } from './ieps/routes';
import { importRoutes } from './imports/routes';
import { linkOwnerRoutes } from './links/owner-routes';
import { linkRecorderRoutes } from './links/recorder-routes';
import { plannerRoutes } from './planner/routes';
import { issuedReportRoutes } from './reports/issued-routes';
import { reviewRoutes } from './reports/review-routes';
import { serviceRoutes } from './services/routes';
import type { Settings } from './settings';
import { studentRoutes } from './students/routes';
import { suggestionRoutes, type Suggestions } from './suggestions/routes';
import { inviteRoutes } from './teams/invite-routes';
import { memberRoutes } from './teams/member-routes';
import { versionRoutes } from './versions/routes';
import { appLinks } from './website/app-links';
import { website } from './website/website';

const unknownRoute = route({
  method: 'get',
  path: '/api/*',
  summary: 'Anything else',
  handle: () => Promise.reject(refusal('no_route')),
});

export interface AppOptions {
  settings: Settings;
  database: Database;
  billing: Billing;
  websiteFolder: string;
  suggestions?: Suggestions;
  timeouts?: Timeouts;
  onReportIssued?(): void;
  isStopping?(): boolean;
}

export async function createApp({
  settings,
  database,
  billing,
  websiteFolder,
  suggestions,
  timeouts = TIMEOUTS,
  onReportIssued,
  isStopping = () => false,
}: AppOptions) {
  const { owner } = database;
  const cookie = sessionCookie(settings);
  const routes = [
    ...(await healthRoutes(owner, isStopping)),
    ...(await authRoutes(settings, database, cookie)),
    ...accountRoutes(cookie, billing),
    ...billingRoutes(settings, billing),
    ...caseloadRoutes,
    ...studentRoutes,
    ...iepRoutes,
    ...goalRoutes,
    ...serviceRoutes,
    ...entryRoutes,
    correctionsRoute,
    ...accessLogRoutes,
    ...importRoutes,
    ...plannerRoutes,
    ...reviewRoutes,
    ...issuedReportRoutes(onReportIssued),
    ...familyRoutes,
    ...linkOwnerRoutes,
    ...linkRecorderRoutes,
    ...inviteRoutes(settings, owner),
    ...memberRoutes,
    ...suggestionRoutes(owner, suggestions),
    ...feedbackRoutes(owner),
    ...versionRoutes(owner),
  ];

  const app = new Hono<{ Bindings: HttpBindings }>();
  const rate = requestRate(settings.requestLimit ?? REQUEST_LIMIT, genuineCheck(owner));
  const serving = { settings, database, cookie, rate, bodyOf: bodies(timeouts.stall) };
  app.onError((error, http) => {
    const refused = refusalFor(error, 'A request');
    securityEvents(settings, '*').refused(http, refused);
    return errorReply(refused);
  });
  if (settings.logsRequests) app.use(requestLog);
  app.use(sameSiteOnly(settings));
  for (const each of [...routes, openApiRoute(routes, cookie.name)]) {
    app.on(each.method, each.path.replace(/\{(\w+)\}/g, ':$1'), serveRoute(each, serving));
  }
  app.all(unknownRoute.path, serveRoute(unknownRoute, serving));
  app.route('/.well-known', appLinks(settings.appLinks));
  app.route('/', website(websiteFolder, settings.publicUrl?.protocol === 'https:'));
  return app;
}
