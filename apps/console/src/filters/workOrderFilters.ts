import { PRIORITIES, WORK_ORDER_STATUSES } from '@tallywalk/core';
import { z } from 'zod';
import type { SetupData } from '../api/bootstrap';
import { buildUrl } from '../api/client';
import { createKnownIdSchema, createLenientSchema } from './filterSchemas';

const flagSchema = createLenientSchema(z.stringbool().pipe(z.literal(true)));

export function parseWorkOrderFilters(parameters: Record<string, string>, setupData: SetupData) {
  const schema = z.object({
    /** Absent means open or in progress. */
    status: createLenientSchema(z.enum(['all', ...WORK_ORDER_STATUSES])),
    overdue: flagSchema,
    escalated: flagSchema,
    inactiveAssignee: flagSchema,
    siteId: createKnownIdSchema(setupData.siteById),
    assigneeId: createKnownIdSchema(setupData.userById),
    priority: createLenientSchema(z.enum(PRIORITIES)),
  });
  return schema.parse(parameters);
}
export type WorkOrderFilters = ReturnType<typeof parseWorkOrderFilters>;

export function getWorkOrdersUrl(filters: WorkOrderFilters): string {
  return buildUrl('/work-orders', filters);
}
