import { getFixStatus, type ItemFix } from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';
import { FIX_JOIN } from '../../access/sourceItemConditions';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { inspections, workOrders } from '../../db/schema';

/** The result is fit for every reader of the inspection. The caller checks that there is one. */
export async function listItemFixes(
  db: Queryable,
  orgId: string,
  inspectionId: string,
): Promise<ItemFix[]> {
  const orders = await db
    .select(pick(workOrders, 'itemId', 'status', 'completedAt', 'proofPhotoIds'))
    .from(inspections)
    .innerJoin(workOrders, FIX_JOIN)
    .where(matchKey(inspections, orgId, inspectionId))
    .orderBy(workOrders.completedAt, workOrders.id);
  return Object.entries(groupBy(orders, 'itemId')).flatMap(([itemId, itemOrders]) => {
    const status = getFixStatus(itemOrders);
    return status ? { itemId, ...status } : [];
  });
}
