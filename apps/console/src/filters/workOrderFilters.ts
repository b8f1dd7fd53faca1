import { LIMITS, PRIORITIES, WORK_ORDER_STATUSES } from '@tallywalk/core';
import { z } from 'zod';
import type { SetupData } from '../api/bootstrap';
import { buildUrl } from '../api/client';
import { createKnownClientSchema, createKnownIdSchema, createLenientSchema } from './filterSchemas';
import { parseRangeFilter } from './rangeFilter';

const flagSchema = createLenientSchema(z.stringbool().pipe(z.literal(true)));

export function parseWorkOrderFilters(parameters: Record<string, string>, setupData: SetupData) {
  const schema = z.object({
    /** See `getStatusView` for its default. */
    status: createLenientSchema(z.enum(['all', 'active', ...WORK_ORDER_STATUSES])),
    search: createLenientSchema(z.string().trim().min(1).max(LIMITS.nameLength)),
    overdue: flagSchema,
    escalated: flagSchema,
    inactiveAssignee: flagSchema,
    clientName: createKnownClientSchema(setupData.sites),
    siteId: createKnownIdSchema(setupData.siteById),
    assigneeId: createKnownIdSchema(setupData.userById),
    priority: createLenientSchema(z.enum(PRIORITIES)),
  });
  return { ...parseRangeFilter(parameters), ...schema.parse(parameters) };
}
export type WorkOrderFilters = ReturnType<typeof parseWorkOrderFilters>;

/** A search also covers finished orders, unless a view is chosen. */
export function getStatusView({ status, search }: WorkOrderFilters) {
  return status ?? (search ? 'all' : 'active');
}

export function getWorkOrdersUrl(filters: WorkOrderFilters): string {
  return buildUrl('/work-orders', filters);
}
