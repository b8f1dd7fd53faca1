import {
  getDefaultDueAt,
  omitDueTime,
  type WorkOrder,
  type WorkOrderBody,
  type WorkOrderPutBody,
} from '@tallywalk/core';
import type { Clock } from '../../clock';
import type { Queryable } from '../../db/database';
import { loadServiceLevel } from '../setup/serviceLevels';

/** Without `dueAt`, a new order gets the time that its site's rule allows, and `stored` keeps its own. */
export async function resolveDueTime(
  db: Queryable,
  clock: Clock,
  { orgId, stored, body }: { orgId: string; stored: WorkOrder | null; body: WorkOrderPutBody },
): Promise<WorkOrderBody> {
  if (body.dueAt) return { ...body, dueAt: body.dueAt };
  if (stored) return omitDueTime(body, stored);
  const createdAtMs = Math.min(Date.parse(body.createdAt), clock.getTimeMs());
  const serviceLevel = await loadServiceLevel(db, orgId, body.siteId);
  return { ...body, dueAt: getDefaultDueAt(body.priority, createdAtMs, serviceLevel) };
}
