import { hasSite, projectResultForClient, type WorkOrder } from '@tallywalk/core';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import { SOURCE_JOIN } from '../../access/sourceItemConditions';
import type { Queryable } from '../../db/database';
import { inspections, templateVersions, workOrders } from '../../db/schema';
import { TEMPLATE_VERSION_JOIN } from '../inspections/inspectionQueries';

function selectItemElements(arrayColumn: SQLWrapper, idField: 'id' | 'itemId') {
  return sql`jsonb_path_query_array(
    ${arrayColumn}, ${`$[*] ? (@.${idField} == $id)`}, jsonb_build_object('id', ${workOrders.itemId}))`;
}

/** Sets `sourceItem` on those of `orders` whose inspection is outside the sites of `scope`. */
export async function addSourceItems(
  db: Queryable,
  scope: AccessScope,
  orders: WorkOrder[],
): Promise<void> {
  const outsideOrders = orders.filter((order) => order.itemId && !hasSite(scope, order.siteId));
  if (outsideOrders.length === 0) return;
  const orderIds = outsideOrders.map((order) => order.id);
  const rows = await db
    .select({
      id: workOrders.id,
      items: selectItemElements(templateVersions.items, 'id').mapWith(templateVersions.items),
      results: selectItemElements(inspections.results, 'itemId').mapWith(inspections.results),
      passThreshold: templateVersions.passThreshold,
    })
    .from(workOrders)
    .innerJoin(inspections, SOURCE_JOIN)
    .innerJoin(templateVersions, TEMPLATE_VERSION_JOIN)
    .where(matchRecords(workOrders, scope, orderIds));
  const sourceItemById = new Map(
    rows.map(({ id, results, ...version }) => [
      id,
      { ...version, results: results.map(projectResultForClient) },
    ]),
  );
  for (const order of outsideOrders) order.sourceItem = sourceItemById.get(order.id);
}
