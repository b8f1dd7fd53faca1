import {
  ApiError,
  canReadWorkOrder,
  getFormerAssigneeIds,
  hasSite,
  type WorkOrder,
  type WorkOrderMergeResult,
  type WorkOrderWrite,
} from '@tallywalk/core';
import { and, arrayContains, eq, gt, not, or } from 'drizzle-orm';
import {
  createOrganisationScope,
  createStaffScope,
  type AccessScope,
} from '../../access/accessScope';
import {
  matchEverAssigned,
  matchOwnWorkOrders,
  matchRecords,
  matchSites,
} from '../../access/scopeConditions';
import { getGraceCutoff } from '../../access/siteRevocations';
import type { Clock } from '../../clock';
import type { Queryable } from '../../db/database';
import { areas, inspections, sites, users, workOrders } from '../../db/schema';

// Archived records and inactive users are valid references: the write may have been queued before.

function rejectReference(message: string): never {
  throw new ApiError('unknown_reference', message);
}

function rejectSite(siteId: string): never {
  rejectReference(`siteId ${siteId} names no site`);
}

function hasCreation(order: WorkOrder | null): boolean {
  return order?.writes.some((write) => write.isCreation) === true;
}

/** Whether the sender's phone holds the site, or held it for an order since reassigned or moved. */
async function isKnownSite(db: Queryable, clock: Clock, sender: AccessScope, siteId: string) {
  if ((await db.$count(sites, matchRecords(sites, sender, [siteId]))) > 0) return true;
  const formerOrderCondition = and(
    eq(workOrders.orgId, sender.orgId),
    or(eq(workOrders.siteId, siteId), arrayContains(workOrders.formerSiteIds, [siteId])),
    gt(workOrders.updatedAt, getGraceCutoff(clock)),
    or(matchOwnWorkOrders(sender), matchEverAssigned(sender.id)),
  );
  return (await db.$count(workOrders, formerOrderCondition)) > 0;
}

/** Refuses a write to another site's order before the merge, whose errors would describe it. */
export async function assertOrderIsKnown(
  db: Queryable,
  clock: Clock,
  stored: WorkOrder,
  { sender, body }: WorkOrderWrite,
): Promise<void> {
  const isKnown =
    hasSite(sender, stored.siteId) ||
    canReadWorkOrder(sender, stored) ||
    getFormerAssigneeIds(stored).includes(sender.id) ||
    // After a restore, the creator is not a party until their creation has arrived again.
    (!hasCreation(stored) && (await isKnownSite(db, clock, sender, stored.siteId)));
  if (!isKnown) rejectSite(body.siteId);
}

async function assertLocationIsKnown(
  db: Queryable,
  clock: Clock,
  { sender, body: { siteId, areaId } }: WorkOrderWrite,
): Promise<void> {
  if (!(await isKnownSite(db, clock, sender, siteId))) rejectSite(siteId);
  if (areaId === null) return;
  const areaCondition = matchRecords(areas, createOrganisationScope(sender.orgId), [areaId]);
  if ((await db.$count(areas, and(areaCondition, eq(areas.siteId, siteId)))) === 0) {
    rejectReference(`areaId ${areaId} names no area of site ${siteId}`);
  }
}

async function assertAssigneeIsKnown(
  db: Queryable,
  { sender, body: { assigneeId } }: WorkOrderWrite,
) {
  const condition = matchRecords(users, createStaffScope(sender.orgId), [assigneeId]);
  if ((await db.$count(users, condition)) === 0)
    rejectReference(`assigneeId ${assigneeId} names no user`);
}

/** An order shows an item of its inspection, which may arrive later, so its creator needs the site. */
async function assertSourceIsKnown(
  db: Queryable,
  creator: AccessScope,
  { inspectionId, siteId }: WorkOrder,
) {
  if (inspectionId === null || creator.hasAllSites) return;
  const outsideCondition = and(
    matchRecords(inspections, createOrganisationScope(creator.orgId), [inspectionId]),
    not(matchSites(creator, inspections.siteId)),
  );
  if (!hasSite(creator, siteId) || (await db.$count(inspections, outsideCondition)) > 0) {
    rejectReference(`inspectionId ${inspectionId} names no inspection`);
  }
}

/** Checks the references that `write` sets. */
export async function assertReferencesAreKnown(
  db: Queryable,
  clock: Clock,
  write: WorkOrderWrite,
  { stored, workOrder, writtenFields }: WorkOrderMergeResult & { stored: WorkOrder | null },
): Promise<void> {
  if (!stored || writtenFields.includes('siteId')) await assertLocationIsKnown(db, clock, write);
  if (!stored || writtenFields.includes('assigneeId')) await assertAssigneeIsKnown(db, write);
  if (hasCreation(workOrder) && !hasCreation(stored))
    await assertSourceIsKnown(db, write.sender, workOrder);
}
