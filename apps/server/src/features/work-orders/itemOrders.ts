import { hasPermission, itemOrderSchema, type ItemOrder } from '@tallywalk/core';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import type { AccessScope } from '../../access/accessScope';
import { matchSites } from '../../access/scopeConditions';
import type { Change } from '../../db/changeLog';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';

const itemOrderColumns = pick(workOrders, itemOrderSchema.keyof().options);

export function matchFormerSites({ siteIds }: AccessScope): SQL {
  return sql`${workOrders.formerSiteIds} && ${sql.param(siteIds)}::uuid[]`;
}

/** Matches none for a supervisor or an admin, who gets these orders in full. */
export function matchItemOrders(scope: AccessScope, { includesMoved = false } = {}) {
  const { role, orgId } = scope;
  if (!hasPermission(role, 'runInspections') || hasPermission(role, 'manageAllWorkOrders')) {
    return sql`false`;
  }
  return and(
    eq(workOrders.orgId, orgId),
    isNotNull(workOrders.itemId),
    or(matchSites(scope, workOrders.siteId), includesMoved ? matchFormerSites(scope) : undefined),
  );
}

export function listItemOrders(
  db: Queryable,
  scope: AccessScope,
  ids: string[],
): Promise<ItemOrder[]> {
  return db
    .select(itemOrderColumns)
    .from(workOrders)
    .where(and(matchItemOrders(scope), matchAnyId(workOrders.id, ids)));
}

/** Returns what a write to the order adds to the change feed. */
export function getOrderChanges({ id, itemId }: Pick<ItemOrder, 'id' | 'itemId'>): Change[] {
  const change: Change = { entity: 'work_order', entityId: id };
  return itemId ? [change, { ...change, entity: 'item_order' }] : [change];
}
