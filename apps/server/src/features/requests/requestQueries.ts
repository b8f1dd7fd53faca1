import {
  DAY_MS,
  getFixStatus,
  hasSite,
  RECIPIENT_LINK_DAY_COUNT,
  REQUEST_STATUS_BY_ORDER_STATUS,
  type EmailSkipReason,
  type RequestListReply,
  type RequestProgress,
  type SiteFilter,
} from '@tallywalk/core';
import { and, desc, eq, gt, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import pick from 'lodash/pick.js';
import type { AccessScope } from '../../access/accessScope';
import { matchSiteFilter } from '../../access/siteFilter';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { matchAfterCursor, splitPage } from '../../db/keysetPages';
import {
  areas,
  emailDeliveries,
  emailLinkTokens,
  organisations,
  requests,
  sites,
  users,
  workOrders,
} from '../../db/schema';
import { hashToken } from '../auth/tokens';
import { ACTIVE_CONDITION } from '../work-orders/workOrderQueries';

export type Label = NonNullable<Awaited<ReturnType<typeof findLabel>>>;

/** Finds nothing for a replaced token, or for an area or a site that is archived. */
export async function findLabel(db: Queryable, labelToken: string) {
  const [label] = await db
    .select({
      ...pick(areas, 'orgId', 'siteId', 'labelToken'),
      areaId: areas.id,
      areaName: areas.name,
      siteName: sites.name,
      /** `null` where the site accepts no requests. */
      assigneeId: sql<
        string | null
      >`case when ${sites.acceptsRequests} then ${sites.defaultAssigneeId} end`,
      organisation: pick(organisations, 'locale', 'timeZone'),
    })
    .from(areas)
    .innerJoin(sites, matchKey(sites, areas.orgId, areas.siteId))
    .innerJoin(organisations, eq(organisations.id, areas.orgId))
    .where(and(eq(areas.labelToken, labelToken), not(areas.archived), not(sites.archived)));
  return label;
}

/** A request keeps the location that it was sent from, even if its order is moved. */
async function listProgress(db: Queryable, condition: SQL | undefined, limit: number) {
  const { orgId, id, createdAt } = workOrders;
  const siteId = sql`coalesce(${requests.siteId}, ${workOrders.siteId})`;
  const areaId = sql`case when ${requests.siteId} is null then ${workOrders.areaId} else ${requests.areaId} end`;
  const rows = await db
    .select({
      id,
      order: pick(workOrders, 'number', 'createdAt', 'status', 'completedAt', 'proofPhotoIds'),
      ...pick(requests, 'description', 'language', 'siteId'),
      client: pick(users, 'id', 'email', 'locale', 'hasAllSites', 'siteIds', 'deactivatedAt'),
      siteName: sites.name,
      areaName: areas.name,
      organisation: organisations,
    })
    .from(workOrders)
    .leftJoin(requests, and(eq(requests.orgId, orgId), eq(requests.workOrderId, id)))
    .leftJoin(users, matchKey(users, orgId, requests.clientId))
    .innerJoin(organisations, eq(organisations.id, orgId))
    .innerJoin(sites, matchKey(sites, orgId, siteId))
    .leftJoin(areas, matchKey(areas, orgId, areaId))
    .where(condition)
    .orderBy(desc(createdAt), desc(id))
    .limit(limit);
  return rows.map(({ order, description, siteName, areaName, ...row }) => {
    const progress: RequestProgress = {
      ...pick(order, 'number', 'createdAt'),
      siteName,
      areaName,
      description: description ?? '',
      status: REQUEST_STATUS_BY_ORDER_STATUS[order.status],
      ...(getFixStatus([order]) ?? { fixedAt: null, photoIds: [] }),
    };
    return { ...row, progress };
  });
}

/** Returns why the signed-in client who made a request may no longer follow it, or `null`. */
export function findAccessLoss({
  client,
  siteId,
}: Awaited<ReturnType<typeof listProgress>>[number]): EmailSkipReason | null {
  if (!client || !siteId) return null;
  if (client.deactivatedAt !== null) return 'user_deactivated';
  return hasSite(client, siteId) ? null : 'recipient_removed';
}

export async function findOrderProgress(
  db: Queryable,
  { orgId, workOrderId }: { orgId: string; workOrderId: string | null },
  condition?: SQL,
) {
  if (workOrderId === null) return undefined;
  const orderCondition = matchKey(workOrders, orgId, workOrderId);
  return (await listProgress(db, and(orderCondition, condition), 1))[0];
}

/** `token` is from a label's form or from the completion e-mail. It expires after the order's end. */
export async function findLinkedProgress({ db, clock }: DatabaseContext, token: string) {
  const tokenHash = hashToken(token);
  const [orderKey] = await db
    .select(pick(emailDeliveries, 'orgId', 'workOrderId'))
    .from(emailLinkTokens)
    .innerJoin(emailDeliveries, eq(emailDeliveries.id, emailLinkTokens.deliveryId))
    .where(and(eq(emailLinkTokens.tokenHash, tokenHash), eq(emailDeliveries.kind, 'request_fixed')))
    .unionAll(
      db
        .select(pick(requests, 'orgId', 'workOrderId'))
        .from(requests)
        .where(and(eq(requests.statusTokenHash, tokenHash), isNull(requests.clientId))),
    );
  const cutoff = getTimestamp(clock, -RECIPIENT_LINK_DAY_COUNT * DAY_MS);
  const currentCondition = or(ACTIVE_CONDITION, gt(workOrders.updatedAt, cutoff));
  const request = orderKey && (await findOrderProgress(db, orderKey, currentCondition));
  return request && !findAccessLoss(request) ? request : undefined;
}

export async function listClientRequests(
  db: Queryable,
  scope: AccessScope,
  {
    cursor,
    limit,
    statusToken,
    ...filter
  }: SiteFilter & { cursor?: string; limit: number; statusToken?: string },
): Promise<RequestListReply> {
  const condition = and(
    matchSiteFilter(requests, scope, filter),
    eq(requests.clientId, scope.id),
    statusToken ? eq(requests.statusTokenHash, hashToken(statusToken)) : undefined,
    matchAfterCursor(workOrders.createdAt, workOrders.id, cursor),
  );
  const rows = await listProgress(db, condition, limit + 1);
  const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row.progress.createdAt);
  return { requests: pageRows.map((row) => row.progress), nextCursor };
}
