import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { inspections, workOrders } from '../db/schema';
import type { AccessScope } from './accessScope';
import { matchRecords, RELEASED_ORDER_CONDITION } from './scopeConditions';

/**
 * Joins an order to the inspection whose item it shows. A write can name any inspection, so this
 * holds only at the site for which `assertSourceIsKnown` checked the order's creator.
 */
export const SOURCE_JOIN = sql`
  (${inspections.orgId}, ${inspections.id}, ${inspections.siteId})
    = (${workOrders.orgId}, ${workOrders.inspectionId}, ${workOrders.siteId})
  and ${workOrders.formerSiteIds} = '{}' and ${workOrders.writes} @> '[{"isCreation": true}]'`;

/** For a query of `inspections`: whether a readable order came from an item that holds the photo. */
export function matchSourceItemPhoto(scope: AccessScope, photoId: SQLWrapper): SQL {
  return sql`exists (
    select from ${workOrders}
    where ${matchRecords(workOrders, scope)} and ${SOURCE_JOIN}
      and ${inspections.results} @> jsonb_build_array(
        jsonb_build_object('itemId', ${workOrders.itemId}, 'photoIds', jsonb_build_array(${photoId}))))`;
}

/** Joins an inspection to the orders for its failing items. One that moved to another site has left. */
export const FIX_JOIN = sql`
  (${workOrders.orgId}, ${workOrders.siteId}) = (${inspections.orgId}, ${inspections.siteId})
  and (${workOrders.inspectionId} = ${inspections.id}
    or (${workOrders.linkedInspectionIds} @> array[${inspections.id}] and ${RELEASED_ORDER_CONDITION}))
  and ${workOrders.itemId} = any(${inspections.failingItemIds} || ${inspections.failedCriticalItemIds})`;

/** For a query of `work_orders`: whether the photo proves a fix to an item that `scope` may read. */
export function matchProofPhoto(scope: AccessScope, photoId: SQLWrapper): SQL {
  return sql`(${photoId} = any(${workOrders.proofPhotoIds}) and exists (
    select from ${inspections}
    where ${inspections.id} = any(${workOrders.linkedInspectionIds} || ${workOrders.inspectionId})
      and ${FIX_JOIN} and ${matchRecords(inspections, scope)}))`;
}
