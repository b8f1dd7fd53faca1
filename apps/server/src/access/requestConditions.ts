import { hasPermission } from '@tallywalk/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { requests, workOrders } from '../db/schema';
import type { AccessScope } from './accessScope';
import { matchSites } from './scopeConditions';

/** Matches an order that came from the client's own request, and has `photoId` as an After photo. */
export function matchRequestedProof(scope: AccessScope, photoId: SQLWrapper): SQL {
  if (!hasPermission(scope.role, 'makeRequests')) return sql`false`;
  return sql`(${photoId} = any(${workOrders.proofPhotoIds}) and exists (
    select from ${requests}
    where ${requests.orgId} = ${scope.orgId} and ${requests.workOrderId} = ${workOrders.id}
      and ${requests.clientId} = ${scope.id} and ${matchSites(scope, requests.siteId)}))`;
}
