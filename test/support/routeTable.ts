import { randomUUID } from 'node:crypto';
import { createEmail } from './factories';
import { createRequestForm } from './requestScenario';
import { createPhotoForm } from './testImages';

// The roles are spelled out, so that the table does not depend on the permissions that it checks.
const STAFF = ['inspector', 'assignee', 'supervisor', 'admin'];
const MEMBERS = [...STAFF, 'client'];
const INSPECTORS = ['inspector', 'supervisor', 'admin'];
const SUPERVISORS = ['supervisor', 'admin'];
const CONSOLE_USERS = [...SUPERVISORS, 'client'];
const ADMINS = ['admin'];

interface RouteCase {
  roles: string[];
  /** The status for those roles, if it is not 200. */
  status?: number;
  /** The status of the same request from another organisation's admin. */
  otherOrgStatus: number;
  /** The status for those roles without the scenario's site, if it is not `otherOrgStatus`. */
  otherSiteStatus?: number;
  /** The roles that get `otherSiteStatus`, where the record admits fewer roles than the route. */
  otherSiteRoles?: string[];
  /** The key of the scenario's record whose id replaces `:id`. Without it, the id is new. */
  record?: string;
  getQuery?: (scenario, user) => Record<string, string>;
  getBody?: (scenario) => unknown;
}

const getDateRange = ({ today }) => ({ from: today, to: today });

/** Every route that needs a sign-in. */
export const PROTECTED_ROUTES: Record<string, RouteCase> = {
  'GET /auth/session': { roles: MEMBERS, otherOrgStatus: 200 },
  'GET /account/preferences': { roles: MEMBERS, otherOrgStatus: 200 },
  'PUT /account/preferences': { roles: MEMBERS, otherOrgStatus: 200, getBody: () => ({}) },
  'POST /account/password': {
    roles: MEMBERS,
    status: 204,
    otherOrgStatus: 204,
    getBody: ({ admin }) => ({ currentPassword: admin.password, newPassword: admin.password }),
  },
  'GET /sync/bootstrap': { roles: MEMBERS, otherOrgStatus: 200 },
  'GET /sync/changes': {
    roles: MEMBERS,
    otherOrgStatus: 410,
    otherSiteStatus: 200,
    getQuery: ({ admin }, user) => ({ since: user?.cursor ?? admin.cursor }),
  },
  'POST /photos/:id': {
    roles: STAFF,
    otherOrgStatus: 200,
    getBody: ({ jpeg }) => createPhotoForm(jpeg),
  },
  'GET /photos/:id': { roles: MEMBERS, otherOrgStatus: 404, record: 'photo' },
  'PUT /inspections/:id': {
    roles: INSPECTORS,
    otherOrgStatus: 422,
    getBody: (scenario) => scenario.createInspectionBody(),
  },
  'GET /inspections/:id': { roles: MEMBERS, otherOrgStatus: 404, record: 'inspection' },
  'PUT /workorders/:id': {
    roles: STAFF,
    otherOrgStatus: 422,
    getBody: (scenario) => scenario.createWorkOrderBody(),
  },
  'GET /workorders/:id': {
    otherSiteRoles: MEMBERS,
    roles: ['assignee', ...SUPERVISORS],
    otherOrgStatus: 404,
    record: 'workOrder',
  },
  'POST /workorders/:id/seen': {
    otherSiteRoles: STAFF,
    roles: ['assignee', ...SUPERVISORS],
    otherOrgStatus: 404,
    record: 'workOrder',
  },
  'GET /inspections/:id/fixes': { roles: MEMBERS, otherOrgStatus: 404, record: 'inspection' },

  'GET /workorders': { roles: SUPERVISORS, otherOrgStatus: 200 },
  'GET /workorders/export': { roles: SUPERVISORS, otherOrgStatus: 200 },
  'GET /requests': { roles: ['client'], otherOrgStatus: 403, otherSiteStatus: 200 },
  'POST /requests': {
    roles: ['client'],
    otherOrgStatus: 403,
    otherSiteStatus: 422,
    getBody: ({ site }) => createRequestForm({ siteId: site.id }),
  },
  'GET /workorders/counts': { roles: SUPERVISORS, otherOrgStatus: 200 },
  'GET /inspections': { roles: CONSOLE_USERS, otherOrgStatus: 200 },
  'GET /inspections/:id/pdf': { roles: CONSOLE_USERS, otherOrgStatus: 404, record: 'inspection' },
  'POST /inspections/:id/send-score': {
    roles: SUPERVISORS,
    otherOrgStatus: 404,
    record: 'inspection',
  },
  'POST /inspections/:id/void': {
    roles: SUPERVISORS,
    otherOrgStatus: 404,
    record: 'voidedInspection',
    getBody: () => ({ reason: 'Wrong room' }),
  },
  'GET /reports': { roles: CONSOLE_USERS, otherOrgStatus: 200, getQuery: getDateRange },
  'GET /reports/overview': { roles: CONSOLE_USERS, otherOrgStatus: 200, getQuery: getDateRange },
  'GET /reports/failing-items': {
    roles: CONSOLE_USERS,
    otherOrgStatus: 200,
    getQuery: getDateRange,
  },
  'GET /reports/inspectors': {
    roles: SUPERVISORS,
    otherOrgStatus: 200,
    getQuery: getDateRange,
  },
  'GET /reports/readings': {
    roles: CONSOLE_USERS,
    otherOrgStatus: 200,
    getQuery: (fixture) => ({ ...getDateRange(fixture), areaId: fixture.area.id }),
  },
  'GET /reports/last-inspected': {
    roles: CONSOLE_USERS,
    otherOrgStatus: 200,
    getQuery: ({ site, today }) => ({ siteId: site.id, to: today }),
  },
  'GET /reports/workorders': { roles: CONSOLE_USERS, otherOrgStatus: 200, getQuery: getDateRange },
  'GET /reports/pdf': {
    roles: CONSOLE_USERS,
    otherOrgStatus: 404,
    getQuery: (scenario) => ({ ...getDateRange(scenario), siteId: scenario.site.id }),
  },
  'GET /reports/export': { roles: CONSOLE_USERS, otherOrgStatus: 200, getQuery: getDateRange },

  'GET /reports/coverage': { roles: CONSOLE_USERS, otherOrgStatus: 200, getQuery: getDateRange },
  'GET /reports/coverage/grid': {
    roles: CONSOLE_USERS,
    otherOrgStatus: 200,
    getQuery: (scenario) => ({ ...getDateRange(scenario), scheduleId: scenario.schedule.id }),
  },
  'GET /reports/coverage/export': {
    roles: CONSOLE_USERS,
    otherOrgStatus: 200,
    getQuery: getDateRange,
  },
  'PUT /schedules/:id': {
    roles: SUPERVISORS,
    otherOrgStatus: 422,
    getBody: (scenario) => scenario.createScheduleBody(),
  },
  'POST /schedules/preview': {
    roles: SUPERVISORS,
    otherOrgStatus: 422,
    getBody: (scenario) => scenario.createScheduleBody(),
  },
  'GET /schedules/:id/progress': { roles: STAFF, otherOrgStatus: 404, record: 'schedule' },
  'DELETE /schedules/:id': {
    roles: ADMINS,
    status: 204,
    otherOrgStatus: 404,
    record: 'deletedSchedule',
  },
  'POST /schedules/:id/excusals': {
    roles: ADMINS,
    otherOrgStatus: 404,
    record: 'schedule',
    getBody: ({ schedule }) => ({
      from: schedule.startDate,
      to: schedule.startDate,
      reason: 'Closed',
    }),
  },
  'DELETE /schedules/:id/excusals/:excusalId': {
    roles: ADMINS,
    otherOrgStatus: 404,
    record: 'schedule',
  },

  'PUT /admin/organisation': {
    roles: ADMINS,
    otherOrgStatus: 200,
    getBody: () => ({ name: randomUUID(), timeZone: 'UTC' }),
  },
  'GET /admin/organisation/logo': { roles: ADMINS, otherOrgStatus: 200 },
  'PUT /admin/organisation/logo': {
    roles: ADMINS,
    otherOrgStatus: 200,
    getBody: ({ jpeg }) => createPhotoForm(jpeg),
  },
  'DELETE /admin/organisation/logo': { roles: ADMINS, otherOrgStatus: 200 },
  'PUT /admin/sites/:id': {
    roles: ADMINS,
    otherOrgStatus: 200,
    record: 'site',
    getBody: ({ site }) => ({ name: randomUUID(), recipientEmails: site.recipientEmails }),
  },
  'PUT /admin/areas/:id': {
    roles: ADMINS,
    otherOrgStatus: 422,
    getBody: ({ secondSite }) => ({ name: randomUUID(), siteId: secondSite.id }),
  },
  'POST /admin/areas/:id/label-token': { roles: ADMINS, otherOrgStatus: 404, record: 'area' },
  'GET /sites/:id/labels': { roles: SUPERVISORS, otherOrgStatus: 404, record: 'site' },
  'PUT /admin/templates/:id': {
    roles: ADMINS,
    otherOrgStatus: 200,
    record: 'template',
    getBody: ({ template }) => ({ name: randomUUID(), passThreshold: 80, items: template.items }),
  },
  'PUT /admin/escalation-rules/:id': {
    roles: ADMINS,
    otherOrgStatus: 200,
    record: 'escalationRule',
    getBody: () => ({ name: randomUUID(), levels: [] }),
  },
  'POST /admin/imports/areas': {
    roles: ADMINS,
    otherOrgStatus: 200,
    getBody: () => ({ text: 'Site,Area\nTest site,Lobby' }),
  },
  'POST /admin/imports/locations': {
    roles: ADMINS,
    status: 204,
    otherOrgStatus: 422,
    getBody: ({ area }) => ({ sites: [], areas: [area] }),
  },
  'POST /admin/changes/sites': {
    roles: ADMINS,
    status: 204,
    otherOrgStatus: 422,
    getBody: ({ site }) => ({ ids: [site.id] }),
  },
  'POST /admin/changes/areas': {
    roles: ADMINS,
    status: 204,
    otherOrgStatus: 422,
    getBody: ({ area }) => ({ ids: [area.id], groupName: null }),
  },
  'PUT /admin/users/:id': {
    roles: ADMINS,
    otherOrgStatus: 200,
    record: 'editedUser',
    getBody: () => ({ name: 'Edited', email: createEmail(), role: 'assignee', active: true }),
  },
  'DELETE /admin/users/:id': { roles: ADMINS, otherOrgStatus: 404, record: 'removedUser' },
  'POST /admin/users/:id/sign-out': {
    roles: ADMINS,
    status: 204,
    otherOrgStatus: 404,
    record: 'invitedUser',
  },
  'POST /admin/users/:id/invitation': {
    roles: ADMINS,
    status: 202,
    otherOrgStatus: 404,
    record: 'invitedUser',
  },
  'GET /admin/users/:id/responsibilities': {
    roles: ADMINS,
    otherOrgStatus: 404,
    record: 'assignee',
  },
  'GET /admin/invitations': { roles: ADMINS, otherOrgStatus: 200 },
  'GET /admin/phones': { roles: ADMINS, otherOrgStatus: 200 },
  'GET /admin/emails': { roles: ADMINS, otherOrgStatus: 200 },
  'POST /admin/emails/:id/retry': { roles: ADMINS, otherOrgStatus: 404, record: 'delivery' },
  'POST /admin/emails/retry': { roles: ADMINS, otherOrgStatus: 200 },
  'POST /admin/emails/test': { roles: ADMINS, otherOrgStatus: 200 },
};

/** Every other route, with its status for a request whose credentials and tokens are all unknown. */
export const PUBLIC_ROUTES = {
  'GET /health': 200,
  'GET /sync/time': 200,
  'GET /openapi.json': 200,
  'POST /auth/login': 401,
  'POST /auth/refresh': 401,
  'POST /auth/logout': 204,
  'POST /auth/console/login': 401,
  'POST /auth/console/logout': 204,
  'POST /auth/password-reset': 202,
  'POST /auth/password-token': 422,
  'POST /auth/password': 422,
  'GET /r/:token': 404,
  'GET /r/:token/pdf': 404,
  'GET /r/:token/photos/:id': 404,
  'GET /r/fonts/:subset': 404,
  'GET /a/:labelToken': 404,
  'POST /a/:labelToken': 404,
  'GET /s/:token': 404,
  'GET /s/:token/photos/:id': 404,
  'GET /preferences/:token': 404,
  'POST /preferences/:token': 400,
  'GET /preferences/:token/unsubscribe': 404,
  'POST /preferences/:token/unsubscribe': 400,
  'GET /.well-known/apple-app-site-association': 404,
  'GET /.well-known/assetlinks.json': 404,
  'GET /app/*': 302,
  'GET /': 302,
  'GET /console': 302,
  'GET /console/*': 200,
  'GET /console/assets/:fileName': 404,
};
