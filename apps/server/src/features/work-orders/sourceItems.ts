import { hasSite, projectResultForClient, type WorkOrder } from '@tallywalk/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import { inspections, templateVersions, workOrders } from '../../db/schema';
import { TEMPLATE_VERSION_JOIN } from '../inspections/inspectionQueries';

/**
 * Joins an order to the inspection whose item it shows. A write can name any inspection, so this
 * holds only at the site for which `assertSourceIsKnown` checked the order's creator.
 */
const SOURCE_JOIN = sql`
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
