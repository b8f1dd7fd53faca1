import pick from 'lodash/pick.js';
import { hasPermission, hasSite, isStaff, type User, type UserAccess } from '../accounts';
import type { Inspection, InspectionSummary } from '../inspections';
import { applyResultDefaults, type ItemResult } from '../items';
import type { Area, Organisation, Site } from '../setup';
import type { WorkOrderSummary } from '../work-orders';

// Each function takes a record that `reader` may read, and empties the fields that they may not.

type Reader = Pick<UserAccess, 'role'>;

const NO_SIGN_IN_NAMES = { email: '', username: null };

export function projectUser(reader: UserAccess, user: User): User {
  if (user.id === reader.id || hasPermission(reader.role, 'manageSetup')) return user;
  // Only admins know of clients. To other staff, a colleague who became one has left.
  if (!isStaff(user.role)) {
    const { wasStaff, ...colleague } = user;
    return { ...colleague, ...NO_SIGN_IN_NAMES, role: 'assignee', active: false, siteIds: [] };
  }
  return {
    ...user,
    ...(!hasPermission(reader.role, 'readUserAddresses') && NO_SIGN_IN_NAMES),
    siteIds: user.siteIds.filter((siteId) => hasSite(reader, siteId)),
  };
}

export function projectOrganisation(reader: Reader, organisation: Organisation): Organisation {
  return isStaff(reader.role) ? organisation : { ...organisation, defaultEscalationRuleId: null };
}

/** A client, or a reader who only has a work order at the site, gets little more than its name. */
export function projectSite(reader: UserAccess, site: Site): Site {
  const isOwnSite = hasSite(reader, site.id);
  if (isOwnSite && hasPermission(reader.role, 'readRecipients')) return site;
  return {
    ...pick(site, 'id', 'orgId', 'name', 'archived'),
    clientName: isOwnSite ? site.clientName : null,
    recipientEmails: [],
    recipientSettings: [],
    escalationRuleId: isStaff(reader.role) ? site.escalationRuleId : null,
    defaultAssigneeId: isOwnSite && isStaff(reader.role) ? site.defaultAssigneeId : null,
    acceptsRequests: isOwnSite && site.acceptsRequests,
  };
}

export function projectRequester(
  reader: UserAccess,
  { requester, siteId }: Pick<WorkOrderSummary, 'requester' | 'siteId'>,
): WorkOrderSummary['requester'] {
  const canSeeAddress =
    hasPermission(reader.role, 'manageAllWorkOrders') && hasSite(reader, siteId);
  return requester && !canSeeAddress ? { name: requester.name, email: '' } : requester;
}

export function projectArea(reader: UserAccess, area: Area): Area {
  const isSiteStaff = isStaff(reader.role) && hasSite(reader, area.siteId);
  return isSiteStaff ? area : { ...area, labelToken: '' };
}

// The fields for clients and recipients are listed, so that a new field is private by default.

export function projectInspectionSummary(
  reader: Reader,
  summary: InspectionSummary,
): InspectionSummary {
  if (isStaff(reader.role)) return summary;
  return {
    ...pick(summary, 'id', 'orgId', 'siteId', 'areaId', 'templateId', 'templateVersion'),
    ...pick(summary, 'inspectorId', 'status', 'startedAt', 'submittedAt', 'updatedAt'),
    ...pick(summary, 'scorePercent', 'passed', 'failedCriticalItemIds', 'isPartial'),
    ...pick(summary, 'voidedAt', 'voidedById', 'voidReason'),
    emailStatus: '',
  };
}

/** Also what a work order shows of the item that it came from. */
export function projectResultForClient(result: ItemResult): ItemResult {
  return applyResultDefaults({
    ...pick(result, 'itemId', 'answered', 'rating', 'value', 'signaturePath'),
    ...pick(result, 'reasons', 'note', 'photoIds'),
  });
}

/** A client's projection is also what the recipient's link, the PDF and the score e-mail show. */
export function projectInspection(reader: Reader, inspection: Inspection): Inspection {
  if (hasPermission(reader.role, 'readRecipients')) return inspection;
  if (isStaff(reader.role)) return { ...inspection, recipients: [] };
  return {
    ...projectInspectionSummary(reader, inspection),
    ...pick(inspection, 'items', 'passThreshold'),
    results: inspection.results.map(projectResultForClient),
    recipients: [],
  };
}
